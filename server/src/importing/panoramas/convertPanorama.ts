import {type Bounds, isInsideBounds} from '@evenway/contract';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';

import {OperatorError} from '../../errors';
import {readPanoramaTags} from './readPanoramaTags';

/** The largest texture that every phone's WebGL supports. */
const MAX_WIDTH_PX = 4096;
const MIN_WIDTH_PX = 1024;
const ASPECT_RATIO = 2;
const ASPECT_RATIO_TOLERANCE = 0.01;
const JPEG_QUALITY = 75;

function assertPanoramaSize(width: number, height: number): void {
  if (Math.abs(width / height - ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE) {
    throw new OperatorError(
      `it is not a 360° photo (${width} × ${height} px; the aspect ratio must be 2:1)`,
    );
  }
  if (width < MIN_WIDTH_PX) {
    throw new OperatorError(
      `it is ${width} px wide; the minimum is ${MIN_WIDTH_PX} px`,
    );
  }
}

/**
 * Returns the tags of the photo and a phone-sized JPEG without metadata. Throws
 * an `OperatorError` with the reason to skip a readable but unsuitable photo.
 */
export async function convertPanorama(filePath: string, cityBounds: Bounds) {
  const image = sharp(filePath, {autoOrient: true});
  const {width, height} = (await image.metadata()).autoOrient;
  assertPanoramaSize(width, height);

  const tags = await readPanoramaTags(await readFile(filePath));
  if (!isInsideBounds(tags, cityBounds)) {
    throw new OperatorError(
      `its position ${tags.lat.toFixed(5)}, ${tags.lon.toFixed(5)} is outside the city`,
    );
  }
  const jpeg = await image
    .resize({width: MAX_WIDTH_PX, withoutEnlargement: true})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer();
  return {tags, jpeg};
}
