import {
  getDistanceM,
  interpolatePoint,
  type LatLon,
  projectOntoSegment,
} from '@evenway/contract';

import type {MeasuredRoute, Segment} from './measuredRoute';
import {OFF_ROUTE_DISTANCE_M} from './thresholds';

/** The part of the route further behind is ignored, so walking back leaves the route. */
const LOOK_BEHIND_M = 15;

// A candidate costs its squared offset plus its distance along the route from the
// user's progress. So a nearby leg wins only when it is much nearer than this one.
const FORWARD_COST_PER_M = 6;
const BACKWARD_COST_PER_M = 12;
/** Lets any later leg win once the user is off the current one. */
const MAX_PROGRESS_COST = OFF_ROUTE_DISTANCE_M ** 2;

interface Projection {
  alongM: number;
  /** The distance from the point to the route at `alongM`. */
  offsetM: number;
}

export interface RouteMatch extends Projection {
  /** The distance to the nearest remaining leg, which may be another one. */
  routeDistanceM: number;
}

function projectPoint(
  point: LatLon,
  {start, end, startM, lengthM}: Segment,
  minAlongM: number,
): Projection {
  const minFraction = minAlongM > startM ? (minAlongM - startM) / lengthM : 0;
  const fraction = Math.max(minFraction, projectOntoSegment(point, start, end));
  return {
    alongM: startM + fraction * lengthM,
    offsetM: getDistanceM(point, interpolatePoint(start, end, fraction)),
  };
}

/** Projects `point` onto each segment of `route`, from `minAlongM` onwards. */
export function projectOntoRoute(
  route: MeasuredRoute,
  point: LatLon,
  minAlongM: number,
): Projection[] {
  return route.segments
    .filter(({startM, lengthM}) => startM + lengthM >= minAlongM)
    .map(segment => projectPoint(point, segment, minAlongM));
}

function getCost({alongM, offsetM}: Projection, progressM: number): number {
  const progressCost =
    alongM >= progressM
      ? (alongM - progressM) * FORWARD_COST_PER_M
      : (progressM - alongM) * BACKWARD_COST_PER_M;
  return offsetM ** 2 + Math.min(progressCost, MAX_PROGRESS_COST);
}

/** Returns the likeliest position on `route` of a user who had reached `progressM`. */
export function matchToRoute(
  route: MeasuredRoute,
  point: LatLon,
  progressM: number,
): RouteMatch {
  const projections = projectOntoRoute(route, point, progressM - LOOK_BEHIND_M);
  const likeliest = projections.reduce((best, candidate) =>
    getCost(candidate, progressM) < getCost(best, progressM) ? candidate : best,
  );
  const routeDistanceM = Math.min(...projections.map(({offsetM}) => offsetM));
  return {...likeliest, routeDistanceM};
}
