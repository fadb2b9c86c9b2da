import type {LatLon} from '@evenway/contract';

import {getGridCell} from './gridCell';
import {groupIndexes} from './groupIndexes';

const GRID_SIZE = 256;

/** Sorts the indexes below `count` by grid cell, so that a search reads nearby memory. */
export function getSpatialOrder(
  count: number,
  cellDegrees: number,
  getPosition: (index: number) => LatLon,
): Uint32Array {
  const cells = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    const {lat, lon} = getPosition(index);
    const row = Math.floor(lat / cellDegrees);
    const column = Math.floor(lon / cellDegrees);
    cells[index] = getGridCell(row, column, GRID_SIZE);
  }
  return groupIndexes(cells, GRID_SIZE ** 2).indexes;
}
