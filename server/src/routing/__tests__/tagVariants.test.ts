import {describe, expect, test} from 'vitest';

import {
  DETOUR_PATH,
  DIRECT_PATH,
  drawDetour,
  drawOnlyPath,
  FOOTWAY,
  STREET,
} from './drawMap';

describe('less common tagging', () => {
  test.each([
    [{step_count: '3'}, 'steps'],
    [{steps: 'yes'}, 'steps'],
    [{footway: 'steps'}, 'steps'],
    [{highway: 'escalator'}, 'steps'],
    [{conveying: 'yes', incline: 'up'}, 'steps'],
    [{incline: '1:10'}, 'steep_slope'],
    [{incline: '5-15%'}, 'steep_slope'],
    [{incline: '5%;-10%'}, 'steep_slope'],
    [{incline: '>8%'}, 'steep_slope'],
    [{width: '60 - 120 cm'}, 'obstacle'],
    [{maxwidth: '0.6'}, 'obstacle'],
  ])('warns of a footway with %o', async (tags, expectedType) => {
    const map = await drawOnlyPath({...FOOTWAY, ...tags});

    expect(map.findRoute('AE').warnings).toMatchObject([{type: expectedType}]);
  });

  test.each([
    {incline: '1:20'},
    {incline: '2-8%'},
    {width: '2 - 2.5 m'},
    {step_count: '0'},
  ])('passes a footway with %o', async tags => {
    const map = await drawDetour({...FOOTWAY, ...tags});

    expect(map.findRoute('AE').path).toBe(DIRECT_PATH);
  });

  test.each([
    {kerb: 'lowered;raised'},
    {'kerb:height': '>3 cm'},
    {'kerb:height': '2-6 cm'},
    {barrier: 'bollard', maxwidth: '0.6'},
    {barrier: 'cycle_barrier', opening: '0.6'},
    {barrier: 'hedge'},
    {ford: 'stepping_stones'},
    {incline: '15%'},
    {step_count: '1'},
  ])('avoids a node with %o', async tags => {
    const map = await drawDetour(FOOTWAY, tags);

    expect(map.findRoute('AE').path).toBe(DETOUR_PATH);
  });

  test.each([
    [FOOTWAY, {highway: 'elevator', disused: 'yes'}],
    [FOOTWAY, {'disused:highway': 'elevator'}],
    [FOOTWAY, {highway: 'construction', construction: 'elevator'}],
    [{highway: 'elevator', abandoned: 'yes'}, {}],
  ])('avoids a defunct lift: way %o, node %o', async (wayTags, nodeTags) => {
    const map = await drawDetour(wayTags, nodeTags, {cellM: 100});

    expect(map.findRoutes('AE').map(route => route.path)).toEqual([
      DETOUR_PATH,
    ]);
  });

  test.each([
    {'sidewalk:both:wheelchair': 'no'},
    {'sidewalk:both:incline': '12%'},
    {'sidewalk:both:smoothness': 'horrible'},
    {surface: 'asphalt; Sand'},
  ])('avoids a street with %o', async tags => {
    const map = await drawDetour({...STREET, ...tags});

    expect(map.findRoute('AE').path).toBe(DETOUR_PATH);
  });

  test.each(['room', 'building:part'])(
    'connects through a lift tagged %s=elevator',
    async key => {
      const map = await drawOnlyPath({[key]: 'elevator'});

      expect(map.findRoute('AE').maneuvers).toContain('lift B');
    },
  );

  test('warns a visually impaired user of a moving walkway', async () => {
    const map = await drawOnlyPath({...FOOTWAY, conveying: 'yes'});

    expect(
      map.findRoute('AE', {mode: 'visually_impaired'}).warningTexts,
    ).toEqual(['obstacle: A moving walkway for 40 metres']);
  });
});
