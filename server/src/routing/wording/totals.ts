import type {Route} from '@evenway/contract';

import {DRIVING_COST_PER_SECOND} from '../costs/drivingCosts';
import {getSpanCost, getTurnCost} from '../costs/spanCosts';
import type {TripRules} from '../costs/tripRules';
import {getSlopeSections} from '../graph/slopeEstimates';
import type {StreetGraph} from '../graph/streetGraph';
import {hasKnownKerbs} from '../maneuvers/crossing';
import type {Feature} from '../maneuvers/features';
import type {Leg} from '../maneuvers/routeLine';
import {isStairway, type WayAttributes} from '../tags/wayAttributes';

const WALKING_SPEED_M_PER_S = 1.05;
const SLOW_SPEED_M_PER_S = 0.75;
const STEPS_SPEED_M_PER_S = 0.4;
const MIN_SLOW_SLOPE_PERCENT = 5;
const LIFT_WAIT_S = 60;
const CROSSING_WAIT_S = 20;
const JUNCTION_WAIT_S = 5;

/** Unrounded. */
type Totals = Pick<
  Route,
  'durationS' | 'unknownSlopeM' | 'unknownSurfaceM' | 'unknownKerbCount'
>;

function getWalkingSpeed(way: WayAttributes): number {
  if (isStairway(way)) {
    return STEPS_SPEED_M_PER_S;
  }
  const isSlow =
    way.surface === 'rough' ||
    way.surface === 'uneven' ||
    (way.slopePercent ?? 0) >= MIN_SLOW_SLOPE_PERCENT;
  return isSlow ? SLOW_SPEED_M_PER_S : WALKING_SPEED_M_PER_S;
}

function getWaitS(feature: Feature): number {
  if (feature.type === 'crossing') {
    return feature.obstacle === 'junction' ? JUNCTION_WAIT_S : CROSSING_WAIT_S;
  }
  return feature.type === 'lift' ? LIFT_WAIT_S : 0;
}

function getUnknownSlopeM(
  streets: StreetGraph,
  {way, span, lengthM}: Leg,
): number {
  if (way.slopePercent !== null || way.kind === 'lift') {
    return 0;
  }
  const estimates = streets.slopeEstimates;
  if (!estimates || estimates.isCoarse) {
    return lengthM;
  }
  let unknownM = lengthM;
  for (const {startM, endM} of getSlopeSections(streets, estimates, span)) {
    unknownM -= endM - startM;
  }
  return Math.max(0, unknownM);
}

function sumWalkingTotals(
  streets: StreetGraph,
  legs: Leg[],
  features: Feature[],
): Totals {
  let durationS = 0;
  let unknownSlopeM = 0;
  let unknownSurfaceM = 0;
  for (const leg of legs) {
    const {way, lengthM} = leg;
    durationS += lengthM / getWalkingSpeed(way);
    unknownSlopeM += getUnknownSlopeM(streets, leg);
    if (way.surface === 'unknown' && way.kind !== 'lift') {
      unknownSurfaceM += lengthM;
    }
  }
  let unknownKerbCount = 0;
  for (const feature of features) {
    durationS += getWaitS(feature);
    if (
      feature.type === 'crossing' &&
      feature.obstacle !== 'railway' &&
      !hasKnownKerbs(streets, feature, legs)
    ) {
      unknownKerbCount++;
    }
  }
  return {durationS, unknownSlopeM, unknownSurfaceM, unknownKerbCount};
}

/** Unknown slopes, surfaces and kerbs do not concern a car. */
function sumDrivingTotals(rules: TripRules, legs: Leg[]): Totals {
  let cost = getSpanCost(rules, legs[0].span);
  for (let index = 1; index < legs.length; index++) {
    const {span, arc} = legs[index];
    cost +=
      getSpanCost(rules, span) + getTurnCost(rules, legs[index - 1].arc, arc);
  }
  return {
    durationS: cost / DRIVING_COST_PER_SECOND,
    unknownSlopeM: 0,
    unknownSurfaceM: 0,
    unknownKerbCount: 0,
  };
}

/** Sums the duration of a route, and what the data is silent about. */
export function sumTotals(
  rules: TripRules,
  legs: Leg[],
  features: Feature[],
): Totals {
  return rules.traveller === 'driving'
    ? sumDrivingTotals(rules, legs)
    : sumWalkingTotals(rules.streets, legs, features);
}
