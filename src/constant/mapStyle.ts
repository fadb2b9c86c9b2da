import {PALETTES} from './theme';

/** The margin, in px, that a camera leaves around the bounds that it fits. */
export const CAMERA_MARGIN = 24;

export const CAMERA_ANIMATION_MS = 400;

/** Returns the colours and px widths of the lines that every map draws. */
export function getOverlayStyle(colorScheme: 'light' | 'dark') {
  const palette = PALETTES[colorScheme];
  return {
    ring: {color: palette.brand, fillColor: `${palette.brand}12`, width: 1.5},
    routeCasing: {color: palette.surface, width: 10},
    selectedRoute: {color: palette.brand, width: 6},
    alternativeRoute: {color: palette.outline, width: 5},
  };
}
