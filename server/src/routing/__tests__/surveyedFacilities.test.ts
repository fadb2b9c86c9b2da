import {describe, expect, test} from 'vitest';

import {
  DETOUR_PATH,
  DIRECT_PATH,
  drawDetour,
  drawOnlyPath,
  FOOTWAY,
  STEPS,
} from './drawMap';

const RAMPED_STEPS = {...STEPS, 'ramp:wheelchair': 'yes'};
const STEEP_RAMP = {category: 'ramp', attributes: {slopePercent: 14}};

describe('the measurements of a facility', () => {
  test.each([
    ['a mapped ramp', FOOTWAY, {on: 'BCD'}],
    ['a ramp beside steps', RAMPED_STEPS, {on: 'BCD'}],
    ['a ramp that only a survey has', FOOTWAY, {at: 'C'}],
  ])('bar %s that is too steep', async (_title, wayTags, site) => {
    const map = await drawDetour(
      wayTags,
      {},
      {facilities: [{...STEEP_RAMP, ...site}]},
    );

    expect(map.findRoute('AE').path).toBe(DETOUR_PATH);
  });

  test('are compared with the limits of the request', async () => {
    const map = await drawDetour(
      FOOTWAY,
      {},
      {facilities: [{...STEEP_RAMP, on: 'BCD'}]},
    );

    expect(map.findRoute('AE', {limits: {maxSlopePercent: 14}}).path).toBe(
      DIRECT_PATH,
    );
  });

  test('give a warning at a lift with a narrow door', async () => {
    const map = await drawOnlyPath(
      FOOTWAY,
      {highway: 'elevator'},
      {
        facilities: [
          {category: 'lift', on: 'C', attributes: {doorWidthCm: 60}},
        ],
      },
    );

    expect(map.findRoute('AE').warningTexts).toEqual([
      'obstacle: Only 60 cm wide',
    ]);
  });

  test('replace the incline of the steps beside a ramp', async () => {
    const map = await drawOnlyPath(
      {...RAMPED_STEPS, incline: '40%'},
      {},
      {
        facilities: [
          {category: 'ramp', on: 'BCD', attributes: {slopePercent: 6}},
        ],
      },
    );

    expect(map.findRoute('AE').warnings).toEqual([]);
  });
});

describe('one surveyed point of tactile paving', () => {
  test.each([
    [10, ['depart A', 'tactile_start B', 'tactile_end D', 'arrive E']],
    [250, ['depart A', 'arrive E']],
  ])(
    'is announced only on a short path (cellM %d)',
    async (cellM, expectedManeuvers) => {
      const map = await drawOnlyPath(
        FOOTWAY,
        {},
        {cellM, facilities: [{category: 'tactile_paving', at: 'C'}]},
      );

      expect(
        map.findRoute('AE', {mode: 'visually_impaired'}).maneuvers,
      ).toEqual(expectedManeuvers);
    },
  );

  test.each([
    ['G', true],
    ['1F', true],
    ['一楼', true],
    ['2F', false],
    ['二樓', false],
    ['B1', false],
    ['地下一层', false],
  ])('on floor %s counts for the street: %s', async (floor, isAnnounced) => {
    const map = await drawOnlyPath(
      FOOTWAY,
      {},
      {
        facilities: [
          {category: 'tactile_paving', at: 'C', attributes: {floor}},
        ],
      },
    );

    const {maneuvers} = map.findRoute('AE', {mode: 'visually_impaired'});

    expect(maneuvers.includes('tactile_start B')).toBe(isAnnounced);
  });
});
