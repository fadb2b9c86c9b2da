import {getMetresPerDegreeLon, METRES_PER_DEGREE_LAT} from '@evenway/contract';

import {getPoint, UNITS_PER_DEGREE} from '../graph/edgeGeometry';
import {getGridCell} from '../graph/gridCell';
import {
  getEdge,
  getSpanLengthM,
  type Span,
  type StreetGraph,
} from '../graph/streetGraph';
import type {ContractedGraph} from '../network/contraction';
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

  addSpans(spans: Span[]): void {
    for (const span of spans) {
      if (getSpanLengthM(span) > 0) {
        this.addEdge(getEdge(span.arc));
      }
    }
  }

  measureSpansOutsideM(spans: Span[]): number {
    let lengthM = 0;
    for (const span of spans) {
      if (!this.containsEdge(getEdge(span.arc))) {
        lengthM += getSpanLengthM(span);
      }
    }
    return lengthM;
  }

  measureShortcutOutsideM(
    {shortcutArcOffsets: offsets, shortcutArcs}: ContractedGraph,
    shortcut: number,
  ): number {
    let lengthM = 0;
    for (let i = offsets[shortcut], end = offsets[shortcut + 1]; i < end; i++) {
      const edge = getEdge(shortcutArcs[i]);
      if (!this.containsEdge(edge)) {
        lengthM += this.streets.edgeLengthsM[edge];
      }
    }
    return lengthM;
  }

  private addEdge(edge: number): void {
    const {pointLats, pointLons, edgePointOffsets} = this.streets;
    const lastIndex = edgePointOffsets[edge + 1] - 1;
    for (let i = edgePointOffsets[edge]; i < lastIndex; i++) {
      const x = pointLons[i] * this.columnsPerUnit;
      const y = pointLats[i] * this.rowsPerUnit;
      const deltaX = pointLons[i + 1] * this.columnsPerUnit - x;
      const deltaY = pointLats[i + 1] * this.rowsPerUnit - y;
      const step = 1 / Math.ceil(Math.abs(deltaX) + Math.abs(deltaY));
      for (let fraction = step / 2; fraction < 1; fraction += step) {
        this.addBlock(
          Math.floor(x + deltaX * fraction - 0.5) | 0,
          Math.floor(y + deltaY * fraction - 0.5) | 0,
        );
      }
    }
  }

  /** Tests the middle of the edge's middle segment. */
  private containsEdge(edge: number): boolean {
    const {pointLats, pointLons, edgePointOffsets} = this.streets;
    const index = (edgePointOffsets[edge] + edgePointOffsets[edge + 1]) >> 1;
    const lon = pointLons[index - 1] * 0.5 + pointLons[index] * 0.5;
    const lat = pointLats[index - 1] * 0.5 + pointLats[index] * 0.5;
    const row = Math.floor(lat * this.rowsPerUnit);
    const column = Math.floor(lon * this.columnsPerUnit);
    return this.cells.has(getGridCell(row, column, GRID_SIZE));
  }

  /** Adds the two by two cells whose south-western one is given. */
  private addBlock(column: number, row: number): void {
    this.cells.add(getGridCell(row, column, GRID_SIZE));
    this.cells.add(getGridCell(row, column + 1, GRID_SIZE));
    this.cells.add(getGridCell(row + 1, column, GRID_SIZE));
    this.cells.add(getGridCell(row + 1, column + 1, GRID_SIZE));
  }
}
