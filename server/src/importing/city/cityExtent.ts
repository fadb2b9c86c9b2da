import {
  type Bounds,
  getBoundsOfPoints,
  getMetresPerDegreeLon,
  isInsideBounds,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';

import {OperatorError} from '../../errors';
import type {OsmGeometry} from '../osm/elements';
import type {OsmExtract} from '../osm/readOsmFile';
import {getBoundsCentre, padBounds} from '../osm/shapes';
import {findMinimum, groupBy} from './collections';
import type {Outline} from './collector';

const BOUNDS_PADDING_M = 500;
const DENSITY_CELL_SIZE_M = 300;
/** More than the number of cells around the equator. */
const CELLS_PER_ROW = 2 ** 18;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap(row =>
  [-1, 0, 1].map(column => row * CELLS_PER_ROW + column),
);
const WORLD_BOUNDS: Bounds = {west: -180, south: -90, east: 180, north: 90};

function* iterateStreetPoints(
  outlines: readonly Outline[],
  geometry: OsmGeometry,
): Generator<LatLon> {
  for (const {kind, wayIds} of outlines) {
    const nodeIndexes =
      kind === 'street' && geometry.getWayNodeIndexes(wayIds[0]);
    for (const index of nodeIndexes || []) {
      if (index >= 0) {
        yield {lat: geometry.lats[index], lon: geometry.lons[index]};
      }
    }
  }
}

function intersectBounds(a: Bounds, b: Bounds): Bounds | null {
  const west = Math.max(a.west, b.west);
  const south = Math.max(a.south, b.south);
  const east = Math.min(a.east, b.east);
  const north = Math.min(a.north, b.north);
  return west <= east && south <= north ? {west, south, east, north} : null;
}

/** Returns the padded box around the streets within the header box, or null without streets. */
function getCityBounds(
  outlines: readonly Outline[],
  {geometry, headerBounds}: OsmExtract,
): Bounds | null {
  const bounds = intersectBounds(
    getBoundsOfPoints(iterateStreetPoints(outlines, geometry)),
    headerBounds ?? WORLD_BOUNDS,
  );
  return (
    bounds && intersectBounds(padBounds(bounds, BOUNDS_PADDING_M), WORLD_BOUNDS)
  );
}

export function createNoStreetsError(filePath: string): OperatorError {
  return new OperatorError(
    `${filePath} contains no streets: give a complete OpenStreetMap extract of a city.`,
  );
}

/** Returns `requestedBounds` or the city's own. Throws if they hold no street. */
export function requireCityBounds(
  filePath: string,
  outlines: readonly Outline[],
  extract: OsmExtract,
  requestedBounds?: Bounds,
): Bounds {
  const bounds = getCityBounds(outlines, extract);
  if (!bounds) {
    throw createNoStreetsError(filePath);
  }
  if (!requestedBounds) {
    return bounds;
  }
  for (const point of iterateStreetPoints(outlines, extract.geometry)) {
    if (isInsideBounds(point, requestedBounds)) {
      return requestedBounds;
    }
  }
  throw new OperatorError(
    `No street of ${filePath} lies inside --bounds: check the order west,south,east,north.`,
  );
}

function getMeanPoint(points: readonly LatLon[]): LatLon {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lon: points.reduce((sum, point) => sum + point.lon, 0) / points.length,
  };
}

/** Returns the mean of `points` in the block of 3 × 3 grid cells that holds the most. */
export function findDensestPoint(
  points: readonly LatLon[],
  bounds: Bounds,
): LatLon {
  const metresPerDegreeLon = getMetresPerDegreeLon(bounds.south);
  const cells = groupBy(points, ({lat, lon}) => {
    const row = Math.floor((lat * METRES_PER_DEGREE_LAT) / DENSITY_CELL_SIZE_M);
    const column = Math.floor((lon * metresPerDegreeLon) / DENSITY_CELL_SIZE_M);
    return row * CELLS_PER_ROW + column;
  });
  const getBlock = (cell: number) =>
    NEIGHBOUR_OFFSETS.map(offset => cells.get(cell + offset) ?? []);
  const densestCell = findMinimum(cells.keys(), cell =>
    getBlock(cell).reduce((score, cellPoints) => score - cellPoints.length, 0),
  );
  return densestCell === undefined
    ? getBoundsCentre(bounds)
    : getMeanPoint(getBlock(densestCell).flat());
}
