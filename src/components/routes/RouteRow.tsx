import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {type Tone, TONES} from '@/constant/tones';
import {useIsCompactWidth} from '@/hooks/useIsCompactWidth';
import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';

interface RouteRowProps {
  icon: string;
  tone: Tone;
  title: string;
  caption?: string;
}

/** A step, a warning or a note. It takes the focus, so that a keyboard can scroll to it. */
export default function RouteRow({icon, tone, title, caption}: RouteRowProps) {
  const isLarge = useTheme().name === 'highContrast';
  const largeTitleVariant = useIsCompactWidth() ? 'heading' : 'title';
  const {background, color} = TONES[tone];

  return (
    <View
      accessible
      tabIndex={0}
      className="flex-row items-center gap-3 px-5 py-2.5">
      <View
        className={cn(
          'h-10 w-10 items-center justify-center rounded-full',
          background,
        )}>
        <Icon path={icon} color={color} />
      </View>
      <View className="flex-1">
        <Text variant={isLarge ? largeTitleVariant : 'body'}>{title}</Text>
        {caption ? (
          <Text variant={isLarge ? 'body' : 'caption'} color="content-muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
