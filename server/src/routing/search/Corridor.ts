import {getMetresPerDegreeLon, METRES_PER_DEGREE_LAT} from '@evenway/contract';

import {getPoint, UNITS_PER_DEGREE} from '../graph/edgeGeometry';
import type {StreetGraph} from '../graph/streetGraph';
import {IndexSet} from './IndexSet';

/** The grid wraps around after this many cells, which is several times the length of a trip. */
const GRID_SIZE = 256;

/**
 * The ground near some routes, as cells of a grid. It tells another street
 * from the far pavement of the same one.
 */
export class Corridor {
  private readonly cells = new IndexSet(GRID_SIZE * GRID_SIZE);
  private columnsPerUnit = 0;
  private rowsPerUnit = 0;

  constructor(private readonly streets: StreetGraph) {}

  /** Empties the corridor. It will reach about one cell to each side of an edge. */
  reset(cellSizeM: number): void {
    const {lat} = getPoint(this.streets, 0);
    this.cells.clear();
    this.columnsPerUnit =
      getMetresPerDegreeLon(lat) / UNITS_PER_DEGREE / cellSizeM;
    this.rowsPerUnit = METRES_PER_DEGREE_LAT / UNITS_PER_DEGREE / cellSizeM;
  }

  addEdge(edge: number): void {
    const {pointLats, pointLons, edgePointOffsets} = this.streets;
    for (
      let i = edgePointOffsets[edge];
      i < edgePointOffsets[edge + 1] - 1;
      i++
    ) {
      const x = pointLons[i] * this.columnsPerUnit;
      const y = pointLats[i] * this.rowsPerUnit;
      const deltaX = pointLons[i + 1] * this.columnsPerUnit - x;
      const deltaY = pointLats[i + 1] * this.rowsPerUnit - y;
      const step = 1 / Math.ceil(Math.abs(deltaX) + Math.abs(deltaY));
      for (let fraction = step / 2; fraction < 1; fraction += step) {
        this.addNearestCells(x + deltaX * fraction, y + deltaY * fraction);
      }
    }
  }

  /** Tests the middle of the edge's middle segment. */
  containsEdge(edge: number): boolean {
    const {pointLats, pointLons, edgePointOffsets} = this.streets;
    const index = (edgePointOffsets[edge] + edgePointOffsets[edge + 1]) >> 1;
    return this.cells.has(
      getCell(
        (pointLons[index - 1] / 2 + pointLons[index] / 2) * this.columnsPerUnit,
        (pointLats[index - 1] / 2 + pointLats[index] / 2) * this.rowsPerUnit,
      ),
    );
  }

  private addNearestCells(x: number, y: number): void {
    this.cells.add(getCell(x - 0.5, y - 0.5));
    this.cells.add(getCell(x + 0.5, y - 0.5));
    this.cells.add(getCell(x - 0.5, y + 0.5));
    this.cells.add(getCell(x + 0.5, y + 0.5));
  }
}

function getCell(x: number, y: number): number {
  const mask = GRID_SIZE - 1;
  return (Math.floor(y) & mask) * GRID_SIZE + (Math.floor(x) & mask);
}
