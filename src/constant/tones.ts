import type {ColorToken} from './theme';

/** The tinted backgrounds of badges and banners, each with its text colour. */
export const TONES = {
  neutral: {background: 'bg-surface-muted', color: 'content-muted'},
  brand: {background: 'bg-brand-tint', color: 'brand'},
  positive: {background: 'bg-positive-tint', color: 'positive'},
  caution: {background: 'bg-caution-tint', color: 'caution'},
  negative: {background: 'bg-negative-tint', color: 'negative'},
} satisfies Record<string, {background: string; color: ColorToken}>;

export type Tone = keyof typeof TONES;
