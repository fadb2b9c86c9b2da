import {getDistanceM} from '@evenway/contract';

import type {RouteMatch} from './matching';
import type {MeasuredRoute} from './measuredRoute';
import type {Fix, GuidanceState} from './state';
import {
  CONFIRMATION_FIX_COUNT,
  getThresholds,
  MAX_ACCURACY_M,
  OFF_ROUTE_DISTANCE_M,
} from './thresholds';

/** A passed step becomes current again only this far before its exit. */
const STEP_HYSTERESIS_M = 12;

/** Returns the index of the first step that a user at `alongM` has not completed. */
export function findStepIndex(route: MeasuredRoute, alongM: number): number {
  const {stepExitM} = getThresholds(route.mode);
  const index = route.steps.findIndex(
    step =>
      alongM < step.distanceAlongM + Math.min(stepExitM, step.distanceM / 2),
  );
  return index === -1 ? route.steps.length - 1 : index;
}

function isJump(
  route: MeasuredRoute,
  state: GuidanceState,
  fix: Fix,
  match: RouteMatch,
): boolean {
  const moveM = Math.max(
    getDistanceM(state.position ?? fix, fix),
    Math.abs(match.alongM - state.alongM),
  );
  return moveM > getThresholds(route.mode).maxMoveM;
}

/** Moves the user along the route, unless `fix` is an unconfirmed jump or far off. */
export function updateProgress(
  route: MeasuredRoute,
  state: GuidanceState,
  fix: Fix,
  match: RouteMatch,
): GuidanceState {
  const jumpFixCount = state.jumpFixCount + 1;
  if (
    isJump(route, state, fix, match) &&
    jumpFixCount < CONFIRMATION_FIX_COUNT
  ) {
    return {...state, jumpFixCount};
  }

  const movedState = {...state, position: fix, jumpFixCount: 0};
  if (match.offsetM > OFF_ROUTE_DISTANCE_M) {
    return movedState;
  }

  const {alongM} = match;
  const minStepIndex = findStepIndex(route, alongM);
  const maxStepIndex = findStepIndex(route, alongM + STEP_HYSTERESIS_M);
  const isAccurate = fix.accuracyM <= MAX_ACCURACY_M;
  return {
    ...movedState,
    alongM,
    furthestM: isAccurate ? Math.max(state.furthestM, alongM) : state.furthestM,
    stepIndex: Math.max(minStepIndex, Math.min(state.stepIndex, maxStepIndex)),
  };
}
