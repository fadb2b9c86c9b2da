import {
  getBearing,
  getDistanceM,
  getTurnAngle,
  type Language,
  type LatLon,
} from '@evenway/contract';

import type {TripRules} from '../costs/tripRules';
import type {Target} from '../facilities/targets';
import type {Crossing} from '../maneuvers/crossing';
import {readCrossingAids} from '../maneuvers/crossingAids';
import type {Cue} from '../maneuvers/cues';
import type {Leg} from '../maneuvers/routeLine';
import {isRoad, type WayAttributes} from '../tags/wayAttributes';
import type {Phrasebook, TargetDirection, WayNoun} from './phrasebook';

/** What every sentence about one route is written from. */
export interface Narration {
  rules: TripRules;
  legs: Leg[];
  language: Language;
  phrasebook: Phrasebook;
}

const STRUCTURE_NOUNS = {
  bridge: 'footbridge',
  tunnel: 'underpass',
  indoor: 'corridor',
} as const;

const MIN_TURN_ROUND_ANGLE = 135;
/** A target nearer than this to the end of the line has no side. */
const MIN_SIDE_DISTANCE_M = 2;
const MAX_AHEAD_ANGLE = 25;

function getWayNoun(way: WayAttributes): WayNoun {
  if (isRoad(way)) {
    return 'road';
  }
  if (
    way.kind === 'pavement' ||
    way.kind === 'square' ||
    way.kind === 'platform'
  ) {
    return way.kind;
  }
  return way.structure ? STRUCTURE_NOUNS[way.structure] : 'path';
}

function getWayLabel(
  {language, phrasebook}: Narration,
  {name, way}: Leg,
): string {
  return name?.[language] ?? phrasebook.wayNouns[getWayNoun(way)];
}

function describeHeading(
  narration: Narration,
  leg: Leg,
  bearing: number,
  mustTurnRound = false,
): string {
  const {compassPoints, describeDeparture} = narration.phrasebook;
  const compassPoint =
    compassPoints[Math.round(bearing / 45) % compassPoints.length];
  return describeDeparture(
    compassPoint,
    getWayLabel(narration, leg),
    mustTurnRound,
  );
}

function describeWayAhead(
  narration: Narration,
  {turns, onto}: Cue,
  previous: Cue,
): string {
  const {phrasebook} = narration;
  const way = getWayLabel(narration, onto);
  if (turns.length === 0) {
    return phrasebook.describeContinuation(way);
  }
  const isSameWay = way === getWayLabel(narration, previous.onto);
  const isWorthNaming =
    onto.name !== null ||
    !(isSameWay || (isRoad(onto.way) && isRoad(previous.onto.way)));
  return phrasebook.describeTurns(turns, isWorthNaming ? way : null, isSameWay);
}

function prependTurns(
  phrasebook: Phrasebook,
  turns: Cue['turns'],
  action: string,
): string[] {
  return turns.length > 0
    ? [phrasebook.describeTurns(turns, null, false), action]
    : [action];
}

/** Puts `action` between the turn that leads to it and the way that follows it. */
function surroundAction(
  {phrasebook, language}: Narration,
  action: string,
  {turns, feature, exitTurn, onto: {name}}: Cue,
  previous: Cue,
): string[] {
  const clauses = prependTurns(phrasebook, turns, action);
  const followsCrossedStreet =
    name !== null && feature?.type === 'crossing' && feature.name === name;
  if (exitTurn) {
    clauses.push(
      phrasebook.describeExitTurn(
        exitTurn,
        name?.[language] ?? null,
        followsCrossedStreet,
      ),
    );
  } else if (name && name !== previous.onto.name && !followsCrossedStreet) {
    clauses.push(phrasebook.describeContinuation(name[language]));
  }
  return clauses;
}

/** Returns whether the cue is a turn at a street junction, where the crossing is only a remark. */
export function isJunctionTurn({turns, feature}: Cue): boolean {
  return (
    turns.length > 0 &&
    feature?.type === 'crossing' &&
    feature.obstacle === 'junction'
  );
}

function describeActions(
  narration: Narration,
  cue: Cue,
  previous: Cue,
): string[] {
  const {phrasebook, language, legs, rules} = narration;
  const {feature, turns, onto} = cue;
  if (!feature || isJunctionTurn(cue)) {
    return [describeWayAhead(narration, cue, previous)];
  }
  switch (feature.type) {
    case 'roundabout':
      return [
        phrasebook.describeRoundabout(
          feature.exitNumber,
          onto.name?.[language] ?? null,
        ),
      ];
    case 'lift': {
      const exit =
        feature.endLegIndex < legs.length
          ? describeHeading(
              narration,
              onto,
              rules.streets.arcBearings[onto.arc],
            )
          : null;
      return prependTurns(
        phrasebook,
        turns,
        phrasebook.describeLift(feature.level, exit),
      );
    }
    case 'crossing': {
      const action = phrasebook.describeCrossing(
        feature,
        feature.name?.[language] ?? null,
      );
      return surroundAction(narration, action, cue, previous);
    }
    default:
      return surroundAction(
        narration,
        phrasebook.describeClimb(feature),
        cue,
        previous,
      );
  }
}

function describeCrossingAids(
  {rules, legs, phrasebook}: Narration,
  crossing: Crossing,
): string {
  return rules.traveller === 'visually_impaired'
    ? phrasebook.describeCrossingAids(
        crossing,
        readCrossingAids(rules, crossing, legs),
      )
    : '';
}

function composeInstruction(
  narration: Narration,
  clauses: string[],
  {tactileChange, feature}: Cue,
): string {
  const {phrasebook} = narration;
  return (
    phrasebook.joinActions(clauses) +
    (tactileChange ? phrasebook.tactileChanges[tactileChange] : '') +
    (feature?.type === 'crossing'
      ? describeCrossingAids(narration, feature)
      : '')
  );
}

export function getDepartureInstruction(
  narration: Narration,
  cue: Cue,
  bearing: number,
  heading = bearing,
): string {
  const mustTurnRound =
    Math.abs(getTurnAngle(heading, bearing)) >= MIN_TURN_ROUND_ANGLE;
  return composeInstruction(
    narration,
    [describeHeading(narration, cue.onto, bearing, mustTurnRound)],
    cue,
  );
}

export function getInstruction(
  narration: Narration,
  cue: Cue,
  previous: Cue,
): string {
  return composeInstruction(
    narration,
    describeActions(narration, cue, previous),
    cue,
  );
}

function getTargetDirection(
  end: LatLon,
  bearing: number,
  target: LatLon,
): TargetDirection {
  if (getDistanceM(end, target) < MIN_SIDE_DISTANCE_M) {
    return 'here';
  }
  const angle = getTurnAngle(bearing, getBearing(end, target));
  if (Math.abs(angle) <= MAX_AHEAD_ANGLE) {
    return 'ahead';
  }
  if (Math.abs(angle) >= 180 - MAX_AHEAD_ANGLE) {
    return 'behind';
  }
  return angle < 0 ? 'left' : 'right';
}

export function getArrivalInstruction(
  {phrasebook}: Narration,
  {kind, isAccessible, position}: Target,
  end: LatLon,
  bearing: number,
): string {
  const noun = isAccessible ? 'accessible_entrance' : kind;
  return phrasebook.joinActions([
    phrasebook.describeArrival(
      noun,
      getTargetDirection(end, bearing, position),
    ),
  ]);
}
