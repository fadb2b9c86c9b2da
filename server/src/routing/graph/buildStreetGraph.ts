import type {OsmGeometry} from '../../importing/osm/elements';
import {isRoad} from '../tags/wayAttributes';
import {getBearingOnArc, measureEdgeM, UNITS_PER_DEGREE} from './edgeGeometry';
import type {ElementCollector} from './ElementCollector';
import {groupIndexes} from './groupIndexes';
import {countNodeVisits, type Line} from './lines';
import {
  getArcWay,
  getForwardArc,
  reverseArc,
  type StreetGraph,
} from './streetGraph';

/** The two ends of a lift may share a position, yet the edge must have a length. */
const MIN_EDGE_LENGTH_M = 0.01;

/** Which OSM nodes become graph nodes. */
interface NodeNumbering {
  /** Indexed by OSM node index; -1 for a point that only shapes an edge. */
  graphNodes: Int32Array;
  nodeCount: number;
  edgeCount: number;
  pointCount: number;
}

/** Returns the attribute index of each OSM node, by node index. */
function resolveNodeAttributes(
  {
    attributeIndexesByNodeId,
    kerbHeightsByWayId,
    nodeAttributes,
  }: ElementCollector,
  geometry: OsmGeometry,
): Uint32Array {
  const indexes = new Uint32Array(geometry.lats.length);
  attributeIndexesByNodeId.forEach((attributeIndex, nodeId) => {
    indexes[geometry.getNodeIndex(nodeId)] = attributeIndex;
  });
  kerbHeightsByWayId.forEach((kerbCm, wayId) => {
    for (const nodeIndex of geometry.getWayNodeIndexes(wayId) ?? []) {
      const attributes = nodeAttributes.values[indexes[nodeIndex]];
      if (nodeIndex >= 0 && attributes.kerbCm === null) {
        indexes[nodeIndex] = nodeAttributes.intern({...attributes, kerbCm});
      }
    }
  });
  return indexes;
}

function numberNodes(
  lines: Line[],
  attributeIndexes: Uint32Array,
  geometry: OsmGeometry,
): NodeNumbering {
  const visitCounts = countNodeVisits(lines, geometry);
  const graphNodes = new Int32Array(geometry.lats.length).fill(-1);
  let nodeCount = 0;
  let edgeCount = 0;
  let segmentCount = 0;
  for (const {nodeIndexes} of lines) {
    const lastIndex = nodeIndexes.length - 1;
    segmentCount += lastIndex;
    for (let index = 0; index <= lastIndex; index++) {
      const nodeIndex = nodeIndexes[index];
      const isGraphNode =
        index === 0 ||
        index === lastIndex ||
        visitCounts[nodeIndex] > 1 ||
        attributeIndexes[nodeIndex] > 0;
      if (isGraphNode && graphNodes[nodeIndex] < 0) {
        graphNodes[nodeIndex] = nodeCount++;
      }
      if (isGraphNode && index > 0) {
        edgeCount++;
      }
    }
  }
  return {
    graphNodes,
    nodeCount,
    edgeCount,
    pointCount: segmentCount + edgeCount,
  };
}

function splitIntoEdges(
  lines: Line[],
  {graphNodes, edgeCount, pointCount}: NodeNumbering,
  {lats, lons}: OsmGeometry,
) {
  const edges = {
    arcStartNodes: new Uint32Array(2 * edgeCount),
    edgeOsmIds: new Float64Array(edgeCount),
    edgeAttributeIndexes: new Uint32Array(edgeCount),
    edgeNameIndexes: new Int32Array(edgeCount),
    edgePointOffsets: new Uint32Array(edgeCount + 1),
    pointLats: new Int32Array(pointCount),
    pointLons: new Int32Array(pointCount),
  };
  let edge = 0;
  let point = 0;
  for (const {way, nodeIndexes} of lines) {
    let start = 0;
    for (let end = 1; end < nodeIndexes.length; end++) {
      if (graphNodes[nodeIndexes[end]] < 0) {
        continue;
      }
      for (let index = start; index <= end; index++, point++) {
        const nodeIndex = nodeIndexes[index];
        edges.pointLats[point] = Math.round(lats[nodeIndex] * UNITS_PER_DEGREE);
        edges.pointLons[point] = Math.round(lons[nodeIndex] * UNITS_PER_DEGREE);
      }
      const arc = getForwardArc(edge);
      edges.arcStartNodes[arc] = graphNodes[nodeIndexes[start]];
      edges.arcStartNodes[reverseArc(arc)] = graphNodes[nodeIndexes[end]];
      edges.edgeOsmIds[edge] = way.osmId;
      edges.edgeAttributeIndexes[edge] = way.attributeIndex;
      edges.edgeNameIndexes[edge] = way.nameIndex;
      edges.edgePointOffsets[++edge] = point;
      start = end;
    }
  }
  return edges;
}

function measureArcs(streets: StreetGraph): void {
  for (let edge = 0; edge < streets.edgeLengthsM.length; edge++) {
    streets.edgeLengthsM[edge] = Math.max(
      MIN_EDGE_LENGTH_M,
      measureEdgeM(streets, edge),
    );
  }
  for (let arc = 0; arc < streets.arcBearings.length; arc++) {
    streets.arcBearings[arc] = getBearingOnArc(streets, arc, 0);
  }
}

function countNodeEdges(streets: StreetGraph): void {
  streets.arcStartNodes.forEach((node, arc) => {
    const way = getArcWay(streets, arc);
    if (way.kind === 'street') {
      streets.nodeStreetCounts[node]++;
    } else if (!isRoad(way)) {
      streets.nodePathCounts[node]++;
    }
  });
}

/** Splits `lines` into edges, at junctions and at nodes with attributes. */
export function buildStreetGraph(
  elements: ElementCollector,
  lines: Line[],
  geometry: OsmGeometry,
): StreetGraph {
  const attributeIndexes = resolveNodeAttributes(elements, geometry);
  const numbering = numberNodes(lines, attributeIndexes, geometry);
  const {graphNodes, nodeCount, edgeCount} = numbering;
  const edges = splitIntoEdges(lines, numbering, geometry);
  const nodeArcs = groupIndexes(edges.arcStartNodes, nodeCount);
  const streets: StreetGraph = {
    ...edges,
    wayAttributes: elements.wayAttributes.values,
    nodeAttributes: elements.nodeAttributes.values,
    names: elements.names.values,
    nodeOsmIds: new Float64Array(nodeCount),
    nodeAttributeIndexes: new Uint32Array(nodeCount),
    nodeArcOffsets: nodeArcs.offsets,
    nodeArcs: nodeArcs.indexes,
    nodeStreetCounts: new Uint8Array(nodeCount),
    nodePathCounts: new Uint8Array(nodeCount),
    arcBearings: new Uint16Array(2 * edgeCount),
    edgeLengthsM: new Float32Array(edgeCount),
    turnBans: [],
    slopeEstimates: null,
  };
  graphNodes.forEach((node, nodeIndex) => {
    if (node >= 0) {
      streets.nodeAttributeIndexes[node] = attributeIndexes[nodeIndex];
    }
  });
  for (const nodeId of elements.attributeIndexesByNodeId.keys()) {
    const node = graphNodes[geometry.getNodeIndex(nodeId)];
    if (node >= 0) {
      streets.nodeOsmIds[node] = nodeId;
    }
  }
  measureArcs(streets);
  countNodeEdges(streets);
  return streets;
}
