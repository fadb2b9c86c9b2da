import type {LocalizedText} from '../../catalogue/records';
import {
  getArcLengthM,
  getEndNode,
  getNodeAttributes,
  getNodeDegree,
  isCrossingNode,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import {isRoad} from '../tags/wayAttributes';
import {findSideStreets, type Side} from './branches';
import {type Crossing, getCrossingLegs} from './crossing';
import {findRunEnd, type Leg} from './routeLine';

/** How far a kerb may lie from the road's centre line. */
const MAX_KERB_DISTANCE_M = 12;

function findJunctionCrossing(
  streets: StreetGraph,
  legs: Leg[],
  index: number,
): Crossing | null {
  const leg = legs[index];
  const {count, name, side, crossingNodes} = findSideStreets(
    streets,
    legs[index - 1],
    leg,
  );
  if (count === 0) {
    return null;
  }
  // The walker may be on either pavement, so every branch needs its crossing.
  const isMapped =
    leg.nodeAttributes.kind === 'crossing' || crossingNodes.length === count;
  return {
    type: 'crossing',
    legIndex: index,
    endLegIndex: index,
    obstacle: 'junction',
    name,
    side,
    isMapped,
    nodes: isMapped ? [...crossingNodes.reverse(), leg.node] : [leg.node],
  };
}

/** Returns whether `leg` is part of the crossing whose centre is `centreM` along the route. */
function isApproach({way, startM, lengthM}: Leg, centreM: number): boolean {
  const farEndM = Math.max(centreM - startM, startM + lengthM - centreM);
  return (
    way.kind === 'crossing' ||
    (way.kind === 'footway' && farEndM <= MAX_KERB_DISTANCE_M)
  );
}

/** A crossing ends at a kerb, or where it meets another way. */
function isCrossingEnd(streets: StreetGraph, node: number): boolean {
  return (
    getNodeDegree(streets, node) > 2 ||
    getNodeAttributes(streets, node).kerbCm !== null
  );
}

/** Describes the crossing whose centre is the start of leg `index`. */
function createPathCrossing(
  streets: StreetGraph,
  legs: Leg[],
  index: number,
  name: LocalizedText | null,
): Crossing {
  const {node, startM} = legs[index];
  const nodes = [node];
  let legIndex = index;
  while (legIndex > 0 && isApproach(legs[legIndex - 1], startM)) {
    nodes.push(legs[--legIndex].node);
    if (isCrossingEnd(streets, nodes[nodes.length - 1])) {
      break;
    }
  }
  let endLegIndex = index;
  while (endLegIndex < legs.length && isApproach(legs[endLegIndex], startM)) {
    nodes.push(getEndNode(streets, legs[endLegIndex++].arc));
    if (isCrossingEnd(streets, nodes[nodes.length - 1])) {
      break;
    }
  }
  const {kind} = legs[index].nodeAttributes;
  return {
    type: 'crossing',
    legIndex,
    endLegIndex,
    obstacle: kind === 'rail_crossing' ? 'railway' : 'road',
    name,
    side: null,
    isMapped:
      kind !== null || getCrossingLegs(legs, legIndex, endLegIndex).length > 0,
    // The node on a second carriageway belongs to the next crossing.
    nodes: nodes.filter(
      other => other === node || streets.nodeStreetCounts[other] === 0,
    ),
  };
}

/** Some mappers repeat a crossing's tags on its kerbs, which are no crossings themselves. */
function isBesideStreet(
  streets: StreetGraph,
  previous: Leg,
  leg: Leg,
): boolean {
  return [reverseArc(previous.arc), leg.arc].some(
    arc =>
      getArcLengthM(streets, arc) <= MAX_KERB_DISTANCE_M &&
      streets.nodeStreetCounts[getEndNode(streets, arc)] > 0,
  );
}

function findPathCrossing(
  streets: StreetGraph,
  legs: Leg[],
  index: number,
): Crossing | null {
  const previous = legs[index - 1];
  const leg = legs[index];
  const isTagged = leg.nodeAttributes.kind === 'crossing';
  if (
    streets.nodeStreetCounts[leg.node] === 0 &&
    (!isTagged || isBesideStreet(streets, previous, leg))
  ) {
    return null;
  }
  const {side, name} = findSideStreets(streets, previous, leg);
  return isTagged || side === null
    ? createPathCrossing(streets, legs, index, name)
    : null;
}

/** Finds a way drawn as a crossing that shares no node with a street. */
function findIsolatedCrossing(
  streets: StreetGraph,
  legs: Leg[],
  index: number,
): Crossing | null {
  if (
    legs[index].way.kind !== 'crossing' ||
    legs[index - 1].way.kind === 'crossing'
  ) {
    return null;
  }
  const endIndex = findRunEnd(legs, index, leg => leg.way.kind === 'crossing');
  const meetsRoad = legs
    .slice(index, endIndex + 1)
    .some(
      ({node}) =>
        streets.nodeStreetCounts[node] > 0 || isCrossingNode(streets, node),
    );
  return meetsRoad || endIndex === legs.length
    ? null
    : createPathCrossing(streets, legs, index, null);
}

function getTurnSide({turnAngle}: Leg): Side {
  return turnAngle < 0 ? 'left' : 'right';
}

/** Returns whether the route leaves the road at leg `index` on the other side from where it joined. */
function changesSides(
  streets: StreetGraph,
  legs: Leg[],
  index: number,
): boolean {
  let entryIndex = index - 1;
  while (entryIndex > 0 && isRoad(legs[entryIndex - 1].way)) {
    entryIndex--;
  }
  return (
    entryIndex > 0 &&
    streets.nodeStreetCounts[legs[entryIndex].node] >= 2 &&
    getTurnSide(legs[entryIndex]) !== getTurnSide(legs[index])
  );
}

function findCrossingAt(
  streets: StreetGraph,
  legs: Leg[],
  index: number,
): Crossing | null {
  const previous = legs[index - 1];
  const leg = legs[index];
  const streetCount = streets.nodeStreetCounts[leg.node];
  if (leg.nodeAttributes.kind === 'rail_crossing') {
    return createPathCrossing(streets, legs, index, null);
  }
  if (previous.way.kind !== 'street' && leg.way.kind !== 'street') {
    return (
      findPathCrossing(streets, legs, index) ??
      findIsolatedCrossing(streets, legs, index)
    );
  }
  if (previous.way.kind === 'crossing') {
    return createPathCrossing(streets, legs, index, leg.name);
  }
  if (
    leg.way.kind === 'crossing' ||
    (streetCount === 2 &&
      !isRoad(leg.way) &&
      changesSides(streets, legs, index))
  ) {
    return createPathCrossing(streets, legs, index, previous.name);
  }
  return streetCount > 2 ? findJunctionCrossing(streets, legs, index) : null;
}

/** Returns every place where a walker crosses traffic, or may have to, in order. */
export function findCrossings(streets: StreetGraph, legs: Leg[]): Crossing[] {
  const crossings: Crossing[] = [];
  for (let index = 1; index < legs.length; index++) {
    const crossing = findCrossingAt(streets, legs, index);
    if (crossing) {
      crossings.push(crossing);
    }
  }
  return crossings;
}
