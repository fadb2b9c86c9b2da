import type {Warning} from '@evenway/contract';

import {getPassMarginM, getThresholds, type MeasuredStep} from '@/guidance';
import {getItemAt} from '@/utils/getItemAt';

import type {TripState} from './tripState';

/** Returns true while fixes, not the user's paging, decide the current step. */
export function isTracking({isLive, guidance}: TripState): boolean {
  return isLive && guidance.signal !== 'lost';
}

export function getCurrentStep({route, guidance}: TripState): MeasuredStep {
  return getItemAt(route.steps, guidance.stepIndex);
}

export function getRemainingM({route, guidance}: TripState): number {
  return route.distanceM - guidance.alongM;
}

export function getRemainingS(state: TripState): number {
  const {distanceM, durationS} = state.route;
  return distanceM === 0 ? 0 : (durationS * getRemainingM(state)) / distanceM;
}

/** Returns the warnings just ahead or, while paging, those up to the next step. */
export function getUpcomingWarnings(state: TripState): Warning[] {
  const {route, guidance} = state;
  const marginM = getPassMarginM(route.mode);
  const step = getCurrentStep(state);
  const endM = isTracking(state)
    ? guidance.alongM + getThresholds(route.mode).earlyCueM
    : step.distanceAlongM + step.distanceM + marginM;
  return route.warnings.filter(
    ({distanceAlongM}) =>
      distanceAlongM >= guidance.alongM - marginM && distanceAlongM <= endM,
  );
}
