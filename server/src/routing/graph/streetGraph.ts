import type {LocalizedText} from '../../catalogue/records';
import type {Transport} from '../tags/access';
import type {NodeAttributes} from '../tags/nodeAttributes';
import type {WayAttributes} from '../tags/wayAttributes';

/** Slopes estimated from an elevation raster, as consecutive sections of each edge. */
export interface SlopeEstimates {
  /** Whether the raster's cells are too large to bar a way. */
  isCoarse: boolean;
  edgeSectionOffsets: Uint32Array;
  /** The distance along the edge at which each section ends. */
  sectionEndsM: Float32Array;
  /** Unsigned. NaN where the raster has no data. */
  sectionPercents: Float32Array;
}

/**
 * The ways of a city, in typed arrays.
 *
 * A node is a junction, a way's end, or a point that matters to a route, such
 * as a kerb. An edge is the part of a way between two nodes. An arc is an edge
 * in one direction: `2 * edge` along the way and `2 * edge + 1` against it.
 * An `…Offsets` array holds where each item's range starts in another array.
 */
export interface StreetGraph {
  wayAttributes: WayAttributes[];
  nodeAttributes: NodeAttributes[];
  names: LocalizedText[];

  /** 0 for a node without routing tags. */
  nodeOsmIds: Float64Array;
  nodeAttributeIndexes: Uint32Array;
  nodeArcOffsets: Uint32Array;
  /** The arcs that leave each node. */
  nodeArcs: Uint32Array;
  /** The number of street edges at each node. */
  nodeStreetCounts: Uint8Array;
  /** The number of edges at each node that are not roads. */
  nodePathCounts: Uint8Array;

  arcStartNodes: Uint32Array;
  /** The bearing at which each arc leaves its start node. */
  arcBearings: Uint16Array;

  /** The edges of a way are consecutive and in order. A relation's id is negated. */
  edgeOsmIds: Float64Array;
  edgeAttributeIndexes: Uint32Array;
  /** -1 for an unnamed edge. */
  edgeNameIndexes: Int32Array;
  edgeLengthsM: Float32Array;
  edgePointOffsets: Uint32Array;

  /** In units of 1e-7 degrees, which is the precision of OSM. */
  pointLats: Int32Array;
  pointLons: Int32Array;

  /** Sequences of arcs that a car must not follow to the end. */
  turnBans: number[][];
  slopeEstimates: SlopeEstimates | null;
}

/** A part of an arc, in metres from the arc's start. */
export interface Span {
  arc: number;
  startM: number;
  endM: number;
}

export function getEdge(arc: number): number {
  return arc >> 1;
}

export function getForwardArc(edge: number): number {
  return edge << 1;
}

export function reverseArc(arc: number): number {
  return arc ^ 1;
}

export function getEdgeArcs(edge: number): number[] {
  const arc = getForwardArc(edge);
  return [arc, reverseArc(arc)];
}

export function isForwardArc(arc: number): boolean {
  return (arc & 1) === 0;
}

export function getEndNode(streets: StreetGraph, arc: number): number {
  return streets.arcStartNodes[reverseArc(arc)];
}

export function getArcLengthM(streets: StreetGraph, arc: number): number {
  return streets.edgeLengthsM[getEdge(arc)];
}

export function getFullSpan(streets: StreetGraph, arc: number): Span {
  return {arc, startM: 0, endM: getArcLengthM(streets, arc)};
}

export function getSpanLengthM({startM, endM}: Span): number {
  return endM - startM;
}

/** Converts a distance along an edge to the distance along `arc`, or back. */
export function orientOffsetM(
  streets: StreetGraph,
  arc: number,
  offsetM: number,
): number {
  return isForwardArc(arc) ? offsetM : getArcLengthM(streets, arc) - offsetM;
}

export function getOutgoingArcs(streets: StreetGraph, node: number): number[] {
  const {nodeArcOffsets, nodeArcs} = streets;
  const arcs: number[] = [];
  for (let i = nodeArcOffsets[node]; i < nodeArcOffsets[node + 1]; i++) {
    arcs.push(nodeArcs[i]);
  }
  return arcs;
}

export function getNodeDegree(
  {nodeArcOffsets}: StreetGraph,
  node: number,
): number {
  return nodeArcOffsets[node + 1] - nodeArcOffsets[node];
}

export function getNodeEdges(streets: StreetGraph, node: number): number[] {
  return getOutgoingArcs(streets, node).map(getEdge);
}

export function getEdgeNodes(streets: StreetGraph, edge: number): number[] {
  const arc = getForwardArc(edge);
  return [streets.arcStartNodes[arc], getEndNode(streets, arc)];
}

export function getEdgeWay(streets: StreetGraph, edge: number): WayAttributes {
  return streets.wayAttributes[streets.edgeAttributeIndexes[edge]];
}

export function getArcWay(streets: StreetGraph, arc: number): WayAttributes {
  return getEdgeWay(streets, getEdge(arc));
}

export function hasNodeAttributes(streets: StreetGraph, node: number): boolean {
  return streets.nodeAttributeIndexes[node] !== 0;
}

export function getNodeAttributes(
  streets: StreetGraph,
  node: number,
): NodeAttributes {
  return streets.nodeAttributes[streets.nodeAttributeIndexes[node]];
}

/** Returns whether `node` is tagged as a crossing. */
export function isCrossingNode(streets: StreetGraph, node: number): boolean {
  return getNodeAttributes(streets, node).kind === 'crossing';
}

/** Equal names are the same object. */
export function getArcName(
  streets: StreetGraph,
  arc: number,
): LocalizedText | null {
  const nameIndex = streets.edgeNameIndexes[getEdge(arc)];
  return nameIndex < 0 ? null : streets.names[nameIndex];
}

export function canTravel(
  streets: StreetGraph,
  arc: number,
  transport: Transport,
): boolean {
  const way = getArcWay(streets, arc);
  const opposingDirection = isForwardArc(arc) ? 'backward' : 'forward';
  return transport === 'car'
    ? way.car !== 'no' && way.carDirection !== opposingDirection
    : way.foot !== 'no' && way.footDirection !== opposingDirection;
}

/** A private gate makes the edges on both of its sides private. */
export function isPrivateArc(
  streets: StreetGraph,
  arc: number,
  transport: Transport,
): boolean {
  const start = getNodeAttributes(streets, streets.arcStartNodes[arc]);
  const end = getNodeAttributes(streets, getEndNode(streets, arc));
  const way = getArcWay(streets, arc);
  return transport === 'car'
    ? way.car === 'private' || start.car === 'private' || end.car === 'private'
    : way.foot === 'private' ||
        start.foot === 'private' ||
        end.foot === 'private';
}

/** Returns the turn between consecutive arcs: negative is left, positive is right. */
export function getArcTurnAngle(
  {arcBearings}: StreetGraph,
  fromArc: number,
  toArc: number,
): number {
  // Integer arithmetic, which is several times quicker than `getTurnAngle`.
  return (
    ((arcBearings[toArc] - arcBearings[reverseArc(fromArc)] + 360) % 360) - 180
  );
}

/** Returns whether a walker meets traffic at `node`: a street junction, or a path meeting a street. */
export function isCrossingPoint(streets: StreetGraph, node: number): boolean {
  const streetCount = streets.nodeStreetCounts[node];
  return (
    streetCount > 2 || (streetCount === 2 && streets.nodePathCounts[node] > 0)
  );
}

function continuesWay(streets: StreetGraph, edge: number): boolean {
  return (
    streets.edgeOsmIds[edge] === streets.edgeOsmIds[edge - 1] &&
    streets.arcStartNodes[getForwardArc(edge)] ===
      getEndNode(streets, getForwardArc(edge - 1))
  );
}

/** Returns the edges of the unbroken part of the way that contains `edge`, in order. */
export function getWayEdges(streets: StreetGraph, edge: number): number[] {
  let firstEdge = edge;
  while (continuesWay(streets, firstEdge)) {
    firstEdge--;
  }
  const edges = [firstEdge];
  while (continuesWay(streets, firstEdge + edges.length)) {
    edges.push(firstEdge + edges.length);
  }
  return edges;
}

export function getTotalLengthM(streets: StreetGraph, edges: number[]): number {
  return edges.reduce((sum, edge) => sum + streets.edgeLengthsM[edge], 0);
}
