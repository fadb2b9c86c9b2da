import type {LatLon} from '@evenway/contract';

import {projectOntoRoute} from './matching';
import {getPointAt, getSegmentAt, type MeasuredRoute} from './measuredRoute';
import {getThresholds} from './thresholds';

/** At a junction, the path nearest a point could be any of those that meet there. */
const VERTEX_CLEARANCE_M = 2;
const ON_LINE_TOLERANCE_M = 0.5;
/** Jitter can place a user who waits at a blockage just beyond it. */
const PASSED_MARGIN_M = 10;

/** Returns the point at which to cut the stretch ahead of a user at `alongM`. */
export function getBlockagePoint(route: MeasuredRoute, alongM: number): LatLon {
  const blockageAlongM = alongM + getThresholds(route.mode).blockageM;
  const {startM, lengthM} = getSegmentAt(route, blockageAlongM);
  const clearanceM = Math.min(VERTEX_CLEARANCE_M, lengthM / 2);
  return getPointAt(
    route,
    Math.min(
      Math.max(blockageAlongM, startM + clearanceM),
      startM + lengthM - clearanceM,
    ),
  );
}

/** Returns true if `route` runs through `point`, and a user at `alongM` is not past it. */
export function isBlockageAhead(
  route: MeasuredRoute,
  alongM: number,
  point: LatLon,
): boolean {
  return projectOntoRoute(route, point, alongM - PASSED_MARGIN_M).some(
    ({offsetM}) => offsetM <= ON_LINE_TOLERANCE_M,
  );
}
