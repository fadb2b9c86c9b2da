import {
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';

import {getGridCell} from '../routing/graph/gridCell';
import {groupIndexes} from '../routing/graph/groupIndexes';

/** A cell is about 100 m wide. */
const CELLS_PER_DEGREE = 1000;
/** The grid wraps around, so a cell may also hold points from far away. */
const GRID_SIZE = 512;

function toCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE) | 0;
}

function getPointCell({lat, lon}: LatLon): number {
  return getGridCell(toCellIndex(lat), toCellIndex(lon), GRID_SIZE);
}

/**
 * Returns a function that tests whether any of `points` lies within `radiusM`
 * of `centre`. Unlike a search of an R-tree, it stops at the first match.
 */
export function createProximityTest(
  points: readonly LatLon[],
  radiusM: number,
): (centre: LatLon) => boolean {
  const {offsets, indexes} = groupIndexes(
    Uint32Array.from(points, getPointCell),
    GRID_SIZE ** 2,
  );
  const lats = Float64Array.from(indexes, index => points[index].lat);
  const lons = Float64Array.from(indexes, index => points[index].lon);
  const latSpan = radiusM / METRES_PER_DEGREE_LAT;

  function hasPointInCell(
    cell: number,
    {lat, lon}: LatLon,
    metresPerDegreeLon: number,
  ): boolean {
    for (let i = offsets[cell], end = offsets[cell + 1]; i < end; i++) {
      const northM = (lats[i] - lat) * METRES_PER_DEGREE_LAT;
      const eastM = (lons[i] - lon) * metresPerDegreeLon;
      if (eastM * eastM + northM * northM <= radiusM * radiusM) {
        return true;
      }
    }
    return false;
  }

  return centre => {
    const {lat, lon} = centre;
    const lonScale = getMetresPerDegreeLon(lat);
    // The cell of `centre` is the likeliest to hold a match.
    const centreCell = getPointCell(centre);
    if (hasPointInCell(centreCell, centre, lonScale)) {
      return true;
    }
    const lonSpan = radiusM / lonScale;
    const lastRow = toCellIndex(lat + latSpan);
    const firstColumn = toCellIndex(lon - lonSpan);
    const lastColumn = toCellIndex(lon + lonSpan);
    for (let row = toCellIndex(lat - latSpan); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const cell = getGridCell(row, column, GRID_SIZE);
        if (cell !== centreCell && hasPointInCell(cell, centre, lonScale)) {
          return true;
        }
      }
    }
    return false;
  };
}
