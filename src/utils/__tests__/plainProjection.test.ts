import {getBoundsAround, getDistanceM, offsetPoint} from '@evenway/contract';

import {CAMERA_MARGIN} from '@/constant/mapStyle';

import {createPlainProjection} from '../plainProjection';

const CENTRE = {lat: 50.77, lon: 6.08};
const projection = createPlainProjection(
  {bounds: getBoundsAround(CENTRE, 500)},
  {width: 400, height: 800},
  {top: 100, bottom: 200},
);

test('centres the camera between the paddings', () => {
  const {x, y} = projection.toPixel(CENTRE);

  expect([x, y]).toEqual([expect.closeTo(200), expect.closeTo(350)]);
});

test('fits the bounds to the narrower side', () => {
  const {x} = projection.toPixel(offsetPoint(CENTRE, -500, 0));

  expect(x).toBeCloseTo(CAMERA_MARGIN, 1);
});

test('toPoint inverts toPixel', () => {
  const point = offsetPoint(CENTRE, 120, -340);
  const {x, y} = projection.toPixel(point);

  expect(getDistanceM(projection.toPoint(x, y), point)).toBeLessThan(0.01);
});
