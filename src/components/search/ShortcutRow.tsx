import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {type Tone, TONES} from '@/constant/tones';
import {cn} from '@/utils/cn';

interface ShortcutRowProps {
  icon: string;
  tone: Tone;
  label: string;
  onPress: () => void;
}

/** A one-line choice, offered while the search field is empty. */
export default function ShortcutRow({
  icon,
  tone,
  label,
  onPress,
}: ShortcutRowProps) {
  const {background, color} = TONES[tone];

  return (
    <Touchable
      className="flex-row items-center gap-3 px-5 py-2"
      onPress={onPress}>
      <View
        className={cn(
          'h-10 w-10 items-center justify-center rounded-full',
          background,
        )}>
        <Icon path={icon} size={22} color={color} />
      </View>
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
