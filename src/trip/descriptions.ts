import {getBearing, getDistanceM} from '@evenway/contract';

import {
  getManeuverDistanceM,
  getPointAt,
  getSegmentAt,
  getThresholds,
} from '@/guidance';
import {i18n} from '@/i18n';
import {isNotableGap} from '@/models/routeWarnings';
import {getItemAt} from '@/utils/getItemAt';

import {
  describeAhead,
  describeDistance,
  describeFollowUp,
  describeGap,
  describeWarning,
  joinSentences,
} from './phrases';
import {
  getCurrentStep,
  getRemainingM,
  getUpcomingWarnings,
  isTracking,
} from './selectors';
import type {TripState} from './tripState';

/** Describes the step at `index` from where the user is now. */
export function describeStep(
  {route, guidance}: TripState,
  index: number,
): string {
  const {instruction, distanceAlongM} = getItemAt(route.steps, index);
  const distanceM = distanceAlongM - guidance.alongM;
  const followsAnotherManeuver = index > Math.max(1, guidance.stepIndex);
  if (!followsAnotherManeuver) {
    return describeAhead(instruction, distanceM);
  }
  const previousStep = getItemAt(route.steps, index - 1);
  return describeFollowUp(
    instruction,
    Math.min(previousStep.distanceM, distanceM),
  );
}

/** Returns null once the user is on the line. */
export function describeWayToRoute({
  route,
  guidance,
}: TripState): string | null {
  const {position, alongM, isOffRoute, originGapM} = guidance;
  const routePoint = getPointAt(route, alongM);
  const isAway = isOffRoute || isNotableGap(originGapM);
  return isAway && position && isNotableGap(getDistanceM(position, routePoint))
    ? describeGap(i18n.t('guidance.target.route'), position, routePoint)
    : null;
}

/** Describes the distance and direction that are left on arrival. */
export function describeFinalGaps({
  route,
  guidance,
  destination,
}: TripState): string[] {
  const {alongM, position} = guidance;
  const {start, end} = getSegmentAt(route, alongM);
  // After a shortcut, the line no longer tells which way the user faces.
  const isShortcut =
    route.distanceM - alongM > getThresholds(route.mode).arrivalM;
  const heading = isShortcut ? undefined : getBearing(start, end);
  const from = isShortcut && position ? position : getPointAt(route, alongM);

  const targets = [
    {...route.target, name: i18n.t(`guidance.target.${route.endsAt}`)},
  ];
  return (route.endsAt === 'parking' ? [...targets, destination] : targets)
    .filter(target => isNotableGap(getDistanceM(from, target)))
    .map(target => describeGap(target.name, from, target, heading));
}

function describeArrival(state: TripState): string {
  const {mode, destinationGapM} = state.route;
  const isAtTarget = destinationGapM <= getThresholds(mode).arrivalM;
  return joinSentences([
    isAtTarget
      ? i18n.t('guidance.speech.arrived')
      : i18n.t('guidance.speech.routeEnded'),
    ...describeFinalGaps(state),
  ]);
}

/** Says what to do next, in any state of the trip. */
export function describeNextAction(state: TripState): string {
  const {guidance} = state;
  if (guidance.hasArrived) {
    return describeArrival(state);
  }
  if (isTracking(state)) {
    return guidance.isOffRoute
      ? joinSentences([i18n.t('guidance.offRoute'), describeWayToRoute(state)])
      : joinSentences([
          describeWayToRoute(state),
          describeStep(state, guidance.stepIndex),
        ]);
  }

  // No cues follow without location, so the whole step is described at once.
  const {distanceM} = getCurrentStep(state);
  return joinSentences([
    describeStep(state, guidance.stepIndex),
    distanceM > 0 &&
      i18n.t('guidance.speech.continueFor', {
        distance: describeDistance(distanceM),
      }),
    ...describeUpcomingWarnings(state),
  ]);
}

function describeUpcomingWarnings(state: TripState): string[] {
  return getUpcomingWarnings(state).map(warning =>
    describeWarning(warning, warning.distanceAlongM - state.guidance.alongM),
  );
}

/** Describes the step after the current one, if it is within range of its final cue. */
function describeImminentStep(state: TripState): string | null {
  const {route, guidance} = state;
  const index = guidance.stepIndex + 1;
  const step = route.steps[index];
  return step &&
    step.distanceAlongM - guidance.alongM <= getThresholds(route.mode).finalCueM
    ? describeStep(state, index)
    : null;
}

function getCurrentStreet({route, guidance}: TripState): string | null {
  return getItemAt(route.steps, Math.max(0, guidance.stepIndex - 1)).street;
}

export function describeProgress(state: TripState): string {
  const street = getCurrentStreet(state);
  const distance = describeDistance(
    getManeuverDistanceM(state.route, state.guidance),
  );
  return street
    ? i18n.t('guidance.speech.continueAlong', {street, distance})
    : i18n.t('guidance.speech.continueFor', {distance});
}

/** Says what to do next, what lies just ahead, where the user is and what is left. */
export function describeSituation(state: TripState): string {
  const {signal, isOffRoute, hasArrived} = state.guidance;
  if (hasArrived) {
    return describeNextAction(state);
  }
  const isOnRoute =
    isTracking(state) && !isOffRoute && !describeWayToRoute(state);
  const street =
    isOnRoute && signal === 'good' ? getCurrentStreet(state) : null;
  return joinSentences([
    state.isLive && signal !== 'good' && i18n.t(`guidance.signal.${signal}`),
    describeNextAction(state),
    isOnRoute && describeImminentStep(state),
    ...(isOnRoute ? describeUpcomingWarnings(state) : []),
    street !== null && i18n.t('guidance.speech.onStreet', {street}),
    i18n.t('guidance.speech.remaining', {
      distance: describeDistance(getRemainingM(state)),
    }),
  ]);
}
