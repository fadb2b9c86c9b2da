import {COLUMN_COUNT, hasUndirectedTable} from './landmarks';
import type {SearchProblem} from './searchProblem';

/** The other columns would cost more to read than they save in settled states. */
const ACTIVE_COLUMN_COUNT = 4;

/** A column of the landmark table, with its signed entries at the two ends of a trip. */
interface ActiveColumn {
  column: number;
  sign: number;
  sourceEntry: number;
  targetEntry: number;
}

function createActiveColumn(
  {landmarks, sources, targets}: SearchProblem,
  column: number,
  sign: number,
): ActiveColumn {
  let maxSource = -Infinity;
  for (const {state, cost} of sources) {
    const entry = sign * landmarks[state * COLUMN_COUNT + column];
    maxSource = Math.max(maxSource, entry - cost);
  }
  let minTarget = Infinity;
  for (const {state, cost} of targets) {
    const entry = sign * landmarks[state * COLUMN_COUNT + column];
    minTarget = Math.min(minTarget, entry + cost);
  }
  return {column, sign, sourceEntry: maxSource | 0, targetEntry: minTarget | 0};
}

function getTripBound({sourceEntry, targetEntry}: ActiveColumn): number {
  return targetEntry - sourceEntry;
}

/** Has no branch, unlike `Math.max`, whose outcome the processor cannot predict here. */
function getIntegerMax(first: number, second: number): number {
  const difference = (first - second) | 0;
  return (first - (difference & (difference >> 31))) | 0;
}

/**
 * Steers both directions of a search: the lower bound to the targets, less the
 * lower bound from the sources. The forward search adds half of it and the
 * backward search subtracts half, so the two agree on every link's reduced cost.
 */
export class Potential {
  private table: Uint16Array = new Uint16Array();
  private columns: ActiveColumn[] = [];

  /** Chooses the columns that give the highest lower bounds on the trip's cost. */
  reset(problem: SearchProblem): void {
    const columns: ActiveColumn[] = [];
    for (const sign of hasUndirectedTable(problem.network) ? [1, -1] : [1]) {
      for (let column = 0; column < COLUMN_COUNT; column++) {
        columns.push(createActiveColumn(problem, column, sign));
      }
    }
    this.table = problem.landmarks;
    this.columns = columns
      .sort((first, second) => getTripBound(second) - getTripBound(first))
      .slice(0, ACTIVE_COLUMN_COUNT);
  }

  evaluate(state: number): number {
    const {table, columns} = this;
    const row = state * COLUMN_COUNT;
    let toTarget = 0;
    let fromSource = 0;
    for (let i = 0; i < columns.length; i++) {
      const {column, sign, sourceEntry, targetEntry} = columns[i];
      const entry = Math.imul(sign, table[row + column]);
      toTarget = getIntegerMax(toTarget, targetEntry - entry);
      fromSource = getIntegerMax(fromSource, entry - sourceEntry);
    }
    return toTarget - fromSource;
  }
}
