import type {Ref} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorToken,
  getTextStyle,
  type TextVariant,
} from '@/constant/theme';
import {useTheme} from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorToken;
}

/** All of the app's text. `className` is for layout only. */
export default function Text({
  variant = 'body',
  color = 'content',
  style,
  ...props
}: TextProps) {
  const {palette, textScale} = useTheme();

  return (
    <NativeText
      style={[getTextStyle(variant, textScale), {color: palette[color]}, style]}
      {...props}
    />
  );
}
