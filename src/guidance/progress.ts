import {getDistanceM} from '@evenway/contract';

import type {RouteMatch} from './matching';
import {getPointAt, type MeasuredRoute} from './measuredRoute';
import type {Fix, GuidanceState} from './state';
import {
  CONFIRMATION_FIX_COUNT,
  getPassMarginM,
  getThresholds,
  MAX_ACCURACY_M,
  OFF_ROUTE_DISTANCE_M,
} from './thresholds';

/** A passed step becomes current again only after this much backward progress. */
const STEP_HYSTERESIS_M = 12;
/** How much further than the fix has moved that progress can advance with it. */
const MAX_CATCH_UP_M = 2;

/** Returns the index of the first step that a user at `alongM` has not passed. */
export function findStepIndex(
  route: MeasuredRoute,
  alongM: number,
  accuracyM = 0,
): number {
  const marginM = getPassMarginM(route.mode, accuracyM);
  const index = route.steps.findIndex(
    step =>
      alongM < step.distanceAlongM + Math.min(marginM, step.distanceM / 2),
  );
  return index === -1 ? route.steps.length - 1 : index;
}

/**
 * Around a tight corner, a small error in a fix is a long way along the route. While
 * the fix is still near the last match, progress is limited, so that it skips no cue.
 */
function limitAdvance(
  route: MeasuredRoute,
  state: GuidanceState,
  fix: Fix,
  alongM: number,
): number {
  const isNearLastMatch =
    getDistanceM(fix, getPointAt(route, state.alongM)) <= OFF_ROUTE_DISTANCE_M;
  const maxAdvanceM = getDistanceM(state.position ?? fix, fix) + MAX_CATCH_UP_M;
  return isNearLastMatch
    ? Math.min(alongM, state.alongM + maxAdvanceM)
    : alongM;
}

/** Moves the user along the route, unless `fix` is an unconfirmed jump or far off. */
export function updateProgress(
  route: MeasuredRoute,
  state: GuidanceState,
  fix: Fix,
  match: RouteMatch,
): GuidanceState {
  const alongM = limitAdvance(route, state, fix, match.alongM);
  const moveM = Math.max(
    getDistanceM(state.position ?? fix, fix),
    Math.abs(alongM - state.alongM),
  );
  const jumpFixCount = state.jumpFixCount + 1;
  if (
    moveM > getThresholds(route.mode).maxMoveM &&
    jumpFixCount < CONFIRMATION_FIX_COUNT
  ) {
    return {...state, jumpFixCount};
  }

  const movedState = {...state, position: fix, jumpFixCount: 0};
  if (match.offsetM > OFF_ROUTE_DISTANCE_M) {
    return movedState;
  }

  const minStepIndex = findStepIndex(route, alongM, fix.accuracyM);
  const maxStepIndex = findStepIndex(route, alongM + STEP_HYSTERESIS_M);
  const isAccurate = fix.accuracyM <= MAX_ACCURACY_M;
  return {
    ...movedState,
    alongM,
    furthestM: isAccurate ? Math.max(state.furthestM, alongM) : state.furthestM,
    stepIndex: Math.max(minStepIndex, Math.min(state.stepIndex, maxStepIndex)),
  };
}
