import {getStepCount, isArcUphill, takesRamp} from '../costs/hazards';
import type {TripRules} from '../costs/tripRules';
import {canTravel, getArcWay, type StreetGraph} from '../graph/streetGraph';
import {isRoad} from '../tags/wayAttributes';
import {getBranches} from './branches';
import type {Crossing} from './crossing';
import {findCrossings} from './findCrossings';
import {findRunEnd, type Leg} from './routeLine';

/** A feature covers the legs from `legIndex` up to, but without, `endLegIndex`. */
interface LegRange {
  legIndex: number;
  endLegIndex: number;
}

export interface Climb extends LegRange {
  type: 'steps' | 'escalator' | 'ramp';
  isUphill: boolean | null;
  stepCount: number | null;
  isBesideSteps: boolean;
}

interface Lift extends LegRange {
  type: 'lift';
  level: number | null;
}

interface Roundabout extends LegRange {
  type: 'roundabout';
  /** Null if the route ends on the roundabout. */
  exitNumber: number | null;
}

/** Something on a route that is a step of its own, whether or not the route turns there. */
export type Feature = Climb | Lift | Roundabout | Crossing;

function getClimbType(rules: TripRules, {arc, way}: Leg): Climb['type'] | null {
  if (
    way.kind === 'escalator' ||
    (way.kind === 'steps' && !takesRamp(rules, arc))
  ) {
    return way.kind;
  }
  return way.hasRamp ? 'ramp' : null;
}

function sumStepCounts(streets: StreetGraph, legs: Leg[]): number | null {
  const total = legs.reduce(
    (sum, leg) => sum + (getStepCount(streets, leg.span) ?? NaN),
    0,
  );
  return Number.isNaN(total) ? null : Math.max(1, Math.round(total));
}

/** A climb goes on until its type or direction changes, or another way branches off. */
function findClimb(
  rules: TripRules,
  legs: Leg[],
  legIndex: number,
): Climb | null {
  const {streets} = rules;
  const type = getClimbType(rules, legs[legIndex]);
  if (!type) {
    return null;
  }
  const isUphill = isArcUphill(streets, legs[legIndex].arc);
  const endLegIndex = findRunEnd(
    legs,
    legIndex + 1,
    leg =>
      getClimbType(rules, leg) === type &&
      isArcUphill(streets, leg.arc) === isUphill &&
      leg.nodeDegree === 2,
  );
  return {
    type,
    legIndex,
    endLegIndex,
    isUphill,
    stepCount: sumStepCounts(streets, legs.slice(legIndex, endLegIndex)),
    isBesideSteps: legs[legIndex].way.kind === 'steps',
  };
}

function findLift(legs: Leg[], legIndex: number): Lift | null {
  const {nodeAttributes, way} = legs[legIndex];
  if (way.kind === 'lift') {
    const endLegIndex = findRunEnd(
      legs,
      legIndex,
      leg => leg.way.kind === 'lift',
    );
    return {
      type: 'lift',
      legIndex,
      endLegIndex,
      level: legs.at(endLegIndex)?.way.level ?? null,
    };
  }
  if (legIndex === 0 || nodeAttributes.kind !== 'lift') {
    return null;
  }
  const previousWay = legs[legIndex - 1].way;
  const passesBy =
    way.level === null
      ? isRoad(way) && isRoad(previousWay)
      : way.level === previousWay.level;
  return passesBy || previousWay.kind === 'lift'
    ? null
    : {type: 'lift', legIndex, endLegIndex: legIndex, level: way.level};
}

function findStepsAtNode(legs: Leg[], legIndex: number): Climb | null {
  const {obstacle, stepCount} = legs[legIndex].nodeAttributes;
  return legIndex > 0 && obstacle === 'steps'
    ? {
        type: 'steps',
        legIndex,
        endLegIndex: legIndex,
        isUphill: null,
        stepCount,
        isBesideSteps: false,
      }
    : null;
}

function findLevelChanges(rules: TripRules, legs: Leg[]): Feature[] {
  const features: Feature[] = [];
  for (let index = 0; index < legs.length;) {
    const lift = findLift(legs, index);
    const climb = findClimb(rules, legs, index) ?? findStepsAtNode(legs, index);
    if (lift) {
      features.push(lift);
    }
    if (climb) {
      features.push(climb);
    }
    index = Math.max(
      index + 1,
      lift?.endLegIndex ?? 0,
      climb?.endLegIndex ?? 0,
    );
  }
  return features;
}

/** Drivers do not count driveways and private roads as exits. */
function isRoundaboutExit(streets: StreetGraph, arc: number): boolean {
  const way = getArcWay(streets, arc);
  return (
    canTravel(streets, arc, 'car') &&
    way.kind === 'street' &&
    way.car === 'yes' &&
    !way.isRoundabout
  );
}

function findRoundabouts(streets: StreetGraph, legs: Leg[]): Roundabout[] {
  const roundabouts: Roundabout[] = [];
  for (let legIndex = 0; legIndex < legs.length; legIndex++) {
    if (!legs[legIndex].way.isRoundabout) {
      continue;
    }
    const endLegIndex = findRunEnd(legs, legIndex, leg => leg.way.isRoundabout);
    let exitNumber = 1;
    for (let index = legIndex + 1; index < endLegIndex; index++) {
      const branches = getBranches(streets, legs[index - 1], legs[index]);
      exitNumber += Number(
        branches.some(arc => isRoundaboutExit(streets, arc)),
      );
    }
    roundabouts.push({
      type: 'roundabout',
      legIndex,
      endLegIndex,
      exitNumber: endLegIndex < legs.length ? exitNumber : null,
    });
    legIndex = endLegIndex;
  }
  return roundabouts;
}

/** Returns the features of a route, in order. */
export function findFeatures(rules: TripRules, legs: Leg[]): Feature[] {
  if (rules.traveller === 'driving') {
    return findRoundabouts(rules.streets, legs);
  }
  const crossings = findCrossings(rules.streets, legs);
  const levelChanges = findLevelChanges(rules, legs);
  return levelChanges.length === 0
    ? crossings
    : [...levelChanges, ...crossings].sort(
        (first, second) => first.legIndex - second.legIndex,
      );
}
