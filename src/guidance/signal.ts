import type {Fix, GuidanceState} from './state';
import {MAX_ACCURACY_M} from './thresholds';

const LOST_TIMEOUT_MS = 10_000;
const UNCERTAIN_TIMEOUT_MS = 10_000;

export function updateSignal(
  state: GuidanceState,
  fix: Fix,
  now: number,
): GuidanceState {
  if (fix.accuracyM <= MAX_ACCURACY_M) {
    return {...state, signal: 'good', lastFixAt: now, inaccurateSince: null};
  }

  const inaccurateSince = state.inaccurateSince ?? now;
  // An inaccurate fix after a loss is no recovery.
  const isUncertain =
    state.signal !== 'good' || now - inaccurateSince >= UNCERTAIN_TIMEOUT_MS;
  return {
    ...state,
    signal: isUncertain ? 'uncertain' : 'good',
    lastFixAt: now,
    inaccurateSince,
  };
}

export function detectSignalLoss(
  state: GuidanceState,
  now: number,
): GuidanceState {
  return state.signal !== 'lost' && now - state.lastFixAt > LOST_TIMEOUT_MS
    ? {...state, signal: 'lost', offRouteFixCount: 0}
    : state;
}
