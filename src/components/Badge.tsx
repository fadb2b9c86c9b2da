import {View} from 'react-native';

import {type Tone, TONES} from '@/constant/tones';
import {cn} from '@/utils/cn';

import Icon from './Icon';
import Text from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: string;
}

export default function Badge({label, tone, icon}: BadgeProps) {
  const {background, color} = TONES[tone];

  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-0.5',
        background,
      )}>
      {icon ? <Icon path={icon} size={16} color={color} /> : null}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
