/**
 * Turn-by-turn guidance as a pure state machine. Each transition takes the route,
 * the state and the time, and returns the next state with the events that occurred.
 * `src/trip` feeds it, and turns its events into speech, vibration and requests.
 */
export {getBlockagePoint, isBlockageAhead} from './blockage';
export {
  getCueDistanceM,
  getManeuverDistanceM,
  isCueExpired,
  resetUpcomingCues,
} from './cues';

export {
  getPointAt,
  getSegmentAt,
  type MeasuredRoute,
  type MeasuredStep,
  measureRoute,
} from './measuredRoute';
export type {Cue, GuidanceEvent, GuidanceState, Transition} from './state';
export {getPassMarginM, getThresholds} from './thresholds';
export {
  applyFix,
  applyTick,
  createGuidanceState,
  selectStep,
  switchRoute,
} from './transitions';
