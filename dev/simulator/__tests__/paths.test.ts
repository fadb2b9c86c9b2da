import {getDistanceM, offsetPoint} from '@evenway/contract';
import {describe, expect, it} from 'vitest';

import {advanceAlongPath, findStrayTarget, getRemainingPath} from '../paths';

const createPoint = (eastM, northM) =>
  offsetPoint({lat: 22, lon: 113}, eastM, northM);

/** 100 m east, then 100 m north. */
const ROUTE = [createPoint(0, 0), createPoint(100, 0), createPoint(100, 100)];

describe('getRemainingPath', () => {
  it('starts at the nearest point of the route and keeps what follows', () => {
    const [start, ...rest] = getRemainingPath(ROUTE, createPoint(110, 40));

    expect(getDistanceM(start, createPoint(100, 40))).toBeLessThan(0.01);
    expect(rest).toEqual([ROUTE[2]]);
  });
});

describe('advanceAlongPath', () => {
  it('carries the distance round a corner', () => {
    const [position] = advanceAlongPath(ROUTE, 130);

    expect(getDistanceM(position, createPoint(100, 30))).toBeLessThan(0.01);
  });

  it('stops at the last point', () => {
    expect(advanceAlongPath(ROUTE, 500)).toEqual([ROUTE[2]]);
  });

  it('passes a repeated point', () => {
    const [position] = advanceAlongPath([ROUTE[0], ...ROUTE], 10);

    expect(getDistanceM(position, createPoint(10, 0))).toBeLessThan(0.01);
  });
});

describe('findStrayTarget', () => {
  it('chooses the side away from the rest of the route', () => {
    const target = findStrayTarget(ROUTE, createPoint(70, 0), 60);

    expect(getDistanceM(target, createPoint(70, -60))).toBeLessThan(0.01);
  });
});
