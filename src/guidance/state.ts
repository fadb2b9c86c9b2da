import type {LatLon} from '@evenway/contract';

export interface Fix extends LatLon {
  accuracyM: number;
  heading: number | null;
}

type SignalStatus = 'good' | 'uncertain' | 'lost';

/** Times are in milliseconds, on whichever clock the caller passes as `now`. */
export interface GuidanceState {
  /** The user's distance along the route. It can decrease. */
  alongM: number;
  /** The greatest `alongM` that an accurate fix has reached. */
  furthestM: number;
  /** The index of the step whose manoeuvre comes next. */
  stepIndex: number;
  /** The last fix that was not an unconfirmed jump. */
  position: Fix | null;
  jumpFixCount: number;
  /** Widens the off-route distance until the user first reaches the line. */
  originGapM: number;
  offRouteFixCount: number;
  isOffRoute: boolean;
  /** Consecutive fixes at the end of the route but away from the current leg. */
  shortcutFixCount: number;
  hasArrived: boolean;
  signal: SignalStatus;
  lastFixAt: number;
  /** The time of the first fix in the current run of inaccurate ones. */
  inaccurateSince: number | null;
  issuedCues: Cue[];
  lastCue: {time: number; alongM: number};
}

/** `index` is into `route.warnings` for a warning, and otherwise into `route.steps`. */
export interface Cue {
  type: 'early_cue' | 'final_cue' | 'warning_cue';
  index: number;
}

export type GuidanceEvent =
  | Cue
  | {type: 'progress'}
  | {type: 'signal_changed'; signal: SignalStatus}
  | {type: 'left_route'}
  | {type: 'rejoined_route'}
  | {type: 'arrived'};

export interface Transition {
  state: GuidanceState;
  events: GuidanceEvent[];
}
