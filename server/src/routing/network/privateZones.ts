import {
  getEdge,
  getEdgeNodes,
  getForwardArc,
  getOutgoingArcs,
  isPrivateArc,
  type StreetGraph,
} from '../graph/streetGraph';
import type {Transport} from '../tags/access';
import {findComponents, getEdgeComponent, isMainComponent} from './components';
import {buildNetwork, hasEdge} from './network';

/** Returns the edges that are private, or that public ways do not join to a main component. */
function findEnclosedEdges(
  streets: StreetGraph,
  transport: Transport,
): Set<number> {
  const edgeCount = streets.edgeLengthsM.length;
  const network = buildNetwork(streets, transport, new Uint32Array(edgeCount));
  const components = findComponents(
    network,
    link => !isPrivateArc(streets, network.linkArcs[link], transport),
  );
  const edges = new Set<number>();
  for (let edge = 0; edge < edgeCount; edge++) {
    if (
      hasEdge(network, edge) &&
      (isPrivateArc(streets, getForwardArc(edge), transport) ||
        !isMainComponent(
          components,
          getEdgeComponent(network, components, edge),
        ))
    ) {
      edges.add(edge);
    }
  }
  return edges;
}

/** Removes `firstEdge` and all edges connected to it from `remaining`, and returns them. */
function extractConnectedEdges(
  streets: StreetGraph,
  remaining: Set<number>,
  firstEdge: number,
): number[] {
  const edges = [firstEdge];
  remaining.delete(firstEdge);
  for (const edge of edges) {
    for (const node of getEdgeNodes(streets, edge)) {
      for (const arc of getOutgoingArcs(streets, node)) {
        if (remaining.delete(getEdge(arc))) {
          edges.push(getEdge(arc));
        }
      }
    }
  }
  return edges;
}

/**
 * Numbers the private zones from 1. A zone is a connected set of private edges
 * together with the untagged ways that they enclose, as on a gated campus.
 */
export function findPrivateZones(
  streets: StreetGraph,
  transport: Transport,
): Uint32Array {
  const edgeZones = new Uint32Array(streets.edgeLengthsM.length);
  const remaining = findEnclosedEdges(streets, transport);
  let zoneCount = 0;
  for (const firstEdge of remaining) {
    const edges = extractConnectedEdges(streets, remaining, firstEdge);
    if (
      edges.some(edge => isPrivateArc(streets, getForwardArc(edge), transport))
    ) {
      zoneCount++;
      edges.forEach(edge => (edgeZones[edge] = zoneCount));
    }
  }
  return edgeZones;
}
