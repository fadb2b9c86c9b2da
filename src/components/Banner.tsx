import {View} from 'react-native';

import {type Tone, TONES} from '@/constant/tones';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsCompactWidth} from '@/hooks/useIsCompactWidth';
import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';

import Button, {type ButtonProps} from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

interface BannerActionProps extends Pick<
  ButtonProps,
  'label' | 'aria-label' | 'onPress'
> {
  /** Replaces the label on a narrow screen, to leave room for the message. */
  compactIcon?: string;
}

function BannerAction({compactIcon, ...props}: BannerActionProps) {
  const isCompact = useIsCompactWidth();

  return isCompact && compactIcon ? (
    <IconButton icon={compactIcon} color="brand" {...props} />
  ) : (
    <Button variant="text" {...props} />
  );
}

interface BannerProps {
  message: string;
  detail?: string;
  tone: Tone;
  icon: string;
  action?: BannerActionProps;
  /** False where the message is static, or reaches the user through speech. */
  isAnnounced?: boolean;
  className?: string;
}

export default function Banner({
  message,
  detail,
  tone,
  icon,
  action,
  isAnnounced = true,
  className,
}: BannerProps) {
  const isLarge = useTheme().name === 'highContrast';
  const isCompact = useIsCompactWidth();
  const {background, color} = TONES[tone];
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View
      className={cn(
        'min-h-12 flex-row items-center gap-2 rounded-control pl-3',
        action ? 'pr-1' : 'pr-3',
        background,
        className,
      )}>
      {isCompact && action ? null : (
        <Icon path={icon} size={20} color={color} />
      )}
      <View className="flex-1 py-2">
        <Text variant={isLarge ? 'heading' : 'badge'} color={color}>
          {message}
        </Text>
        {detail ? (
          <Text variant={isLarge ? 'body' : 'caption'} color={color}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action ? <BannerAction {...action} /> : null}
    </View>
  );
}
