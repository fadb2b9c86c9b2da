import {getDistanceM} from '@evenway/contract';

import type {Target, TargetFinder} from '../facilities/targets';
import type {Projection} from '../graph/edgeGeometry';
import {isMainComponent} from '../network/components';
import {RoutingError} from '../RoutingError';
import type {Task} from '../TaskScheduler';
import {isEndDetached, MAX_UNREMARKED_GAP_M} from './detachedEnds';
import {findPlans} from './findPlans';
import {
  getSnapComponent,
  mayBeConnected,
  snapOrigin,
  snapTargets,
} from './snapEnds';
import type {Plan, Trip, TripEnds} from './trip';

/** A car park's position is its middle, and its aisles are often not drawn. */
const MAX_PARKING_GAP_M = 50;
/** A route must cover most of the trip, so the gaps may grow by only this share of it. */
const MAX_EXTRA_GAP_SHARE = 0.4;

function getTotalGapM({origins, destinations}: TripEnds): number {
  return origins[0].distanceM + destinations[0].snap.distanceM;
}

/** Snaps both ends to the one main component that leaves the smallest gaps. */
function snapToMainComponent(
  trip: Trip,
  targets: Target[],
): TripEnds | undefined {
  const isMain = isMainComponent.bind(null, trip.profile.components);
  const nearestSnaps = [
    snapOrigin(trip, isMain).at(0),
    snapTargets(trip, targets, isMain).at(0)?.snap,
  ].filter(snap => snap !== undefined);
  return [...new Set(nearestSnaps.map(snap => getSnapComponent(trip, snap)))]
    .map(component => ({
      origins: snapOrigin(trip, other => other === component),
      destinations: snapTargets(trip, targets, other => other === component),
    }))
    .filter(
      ({origins, destinations}) =>
        origins.length > 0 && destinations.length > 0,
    )
    .sort((first, second) => getTotalGapM(first) - getTotalGapM(second))[0];
}

/** Plans between the nearest connected ways, for a trip whose `nearestEnds` do not connect. */
function* planDetached(
  trip: Trip,
  nearestEnds: TripEnds,
  targets: Target[],
): Task<Plan[]> {
  const ends = snapToMainComponent(trip, targets);
  const tripM = getDistanceM(trip.request.origin, targets[0].position);
  const maxExtraGapM = Math.max(
    MAX_UNREMARKED_GAP_M,
    tripM * MAX_EXTRA_GAP_SHARE,
  );
  if (!ends || getTotalGapM(ends) - getTotalGapM(nearestEnds) > maxExtraGapM) {
    return [];
  }
  const plans = yield* findPlans(trip, ends);
  return plans.map(plan => ({
    ...plan,
    isOriginDetached: isEndDetached(
      trip,
      nearestEnds.origins[0],
      ends.origins[0],
    ),
    isTargetDetached: isEndDetached(
      trip,
      nearestEnds.destinations[0].snap,
      ends.destinations[0].snap,
    ),
  }));
}

function* planBetween(
  trip: Trip,
  ends: TripEnds,
  targets: Target[],
): Task<Plan[]> {
  const plans = mayBeConnected(trip, ends) ? yield* findPlans(trip, ends) : [];
  return plans.length > 0 ? plans : yield* planDetached(trip, ends, targets);
}

/** Returns the plans to the first of `parking` that a car can reach. */
function* planToParking(
  trip: Trip,
  origins: Projection[],
  parking: Target[],
): Task<Plan[]> {
  for (const target of parking) {
    const destinations = snapTargets(trip, [target]).filter(
      ({snap}) => snap.distanceM <= MAX_PARKING_GAP_M,
    );
    const plans =
      destinations.length > 0
        ? yield* planBetween(trip, {origins, destinations}, [target])
        : [];
    if (plans.length > 0 && !plans[0].isTargetDetached) {
      return plans;
    }
  }
  return [];
}

function* planToDestination(
  trip: Trip,
  origins: Projection[],
  targetFinder: TargetFinder,
): Task<Plan[]> {
  const targets = targetFinder.findTargets(trip.request, trip.rules);
  const destinations = snapTargets(trip, targets);
  if (destinations.length === 0) {
    throw new RoutingError('destination_too_far');
  }
  const plans = yield* planBetween(trip, {origins, destinations}, targets);
  if (plans.length === 0) {
    throw new RoutingError('no_route');
  }
  return plans;
}

/** Returns one to three plans, best first, or throws a `RoutingError`. */
export function* planTrip(
  trip: Trip,
  targetFinder: TargetFinder,
): Task<Plan[]> {
  const {request, rules} = trip;
  const origins = snapOrigin(trip);
  if (origins.length === 0) {
    throw new RoutingError('origin_too_far');
  }
  const parking =
    rules.traveller === 'driving'
      ? targetFinder.findParking(request, rules)
      : [];
  const plans = yield* planToParking(trip, origins, parking);
  return plans.length > 0
    ? plans
    : yield* planToDestination(trip, origins, targetFinder);
}
