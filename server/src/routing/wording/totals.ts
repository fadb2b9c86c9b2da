import type {Route} from '@evenway/contract';

import {DRIVING_COST_PER_SECOND, getTurnCost} from '../costs/drivingCosts';
import {getSpanCost} from '../costs/linkCosts';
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

function sumBy<Item>(
  items: Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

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

export function getDurationS(
  rules: TripRules,
  legs: Leg[],
  features: Feature[],
): number {
  if (rules.traveller !== 'driving') {
    return (
      sumBy(legs, leg => leg.lengthM / getWalkingSpeed(leg.way)) +
      sumBy(features, getWaitS)
    );
  }
  const cost = sumBy(
    legs,
    ({span, arc}, index) =>
      getSpanCost(rules, span) +
      (index > 0 ? getTurnCost(rules.streets, legs[index - 1].arc, arc) : 0),
  );
  return cost / DRIVING_COST_PER_SECOND;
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
  const sections = getSlopeSections(streets, estimates, span);
  return Math.max(
    0,
    lengthM - sumBy(sections, ({startM, endM}) => endM - startM),
  );
}

/** Counts what the data is silent about. None of it concerns a car. */
export function countUnknowns(
  {streets, traveller}: TripRules,
  legs: Leg[],
  features: Feature[],
): Pick<Route, 'unknownSlopeM' | 'unknownSurfaceM' | 'unknownKerbCount'> {
  if (traveller === 'driving') {
    return {unknownSlopeM: 0, unknownSurfaceM: 0, unknownKerbCount: 0};
  }
  return {
    unknownSlopeM: Math.round(
      sumBy(legs, leg => getUnknownSlopeM(streets, leg)),
    ),
    unknownSurfaceM: Math.round(
      sumBy(legs, ({way, lengthM}) =>
        way.surface === 'unknown' && way.kind !== 'lift' ? lengthM : 0,
      ),
    ),
    unknownKerbCount: features.filter(
      feature =>
        feature.type === 'crossing' &&
        feature.obstacle !== 'railway' &&
        !hasKnownKerbs(streets, feature, legs),
    ).length,
  };
}
