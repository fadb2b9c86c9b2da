import {type ColorToken, FLOATING_SHADOW} from '@/constant/theme';
import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';

import Icon from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string;
  icon: string;
  color?: ColorToken;
  /** Gives the button a surface and a shadow, for use over the map. */
  isFloating?: boolean;
}

/** Grows to a 72 px target in the high-contrast theme. */
export default function IconButton({
  label,
  icon,
  color,
  isFloating = false,
  className,
  ...props
}: IconButtonProps) {
  const isLarge = useTheme().name === 'highContrast';

  return (
    <Touchable
      aria-label={label}
      className={cn(
        'items-center rounded-full',
        isLarge ? 'h-[72px] w-[72px]' : 'h-12 w-12',
        isFloating && 'bg-surface',
        className,
      )}
      style={isFloating ? FLOATING_SHADOW : undefined}
      {...props}>
      <Icon path={icon} size={isLarge ? 36 : 24} color={color} />
    </Touchable>
  );
}
