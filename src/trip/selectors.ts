import type {Warning} from '@evenway/contract';

import {getThresholds, type MeasuredStep} from '@/guidance';
import {getItemAt} from '@/utils/getItemAt';

import type {TripState} from './tripState';

/** Returns true while fixes, not the user's paging, decide the current step. */
export function isTracking({isLive, guidance}: TripState): boolean {
  return isLive && guidance.signal !== 'lost';
}

export function getCurrentStep({route, guidance}: TripState): MeasuredStep {
  return getItemAt(route.steps, guidance.stepIndex);
}

/** Returns the distance to the next manoeuvre after the departure. */
export function getManeuverDistanceM({route, guidance}: TripState): number {
  const step = route.steps[Math.max(1, guidance.stepIndex)];
  return (step?.distanceAlongM ?? route.distanceM) - guidance.alongM;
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
  const {earlyCueM, stepExitM} = getThresholds(route.mode);
  const step = getCurrentStep(state);
  const endM = isTracking(state)
    ? guidance.alongM + earlyCueM
    : step.distanceAlongM + step.distanceM + stepExitM;
  return route.warnings.filter(
    ({distanceAlongM}) =>
      distanceAlongM >= guidance.alongM - stepExitM && distanceAlongM <= endM,
  );
}
