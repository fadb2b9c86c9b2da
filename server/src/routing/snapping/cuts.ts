import {
  getBearing,
  getDistanceM,
  getTurnAngle,
  type RouteRequest,
} from '@evenway/contract';

import {appendToGroup} from '../appendToGroup';
import {
  getBearingOnArc,
  getPositionOnArc,
  getProjectedNode,
  type Projection,
  projectOntoEdge,
} from '../graph/edgeGeometry';
import type {EdgeIndex} from '../graph/EdgeIndex';
import {
  getEdge,
  getEdgeArcs,
  getEdgeWay,
  getNodeEdges,
  getOutgoingArcs,
  orientOffsetM,
  type StreetGraph,
} from '../graph/streetGraph';
import type {Transport} from '../tags/access';

/** The points that a request forbids passing. */
export interface Cuts {
  nodes: Set<number>;
  offsetsByEdge: Map<number, number[]>;
  changedEdges: number[];
}

const MAX_CUT_DISTANCE_M = 5;
const MIN_ORIGIN_CLEARANCE_M = 1;

/** A cut where the user stands means that the way ahead is blocked, so it is moved there. */
function moveAheadOfOrigin(
  streets: StreetGraph,
  cut: Projection,
  {origin, destination}: RouteRequest,
): Projection {
  const start = projectOntoEdge(streets, cut.edge, origin);
  if (
    start.distanceM > MAX_CUT_DISTANCE_M ||
    getDistanceM(start, cut) >= MIN_ORIGIN_CLEARANCE_M
  ) {
    return cut;
  }
  const heading = origin.heading ?? getBearing(origin, destination);
  const node = getProjectedNode(streets, start);
  const arcs =
    node === null ? getEdgeArcs(cut.edge) : getOutgoingArcs(streets, node);
  const [{arc, offsetM}] = arcs
    .map(candidate => {
      const startM =
        node === null ? orientOffsetM(streets, candidate, start.offsetM) : 0;
      const bearing = getBearingOnArc(streets, candidate, startM);
      const angle = Math.abs(getTurnAngle(heading, bearing));
      return {arc: candidate, offsetM: startM + MIN_ORIGIN_CLEARANCE_M, angle};
    })
    .sort((first, second) => first.angle - second.angle);
  return projectOntoEdge(
    streets,
    getEdge(arc),
    getPositionOnArc(streets, arc, offsetM),
  );
}

export function findCuts(
  edgeIndex: EdgeIndex,
  request: RouteRequest,
  transport: Transport,
): Cuts {
  const {streets} = edgeIndex;
  const cuts: Cuts = {
    nodes: new Set(),
    offsetsByEdge: new Map(),
    changedEdges: [],
  };
  for (const point of request.avoid ?? []) {
    const nearest = edgeIndex.findNearest(
      point,
      MAX_CUT_DISTANCE_M,
      edge => getEdgeWay(streets, edge)[transport] !== 'no',
    );
    if (!nearest) {
      continue;
    }
    const cut = moveAheadOfOrigin(streets, nearest, request);
    const node = getProjectedNode(streets, cut);
    if (node === null) {
      appendToGroup(cuts.offsetsByEdge, cut.edge, cut.offsetM);
      cuts.changedEdges.push(cut.edge);
    } else {
      cuts.nodes.add(node);
      cuts.changedEdges.push(...getNodeEdges(streets, node));
    }
  }
  return cuts;
}
