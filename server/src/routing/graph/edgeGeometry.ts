import {
  type Coordinate,
  getBearing,
  getMetresPerDegreeLon,
  interpolatePoint,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';

import {
  getArcLengthM,
  getEdge,
  getEndNode,
  getForwardArc,
  isForwardArc,
  orientOffsetM,
  type StreetGraph,
} from './streetGraph';

export const UNITS_PER_DEGREE = 1e7;
const METRES_PER_LAT_UNIT = METRES_PER_DEGREE_LAT / UNITS_PER_DEGREE;

/** A bearing is taken over this distance, so that a kink in the drawing does not decide it. */
const BEARING_BASELINE_M = 12;

/** A position this close to a point of an edge is moved onto that point. */
const VERTEX_TOLERANCE_M = 0.1;

/** The position on an edge that is nearest some point. */
export interface Projection extends LatLon {
  edge: number;
  /** The distance along the edge. */
  offsetM: number;
  /** The distance from the projected point. */
  distanceM: number;
}

export function getPoint(streets: StreetGraph, pointIndex: number): LatLon {
  return {
    lat: streets.pointLats[pointIndex] / UNITS_PER_DEGREE,
    lon: streets.pointLons[pointIndex] / UNITS_PER_DEGREE,
  };
}

export function getCoordinate(
  streets: StreetGraph,
  pointIndex: number,
): Coordinate {
  return [
    streets.pointLons[pointIndex] / UNITS_PER_DEGREE,
    streets.pointLats[pointIndex] / UNITS_PER_DEGREE,
  ];
}

/** Returns the index of the point at which `arc` starts. */
export function getStartPointIndex(
  {edgePointOffsets}: StreetGraph,
  arc: number,
): number {
  const edge = getEdge(arc);
  return isForwardArc(arc)
    ? edgePointOffsets[edge]
    : edgePointOffsets[edge + 1] - 1;
}

export function getNodePosition(streets: StreetGraph, node: number): LatLon {
  const arc = streets.nodeArcs[streets.nodeArcOffsets[node]];
  return getPoint(streets, getStartPointIndex(streets, arc));
}

/** Each edge is measured on a plane through its first point. */
function getMetresPerLonUnit(streets: StreetGraph, edge: number): number {
  const lat = streets.pointLats[streets.edgePointOffsets[edge]];
  return getMetresPerDegreeLon(lat / UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

function getSegmentLengthM(
  {pointLats, pointLons}: StreetGraph,
  index: number,
  lonScale: number,
): number {
  const eastM = (pointLons[index + 1] - pointLons[index]) * lonScale;
  const northM =
    (pointLats[index + 1] - pointLats[index]) * METRES_PER_LAT_UNIT;
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function measureEdgeM(streets: StreetGraph, edge: number): number {
  const lonScale = getMetresPerLonUnit(streets, edge);
  const lastIndex = streets.edgePointOffsets[edge + 1] - 1;
  let lengthM = 0;
  for (let index = streets.edgePointOffsets[edge]; index < lastIndex; index++) {
    lengthM += getSegmentLengthM(streets, index, lonScale);
  }
  return lengthM;
}

/** Returns the fractional point index that lies `offsetM` along `arc`. */
export function locateOnArc(
  streets: StreetGraph,
  arc: number,
  offsetM: number,
): number {
  const edge = getEdge(arc);
  const firstIndex = streets.edgePointOffsets[edge];
  const lastIndex = streets.edgePointOffsets[edge + 1] - 1;
  let remainingM = orientOffsetM(streets, arc, offsetM);
  if (remainingM <= 0 || remainingM >= streets.edgeLengthsM[edge]) {
    return remainingM <= 0 ? firstIndex : lastIndex;
  }
  const lonScale = getMetresPerLonUnit(streets, edge);
  for (let index = firstIndex; index < lastIndex; index++) {
    const segmentM = getSegmentLengthM(streets, index, lonScale);
    if (remainingM < segmentM - VERTEX_TOLERANCE_M) {
      return remainingM < VERTEX_TOLERANCE_M
        ? index
        : index + remainingM / segmentM;
    }
    remainingM -= segmentM;
  }
  return lastIndex;
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

export function getPositionOnArc(
  streets: StreetGraph,
  arc: number,
  offsetM: number,
): LatLon {
  const location = locateOnArc(streets, arc, offsetM);
  const index = Math.floor(location);
  const {lat, lon} = interpolatePoint(
    getPoint(streets, index),
    getPoint(streets, Math.ceil(location)),
    location - index,
  );
  return {lat: roundDegrees(lat), lon: roundDegrees(lon)};
}

/** Returns the direction of travel at `offsetM` along `arc`, in whole degrees. */
export function getBearingOnArc(
  streets: StreetGraph,
  arc: number,
  offsetM: number,
): number {
  const startM = Math.min(offsetM, getArcLengthM(streets, arc) - 1);
  const bearing = getBearing(
    getPositionOnArc(streets, arc, startM),
    getPositionOnArc(streets, arc, startM + BEARING_BASELINE_M),
  );
  return Math.round(bearing) % 360;
}

/** Works on the stored integers, since snapping calls it for every edge nearby. */
export function projectOntoEdge(
  streets: StreetGraph,
  edge: number,
  point: LatLon,
): Projection {
  const {pointLats, pointLons, edgePointOffsets} = streets;
  const lonScale = getMetresPerLonUnit(streets, edge);
  const originLon = point.lon * UNITS_PER_DEGREE;
  const originLat = point.lat * UNITS_PER_DEGREE;
  let minSquaredDistance = Infinity;
  let nearestX = 0;
  let nearestY = 0;
  let offsetM = 0;
  let travelledM = 0;
  for (
    let i = edgePointOffsets[edge];
    i < edgePointOffsets[edge + 1] - 1;
    i++
  ) {
    const startX = (pointLons[i] - originLon) * lonScale;
    const startY = (pointLats[i] - originLat) * METRES_PER_LAT_UNIT;
    const deltaX = (pointLons[i + 1] - pointLons[i]) * lonScale;
    const deltaY = (pointLats[i + 1] - pointLats[i]) * METRES_PER_LAT_UNIT;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const ratio = -(startX * deltaX + startY * deltaY) / squaredLength;
    const fraction = ratio > 0 ? Math.min(1, ratio) : 0;
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    const segmentM = Math.sqrt(squaredLength);
    if (x * x + y * y < minSquaredDistance) {
      minSquaredDistance = x * x + y * y;
      nearestX = x;
      nearestY = y;
      offsetM = travelledM + segmentM * fraction;
    }
    travelledM += segmentM;
  }
  return {
    lat: (originLat + nearestY / METRES_PER_LAT_UNIT) / UNITS_PER_DEGREE,
    lon: (originLon + nearestX / lonScale) / UNITS_PER_DEGREE,
    edge,
    offsetM: clampToNodes(offsetM, streets.edgeLengthsM[edge]),
    distanceM: Math.sqrt(minSquaredDistance),
  };
}

function clampToNodes(offsetM: number, lengthM: number): number {
  if (offsetM < VERTEX_TOLERANCE_M) {
    return 0;
  }
  return lengthM - offsetM < VERTEX_TOLERANCE_M ? lengthM : offsetM;
}

/** Returns the node that `projection` lies on, or null inside an edge. */
export function getProjectedNode(
  streets: StreetGraph,
  {edge, offsetM}: Projection,
): number | null {
  const arc = getForwardArc(edge);
  if (offsetM === 0) {
    return streets.arcStartNodes[arc];
  }
  return offsetM === streets.edgeLengthsM[edge]
    ? getEndNode(streets, arc)
    : null;
}
