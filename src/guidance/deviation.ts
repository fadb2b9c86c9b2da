import type {RouteMatch} from './matching';
import type {Fix, GuidanceState} from './state';
import {
  CONFIRMATION_FIX_COUNT,
  MAX_ACCURACY_M,
  OFF_ROUTE_DISTANCE_M,
} from './thresholds';

/** Less than the off-route distance, so that jitter at that limit changes nothing. */
const JOIN_DISTANCE_M = 20;

/** Detects leaving and rejoining the route. The caller decides whether to reroute. */
export function updateDeviation(
  state: GuidanceState,
  fix: Fix,
  {routeDistanceM}: RouteMatch,
): GuidanceState {
  if (routeDistanceM <= OFF_ROUTE_DISTANCE_M + state.originGapM) {
    const hasJoined =
      routeDistanceM <= JOIN_DISTANCE_M &&
      fix.accuracyM <= MAX_ACCURACY_M &&
      state.jumpFixCount === 0;
    return hasJoined
      ? {...state, offRouteFixCount: 0, isOffRoute: false, originGapM: 0}
      : {...state, offRouteFixCount: 0};
  }
  if (fix.accuracyM > routeDistanceM) {
    return state;
  }

  const offRouteFixCount = state.offRouteFixCount + 1;
  return {
    ...state,
    offRouteFixCount,
    isOffRoute: state.isOffRoute || offRouteFixCount >= CONFIRMATION_FIX_COUNT,
  };
}
