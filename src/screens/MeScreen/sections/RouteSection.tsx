import {TRAVEL_MODES} from '@evenway/contract';
import {mdiNavigationVariantOutline, mdiTuneVariant} from '@mdi/js';
import {useAtom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {defaultModeAtom, wheelchairLimitsAtom} from '@/atoms/settings';
import Icon from '@/components/Icon';
import RadioGrid from '@/components/RadioGrid';
import Section from '@/components/Section';
import SettingLabel from '@/components/SettingLabel';
import {MODE_ICONS} from '@/constant/symbols';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import SettingRow from '../components/SettingRow';

export default function RouteSection() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [defaultMode, setDefaultMode] = useAtom(defaultModeAtom);
  const limits = useAtomValue(wheelchairLimitsAtom);

  return (
    <Section title={t('me.section.routes')}>
      <View className="gap-3 px-5 py-2">
        <SettingLabel
          icon={mdiNavigationVariantOutline}
          label={t('me.defaultMode')}
        />
        <RadioGrid
          label={t('me.defaultMode')}
          options={TRAVEL_MODES.map(mode => ({
            value: mode,
            label: t(`common.mode.${mode}`),
            icon: <Icon path={MODE_ICONS[mode]} color="brand" />,
          }))}
          value={defaultMode}
          onChange={setDefaultMode}
        />
      </View>
      <SettingRow
        icon={mdiTuneVariant}
        label={t('me.limits.title')}
        detail={t('me.limits.summary', limits)}
        onPress={() => navigation.navigate('WheelchairLimits')}
      />
    </Section>
  );
}
