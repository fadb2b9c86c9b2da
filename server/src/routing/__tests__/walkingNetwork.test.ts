import {describe, expect, test} from 'vitest';

import {
  DETOUR_PATH,
  DIRECT_PATH,
  drawDetour,
  drawMap,
  drawOnlyPath,
  FOOTWAY,
  PAVEMENT,
  STEPS,
  STREET,
} from './drawMap';

const PRIVATE_WAY = {...FOOTWAY, access: 'private'};
const SQUARE = {highway: 'pedestrian', area: 'yes'};

describe.each(['wheelchair', 'visually_impaired'])('a %s route', mode => {
  test.each([
    [{highway: 'construction', construction: 'footway'}, {}],
    [{route: 'ferry', foot: 'yes'}, {}],
    [{highway: 'motorway'}, {}],
    [{...STREET, foot: 'no'}, {}],
    [{...FOOTWAY, access: 'no'}, {}],
    [PRIVATE_WAY, {}],
    [{...STREET, tunnel: 'yes'}, {}],
    [{highway: 'primary', sidewalk: 'no'}, {}],
    [FOOTWAY, {barrier: 'gate', locked: 'yes', foot: 'yes'}],
    [FOOTWAY, {barrier: 'gate', access: 'private'}],
  ])(
    'avoids a way tagged %j with a node tagged %j',
    async (wayTags, nodeTags) => {
      const map = await drawDetour(wayTags, nodeTags);
      expect(map.findRoutes('AE', {mode}).map(route => route.path)).toEqual([
        DETOUR_PATH,
      ]);
    },
  );

  test.each([
    [{...PRIVATE_WAY, foot: 'yes'}, {}],
    [{...STREET, oneway: '-1'}, {}],
    [{...STREET, tunnel: 'building_passage'}, {}],
    [{public_transport: 'platform'}, {}],
    [FOOTWAY, {barrier: 'gate'}],
    [FOOTWAY, {barrier: 'gate', access: 'no', foot: 'yes'}],
  ])(
    'uses a way tagged %j with a node tagged %j',
    async (wayTags, nodeTags) => {
      const map = await drawDetour(wayTags, nodeTags);
      expect(map.findRoute('AE', {mode}).path).toBe(DIRECT_PATH);
    },
  );

  test.each([
    [{...STREET, tunnel: 'yes'}, 'A road tunnel with traffic'],
    [{highway: 'primary', sidewalk: 'none'}, 'A main road with no pavement'],
  ])('warns of an unavoidable %j', async (tags, expected) => {
    const map = await drawOnlyPath(tags);
    expect(map.findRoute('AE', {mode}).warningTexts).toEqual([
      `obstacle: ${expected} for 40 metres`,
    ]);
  });

  test('takes a separately drawn pavement that is 30 % longer', async () => {
    const map = await drawMap(
      `
      A-------------------B
      |                   |
      |                   |
      C-------------------D`,
      {ways: {AB: {...STREET, sidewalk: 'separate'}, ACDB: PAVEMENT}},
    );
    expect(map.findRoute('AB', {mode}).path).toBe('ACDB');
  });
});

test.each([
  ['AE', DIRECT_PATH],
  ['EA', 'EDGFBA'],
])('an escalator is one-way on foot: %s is %s', async (trip, expected) => {
  const map = await drawMap(
    `
    A-B-C-D-E
      F---G`,
    {
      ways: {
        AB: FOOTWAY,
        DE: FOOTWAY,
        BCD: {...STEPS, conveying: 'forward'},
        BFGD: STEPS,
      },
    },
  );
  expect(map.findRoute(trip, {mode: 'visually_impaired'}).path).toBe(expected);
});

test('a way is broken where the extract lacks a node', async () => {
  const map = await drawMap('A--B---------C--D', {ways: {ABXCD: FOOTWAY}});
  expect(() => map.findRoute('AD')).toThrow('no_route');
});

describe('private ways', () => {
  test.each(['AD', 'DA'])('serve at either end of trip %s', async trip => {
    const map = await drawMap('A-B-C-D', {
      ways: {AB: PRIVATE_WAY, BC: PRIVATE_WAY, CD: FOOTWAY},
    });
    expect(map.findRoute(trip).distanceM).toBe(60);
  });

  test('do not serve in the middle, even to avoid steps', async () => {
    const map = await drawMap(
      `
      A-B-C-D
        E-F`,
      {ways: {AB: FOOTWAY, CD: FOOTWAY, BC: PRIVATE_WAY, BEFC: STEPS}},
    );
    expect(map.findRoute('AD').path).toBe('ABEFCD');
  });

  test('are not entered again after leaving them', async () => {
    const map = await drawMap(
      `
      A-B-C-D-E
        | |
        F-G`,
      {ways: {ABFGCD: PRIVATE_WAY, BC: FOOTWAY, DE: FOOTWAY}},
    );
    expect(map.findRoute('AE').path).toBe('ABFGCDE');
  });

  test('include the path behind a private gate', async () => {
    const map = await drawMap('A-B-C-D', {
      ways: {AB: FOOTWAY, BCD: FOOTWAY},
      nodes: {C: {barrier: 'gate', access: 'private'}},
    });
    expect(map.findRoute('AD').path).toBe('ABCD');
  });
});

describe('a pedestrian square', () => {
  const drawing = `
      C-------D
      |       |
    A-B       E-F
      |       |
      H-------G`;

  test('is crossed in a straight line', async () => {
    const map = await drawMap(drawing, {
      ways: {AB: FOOTWAY, EF: FOOTWAY, BCDEGHB: SQUARE},
    });
    expect(map.findRoute('AF').path).toBe('ABEF');
  });

  test('may be a multipolygon of untagged ways', async () => {
    const map = await drawMap(drawing, {
      ways: {AB: FOOTWAY, EF: FOOTWAY, CDEG: {}, CBHG: {}},
      relations: [
        {
          tags: {type: 'multipolygon', highway: 'pedestrian'},
          outer: 'CDEG CBHG',
        },
      ],
    });
    expect(map.findRoute('AF').path).toBe('ABEF');
  });

  const drawSquareWithHole = () =>
    drawMap(
      `
        C---------D
        |  I---J  |
      A-B  MP  |  E-F
        |  L---K  |
        H---------G`,
      {
        ways: {AB: FOOTWAY, EF: FOOTWAY, MP: FOOTWAY, BCDEGHB: {}, IJKLMI: {}},
        relations: [
          {
            tags: {type: 'multipolygon', highway: 'pedestrian'},
            outer: 'BCDEGHB',
            inner: 'IJKLMI',
          },
        ],
      },
    );

  test('is crossed by the corners of a hole', async () => {
    const map = await drawSquareWithHole();
    expect(map.findRoute('AF').path).toMatch(/^AB(IJ|LK)EF$/);
  });

  test('connects a path inside a hole', async () => {
    const map = await drawSquareWithHole();
    expect(map.findRoute('AP').path).toBe('ABMP');
  });
});
