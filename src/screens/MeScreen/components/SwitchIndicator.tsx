import {mdiCheck} from '@mdi/js';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import {cn} from '@/utils/cn';

/** Decorative. The whole row is the switch, as a native one is under 48 px tall. */
export default function SwitchIndicator({isOn}: {isOn: boolean}) {
  return (
    <View
      className={cn(
        'w-[52px] rounded-full p-1',
        isOn ? 'items-end bg-brand' : 'items-start bg-outline',
      )}>
      <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
        {isOn ? <Icon path={mdiCheck} size={16} color="brand" /> : null}
      </View>
    </View>
  );
}
