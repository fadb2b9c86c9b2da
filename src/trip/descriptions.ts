import {getBearing, getDistanceM} from '@evenway/contract';

import {getPointAt, getSegmentAt, getThresholds} from '@/guidance';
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
  getManeuverDistanceM,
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
  const followsAnotherManeuver = index > Math.max(1, guidance.stepIndex);
  return followsAnotherManeuver
    ? describeFollowUp(instruction, getItemAt(route.steps, index - 1).distanceM)
    : describeAhead(instruction, distanceAlongM - guidance.alongM);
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

/** Describes what is left between the end of the line and the destination. */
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

  const sentences: string[] = [];
  if (isNotableGap(route.destinationGapM)) {
    const name = i18n.t(`guidance.target.${route.endsAt}`);
    sentences.push(describeGap(name, from, route.target, heading));
  }
  if (
    route.endsAt === 'parking' &&
    isNotableGap(getDistanceM(route.target, destination))
  ) {
    sentences.push(describeGap(destination.name, from, destination, heading));
  }
  return sentences;
}

export function describeArrivalTitle({route}: TripState): string {
  if (isNotableGap(route.destinationGapM)) {
    return i18n.t('guidance.arrival.routeEnd');
  }
  return i18n.t(`guidance.arrival.${route.endsAt}`);
}

/** Says what to do next, in any state of the trip. */
export function describeNextAction(state: TripState): string {
  const {guidance} = state;
  if (guidance.hasArrived) {
    return joinSentences([
      describeArrivalTitle(state),
      ...describeFinalGaps(state),
    ]);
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

function getCurrentStreet({route, guidance}: TripState): string | null {
  return getItemAt(route.steps, Math.max(0, guidance.stepIndex - 1)).street;
}

export function describeProgress(state: TripState): string {
  const street = getCurrentStreet(state);
  const distance = describeDistance(getManeuverDistanceM(state));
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
    ...(isOnRoute ? describeUpcomingWarnings(state) : []),
    street !== null && i18n.t('guidance.speech.onStreet', {street}),
    i18n.t('guidance.speech.remaining', {
      distance: describeDistance(getRemainingM(state)),
    }),
  ]);
}
