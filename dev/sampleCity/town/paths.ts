import {
  createNode,
  createWay,
  IN_SERVICE,
  type Feature,
  type Tags,
} from '../features';
import {parsePoints, type Point} from '../plane';

export function createFootway(points: string, tags: Tags = {}): Feature {
  return createWay(parsePoints(points), {
    highway: 'footway',
    surface: 'paving_stones',
    ...tags,
  });
}

/** `points` run from the bottom of the flight to its top. */
export function createSteps(points: string, stepCount: number): Feature {
  return createFootway(points, {
    highway: 'steps',
    incline: 'up',
    handrail: 'yes',
    step_count: String(stepCount),
  });
}

export function createRamp(points: string, incline: string): Feature {
  return createFootway(points, {incline, wheelchair: 'yes', ...IN_SERVICE});
}

export function createLevelEntrance(point: Point, widthCm: number): Feature {
  return createNode(point, {
    entrance: 'main',
    wheelchair: 'yes',
    width: `${widthCm} cm`,
    ...IN_SERVICE,
  });
}
