import {describe, expect, test} from 'vitest';

import {CROSSING, drawMap, FOOTWAY, PAVEMENT, STREET} from './drawMap';

const HIGH_STREET = {...STREET, name: '大街 High Street'};
const OAK_LANE = {...STREET, name: '橡树巷 Oak Lane'};

describe('a route with one turn', () => {
  const drawCorner = options =>
    drawMap(
      `
                D
               l|r
                |
                |
                |
                |
                |
      A---------B----C`,
      {ways: {ABC: HIGH_STREET, BD: OAK_LANE}, ...options},
    );

  test.each([
    [
      'en',
      [
        'Head east along High Street',
        'Turn left onto Oak Lane',
        'Your destination is on the right',
      ],
    ],
    ['zh', ['沿大街向东前进', '左转，进入橡树巷', '目的地在右侧']],
  ])('is worded in %s', async (language, expected) => {
    expect(
      (await drawCorner()).findRoute('Ar', {language}).instructions,
    ).toEqual(expected);
  });

  test('names the side of arrival', async () => {
    expect((await drawCorner()).findRoute('Al').instructions.at(-1)).toBe(
      'Your destination is on the left',
    );
  });

  test('has steps that hold the manoeuvre and what follows it', async () => {
    expect((await drawCorner()).findRoute('AD').steps).toMatchObject([
      {
        maneuver: 'depart',
        distanceM: 100,
        geometryIndex: 0,
        bearing: 90,
        street: 'High Street',
      },
      {
        maneuver: 'left',
        distanceM: 70,
        geometryIndex: 1,
        bearing: 0,
        street: 'Oak Lane',
      },
      {maneuver: 'arrive', distanceM: 0, geometryIndex: 2, bearing: 0},
    ]);
  });

  test('starts with turning round when the user faces the other way', async () => {
    expect(
      (await drawCorner()).findRoute('BA', {heading: 90}).instructions[0],
    ).toBe('Turn around and head west along High Street');
  });

  test('has a panorama only at the steps within 50 m of one', async () => {
    const {steps} = (await drawCorner({panoramas: 'l'})).findRoute('AD', {
      mode: 'panorama',
    });
    expect(steps.map(step => step.panoramaAvailable)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test.each([
    ['wheelchair', 162],
    ['driving', 34],
  ])('takes a realistic time in %s mode', async (mode, expected) => {
    expect((await drawCorner()).findRoute('AD', {mode}).durationS).toBeCloseTo(
      expected,
      -1.5,
    );
  });
});

test('a bend is no step', async () => {
  const map = await drawMap(
    `
         C
         |
    A----B`,
    {ways: {AB: HIGH_STREET, BC: HIGH_STREET}},
  );
  expect(map.findRoute('AC').maneuvers).toEqual(['depart A', 'arrive C']);
});

test('a new street name is a step', async () => {
  const map = await drawMap('A----B----C', {
    ways: {AB: HIGH_STREET, BC: OAK_LANE},
  });
  expect(map.findRoute('AC').instructions[1]).toBe('Continue along Oak Lane');
});

describe('a staggered junction', () => {
  const drawStagger = cellM =>
    drawMap(
      `
                F
                C---------D
      A---------B
                E`,
      {ways: {AB: HIGH_STREET, EBCF: STREET, CD: OAK_LANE}, cellM},
    );

  test('with turns 8 m apart is one step', async () => {
    expect(
      (await drawStagger(8)).findRoute('AD').instructions.slice(1, -1),
    ).toEqual(['Turn left, then turn right onto Oak Lane']);
  });

  test('with turns 2 m apart is no turn', async () => {
    expect((await drawStagger(2)).findRoute('AD').maneuvers).toEqual([
      'depart A',
      'arrive D',
    ]);
  });

  test('with turns 20 m apart is two steps', async () => {
    expect((await drawStagger(20)).findRoute('AD').maneuvers).toEqual([
      'depart A',
      'left B',
      'right C',
      'arrive D',
    ]);
  });
});

test.each([
  ['AC', 'Keep left'],
  ['AD', 'Keep right'],
])('at a fork, trip %s says "%s"', async (trip, expected) => {
  const map = await drawMap(
    `
              C
    A----B
              D`,
    {ways: {AB: FOOTWAY, BC: FOOTWAY, BD: FOOTWAY}},
  );
  expect(map.findRoute(trip).instructions[1]).toBe(expected);
});

test('an unnamed pavement takes the name of the street beside it, not of one across it', async () => {
  const map = await drawMap(
    `
         E
    A----|----B
    C----F----D`,
    {ways: {AB: PAVEMENT, CFD: HIGH_STREET, EF: OAK_LANE}},
  );
  expect(map.findRoute('AB').steps[0].street).toBe('High Street');
});

describe('a short crossing between two pavements', () => {
  const drawCrossing = () =>
    drawMap(
      `
      A----B
      R----C----S
           D----E`,
      {
        ways: {AB: PAVEMENT, DE: PAVEMENT, RCS: HIGH_STREET, BCD: CROSSING},
        cellM: 5,
      },
    );

  test.each([
    ['en', 'Turn right, cross High Street and turn left along it'],
    ['zh', '右转，横过大街，然后左转，沿该路前进'],
  ])('is one step with both turns in %s', async (language, expected) => {
    expect(
      (await drawCrossing())
        .findRoute('AE', {language})
        .instructions.slice(1, -1),
    ).toEqual([expected]);
  });

  test('gives the side of its first turn', async () => {
    expect((await drawCrossing()).findRoute('AE').steps[1]).toMatchObject({
      maneuver: 'crossing',
      turnSide: 'right',
    });
  });
});
