import {getItemAt} from '@/utils/getItemAt';

import type {MeasuredRoute} from './measuredRoute';
import type {Cue, GuidanceState, Transition} from './state';
import {getPassMarginM, getThresholds} from './thresholds';

/** Nearer than this multiple of the final cue's distance, the two cues are one. */
const MIN_EARLY_CUE_RATIO = 1.5;
const PROGRESS_INTERVAL_MS = 40_000;
/** A user who waits, perhaps listening to the traffic, gets no progress prompt. */
const MIN_PROGRESS_M = 10;

function isIssued(state: GuidanceState, {type, index}: Cue): boolean {
  return state.issuedCues.some(cue => cue.type === type && cue.index === index);
}

/** Returns the distance from the user to the subject of `cue`; negative once passed. */
export function getCueDistanceM(
  route: MeasuredRoute,
  state: GuidanceState,
  {type, index}: Cue,
): number {
  const subject =
    type === 'warning_cue'
      ? getItemAt(route.warnings, index)
      : getItemAt(route.steps, index);
  return subject.distanceAlongM - state.alongM;
}

/** Returns the distance to the next manoeuvre after the departure. */
export function getManeuverDistanceM(
  route: MeasuredRoute,
  state: GuidanceState,
): number {
  const step = route.steps[Math.max(1, state.stepIndex)];
  return (step?.distanceAlongM ?? route.distanceM) - state.alongM;
}

/** Returns true once it is too late to speak `cue`. */
export function isCueExpired(
  route: MeasuredRoute,
  state: GuidanceState,
  cue: Cue,
): boolean {
  const isArrivalCue =
    cue.type !== 'warning_cue' && cue.index === route.steps.length - 1;
  if (state.isOffRoute || (isArrivalCue && state.hasArrived)) {
    return true;
  }
  const {finalCueM} = getThresholds(route.mode);
  const distanceM = getCueDistanceM(route, state, cue);
  return cue.type === 'early_cue'
    ? distanceM <= finalCueM * MIN_EARLY_CUE_RATIO ||
        isIssued(state, {...cue, type: 'final_cue'})
    : distanceM < -getPassMarginM(route.mode, state.position?.accuracyM);
}

function isInRange(route: MeasuredRoute, state: GuidanceState, cue: Cue) {
  const {earlyCueM, finalCueM, warningCueM} = getThresholds(route.mode);
  const distanceM = getCueDistanceM(route, state, cue);
  switch (cue.type) {
    case 'early_cue':
      return distanceM <= earlyCueM;
    case 'final_cue':
      return distanceM <= finalCueM && state.signal === 'good';
    case 'warning_cue':
      return distanceM <= warningCueM;
  }
}

/** Only the next manoeuvre gets an early cue. The departure, step 0, gets none. */
function listCandidateCues(route: MeasuredRoute, state: GuidanceState): Cue[] {
  const stepIndexes = [...route.steps.keys()].slice(1);
  return [
    ...stepIndexes.map((index): Cue => ({type: 'final_cue', index})),
    ...route.warnings.map((_, index): Cue => ({type: 'warning_cue', index})),
    ...stepIndexes
      .filter(index => index === Math.max(1, state.stepIndex))
      .map((index): Cue => ({type: 'early_cue', index})),
  ];
}

/** Emits each cue once, when the user comes within its range. */
export function issueCues(
  route: MeasuredRoute,
  state: GuidanceState,
  now: number,
): Transition {
  const cues = listCandidateCues(route, state).filter(
    cue =>
      isInRange(route, state, cue) &&
      !isCueExpired(route, state, cue) &&
      !isIssued(state, cue),
  );
  if (cues.length === 0) {
    return {state, events: []};
  }
  return {
    state: {
      ...state,
      issuedCues: [...state.issuedCues, ...cues],
      lastCue: {time: now, alongM: state.alongM},
    },
    events: cues,
  };
}

/** Breaks a long silence in visually impaired mode. */
export function issueProgressPrompt(
  route: MeasuredRoute,
  state: GuidanceState,
  now: number,
): Transition {
  const isDue =
    route.mode === 'visually_impaired' &&
    state.signal === 'good' &&
    getManeuverDistanceM(route, state) > getThresholds(route.mode).earlyCueM &&
    now - state.lastCue.time >= PROGRESS_INTERVAL_MS &&
    state.alongM - state.lastCue.alongM >= MIN_PROGRESS_M;
  if (!isDue) {
    return {state, events: []};
  }
  return {
    state: {...state, lastCue: {time: now, alongM: state.alongM}},
    events: [{type: 'progress'}],
  };
}

/** Lets the cues of later steps and of warnings come again, for a user who missed them. */
export function resetUpcomingCues(state: GuidanceState): GuidanceState {
  const issuedCues = state.issuedCues.filter(
    ({type, index}) => type !== 'warning_cue' && index <= state.stepIndex,
  );
  return {...state, issuedCues};
}
