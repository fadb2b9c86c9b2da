import type {LocalizedText} from '../../catalogue/records';
import {
  getArcLengthM,
  getArcName,
  getArcTurnAngle,
  getArcWay,
  getEndNode,
  getOutgoingArcs,
  isCrossingNode,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import type {Leg} from './routeLine';

export type Side = 'left' | 'right';

interface SideStreets {
  count: number;
  /** The first name among them. */
  name: LocalizedText | null;
  /** The side of the route on which they all lie, or null if they lie on both. */
  side: Side | null;
  /** The crossings that are mapped on them, near the junction. */
  crossingNodes: number[];
}

/** How far a side street's crossing may lie from the junction. */
const MAX_JUNCTION_DISTANCE_M = 20;

function leadsToCrossing(streets: StreetGraph, arc: number): boolean {
  return (
    getArcLengthM(streets, arc) <= MAX_JUNCTION_DISTANCE_M &&
    isCrossingNode(streets, getEndNode(streets, arc))
  );
}

function getCommonSide(rightCount: number, count: number): Side | null {
  if (rightCount === 0) {
    return 'left';
  }
  return rightCount === count ? 'right' : null;
}

/** Returns whether `arc`, which leaves the node between two legs, belongs to neither. */
export function isBranch(previous: Leg, leg: Leg, arc: number): boolean {
  return arc !== leg.arc && arc !== reverseArc(previous.arc);
}

/** Returns the arcs that leave the node between two legs, except those of the legs. */
export function getBranches(
  streets: StreetGraph,
  previous: Leg,
  leg: Leg,
): number[] {
  return getOutgoingArcs(streets, leg.node).filter(arc =>
    isBranch(previous, leg, arc),
  );
}

/** Describes the streets that leave the node between two legs, in one pass over its arcs. */
export function findSideStreets(
  streets: StreetGraph,
  previous: Leg,
  leg: Leg,
): SideStreets {
  const {nodeArcOffsets, nodeArcs} = streets;
  const crossingNodes: number[] = [];
  let name: LocalizedText | null = null;
  let count = 0;
  let rightCount = 0;
  const start = nodeArcOffsets[leg.node];
  for (let i = start; i < start + leg.nodeDegree; i++) {
    const arc = nodeArcs[i];
    if (
      !isBranch(previous, leg, arc) ||
      getArcWay(streets, arc).kind !== 'street'
    ) {
      continue;
    }
    count++;
    name ??= getArcName(streets, arc);
    if (getArcTurnAngle(streets, previous.arc, arc) > leg.turnAngle) {
      rightCount++;
    }
    if (leadsToCrossing(streets, arc)) {
      crossingNodes.push(getEndNode(streets, arc));
    }
  }
  return {count, name, side: getCommonSide(rightCount, count), crossingNodes};
}
