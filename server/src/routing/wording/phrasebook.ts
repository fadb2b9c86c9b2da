import type {HazardKind} from '../costs/hazards';
import type {Side} from '../maneuvers/branches';
import type {Crossing} from '../maneuvers/crossing';
import type {CrossingAids} from '../maneuvers/crossingAids';
import type {Climb} from '../maneuvers/features';
import type {Turn} from '../maneuvers/turns';

/** What an unnamed way is called. */
export type WayNoun =
  | 'path'
  | 'pavement'
  | 'footbridge'
  | 'underpass'
  | 'corridor'
  | 'square'
  | 'platform'
  | 'road';

type TargetNoun =
  'destination' | 'entrance' | 'accessible_entrance' | 'parking';

/** `here` means that the route ends at the target itself. */
export type TargetDirection = Side | 'ahead' | 'behind' | 'here';

export interface HazardDetails {
  /** 0 for a hazard at a point. */
  lengthM: number;
  size: number | null;
  isUphill: boolean | null;
}

/**
 * The wording of one language. Most functions return a clause that can start a
 * sentence; `way` is a name or a noun, or null where it need not be said.
 */
export interface Phrasebook {
  wayNouns: Record<WayNoun, string>;
  /** Clockwise from north, in steps of 45°. */
  compassPoints: string[];
  tactileChanges: Record<'tactile_start' | 'tactile_end', string>;
  hazards: Record<HazardKind, (details: HazardDetails) => string>;
  describeDeparture(
    compassPoint: string,
    way: string,
    mustTurnRound: boolean,
  ): string;
  describeTurns(turns: Turn[], way: string | null, isSameWay: boolean): string;
  /** Describes the turn at the far side of a crossing. */
  describeExitTurn(
    turn: Turn,
    way: string | null,
    isCrossedStreet: boolean,
  ): string;
  describeContinuation(way: string): string;
  describeRoundabout(exitNumber: number | null, way: string | null): string;
  describeClimb(climb: Climb): string;
  /** `exit` is the clause for leaving the lift. */
  describeLift(level: number | null, exit: string | null): string;
  describeCrossing(crossing: Crossing, street: string | null): string;
  /** Returns a suffix for the instruction, with its leading punctuation. */
  describeCrossingAids(crossing: Crossing, aids: CrossingAids): string;
  describeArrival(target: TargetNoun, direction: TargetDirection): string;
  describeParking(distanceM: number): string;
  describeMissingParking(radiusM: number): string;
  /** Joins actions that follow one another into a sentence. */
  joinActions(clauses: string[]): string;
}
