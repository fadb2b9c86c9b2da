import type {Bounds, Coordinate, LatLon} from './position';

/** The mean radius, which PostGIS also uses for its sphere. */
export const EARTH_RADIUS_M = 6371008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetresPerDegreeLon(lat: number): number {
  return METRES_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function toLatLon([lon, lat]: Coordinate): LatLon {
  return {lat, lon};
}

export function toCoordinate({lat, lon}: LatLon): Coordinate {
  return [lon, lat];
}

/** Returns the haversine distance in metres. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosProduct * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Maps any angle in degrees to [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the bearing in [0, 360) on a local plane, for city-scale distances. */
export function getBearing(from: LatLon, to: LatLon): number {
  const eastM = (to.lon - from.lon) * getMetresPerDegreeLon(from.lat);
  const northM = (to.lat - from.lat) * METRES_PER_DEGREE_LAT;
  return normalizeBearing(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE);
}

/** Returns the turn in [-180, 180): negative is left, positive is right. */
export function getTurnAngle(fromBearing: number, toBearing: number): number {
  return normalizeBearing(toBearing - fromBearing + 180) - 180;
}

/** Translates `point` on a local plane, for city-scale distances. */
export function offsetPoint(
  point: LatLon,
  eastM: number,
  northM: number,
): LatLon {
  return {
    lat: point.lat + northM / METRES_PER_DEGREE_LAT,
    lon: point.lon + eastM / getMetresPerDegreeLon(point.lat),
  };
}

export function interpolatePoint(
  start: LatLon,
  end: LatLon,
  fraction: number,
): LatLon {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

/** Returns the fraction in [0, 1] of the segment at which it is nearest `point`. */
export function projectOntoSegment(
  point: LatLon,
  start: LatLon,
  end: LatLon,
): number {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const segmentX = (end.lon - start.lon) * lonScale;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  if (squaredLength === 0) {
    return 0;
  }
  const dotProduct =
    (point.lon - start.lon) * lonScale * segmentX +
    (point.lat - start.lat) * segmentY;
  return Math.max(0, Math.min(1, dotProduct / squaredLength));
}

export function isInsideBounds(point: LatLon, bounds: Bounds): boolean {
  return (
    point.lat >= bounds.south &&
    point.lat <= bounds.north &&
    point.lon >= bounds.west &&
    point.lon <= bounds.east
  );
}

/** Returns the bounding box of `points`, which must not be empty. */
export function getBoundsOfPoints(points: Iterable<LatLon>): Bounds {
  const bounds = {west: 180, south: 90, east: -180, north: -90};
  for (const {lat, lon} of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Returns a box that contains every point within `radiusM` of `centre`. */
export function getBoundsAround(centre: LatLon, radiusM: number): Bounds {
  const latSpan = radiusM / METRES_PER_DEGREE_LAT;
  // Degrees of longitude are shortest on the poleward edge.
  const polewardLat = Math.min(90, Math.abs(centre.lat) + latSpan);
  const lonSpan = radiusM / getMetresPerDegreeLon(polewardLat);
  return {
    west: centre.lon - lonSpan,
    south: centre.lat - latSpan,
    east: centre.lon + lonSpan,
    north: centre.lat + latSpan,
  };
}
