import {getDistanceM, offsetPoint} from '@evenway/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {createProximityTest} from '../proximityTest';

const RADIUS_M = 50;

function samplePoints(origin, seed, numRuns) {
  const offsetM = fc.integer({min: -4000, max: 4000}).map(value => value / 10);
  return fc
    .sample(fc.tuple(offsetM, offsetM), {seed, numRuns, unbiased: true})
    .map(([eastM, northM]) => offsetPoint(origin, eastM, northM));
}

test.each([
  {lat: 22.19, lon: 113.54},
  {lat: -33.45, lon: -70.67},
  {lat: 69.65, lon: 18.96},
  {lat: 0, lon: 0},
])('agrees with the haversine distance around $lat, $lon', origin => {
  const points = samplePoints(origin, 1, 60);
  const centres = samplePoints(origin, 2, 300);

  expect(centres.map(createProximityTest(points, RADIUS_M))).toEqual(
    centres.map(centre =>
      points.some(point => getDistanceM(centre, point) <= RADIUS_M),
    ),
  );
});
