import {COLUMN_COUNT} from './landmarks';
import type {SearchProblem} from './searchProblem';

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
  private readonly sourceDistances = new Int32Array(COLUMN_COUNT);
  private readonly targetDistances = new Int32Array(COLUMN_COUNT);

  reset({landmarks, sources, targets}: SearchProblem): void {
    this.table = landmarks;
    for (let column = 0; column < COLUMN_COUNT; column++) {
      let maxSource = -Infinity;
      for (const {state, cost} of sources) {
        maxSource = Math.max(
          maxSource,
          landmarks[state * COLUMN_COUNT + column] - cost,
        );
      }
      let minTarget = Infinity;
      for (const {state, cost} of targets) {
        minTarget = Math.min(
          minTarget,
          landmarks[state * COLUMN_COUNT + column] + cost,
        );
      }
      this.sourceDistances[column] = maxSource;
      this.targetDistances[column] = minTarget;
    }
  }

  evaluate(state: number): number {
    const {table, sourceDistances, targetDistances} = this;
    const columnCount = sourceDistances.length;
    const row = state * columnCount;
    let toTarget = 0;
    let fromSource = 0;
    for (let column = 0; column < columnCount; column++) {
      const distance = table[row + column];
      toTarget = getIntegerMax(toTarget, targetDistances[column] - distance);
      fromSource = getIntegerMax(
        fromSource,
        distance - sourceDistances[column],
      );
    }
    return toTarget - fromSource;
  }
}
