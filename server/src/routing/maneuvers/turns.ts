import type {Maneuver} from '@evenway/contract';

import {getTransport, type TripRules} from '../costs/tripRules';
import {
  canTravel,
  getArcName,
  getArcTurnAngle,
  getArcWay,
  reverseArc,
} from '../graph/streetGraph';
import {canBeArea, isRoad} from '../tags/wayAttributes';
import {isBranch} from './branches';
import type {Leg} from './routeLine';

export type Turn =
  | 'keep_left'
  | 'keep_right'
  | Extract<Maneuver, `${string}left` | `${string}right` | 'u_turn'>;

export const MIN_TURN_ANGLE = 35;
const MIN_FULL_TURN_ANGLE = 55;
const MIN_SHARP_TURN_ANGLE = 135;
const MIN_U_TURN_ANGLE = 172;
/** Two ways form a fork if neither is straighter than the other by this much. */
const MAX_FORK_ASYMMETRY = 20;

function classifyTurn(angle: number): Turn {
  const size = Math.abs(angle);
  if (size >= MIN_U_TURN_ANGLE) {
    return 'u_turn';
  }
  if (size >= MIN_SHARP_TURN_ANGLE) {
    return angle < 0 ? 'sharp_left' : 'sharp_right';
  }
  if (size >= MIN_FULL_TURN_ANGLE) {
    return angle < 0 ? 'left' : 'right';
  }
  return angle < 0 ? 'slight_left' : 'slight_right';
}

/** Words two turns in quick succession, which together change the bearing by `angle`. */
export function combineTurns(
  first: Turn,
  second: Turn,
  angle: number,
  isSidestep: boolean,
): Turn[] {
  const size = Math.abs(angle);
  if (size < MIN_TURN_ANGLE) {
    return isSidestep ? [] : [first, second];
  }
  return size < MIN_SHARP_TURN_ANGLE && !second.startsWith('keep')
    ? [classifyTurn(angle)]
    : [first, second];
}

/** Returns whether a traveller who was told nothing might take `arc` instead of `leg`. */
function isRival(
  {streets, traveller}: TripRules,
  previous: Leg,
  leg: Leg,
  arc: number,
): boolean {
  const way = getArcWay(streets, arc);
  const staysOnStreets =
    previous.way.kind === 'street' && leg.way.kind === 'street';
  const isMinorBranch =
    !isRoad(way) ||
    (way.roadClass === 'service' && leg.way.roadClass !== 'service');
  return (
    canTravel(streets, arc, getTransport(traveller)) &&
    !(staysOnStreets && isMinorBranch)
  );
}

/** Returns the first rival of `leg` that turns by less than `maxAngle`. */
function findRival(
  rules: TripRules,
  previous: Leg,
  leg: Leg,
  maxAngle: number,
): number | undefined {
  const {streets} = rules;
  const {nodeArcOffsets, nodeArcs} = streets;
  const {node} = leg;
  for (let i = nodeArcOffsets[node]; i < nodeArcOffsets[node + 1]; i++) {
    const arc = nodeArcs[i];
    if (
      isBranch(previous, leg, arc) &&
      Math.abs(getArcTurnAngle(streets, previous.arc, arc)) < maxAngle &&
      isRival(rules, previous, leg, arc)
    ) {
      return arc;
    }
  }
}

/** Returns the turn to announce between two legs, or null for a mere bend or the obvious way on. */
export function findTurn(
  rules: TripRules,
  previous: Leg,
  leg: Leg,
): Turn | null {
  const {streets} = rules;
  const angle = leg.turnAngle;
  const size = Math.abs(angle);
  const hasBranches = leg.nodeDegree > 2;
  const keepsName = leg.name !== null && leg.name === previous.name;
  // The far carriageway of the same road.
  if (
    rules.traveller === 'driving' &&
    keepsName &&
    hasBranches &&
    size >= MIN_SHARP_TURN_ANGLE
  ) {
    return 'u_turn';
  }
  if (size >= MIN_FULL_TURN_ANGLE) {
    const isMereBend =
      !hasBranches &&
      leg.name === previous.name &&
      leg.arc !== reverseArc(previous.arc);
    return isMereBend ? null : classifyTurn(angle);
  }
  if (!hasBranches) {
    return null;
  }
  const rival = findRival(rules, previous, leg, size + MAX_FORK_ASYMMETRY);
  if (rival === undefined) {
    return null;
  }
  if (size >= MIN_TURN_ANGLE) {
    return classifyTurn(angle);
  }
  // The lines across an open area are not ways that a traveller can see.
  if (
    canBeArea(leg.way) ||
    (keepsName && getArcName(streets, rival) !== leg.name)
  ) {
    return null;
  }
  return angle < getArcTurnAngle(streets, previous.arc, rival)
    ? 'keep_left'
    : 'keep_right';
}
