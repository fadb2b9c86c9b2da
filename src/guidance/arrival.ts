import {getDistanceM, type Maneuver} from '@evenway/contract';

import {isHazard} from '@/models/routeWarnings';

import type {RouteMatch} from './matching';
import {getPointAt, type MeasuredRoute} from './measuredRoute';
import type {Fix, GuidanceState} from './state';
import {getThresholds, MAX_ACCURACY_M} from './thresholds';

const OBSTACLE_MANEUVERS: Maneuver[] = [
  'crossing',
  'steps',
  'escalator',
  'lift',
];
/** A step's distance can include the pavement that follows its crossing. */
const MAX_OBSTACLE_LENGTH_M = 40;
/** An obstacle that ends with the route is passed this near to the end. */
const END_TOLERANCE_M = 2;
const SHORTCUT_FIX_COUNT = 5;

/** Returns the distance along `route` after which no crossing or hazard remains. */
function getLastObstacleEndM(route: MeasuredRoute): number {
  const stepEndsM = route.steps
    .filter(step => OBSTACLE_MANEUVERS.includes(step.maneuver))
    .map(
      step =>
        step.distanceAlongM + Math.min(step.distanceM, MAX_OBSTACLE_LENGTH_M),
    );
  const hazardsM = route.warnings
    .filter(isHazard)
    .map(warning => warning.distanceAlongM);
  return Math.min(
    Math.max(0, ...stepEndsM, ...hazardsM),
    route.distanceM - END_TOLERANCE_M,
  );
}

export function updateArrival(
  route: MeasuredRoute,
  state: GuidanceState,
  fix: Fix,
  match: RouteMatch,
): GuidanceState {
  const {arrivalM} = getThresholds(route.mode);
  const endDistanceM = Math.min(
    getDistanceM(fix, getPointAt(route, route.distanceM)),
    getDistanceM(fix, route.target),
  );
  const isAtEnd =
    endDistanceM <= arrivalM &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    state.alongM >= getLastObstacleEndM(route);

  // On an earlier pass the user is near the end too, but is still on that leg.
  const isShortcut = isAtEnd && match.offsetM > arrivalM + fix.accuracyM;
  const shortcutFixCount = isShortcut ? state.shortcutFixCount + 1 : 0;
  const isOnLastLeg = route.distanceM - state.alongM <= arrivalM;
  return {
    ...state,
    shortcutFixCount,
    hasArrived:
      (isAtEnd && isOnLastLeg) || shortcutFixCount >= SHORTCUT_FIX_COUNT,
  };
}
