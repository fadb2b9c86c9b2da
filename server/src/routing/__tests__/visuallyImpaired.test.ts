import {describe, expect, test} from 'vitest';

import {
  CROSSING,
  drawMap,
  drawOnlyPath,
  FOOTWAY,
  PAVEMENT,
  STEPS,
  STREET,
} from './drawMap';

const mode = 'visually_impaired';
const PAVED = {...FOOTWAY, tactile_paving: 'yes'};

describe('tactile paving', () => {
  // The ways through C and through E are 24 % and 32 % longer than the direct one.
  const drawPaths = (ways, facilities) =>
    drawMap(
      `
      A------------------------B
      |                        |
      |           s            |
      C------------------------D
      E------------------------F`,
      {
        ways: {AB: FOOTWAY, ...ways},
        facilities: facilities.map(fields => ({
          category: 'tactile_paving',
          ...fields,
        })),
      },
    );

  test('is followed on a way 24 % longer', async () => {
    const map = await drawPaths({ACDB: PAVED}, [{on: 'ACDB'}]);
    expect(map.findRoute('AB', {mode}).path).toBe('ACDB');
  });

  test('is not followed on a way 32 % longer', async () => {
    const map = await drawPaths({AEFB: PAVED}, [{on: 'AEFB'}]);
    expect(map.findRoute('AB', {mode}).path).toBe('AB');
  });

  test('does not attract a wheelchair', async () => {
    const map = await drawPaths({ACDB: PAVED}, [{on: 'ACDB'}]);
    expect(map.findRoute('AB').path).toBe('AB');
  });

  test('from a survey counts for the nearest path within 15 m', async () => {
    const map = await drawPaths({ACDB: FOOTWAY}, [{at: 's'}]);
    expect(map.findRoute('AB', {mode}).path).toBe('ACDB');
  });

  test.each([{status: 'under_repair'}, {attributes: {floor: '-1'}}])(
    'does not count with %j',
    async fields => {
      const map = await drawPaths({ACDB: FOOTWAY}, [{at: 's', ...fields}]);
      expect(map.findRoute('AB', {mode}).path).toBe('AB');
    },
  );

  test('does not count when the request names it as closed', async () => {
    const map = await drawPaths({ACDB: PAVED}, [{on: 'ACDB'}]);
    expect(map.findRoute('AB', {mode, closedFacilityIds: ['ACDB']}).path).toBe(
      'AB',
    );
  });

  test('has steps at its start and its end', async () => {
    const map = await drawOnlyPath(
      PAVED,
      {},
      {facilities: [{category: 'tactile_paving', on: 'BCD'}]},
    );
    expect(map.findRoute('AE', {mode}).maneuvers).toEqual([
      'depart A',
      'tactile_start B',
      'tactile_end D',
      'arrive E',
    ]);
  });
});

describe('an audible signal', () => {
  // Crossing at E is 100 m further than at B, and at H 140 m.
  const drawCrossings = facility =>
    drawMap(
      `
        A----D-G
      R-B---sE-H-S
        C----F-I`,
      {
        ways: {
          RBEHS: {highway: 'primary', sidewalk: 'separate'},
          ADG: PAVEMENT,
          CFI: PAVEMENT,
          ABC: CROSSING,
          DEF: CROSSING,
          GHI: CROSSING,
        },
        nodes: {
          B: {highway: 'crossing'},
          E: {highway: 'crossing'},
          H: {highway: 'crossing'},
        },
        facilities: [{category: 'audible_signal', ...facility}],
      },
    );

  test.each([{on: 'E'}, {on: 'DEF'}, {at: 's'}])(
    '%j is worth 100 m more',
    async facility => {
      expect((await drawCrossings(facility)).findRoute('AC', {mode}).path).toBe(
        'ADEFC',
      );
    },
  );

  test('is not worth 140 m more', async () => {
    expect((await drawCrossings({on: 'H'})).findRoute('AC', {mode}).path).toBe(
      'ABC',
    );
  });

  test('is worth nothing while it is closed', async () => {
    expect(
      (await drawCrossings({on: 'E', status: 'closed'})).findRoute('AC', {mode})
        .path,
    ).toBe('ABC');
  });
});

describe('a mapped crossing', () => {
  const SIGNALS = {highway: 'crossing', crossing: 'traffic_signals'};
  const drawCrossing = (nodes, facilities = []) =>
    drawMap(
      `
           R
      A---BCD---E
           S`,
      {
        ways: {
          RCS: {...STREET, name: '大街 High Street'},
          AB: FOOTWAY,
          BCD: CROSSING,
          DE: FOOTWAY,
        },
        nodes,
        facilities,
      },
    );
  const drawEquippedCrossing = (status = 'open') =>
    drawCrossing(
      {
        B: {tactile_paving: 'yes'},
        C: {...SIGNALS, 'traffic_signals:sound': 'yes'},
      },
      [
        {category: 'tactile_paving', on: 'B'},
        {category: 'audible_signal', on: 'C', status},
      ],
    );

  test('is one step, at the near kerb', async () => {
    expect(
      (await drawEquippedCrossing()).findRoute('AE', {mode}).maneuvers,
    ).toEqual(['depart A', 'crossing B', 'arrive E']);
  });

  test.each([
    [
      'en',
      'Cross High Street; the crossing has traffic lights, an audible signal and tactile paving',
    ],
    ['zh', '横过大街；有红绿灯，有过街提示音，有盲道'],
  ])('names the street and its aids in %s', async (language, expected) => {
    expect(
      (await drawEquippedCrossing()).findRoute('AE', {mode, language})
        .instructions[1],
    ).toBe(expected);
  });

  test('says that its audible signal is out of service', async () => {
    expect(
      (await drawEquippedCrossing('under_repair')).findRoute('AE', {mode})
        .instructions[1],
    ).toContain('an audible signal that is out of service');
  });

  test.each([
    [
      {C: {...SIGNALS, 'traffic_signals:sound': 'locate'}},
      'the crossing has traffic lights and no audible signal',
    ],
    [
      {C: SIGNALS},
      'the crossing has traffic lights, but may have no audible signal',
    ],
    [
      {C: {crossing: 'zebra'}, B: {tactile_paving: 'incorrect'}},
      'the crossing has road markings and no tactile paving',
    ],
    [{C: {crossing: 'unmarked'}}, 'the crossing has no traffic lights'],
    [{}, 'nothing more is known about the crossing'],
  ])('with nodes %j says: %s', async (nodes, expected) => {
    expect(
      (await drawCrossing(nodes)).findRoute('AE', {mode}).instructions[1],
    ).toBe(`Cross High Street; ${expected}`);
  });
});

describe('along a centre line', () => {
  test('every side street is cued as not mapped, but no driveway', async () => {
    const map = await drawMap(
      `
           E    F
      A----B----C----I----D
                G    J`,
      {
        ways: {
          ABCID: {...STREET, name: 'High Street'},
          BE: {...STREET, name: 'Oak Lane'},
          FCG: {...STREET, name: 'Elm Road'},
          IJ: {highway: 'service', service: 'driveway'},
        },
      },
    );
    expect(map.findRoute('AD', {mode}).instructions.slice(1, -1)).toEqual([
      'Pass Oak Lane on your left; the crossing is not mapped',
      'Cross Elm Road; the crossing is not mapped',
    ]);
  });

  const drawStaggeredPaths = () =>
    drawMap(
      `
              D   F
              |   |
      R--B----C---E--S
         |        |
         A        G`,
      {
        ways: {
          RBCES: {...STREET, name: 'High Street'},
          AB: FOOTWAY,
          CD: FOOTWAY,
          FEG: FOOTWAY,
        },
      },
    );

  test('leaving on the far side is cued as a crossing', async () => {
    expect(
      (await drawStaggeredPaths()).findRoute('AD', {mode}).instructions[2],
    ).toBe('Turn left and cross High Street; the crossing is not mapped');
  });

  test('leaving on the same side is no crossing', async () => {
    expect(
      (await drawStaggeredPaths()).findRoute('AG', {mode}).maneuvers,
    ).toEqual(['depart A', 'right B', 'right E', 'arrive G']);
  });
});

test('a level crossing is cued', async () => {
  const map = await drawOnlyPath(FOOTWAY, {railway: 'crossing'});
  expect(map.findRoute('AE', {mode}).instructions[1]).toMatch(
    /^Cross the tracks/,
  );
});

test.each([
  [
    {...STEPS, step_count: '12', incline: 'down'},
    'Go down 12 steps',
    '12 steps down',
  ],
  [{...STEPS, 'ramp:wheelchair': 'yes'}, 'Take the steps', 'Steps'],
  [
    {...STEPS, conveying: 'forward', incline: 'up'},
    'Take the escalator up',
    'An escalator up',
  ],
])('%j gets a cue and a warning', async (tags, instruction, detail) => {
  const route = (await drawOnlyPath(tags)).findRoute('AE', {mode});
  expect([route.instructions[1], route.warningTexts]).toEqual([
    instruction,
    [`steps: ${detail}`],
  ]);
});

test('a raised kerb gets no warning', async () => {
  const map = await drawOnlyPath(FOOTWAY, {kerb: 'raised'});
  expect(map.findRoute('AE', {mode}).warnings).toEqual([]);
});
