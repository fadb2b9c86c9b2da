import {
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';

/** A cell is about 100 m wide. */
const CELLS_PER_DEGREE = 1000;
/** The grid wraps around, so that a cell's key is a small integer. */
const GRID_SIZE = 2 ** 15;

function toCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function getCellKey(row: number, column: number): number {
  return (row % GRID_SIZE) * GRID_SIZE + (column % GRID_SIZE);
}

/** Returns the latitudes and longitudes in each cell, alternating, which keeps them adjacent in memory. */
function groupByCell(points: readonly LatLon[]): Map<number, number[]> {
  const cells = new Map<number, number[]>();
  for (const {lat, lon} of points) {
    const key = getCellKey(toCellIndex(lat), toCellIndex(lon));
    const degrees = cells.get(key) ?? [];
    degrees.push(lat, lon);
    cells.set(key, degrees);
  }
  return cells;
}

function hasPointWithin(
  degrees: number[] | undefined,
  {lat, lon}: LatLon,
  radiusM: number,
  metresPerDegreeLon: number,
): boolean {
  for (let i = 0; degrees && i < degrees.length; i += 2) {
    const northM = (degrees[i] - lat) * METRES_PER_DEGREE_LAT;
    const eastM = (degrees[i + 1] - lon) * metresPerDegreeLon;
    if (eastM * eastM + northM * northM <= radiusM * radiusM) {
      return true;
    }
  }
  return false;
}

/**
 * Returns a function that tests whether any of `points` lies within `radiusM`
 * of `centre`. Unlike a search of an R-tree, it stops at the first match.
 */
export function createProximityTest(
  points: readonly LatLon[],
  radiusM: number,
): (centre: LatLon) => boolean {
  const cells = groupByCell(points);
  const latSpan = radiusM / METRES_PER_DEGREE_LAT;
  return centre => {
    const lonScale = getMetresPerDegreeLon(centre.lat);
    // The cell of `centre` is the likeliest to hold a match.
    const key = getCellKey(toCellIndex(centre.lat), toCellIndex(centre.lon));
    if (hasPointWithin(cells.get(key), centre, radiusM, lonScale)) {
      return true;
    }
    const lonSpan = radiusM / lonScale;
    const firstRow = toCellIndex(centre.lat - latSpan);
    const lastRow = toCellIndex(centre.lat + latSpan);
    const firstColumn = toCellIndex(centre.lon - lonSpan);
    const lastColumn = toCellIndex(centre.lon + lonSpan);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const degrees = cells.get(getCellKey(row, column));
        if (hasPointWithin(degrees, centre, radiusM, lonScale)) {
          return true;
        }
      }
    }
    return false;
  };
}
