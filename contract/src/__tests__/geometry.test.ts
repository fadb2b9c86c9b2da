import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {
  getBearing,
  getBoundsAround,
  getBoundsOfPoints,
  getDistanceM,
  getTurnAngle,
  isInsideBounds,
  offsetPoint,
  projectOntoSegment,
} from '../geometry';

const ORIGIN = {lat: 50.77, lon: 6.08};

describe('getDistanceM', () => {
  test('measures one degree of latitude on the mean sphere', () => {
    expect(getDistanceM({lat: 0, lon: 0}, {lat: 1, lon: 0})).toBeCloseTo(
      111195.08,
      1,
    );
  });

  test('halves a degree of longitude at 60° north', () => {
    expect(getDistanceM({lat: 60, lon: 0}, {lat: 60, lon: 0.01})).toBeCloseTo(
      555.98,
      1,
    );
  });
});

test.each([
  [0, 100, 0],
  [100, 100, 45],
  [0, -100, 180],
  [-100, 0, 270],
])('getBearing to %d m east, %d m north is %d°', (eastM, northM, expected) => {
  expect(getBearing(ORIGIN, offsetPoint(ORIGIN, eastM, northM))).toBeCloseTo(
    expected,
  );
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 90, 0],
])('getTurnAngle from %d° to %d° is %d°', (from, to, expected) => {
  expect(getTurnAngle(from, to)).toBe(expected);
});

describe('projectOntoSegment', () => {
  const end = offsetPoint(ORIGIN, 100, 0);

  test('returns the foot of the perpendicular', () => {
    expect(
      projectOntoSegment(offsetPoint(ORIGIN, 25, 40), ORIGIN, end),
    ).toBeCloseTo(0.25);
  });

  test('clamps a point beyond the end', () => {
    expect(projectOntoSegment(offsetPoint(ORIGIN, 150, 0), ORIGIN, end)).toBe(
      1,
    );
  });

  test('returns 0 for a zero-length segment', () => {
    expect(projectOntoSegment(end, ORIGIN, ORIGIN)).toBe(0);
  });
});

test('getBoundsOfPoints returns the extreme coordinates', () => {
  expect(
    getBoundsOfPoints([
      {lat: 1, lon: -4},
      {lat: -2, lon: 3},
    ]),
  ).toEqual({west: -4, south: -2, east: 3, north: 1});
});

test('getBoundsAround contains every point within the radius', () => {
  const offsetM = fc.integer({min: -2000, max: 2000});
  fc.assert(
    fc.property(offsetM, offsetM, (eastM, northM) => {
      const point = offsetPoint(ORIGIN, eastM, northM);
      const radiusM = getDistanceM(ORIGIN, point) + 0.001;
      expect(isInsideBounds(point, getBoundsAround(ORIGIN, radiusM))).toBe(
        true,
      );
    }),
    {seed: 1},
  );
});
