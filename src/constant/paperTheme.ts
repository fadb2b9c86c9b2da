import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import {
  FONT_FAMILY,
  getTextStyle,
  PALETTES,
  type TextVariant,
  type ThemeName,
} from './theme';

export function createPaperTheme(name: ThemeName, textScale: number): MD3Theme {
  const baseTheme = name === 'light' ? MD3LightTheme : MD3DarkTheme;
  const palette = PALETTES[name];
  const inversePalette = name === 'light' ? PALETTES.dark : PALETTES.light;
  const getFont = (variant: TextVariant) => ({
    ...getTextStyle(variant, textScale),
    letterSpacing: 0,
  });

  return {
    ...baseTheme,
    roundness: 12,
    fonts: {
      ...configureFonts({config: {fontFamily: FONT_FAMILY}}),
      bodyLarge: getFont('body'),
      bodyMedium: getFont('body'),
      labelLarge: getFont('label'),
    },
    colors: {
      ...baseTheme.colors,
      primary: palette.brand,
      onPrimary: palette['on-brand'],
      primaryContainer: palette['brand-tint'],
      onPrimaryContainer: palette.brand,
      secondaryContainer: palette['brand-tint'],
      onSecondaryContainer: palette.brand,
      background: palette.surface,
      onBackground: palette.content,
      surface: palette.surface,
      onSurface: palette.content,
      surfaceVariant: palette['surface-muted'],
      onSurfaceVariant: palette['content-muted'],
      inverseSurface: inversePalette['surface-pressed'],
      inverseOnSurface: inversePalette.content,
      inversePrimary: inversePalette.brand,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.negative,
    },
  };
}
