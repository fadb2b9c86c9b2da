import {FACILITY_SYMBOLS, PLACE_SYMBOLS} from '../symbols';
import {PALETTES} from '../theme';

const TEXT_ON_BACKGROUND = [
  ['content', 'surface'],
  ['content-muted', 'surface'],
  ['content-muted', 'surface-muted'],
  ['content-muted', 'brand-tint'],
  ['brand', 'surface'],
  ['brand', 'brand-tint'],
  ['brand', 'caution-tint'],
  ['brand', 'negative-tint'],
  ['on-brand', 'brand'],
  ['positive', 'positive-tint'],
  ['caution', 'caution-tint'],
  ['negative', 'negative-tint'],
];

/** Relative luminance, as WCAG 2.2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['highContrast', 7],
])('the %s palette keeps a contrast of %d', (name, minContrast) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s', (text, background) => {
    const palette = PALETTES[name];

    expect(
      getContrast(palette[text], palette[background]),
    ).toBeGreaterThanOrEqual(minContrast);
  });
});

test.each(Object.entries({...FACILITY_SYMBOLS, ...PLACE_SYMBOLS}))(
  'white is legible on the %s symbol',
  (_name, {color}) => {
    expect(getContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5);
  },
);
