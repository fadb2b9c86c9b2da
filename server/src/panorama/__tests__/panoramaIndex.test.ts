import {offsetPoint} from '@evenway/contract';
import {expect, test} from 'vitest';

import {createPanoramaIndex} from '../panoramaIndex';

const CAMERA = {lat: 50.77, lon: 6.08, image_path: 'panoramas/a.jpg'};

test.each([
  [49.9, 0, true],
  [0, -49.9, true],
  [50.1, 0, false],
  [40, 40, false],
])('hasNearby at %d m east and %d m north is %s', (eastM, northM, expected) => {
  const {hasNearby} = createPanoramaIndex([CAMERA]);
  expect(hasNearby(offsetPoint(CAMERA, eastM, northM))).toBe(expected);
});
