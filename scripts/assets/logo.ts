import {CANVAS_SIZE, LOGO_PATH, VISIBLE_SIZE} from '../../src/constant/logo';
import {PALETTES} from '../../src/constant/theme';

export const LOGO_BACKGROUND = PALETTES.light.brand;
export const LOGO_FOREGROUND = PALETTES.light['on-brand'];

/** Returns the icon as SVG. `cornerRatio` is the corner radius over `sizePx`. */
export function drawIcon(sizePx: number, cornerRatio: number): Buffer {
  const inset = (CANVAS_SIZE - VISIBLE_SIZE) / 2;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${VISIBLE_SIZE} ${VISIBLE_SIZE}">
      <rect width="100%" height="100%" rx="${VISIBLE_SIZE * cornerRatio}" fill="${LOGO_BACKGROUND}"/>
      <path d="${LOGO_PATH}" fill="${LOGO_FOREGROUND}" fill-rule="evenodd" transform="translate(-${inset} -${inset})"/>
    </svg>`,
  );
}
