import type {LocalizedText} from '../../catalogue/records';
import {
  getArcName,
  getArcTurnAngle,
  getArcWay,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import type {WayKind} from '../tags/wayAttributes';
import type {Leg} from './routeLine';

export type Side = 'left' | 'right';

/** Returns whether `arc`, which leaves the node between two legs, belongs to neither. */
export function isBranch(previous: Leg, leg: Leg, arc: number): boolean {
  return arc !== leg.arc && arc !== reverseArc(previous.arc);
}

/** Returns the arcs that leave the node between two legs, except those of the legs, and only of `kind` if given. */
export function getBranches(
  streets: StreetGraph,
  previous: Leg,
  leg: Leg,
  kind?: WayKind,
): number[] {
  const {nodeArcOffsets, nodeArcs} = streets;
  const branches: number[] = [];
  for (
    let i = nodeArcOffsets[leg.node];
    i < nodeArcOffsets[leg.node + 1];
    i++
  ) {
    const arc = nodeArcs[i];
    if (
      isBranch(previous, leg, arc) &&
      (!kind || getArcWay(streets, arc).kind === kind)
    ) {
      branches.push(arc);
    }
  }
  return branches;
}

/** Returns the side of the route on which all `branches` lie, or null if they lie on both. */
export function getCommonSide(
  streets: StreetGraph,
  previous: Leg,
  leg: Leg,
  branches: number[],
): Side | null {
  const angle = getArcTurnAngle(streets, previous.arc, leg.arc);
  let rightCount = 0;
  for (const arc of branches) {
    rightCount += Number(getArcTurnAngle(streets, previous.arc, arc) > angle);
  }
  if (rightCount === 0) {
    return 'left';
  }
  return rightCount === branches.length ? 'right' : null;
}

export function getFirstName(
  streets: StreetGraph,
  arcs: number[],
): LocalizedText | null {
  for (const arc of arcs) {
    const name = getArcName(streets, arc);
    if (name) {
      return name;
    }
  }
  return null;
}
