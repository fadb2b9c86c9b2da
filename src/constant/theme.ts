import palettes from './palettes.json';

export type ThemeName = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.light;
export type Palette = Record<ColorToken, string>;

/** Kept as JSON so that tailwind.config.js reads the same tokens. */
export const PALETTES: Record<ThemeName, Palette> = palettes;

/** Shipped in weights 400 and 700. Chinese falls back on the system font. */
export const FONT_FAMILY = 'Atkinson Hyperlegible Next';

export const LARGE_TEXT_SCALE = 1.25;

export const TEXT_VARIANTS = {
  display: {fontSize: 32, lineHeight: 40, fontWeight: '700'},
  title: {fontSize: 24, lineHeight: 32, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 26, fontWeight: '700'},
  label: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 24, fontWeight: '400'},
  badge: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  caption: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  credit: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** For anything that floats over the map. */
export const FLOATING_SHADOW = {boxShadow: '0 2px 10px rgba(20, 24, 28, 0.18)'};

export function getTextStyle(variant: TextVariant, scale = 1) {
  const {fontSize, lineHeight, fontWeight} = TEXT_VARIANTS[variant];
  return {
    fontFamily: FONT_FAMILY,
    fontWeight,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}
