import {
  getDistanceM,
  interpolatePoint,
  type LatLon,
  type Route,
  type Step,
  toLatLon,
} from '@evenway/contract';

import {getItemAt} from '@/utils/getItemAt';

export interface Segment {
  start: LatLon;
  end: LatLon;
  /** The distance along the route at `start`. */
  startM: number;
  lengthM: number;
}

export interface MeasuredStep extends Step {
  distanceAlongM: number;
}

/** A route whose segments and steps know their distance from its start. */
export interface MeasuredRoute extends Route {
  segments: Segment[];
  steps: MeasuredStep[];
}

export function measureRoute(route: Route): MeasuredRoute {
  const points = route.geometry.map(toLatLon);
  const segments: Segment[] = [];
  let distanceM = 0;
  points.slice(1).forEach((end, index) => {
    const start = getItemAt(points, index);
    const lengthM = getDistanceM(start, end);
    segments.push({start, end, startM: distanceM, lengthM});
    distanceM += lengthM;
  });

  const steps = route.steps.map(step => ({
    ...step,
    distanceAlongM: segments[step.geometryIndex]?.startM ?? distanceM,
  }));
  return {...route, distanceM, segments, steps};
}

/** Returns the segment that contains `alongM`, or the last one beyond the end. */
export function getSegmentAt(
  {segments}: MeasuredRoute,
  alongM: number,
): Segment {
  return (
    segments.find(({startM, lengthM}) => alongM < startM + lengthM) ??
    getItemAt(segments, segments.length - 1)
  );
}

/** Returns the point `alongM` from the start, or the last one beyond the end. */
export function getPointAt(route: MeasuredRoute, alongM: number): LatLon {
  const {start, end, startM, lengthM} = getSegmentAt(route, alongM);
  return alongM < startM + lengthM
    ? interpolatePoint(start, end, (alongM - startM) / lengthM)
    : end;
}
