import type {TravelMode} from '@evenway/contract';

export const OFF_ROUTE_DISTANCE_M = 30;
/** The number of consecutive fixes that confirm leaving the route, or a jump. */
export const CONFIRMATION_FIX_COUNT = 3;
/** A fix with a larger error is inaccurate. */
export const MAX_ACCURACY_M = 30;

interface Thresholds {
  /** The distance before a manoeuvre at which its first cue is due. */
  earlyCueM: number;
  /** The distance before a manoeuvre at which its second cue is due. */
  finalCueM: number;
  warningCueM: number;
  minPassMarginM: number;
  arrivalM: number;
  /** A longer move between two fixes is a jump, and needs confirmation. */
  maxMoveM: number;
  /** The distance ahead of the user at which a blocked way is cut. */
  blockageM: number;
}

// Cues are due just before their nominal 50 and 10 m (300 and 50 m by car),
// because fixes are a second apart and speech takes time to start.
const WALKING_THRESHOLDS: Thresholds = {
  earlyCueM: 52,
  finalCueM: 12,
  warningCueM: 32,
  minPassMarginM: 4,
  arrivalM: 12,
  maxMoveM: 20,
  blockageM: 8,
};

const DRIVING_THRESHOLDS: Thresholds = {
  earlyCueM: 304,
  finalCueM: 52,
  warningCueM: 154,
  minPassMarginM: 10,
  arrivalM: 30,
  maxMoveM: 40,
  blockageM: 25,
};

export function getThresholds(mode: TravelMode): Thresholds {
  return mode === 'driving' ? DRIVING_THRESHOLDS : WALKING_THRESHOLDS;
}

/** Returns how far beyond a point a fix must lie before the user has surely passed it. */
export function getPassMarginM(mode: TravelMode, accuracyM = 0): number {
  const {minPassMarginM, finalCueM} = getThresholds(mode);
  return Math.min(Math.max(minPassMarginM, accuracyM), finalCueM);
}
