import {expect, test} from 'vitest';

import {drawMap, PAVEMENT, STEPS, STREET} from './drawMap';

function drawParallelStreets(ways) {
  return drawMap(
    `
          I------------------------J








          E------------------------F

    AB----------------------------------CD


          G------------------------H`,
    {ways: {ABCD: STREET, ...ways}, cellM: 20},
  );
}

test.each(['wheelchair', 'visually_impaired', 'driving'])(
  '%s mode offers three routes, best first',
  async mode => {
    const map = await drawParallelStreets({BEFC: STREET, BGHC: STREET});
    expect(map.findRoutes('AD', {mode}).map(route => route.path)).toEqual([
      'ABCD',
      'ABEFCD',
      'ABGHCD',
    ]);
  },
);

test('routes have distinct ids', async () => {
  const map = await drawParallelStreets({BEFC: STREET, BGHC: STREET});
  expect(new Set(map.findRoutes('AD').map(route => route.id)).size).toBe(3);
});

test('a repeated request gets the same answer', async () => {
  const map = await drawParallelStreets({BEFC: STREET, BGHC: STREET});
  const first = map.findRoutes('AD');
  map.findRoutes('HE', {mode: 'driving'});
  expect(map.findRoutes('AD')).toEqual(first);
});

test('a long detour is no alternative', async () => {
  const map = await drawParallelStreets({BIJC: STREET});
  expect(map.findRoutes('AD')).toHaveLength(1);
});

test('a route with a hazard is no alternative to a clean one', async () => {
  const map = await drawParallelStreets({BE: STEPS, EFC: STREET});
  expect(map.findRoutes('AD')).toHaveLength(1);
});

test('the far pavement of the same street is no alternative', async () => {
  const map = await drawMap(
    `
    A${'-'.repeat(120)}B
    C${'-'.repeat(120)}D`,
    {ways: {AB: PAVEMENT, ACDB: PAVEMENT}},
  );
  expect(map.findRoutes('AB')).toHaveLength(1);
});
