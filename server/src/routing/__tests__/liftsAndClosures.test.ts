import {describe, expect, test} from 'vitest';

import {
  DETOUR_PATH,
  DIRECT_PATH,
  drawDetour,
  drawMap,
  drawOnlyPath,
  FOOTWAY,
  STEPS,
} from './drawMap';

const LIFT = {highway: 'elevator'};

describe.each([
  ['a node', {AB: FOOTWAY, BCD: {...FOOTWAY, level: '2'}}, {B: LIFT}],
  ['a way', {AB: FOOTWAY, BC: LIFT, CD: {...FOOTWAY, level: '2'}}, {}],
  ['an area', {AB: FOOTWAY, BECFB: LIFT, CD: {...FOOTWAY, level: '2'}}, {}],
])('a lift drawn as %s', (_shape, ways, nodes) => {
  const drawLift = () =>
    drawMap(
      `
                 E
      A---------B C---------D
                 F`,
      {ways, nodes, cellM: 1},
    );

  test('gets one instruction, with the floor', async () => {
    expect((await drawLift()).findRoute('AD').instructions).toEqual([
      'Head east along the path',
      'Take the lift to level 2, then head east along the path',
      'Arrive at your destination',
    ]);
  });

  test('names no floor where the map gives none', async () => {
    expect((await drawLift()).findRoute('DA').instructions[1]).toBe(
      'Take the lift, then head west along the path',
    );
  });

  test('adds a wait to the duration', async () => {
    expect((await drawLift()).findRoute('AD').durationS).toBe(81);
  });
});

describe('a closed lift', () => {
  const drawLiftAndSteps = (liftFields, isWay = false) =>
    drawMap(
      `
          s
      A-B-C-D-E
        |   |
        |   |
        F---G`,
      {
        ways: {
          AB: FOOTWAY,
          DE: FOOTWAY,
          BCD: isWay ? LIFT : FOOTWAY,
          BFGD: STEPS,
        },
        nodes: isWay ? {} : {C: LIFT},
        facilities: [{category: 'lift', id: 'lift', ...liftFields}],
      },
    );

  describe.each(['wheelchair', 'visually_impaired', 'panorama'])(
    'in %s mode',
    mode => {
      test('is used while it is open', async () => {
        const map = await drawLiftAndSteps({on: 'C'});
        expect(map.findRoute('AE', {mode}).path).toBe(DIRECT_PATH);
      });

      test.each([
        [{on: 'C', status: 'closed'}, false],
        [{on: 'C', status: 'under_repair'}, false],
        [{at: 's', status: 'closed'}, false],
        [{on: 'BCD', status: 'closed'}, true],
        [{at: 's', status: 'closed'}, true],
      ])('causes a detour as %j', async (liftFields, isWay) => {
        const map = await drawLiftAndSteps(liftFields, isWay);
        expect(map.findRoute('AE', {mode}).path).toBe(DETOUR_PATH);
      });

      test('causes a detour when the request names it', async () => {
        const map = await drawLiftAndSteps({on: 'C'});
        expect(
          map.findRoute('AE', {mode, closedFacilityIds: ['lift', 'unknown-id']})
            .path,
        ).toBe(DETOUR_PATH);
      });
    },
  );

  test('is found by the id that its element had before a merge', async () => {
    const map = await drawLiftAndSteps({on: 'C', elementKeys: ['n1', 'n67']});
    expect(map.findRoute('AE', {closedFacilityIds: ['n67-lift']}).path).toBe(
      DETOUR_PATH,
    );
  });

  test('affects only the request that names it', async () => {
    const map = await drawLiftAndSteps({on: 'C'});
    map.findRoute('AE', {closedFacilityIds: ['lift']});
    expect(map.findRoute('AE').path).toBe(DIRECT_PATH);
  });

  test('can still be the destination', async () => {
    const map = await drawLiftAndSteps({on: 'C', status: 'closed'});
    expect(map.findRoute('AC').path).toBe('ABC');
  });
});

describe('a ramp', () => {
  const STEPS_WITH_RAMP = {...STEPS, 'ramp:wheelchair': 'yes', incline: 'up'};
  const facilities = [{category: 'ramp', on: 'BCD', status: 'under_repair'}];

  test('beside steps is named in the instruction', async () => {
    const map = await drawOnlyPath(STEPS_WITH_RAMP);
    expect(map.findRoute('AE').steps[1]).toMatchObject({
      maneuver: 'ramp',
      instruction: 'Take the ramp up beside the steps',
    });
  });

  test('causes a detour while it is under repair', async () => {
    const map = await drawDetour({...FOOTWAY, ramp: 'yes'}, {}, {facilities});
    expect(map.findRoute('AE').path).toBe(DETOUR_PATH);
  });

  test('leaves plain steps while it is under repair', async () => {
    const map = await drawOnlyPath(STEPS_WITH_RAMP, {}, {facilities});
    expect(map.findRoute('AE').warningTexts).toEqual(['steps: Steps up']);
  });
});

describe('an avoid point', () => {
  const drawLoop = () =>
    drawMap(
      `
                    y
                    x
      A----B----o---p---D----E
           |            |
           F------------G`,
      {ways: {AB: FOOTWAY, BD: FOOTWAY, DE: FOOTWAY, BFGD: FOOTWAY}, cellM: 4},
    );

  test('cuts the nearest path within 5 m', async () => {
    expect((await drawLoop()).findRoute('AE', {avoid: 'x'}).path).toBe(
      'ABFGDE',
    );
  });

  test('cuts nothing further off', async () => {
    expect((await drawLoop()).findRoute('AE', {avoid: 'y'}).path).toBe('ABDE');
  });

  test('lets the user back out along the cut path', async () => {
    expect((await drawLoop()).findRoute('oE', {avoid: 'x'}).path).toBe(
      'oBFGDE',
    );
  });

  test('lets the user reach a destination short of the cut', async () => {
    expect((await drawLoop()).findRoute('Ao', {avoid: 'x'}).path).toBe('ABo');
  });

  test.each([
    [90, 'pBFGDE'],
    [undefined, 'pBFGDE'],
    [270, 'pDE'],
  ])(
    'at the origin blocks the way ahead of heading %s',
    async (heading, expected) => {
      expect(
        (await drawLoop()).findRoute('pE', {avoid: 'p', heading}).path,
      ).toBe(expected);
    },
  );

  test('at an origin on a junction blocks only the way ahead', async () => {
    expect(
      (await drawLoop()).findRoute('BE', {avoid: 'B', heading: 90}).path,
    ).toBe('BFGDE');
  });

  test('on a junction blocks every way through it', async () => {
    const map = await drawLoop();
    expect(() => map.findRoute('AE', {avoid: 'D'})).toThrow('no_route');
  });
});
