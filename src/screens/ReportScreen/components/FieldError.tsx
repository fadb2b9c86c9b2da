import {mdiAlertCircle} from '@mdi/js';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';

export default function FieldError({message}: {message: string | undefined}) {
  return message ? (
    <View className="flex-row items-center gap-1.5">
      <Icon path={mdiAlertCircle} size={18} color="negative" />
      <Text variant="badge" color="negative" className="flex-1">
        {message}
      </Text>
    </View>
  ) : null;
}
