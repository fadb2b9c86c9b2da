import type {Facility} from '@evenway/contract';
import {mdiAccountEdit} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {STATUS_INDICATORS} from '@/constant/indicators';

import Badge from './Badge';

export default function FacilityBadges({facility}: {facility: Facility}) {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        label={t(`common.status.${facility.status}`)}
        {...STATUS_INDICATORS[facility.status]}
      />
      {facility.source === 'user' ? (
        <Badge
          label={t('common.userReported')}
          tone="brand"
          icon={mdiAccountEdit}
        />
      ) : null}
    </View>
  );
}
