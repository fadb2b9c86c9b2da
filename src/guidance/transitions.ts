import {getItemAt} from '@/utils/getItemAt';

import {updateArrival} from './arrival';
import {issueCues, issueProgressPrompt} from './cues';
import {updateDeviation} from './deviation';
import {matchToRoute} from './matching';
import type {MeasuredRoute} from './measuredRoute';
import {findStepIndex, updateProgress} from './progress';
import {detectSignalLoss, updateSignal} from './signal';
import type {Fix, GuidanceEvent, GuidanceState, Transition} from './state';

/** `alongM` is above zero for a resumed trip. */
export function createGuidanceState(
  route: MeasuredRoute,
  now: number,
  alongM = 0,
): GuidanceState {
  return {
    alongM,
    furthestM: alongM,
    stepIndex: alongM === 0 ? 0 : findStepIndex(route, alongM),
    position: null,
    jumpFixCount: 0,
    originGapM: alongM === 0 ? route.originGapM : 0,
    offRouteFixCount: 0,
    isOffRoute: false,
    shortcutFixCount: 0,
    hasArrived: false,
    signal: 'good',
    lastFixAt: now,
    inaccurateSince: null,
    issuedCues: [],
    lastCue: {time: now, alongM},
  };
}

function listStatusEvents(
  previous: GuidanceState,
  next: GuidanceState,
): GuidanceEvent[] {
  const events: GuidanceEvent[] = [];
  if (next.signal !== previous.signal) {
    events.push({type: 'signal_changed', signal: next.signal});
  }
  if (next.isOffRoute !== previous.isOffRoute) {
    events.push({type: next.isOffRoute ? 'left_route' : 'rejoined_route'});
  }
  return events;
}

export function applyFix(
  route: MeasuredRoute,
  previous: GuidanceState,
  fix: Fix,
  now: number,
): Transition {
  if (previous.hasArrived) {
    return {state: previous, events: []};
  }

  const match = matchToRoute(route, fix, previous.furthestM);
  let state = updateSignal(previous, fix, now);
  state = updateProgress(route, state, fix, match);
  state = updateDeviation(state, fix, match);
  state = updateArrival(route, state, fix, match);

  const cued =
    state.jumpFixCount === 0
      ? issueCues(route, state, now)
      : {state, events: []};
  const events = [...listStatusEvents(previous, state), ...cued.events];
  return {
    state: cued.state,
    events: state.hasArrived ? [...events, {type: 'arrived'}] : events,
  };
}

/** Call about once a second while fixes are expected. */
export function applyTick(
  route: MeasuredRoute,
  previous: GuidanceState,
  now: number,
): Transition {
  if (previous.hasArrived) {
    return {state: previous, events: []};
  }

  const state = detectSignalLoss(previous, now);
  return state.signal === 'lost' || state.isOffRoute
    ? {state, events: listStatusEvents(previous, state)}
    : issueProgressPrompt(route, state, now);
}

/** Places a user without location at a step. One beyond the last is the arrival. */
export function selectStep(
  route: MeasuredRoute,
  state: GuidanceState,
  stepIndex: number,
): Transition {
  if (stepIndex === route.steps.length) {
    return {
      state: {...state, alongM: route.distanceM, hasArrived: true},
      events: [{type: 'arrived'}],
    };
  }
  const alongM = getItemAt(route.steps, stepIndex).distanceAlongM;
  return {
    state: {...state, stepIndex, alongM, position: null, isOffRoute: false},
    events: [],
  };
}

/** Starts `route` from its beginning, keeping what is known about the signal. */
export function switchRoute(
  route: MeasuredRoute,
  {position, signal, lastFixAt, inaccurateSince}: GuidanceState,
  now: number,
): GuidanceState {
  const state = createGuidanceState(route, now);
  return {...state, position, signal, lastFixAt, inaccurateSince};
}
