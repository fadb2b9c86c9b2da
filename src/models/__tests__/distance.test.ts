import {getDistanceM} from '@evenway/contract';

import {CENTRAL_STATION, STATION_LIFT} from '../../../test/support/userData';
import {findNearest} from '../distance';

test.each([
  ['includes an item exactly at', 0, 1],
  ['excludes an item 1 cm beyond', 0.01, 0],
])('%s the radius', (_name, excessM, expectedCount) => {
  const radiusM = getDistanceM(CENTRAL_STATION, STATION_LIFT) - excessM;

  expect(findNearest([STATION_LIFT], CENTRAL_STATION, radiusM)).toHaveLength(
    expectedCount,
  );
});

test('orders equal distances by id', () => {
  const items = ['b', 'a'].map(id => ({...STATION_LIFT, id}));

  expect(findNearest(items, CENTRAL_STATION).map(({item}) => item.id)).toEqual([
    'a',
    'b',
  ]);
});
