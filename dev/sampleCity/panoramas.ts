import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {drawPanorama} from './drawing/panorama';
import type {Feature} from './features';
import {parsePoints, PLAN_BEARING, type Point, projectPoint} from './plane';

/** The northern junctions of Harbour Avenue, and two of Tea Street. */
const CAMERAS = parsePoints('11,289 11,110 11,0 11,-49 140,128 165,-30');

/** Formats positive `degrees` as EXIF's degrees, minutes and seconds. */
function formatExifAngle(degrees: number): string {
  const minutes = (degrees % 1) * 60;
  return `${Math.floor(degrees)}/1 ${Math.round(minutes * 1e5)}/100000 0/1`;
}

function createExif(camera: Point) {
  const {lat, lon} = projectPoint(camera);
  return {
    IFD0: {Artist: 'Evenway sample'},
    IFD2: {DateTimeOriginal: '2026:10:12 10:30:00'},
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: formatExifAngle(lat),
      GPSLongitudeRef: 'E',
      GPSLongitude: formatExifAngle(lon),
      GPSImgDirectionRef: 'T',
      GPSImgDirection: `${PLAN_BEARING}/1`,
    },
  };
}

/** Writes geotagged views of `town` under `outputDirectory`, and returns their directory. */
export async function writePanoramas(
  outputDirectory: string,
  town: Feature[],
): Promise<string> {
  const panoramaDirectory = path.join(outputDirectory, 'panoramas');
  await mkdir(panoramaDirectory);
  await Promise.all(
    CAMERAS.map((camera, index) =>
      sharp(Buffer.from(drawPanorama(camera, town)))
        .withExif(createExif(camera))
        .toFile(path.join(panoramaDirectory, `corner-${index + 1}.jpg`)),
    ),
  );
  return panoramaDirectory;
}
