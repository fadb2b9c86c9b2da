import {atom} from 'jotai';

import {getManeuverDistanceM} from '@/guidance';
import {isHazard} from '@/models/routeWarnings';
import {describeWayToRoute} from '@/trip/descriptions';
import {describeWarning, roundDistance} from '@/trip/phrases';
import {
  getCurrentStep,
  getRemainingM,
  getRemainingS,
  getUpcomingWarnings,
  isTracking,
} from '@/trip/selectors';
import {type TripState, tripStateAtom} from '@/trip/tripState';

/** A fix re-renders a reader only if it changes the identity of the selected value. */
function selectFromTrip<Value>(selector: (state: TripState) => Value) {
  return atom(get => selector(get(tripStateAtom)));
}

export const routeAtom = selectFromTrip(state => state.route);
export const destinationAtom = selectFromTrip(state => state.destination);
export const isVoiceOnAtom = selectFromTrip(state => state.isVoiceOn);
export const isLiveAtom = selectFromTrip(state => state.isLive);
export const isTrackingAtom = selectFromTrip(isTracking);
export const isSpeechAvailableAtom = selectFromTrip(
  state => state.isSpeechAvailable,
);
export const rerouteStatusAtom = selectFromTrip(state => state.rerouteStatus);

export const stepIndexAtom = selectFromTrip(state => state.guidance.stepIndex);
export const signalAtom = selectFromTrip(state => state.guidance.signal);
export const isOffRouteAtom = selectFromTrip(
  state => state.guidance.isOffRoute,
);
export const hasArrivedAtom = selectFromTrip(
  state => state.guidance.hasArrived,
);

export const currentStepAtom = selectFromTrip(getCurrentStep);
export const stepDistanceAtom = selectFromTrip(state =>
  roundDistance(getManeuverDistanceM(state.route, state.guidance)),
);
export const wayToRouteAtom = selectFromTrip(describeWayToRoute);
export const remainingDistanceAtom = selectFromTrip(state =>
  roundDistance(getRemainingM(state)),
);
export const remainingMinutesAtom = selectFromTrip(state =>
  Math.round(getRemainingS(state) / 60),
);

/** The nearest hazard just ahead or, if there is none, the nearest other warning. */
export const upcomingWarningAtom = selectFromTrip(state => {
  const warnings = getUpcomingWarnings(state);
  return warnings.find(isHazard) ?? warnings[0];
});

export const upcomingWarningTextAtom = atom(get => {
  const warning = get(upcomingWarningAtom);
  const {alongM} = get(tripStateAtom).guidance;
  return warning && describeWarning(warning, warning.distanceAlongM - alongM);
});

/** A user with low vision keeps the large layout while the voice is paused. */
export const isHighContrastAtom = selectFromTrip(
  state => state.isVoiceOn || state.route.mode === 'visually_impaired',
);
