import {getBoundsAround, offsetPoint} from '@evenway/contract';

import {STATION_LIFT} from '../../../test/support/userData';
import {getGroupMarkers, groupPins} from '../pinGroups';

const BOUNDS = getBoundsAround(STATION_LIFT, 2100);

const createFacility = (eastM, northM, overrides = {}) => ({
  ...STATION_LIFT,
  id: `${eastM},${northM}`,
  ...offsetPoint(STATION_LIFT, eastM, northM),
  ...overrides,
});

const getImages = (items, zoom) =>
  groupPins(items, BOUNDS, zoom)
    .flatMap(getGroupMarkers)
    .map(({image}) => image);

test('draws overlapping pins as one pin with a count', () => {
  expect(getImages([createFacility(0, 0), createFacility(40, 0)], 15)).toEqual([
    'lift',
    'cluster_1',
  ]);
});

test('separates the pins at a higher zoom', () => {
  expect(getImages([createFacility(0, 0), createFacility(40, 0)], 18)).toEqual([
    'lift',
    'lift',
  ]);
});

test('represents a cluster by its rarest category', () => {
  const items = [
    createFacility(0, 0),
    createFacility(1, 0),
    createFacility(2, 0, {category: 'ramp'}),
  ];

  expect(getImages(items, 15)).toEqual(['ramp', 'cluster_2']);
});

test('represents a cluster by a usable facility', () => {
  const items = [
    createFacility(0, 0, {status: 'closed'}),
    createFacility(1, 0),
    createFacility(2, 0),
  ];

  expect(getImages(items, 15)).toEqual(['lift', 'cluster_2']);
});

test('reduces 6,400 facilities to under 300 markers without losing one', () => {
  const offsetsM = Array.from({length: 80}, (_, index) => index * 50 - 2000);
  const items = offsetsM.flatMap(eastM =>
    offsetsM.map(northM => createFacility(eastM, northM)),
  );

  const groups = groupPins(items, BOUNDS, 13.6);

  expect(groups.flatMap(getGroupMarkers).length).toBeLessThan(300);
  expect(groups.flat()).toHaveLength(items.length);
});
