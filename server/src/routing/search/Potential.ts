import type {LabelTable} from './LabelTable';
import {COLUMN_COUNT, type Landmarks} from './landmarks';

/** The other columns would cost more to read than they save in settled vertices. */
const ACTIVE_COLUMN_COUNT = 6;

/** A vertex at which one direction of a search enters the core, and the cost of getting there. */
export interface CoreEntry {
  vertex: number;
  cost: number;
}

/** A column of the landmark table, with its signed entries at the two ends of a trip. */
interface ActiveColumn {
  column: number;
  sign: number;
  sourceEntry: number;
  targetEntry: number;
}

/** Returns the lowest sum of an entry's cost and its signed value in `column`. */
function getMinEntry(
  {table, costShift}: Landmarks,
  entries: CoreEntry[],
  column: number,
  sign: number,
): number {
  let minEntry = Infinity;
  for (const {vertex, cost} of entries) {
    const entry = sign * table[vertex * COLUMN_COUNT + column];
    minEntry = Math.min(minEntry, entry + (cost >> costShift));
  }
  return minEntry;
}

function getTripBound({sourceEntry, targetEntry}: ActiveColumn): number {
  return targetEntry - sourceEntry;
}

/** Inserts `candidate` into `columns`, which holds the highest bounds in descending order. */
function insertColumn(columns: ActiveColumn[], candidate: ActiveColumn): void {
  let index = columns.push(candidate) - 1;
  while (
    index > 0 &&
    getTripBound(columns[index - 1]) < getTripBound(candidate)
  ) {
    columns[index] = columns[index - 1];
    index--;
  }
  columns[index] = candidate;
  if (columns.length > ACTIVE_COLUMN_COUNT) {
    columns.pop();
  }
}

/** Has no branch, unlike `Math.max`, whose outcome the processor cannot predict here. */
function getIntegerMax(first: number, second: number): number {
  const difference = (first - second) | 0;
  return (first - (difference & (difference >> 31))) | 0;
}

/**
 * The A* heuristic of both directions: the lower bound to the targets, less the
 * lower bound from the sources. The forward search adds half of it and the
 * backward search subtracts half, so the two agree on every reduced cost.
 */
export class Potential {
  private table: Uint16Array = new Uint16Array();
  private costShift = 0;
  private columns: ActiveColumn[] = [];
  /** The potentials of the labels below `evaluatedCount`. */
  private readonly values: Int32Array;
  private evaluatedCount = 0;

  constructor(private readonly labels: LabelTable) {
    this.values = new Int32Array(labels.vertices.length);
  }

  /** Chooses the columns that give the highest lower bounds on the trip's cost. */
  reset(
    landmarks: Landmarks,
    sources: CoreEntry[],
    targets: CoreEntry[],
  ): void {
    this.table = landmarks.table;
    this.costShift = landmarks.costShift;
    this.columns = [];
    this.evaluatedCount = 0;
    for (const sign of landmarks.isUndirected ? [1, -1] : [1]) {
      for (let column = 0; column < COLUMN_COUNT; column++) {
        insertColumn(this.columns, {
          column,
          sign,
          sourceEntry: -getMinEntry(landmarks, sources, column, -sign) | 0,
          targetEntry: getMinEntry(landmarks, targets, column, sign) | 0,
        });
      }
    }
  }

  getValue(label: number): number {
    for (; this.evaluatedCount <= label; this.evaluatedCount++) {
      const vertex = this.labels.vertices[this.evaluatedCount];
      this.values[this.evaluatedCount] = this.evaluateVertex(vertex);
    }
    return this.values[label];
  }

  private evaluateVertex(vertex: number): number {
    const {table, columns} = this;
    const row = vertex * COLUMN_COUNT;
    // A vertex outside the core has no row.
    if (row >= table.length) {
      return 0;
    }
    let toTarget = 0;
    let fromSource = 0;
    for (let i = 0; i < columns.length; i++) {
      const {column, sign, sourceEntry, targetEntry} = columns[i];
      const entry = Math.imul(sign, table[row + column]);
      toTarget = getIntegerMax(toTarget, (targetEntry - entry) | 0);
      fromSource = getIntegerMax(fromSource, (entry - sourceEntry) | 0);
    }
    return (toTarget - fromSource) << this.costShift;
  }
}
