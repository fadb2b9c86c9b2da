import {mayHaveHazard} from '../costs/costTables';
import {getTrafficHazard} from '../costs/hazards';
import {TripWeights} from '../costs/TripWeights';
import {getArcWay, getSpanLengthM} from '../graph/streetGraph';
import {BidirectionalSearch} from '../search/BidirectionalSearch';
import {isLighter, type Path} from '../search/searchProblem';
import {tracePath} from '../search/tracePath';
import type {Task} from '../TaskScheduler';
import {
  createSources,
  createTargets,
  findDirectPaths,
  getDestinationWeight,
  getOriginCost,
} from './terminals';
import type {Plan, Trip, TripEnds} from './trip';

/** Covers the rounding of the precomputed costs. */
const COST_TOLERANCE = 0.01;
/** A few milliseconds of searching. */
const VERTICES_PER_SLICE = 10_000;

/** Returns how far `path` takes a walker through road tunnels and along main roads without a pavement. */
function getTrafficHazardM(
  {rules: {streets, traveller}, profile}: Trip,
  {spans}: Path,
): number {
  if (traveller === 'driving') {
    return 0;
  }
  let lengthM = 0;
  for (const span of spans) {
    if (
      mayHaveHazard(profile, span.arc) &&
      getTrafficHazard(getArcWay(streets, span.arc))
    ) {
      lengthM += getSpanLengthM(span);
    }
  }
  return lengthM;
}

function* findPaths(trip: Trip, ends: TripEnds): Task<Path[]> {
  const {rules, profile, cuts} = trip;
  const {network, graph, landmarks} = profile;
  const {origins, destinations} = ends;
  const weights = new TripWeights(profile, rules, cuts, {
    originZones: origins.map(snap => network.edgeZones[snap.edge]),
    destinationZones: destinations.map(
      ({snap}) => network.edgeZones[snap.edge],
    ),
  });
  const sources = createSources(trip, weights, origins);
  const targets = createTargets(trip, weights, destinations);
  const search = new BidirectionalSearch(
    {graph, landmarks, weights, sources, targets},
    trip.workspace.searchSpace,
  );
  while (!search.run(0, search.settledCount + VERTICES_PER_SLICE)) {
    yield;
  }

  const [direct] = findDirectPaths(trip, weights, ends).sort((first, second) =>
    isLighter(first, second) ? -1 : 1,
  );
  if (!search.best) {
    return direct ? [direct] : [];
  }
  if (
    direct &&
    isLighter({...direct, cost: direct.cost + COST_TOLERANCE}, search.best)
  ) {
    return [direct];
  }
  const best = tracePath(rules.streets, search, search.best);
  const travelCost =
    best.cost -
    getOriginCost(origins[best.originIndex]) -
    getDestinationWeight(trip, destinations[best.destinationIndex]).cost;
  const maxTrafficM = getTrafficHazardM(trip, best);
  return trip.workspace.alternativeFinder
    .findPaths(search, best, travelCost)
    .filter(
      path => path === best || getTrafficHazardM(trip, path) <= maxTrafficM,
    );
}

/** Returns up to three plans between `ends`, best first, or none if they are not connected. */
export function* findPlans(trip: Trip, ends: TripEnds): Task<Plan[]> {
  const paths = yield* findPaths(trip, ends);
  return paths.map(({spans, destinationIndex}) => {
    const travelledSpans = spans.filter(span => getSpanLengthM(span) > 0);
    return {
      spans: travelledSpans.length > 0 ? travelledSpans : spans.slice(0, 1),
      target: ends.destinations[destinationIndex].target,
      isOriginDetached: false,
      isTargetDetached: false,
    };
  });
}
