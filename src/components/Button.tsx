import type {ColorToken} from '@/constant/theme';
import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';

import Icon from './Icon';
import Text from './Text';
import Touchable, {type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {background: 'bg-brand', color: 'on-brand'},
  secondary: {background: 'bg-brand-tint', color: 'brand'},
  neutral: {background: 'bg-surface-muted', color: 'content'},
  destructive: {background: 'bg-negative-tint', color: 'negative'},
  text: {background: 'bg-transparent min-h-12 px-3', color: 'brand'},
} satisfies Record<string, {background: string; color: ColorToken}>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: string;
  variant?: keyof typeof VARIANTS;
}

/** Grows to a 72 px target in the high-contrast theme. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  className,
  ...props
}: ButtonProps) {
  const isLarge = useTheme().name === 'highContrast';
  const {background, color} = VARIANTS[variant];

  return (
    <Touchable
      className={cn(
        'min-h-14 flex-row items-center gap-2 rounded-control px-4 py-2',
        background,
        isLarge && 'min-h-[72px] rounded-card border-2 border-brand',
        className,
      )}
      {...props}>
      {icon ? (
        <Icon path={icon} size={isLarge ? 32 : 22} color={color} />
      ) : null}
      <Text
        variant={isLarge ? 'title' : 'label'}
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
