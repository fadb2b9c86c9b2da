import type {Projection} from '../graph/edgeGeometry';
import {
  getEdgeNodes,
  getNodeAttributes,
  getNodeEdges,
} from '../graph/streetGraph';
import {LARGE_COMPONENT_SIZE} from '../network/components';
import {hasEdge} from '../network/network';
import type {Trip} from './trip';

/** A connected way may be this much further off than a cut-off one without a warning. */
export const MAX_UNREMARKED_GAP_M = 20;
/** The same limit where a barrier, and not a gap in the map, cuts the way off. */
const MAX_BARRIER_GAP_M = 3;

/** Returns whether an impassable node, such as a locked gate, bounds the ways around `edge`. */
function isBehindBarrier(
  {rules: {streets}, profile: {network}}: Trip,
  edge: number,
): boolean {
  const nodes = new Set(getEdgeNodes(streets, edge));
  for (const node of nodes) {
    if (getNodeAttributes(streets, node)[network.transport] === 'no') {
      return true;
    }
    if (nodes.size < LARGE_COMPONENT_SIZE) {
      getNodeEdges(streets, node)
        .filter(nextEdge => hasEdge(network, nextEdge))
        .flatMap(nextEdge => getEdgeNodes(streets, nextEdge))
        .forEach(nextNode => nodes.add(nextNode));
    }
  }
  return false;
}

/** Returns whether a route that uses `connectedSnap` in place of the cut-off `nearestSnap` fails to reach its end. */
export function isEndDetached(
  trip: Trip,
  nearestSnap: Projection,
  connectedSnap: Projection,
): boolean {
  const extraGapM = connectedSnap.distanceM - nearestSnap.distanceM;
  return (
    extraGapM > MAX_UNREMARKED_GAP_M ||
    (extraGapM > MAX_BARRIER_GAP_M && isBehindBarrier(trip, nearestSnap.edge))
  );
}
