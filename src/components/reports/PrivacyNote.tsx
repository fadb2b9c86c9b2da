import {mdiLockOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';

export default function PrivacyNote() {
  const {t} = useTranslation();

  return (
    <View className="flex-row items-center gap-2">
      <Icon path={mdiLockOutline} size={18} color="content-muted" />
      <Text variant="caption" color="content-muted" className="flex-1">
        {t('report.staysOnPhone')}
      </Text>
    </View>
  );
}
