import {
  type Bounds,
  getBoundsOfPoints,
  getDistanceM,
  interpolatePoint,
  isInsideBounds,
  type LatLon,
  offsetPoint,
  projectOntoSegment,
} from '@evenway/contract';

import {getCrossingLons, isInsideRings} from '../../catalogue/polygons';
import type {OsmGeometry} from './elements';

export interface Shape {
  type: 'point' | 'line' | 'area';
  /** The rings of an area or the parts of a line. Empty for a point. */
  readonly lines: LatLon[][];
  bounds: Bounds;
  /** A point on the line or inside the area. */
  position: LatLon;
}

function isClosed(nodeIndexes: ArrayLike<number>): boolean {
  return (
    nodeIndexes.length > 3 &&
    nodeIndexes[0] === nodeIndexes[nodeIndexes.length - 1]
  );
}

/** Joins the member ways of a multipolygon end to end, and returns the closed rings. */
export function joinRings(ways: readonly ArrayLike<number>[]): number[][] {
  const remaining = ways.map(way => Array.from(way));
  const rings: number[][] = [];
  for (let ring = remaining.pop(); ring; ring = remaining.pop()) {
    while (!isClosed(ring)) {
      const end: number | undefined = ring.at(-1);
      const nextIndex = remaining.findIndex(
        way => way[0] === end || way.at(-1) === end,
      );
      if (nextIndex < 0) {
        break;
      }
      const [next] = remaining.splice(nextIndex, 1);
      ring.push(...(next[0] === end ? next : next.reverse()).slice(1));
    }
    if (isClosed(ring)) {
      rings.push(ring);
    }
  }
  return rings;
}

/** Returns the positions of the nodes that the extract contains. */
function getPoints(nodeIndexes: ArrayLike<number>, {lats, lons}: OsmGeometry) {
  const points: LatLon[] = [];
  for (let offset = 0; offset < nodeIndexes.length; offset++) {
    const index = nodeIndexes[offset];
    if (index >= 0) {
      points.push({lat: lats[index], lon: lons[index]});
    }
  }
  return points;
}

export function getBoundsCentre({west, south, east, north}: Bounds): LatLon {
  return {lat: (south + north) / 2, lon: (west + east) / 2};
}

export function padBounds(bounds: Bounds, paddingM: number): Bounds {
  return getBoundsOfPoints([
    offsetPoint({lat: bounds.south, lon: bounds.west}, -paddingM, -paddingM),
    offsetPoint({lat: bounds.north, lon: bounds.east}, paddingM, paddingM),
  ]);
}

/** Returns the middle of the widest interior span. A centroid can lie outside a concave area. */
function getInteriorPoint(rings: LatLon[][], bounds: Bounds): LatLon {
  const point = getBoundsCentre(bounds);
  const lons = getCrossingLons(rings, point.lat).sort((a, b) => a - b);
  let maxSpan = 0;
  for (let index = 1; index < lons.length; index += 2) {
    const span = lons[index] - lons[index - 1];
    if (span > maxSpan) {
      maxSpan = span;
      point.lon = lons[index] - span / 2;
    }
  }
  return maxSpan > 0 ? point : rings[0][0];
}

function getMiddlePoint(line: LatLon[]): LatLon {
  const middle = (line.length - 1) / 2;
  return interpolatePoint(
    line[Math.floor(middle)],
    line[Math.ceil(middle)],
    0.5,
  );
}

export function createPointShape(position: LatLon): Shape {
  const bounds = getBoundsOfPoints([position]);
  return {type: 'point', lines: [], bounds, position};
}

/** Returns the rings of the ways if `canBeArea` and they close, or else their lines. */
export function readLines(
  wayIds: readonly number[],
  canBeArea: boolean,
  geometry: OsmGeometry,
): Pick<Shape, 'type' | 'lines'> {
  const ways = wayIds
    .map(id => geometry.getWayNodeIndexes(id))
    .filter(way => way !== undefined);
  let rings: ArrayLike<number>[] = [];
  if (canBeArea) {
    rings = ways.every(isClosed) ? ways : joinRings(ways);
  }
  if (rings.length === 0) {
    const lines = ways.map(way => getPoints(way, geometry));
    return {type: 'line', lines: lines.filter(line => line.length >= 2)};
  }
  const lines = rings
    .map(ring => getPoints(ring, geometry))
    .filter(ring => ring.length >= 4);
  lines.forEach(closeRing);
  return {type: 'area', lines};
}

/** Reads its points again on first use: most shapes never need them, and a city has millions. */
class WayShape implements Shape {
  private cachedLines?: LatLon[][];

  constructor(
    readonly type: Shape['type'],
    readonly bounds: Bounds,
    readonly position: LatLon,
    private readonly wayIds: readonly number[],
    private readonly geometry: OsmGeometry,
  ) {}

  get lines(): LatLon[][] {
    this.cachedLines ??= readLines(
      this.wayIds,
      this.type === 'area',
      this.geometry,
    ).lines;
    return this.cachedLines;
  }
}

/**
 * Builds the shape of a way, or of the member ways of a multipolygon. Returns
 * null if the extract contains too few of their nodes.
 */
export function createWayShape(
  wayIds: readonly number[],
  canBeArea: boolean,
  geometry: OsmGeometry,
): Shape | null {
  const {type, lines} = readLines(wayIds, canBeArea, geometry);
  if (lines.length === 0) {
    return null;
  }
  const bounds = getBoundsOfPoints(lines.length > 1 ? lines.flat() : lines[0]);
  const position =
    type === 'area'
      ? getInteriorPoint(lines, bounds)
      : getMiddlePoint(lines[0]);
  return new WayShape(type, bounds, position, wayIds, geometry);
}

/** Closes a ring whose first node was clipped from the extract. */
function closeRing(ring: LatLon[]): void {
  const {lat, lon} = ring[ring.length - 1];
  if (ring[0].lat !== lat || ring[0].lon !== lon) {
    ring.push(ring[0]);
  }
}

export function containsPoint(shape: Shape, point: LatLon): boolean {
  return (
    shape.type === 'area' &&
    isInsideBounds(point, shape.bounds) &&
    isInsideRings(point, shape.lines)
  );
}

/** Returns the distance to the nearest part of `shape`, which is 0 inside an area. */
export function getDistanceToShapeM(point: LatLon, shape: Shape): number {
  if (containsPoint(shape, point)) {
    return 0;
  }
  let minDistanceM = getDistanceM(point, shape.position);
  for (const line of shape.lines) {
    for (let index = 1; index < line.length; index++) {
      const fraction = projectOntoSegment(point, line[index - 1], line[index]);
      const nearest = interpolatePoint(line[index - 1], line[index], fraction);
      minDistanceM = Math.min(minDistanceM, getDistanceM(point, nearest));
    }
  }
  return minDistanceM;
}

/** Returns the smaller distance from either shape's `position` to the other shape. */
export function getGapM(first: Shape, second: Shape): number {
  return Math.min(
    getDistanceToShapeM(first.position, second),
    getDistanceToShapeM(second.position, first),
  );
}
