import {getDistanceM} from '@evenway/contract';

import type {OsmGeometry} from '../../importing/osm/elements';
import type {TurnRestriction} from '../tags/turnRestriction';
import {getNodePosition} from './edgeGeometry';
import {findIndexesByOsmId} from './osmIds';
import {
  canTravel,
  getEdge,
  getEdgeArcs,
  getEndNode,
  getOutgoingArcs,
  reverseArc,
  type StreetGraph,
} from './streetGraph';

/** Allows for the rounding of stored positions. */
const SAME_NODE_TOLERANCE_M = 0.02;

function getNextArcs(streets: StreetGraph, arc: number): number[] {
  return getOutgoingArcs(streets, getEndNode(streets, arc)).filter(nextArc =>
    canTravel(streets, nextArc, 'car'),
  );
}

function getWayId(streets: StreetGraph, arc: number): number {
  return streets.edgeOsmIds[getEdge(arc)];
}

/** Returns every extension of `arcs` that passes all via ways and enters a `to` way. */
function completeSequences(
  streets: StreetGraph,
  restriction: TurnRestriction,
  arcs: number[],
): number[][] {
  const {viaWayIds, toWayIds} = restriction;
  const lastArc = arcs[arcs.length - 1];
  const hasPassedVia = viaWayIds.every(wayId =>
    arcs.some(arc => getWayId(streets, arc) === wayId),
  );
  return getNextArcs(streets, lastArc).flatMap(nextArc => {
    const wayId = getWayId(streets, nextArc);
    if (hasPassedVia && toWayIds.includes(wayId)) {
      // From a way onto itself, `no_*` means a U-turn and `only_*` going on.
      const isMatch =
        wayId !== getWayId(streets, lastArc) ||
        (nextArc === reverseArc(lastArc)) !== restriction.isMandatory;
      return isMatch ? [[...arcs, nextArc]] : [];
    }
    const isNewEdge = arcs.every(arc => getEdge(arc) !== getEdge(nextArc));
    return isNewEdge && viaWayIds.includes(wayId)
      ? completeSequences(streets, restriction, [...arcs, nextArc])
      : [];
  });
}

/** Returns every sequence that starts like one of `sequences` and then leaves them all. */
function findDeviations(
  streets: StreetGraph,
  sequences: number[][],
): number[][] {
  return sequences.flatMap(sequence =>
    sequence.slice(0, -1).flatMap((arc, index) =>
      getNextArcs(streets, arc)
        .filter(next => sequences.every(other => other[index + 1] !== next))
        .map(next => [...sequence.slice(0, index + 1), next]),
    ),
  );
}

function endsAtNode(
  streets: StreetGraph,
  arc: number,
  nodeId: number,
  geometry: OsmGeometry,
): boolean {
  const index = geometry.getNodeIndex(nodeId);
  const position = {lat: geometry.lats[index], lon: geometry.lons[index]};
  const end = getNodePosition(streets, getEndNode(streets, arc));
  return index >= 0 && getDistanceM(end, position) < SAME_NODE_TOLERANCE_M;
}

/** Converts restrictions to banned arc sequences. One with a missing member bans nothing. */
export function resolveTurnBans(
  streets: StreetGraph,
  restrictions: TurnRestriction[],
  geometry: OsmGeometry,
): number[][] {
  const edgesByWayId = findIndexesByOsmId(
    streets.edgeOsmIds,
    restrictions.flatMap(restriction => restriction.fromWayIds),
  );
  return restrictions.flatMap(restriction => {
    const {fromWayIds, viaNodeId, isMandatory} = restriction;
    const sequences = fromWayIds
      .flatMap(wayId => edgesByWayId.get(wayId) ?? [])
      .flatMap(getEdgeArcs)
      .filter(
        arc =>
          canTravel(streets, arc, 'car') &&
          (viaNodeId === undefined ||
            endsAtNode(streets, arc, viaNodeId, geometry)),
      )
      .flatMap(arc => completeSequences(streets, restriction, [arc]));
    return isMandatory ? findDeviations(streets, sequences) : sequences;
  });
}
