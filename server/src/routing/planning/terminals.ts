import {getTurnAngle} from '@evenway/contract';

import {U_TURN_COST} from '../costs/drivingCosts';
import {getTotalSeverity} from '../costs/severity';
import {getSpanCost, getTurnCost} from '../costs/spanCosts';
import type {TripWeights} from '../costs/TripWeights';
import {getBearingOnArc, type Projection} from '../graph/edgeGeometry';
import {
  getArcLengthM,
  getEdgeArcs,
  orientOffsetM,
  type Span,
} from '../graph/streetGraph';
import {hasLink} from '../network/network';
import type {Path, Terminal, Weight} from '../search/searchProblem';
import type {TargetSnap, Trip, TripEnds} from './trip';

/** A metre off the network costs more than a metre on it, in either unit of cost. */
const GAP_COST_PER_METRE = 4;
const WALKING_TURN_ROUND_COST_M = 20;

export function getOriginCost(snap: Projection): number {
  return snap.distanceM * GAP_COST_PER_METRE;
}

export function getDestinationWeight(
  {rules}: Trip,
  {target, snap}: TargetSnap,
): Weight {
  return {
    severity: getTotalSeverity(target.hazards, rules.limits),
    cost: snap.distanceM * GAP_COST_PER_METRE + target.penalty,
  };
}

/** Returns the cost of setting off along `span` against the user's heading. */
function getHeadingCost({request, rules}: Trip, {arc, startM}: Span): number {
  const {heading} = request.origin;
  if (
    heading === undefined ||
    Math.abs(
      getTurnAngle(heading, getBearingOnArc(rules.streets, arc, startM)),
    ) <= 120
  ) {
    return 0;
  }
  // On foot, turning here must cost less than walking on to the next node and back.
  return rules.traveller === 'driving'
    ? 2 * U_TURN_COST
    : Math.min(WALKING_TURN_ROUND_COST_M, startM);
}

function getTravelledArcs({profile}: Trip, {edge}: Projection): number[] {
  return getEdgeArcs(edge).filter(arc => profile.network.arcStates[arc] >= 0);
}

/** Returns the states that are reached from the origin without passing a node. */
export function createSources(
  trip: Trip,
  weights: TripWeights,
  origins: Projection[],
): Terminal[] {
  const {rules, profile} = trip;
  const terminals: Terminal[] = [];
  origins.forEach((snap, endIndex) => {
    for (const arc of getTravelledArcs(trip, snap)) {
      const startM = orientOffsetM(rules.streets, arc, snap.offsetM);
      const span = {arc, startM, endM: getArcLengthM(rules.streets, arc)};
      terminals.push({
        severity: weights.getSpanSeverity(span),
        cost:
          getOriginCost(snap) +
          getHeadingCost(trip, span) +
          getSpanCost(rules, span),
        state: profile.network.arcStates[arc],
        span,
        endIndex,
      });
    }
  });
  return terminals.filter(({severity}) => severity < Infinity);
}

/** Returns the cost of turning from `state` into `span`, or Infinity if that is not allowed. */
function getEntryCost(
  {rules, profile: {network}}: Trip,
  weights: TripWeights,
  state: number,
  span: Span,
): number {
  if (span.endM === 0) {
    return 0;
  }
  const arrivalArc = network.stateArcs[state];
  return hasLink(network, state, span.arc) &&
    weights.canPassNode(arrivalArc, span.arc)
    ? getTurnCost(rules, arrivalArc, span.arc)
    : Infinity;
}

/** Returns the states from which a destination is reached without passing another node. */
export function createTargets(
  trip: Trip,
  weights: TripWeights,
  destinations: TargetSnap[],
): Terminal[] {
  const {rules} = trip;
  const {nodeStateOffsets} = trip.profile.network;
  const terminals: Terminal[] = [];
  destinations.forEach((destination, endIndex) => {
    const endWeight = getDestinationWeight(trip, destination);
    for (const arc of getTravelledArcs(trip, destination.snap)) {
      const endM = orientOffsetM(rules.streets, arc, destination.snap.offsetM);
      const span = {arc, startM: 0, endM};
      const severity = endWeight.severity + weights.getSpanSeverity(span);
      const spanCost = endWeight.cost + getSpanCost(rules, span);
      const node = rules.streets.arcStartNodes[arc];
      for (
        let state = nodeStateOffsets[node];
        state < nodeStateOffsets[node + 1];
        state++
      ) {
        const cost = spanCost + getEntryCost(trip, weights, state, span);
        terminals.push({severity, cost, state, span, endIndex});
      }
    }
  });
  return terminals.filter(({severity, cost}) => severity + cost < Infinity);
}

/** Returns the paths that stay within one edge, which the search cannot see. */
export function findDirectPaths(
  trip: Trip,
  weights: TripWeights,
  {origins, destinations}: TripEnds,
): Path[] {
  const {rules} = trip;
  const paths: Path[] = [];
  origins.forEach((origin, originIndex) => {
    destinations.forEach((destination, destinationIndex) => {
      const arcs =
        origin.edge === destination.snap.edge
          ? getTravelledArcs(trip, origin)
          : [];
      for (const arc of arcs) {
        const startM = orientOffsetM(rules.streets, arc, origin.offsetM);
        const endM = orientOffsetM(
          rules.streets,
          arc,
          destination.snap.offsetM,
        );
        const span = {arc, startM, endM};
        const endWeight = getDestinationWeight(trip, destination);
        paths.push({
          severity:
            startM > endM
              ? Infinity
              : endWeight.severity + weights.getSpanSeverity(span),
          cost:
            getOriginCost(origin) +
            getHeadingCost(trip, span) +
            getSpanCost(rules, span) +
            endWeight.cost,
          spans: [span],
          originIndex,
          destinationIndex,
        });
      }
    });
  });
  return paths.filter(({severity}) => severity < Infinity);
}
