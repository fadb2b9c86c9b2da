import {LANDMARK_COUNT} from './landmarks';
import type {SearchProblem} from './searchProblem';

/** Has no branch, unlike `Math.max`, whose outcome the processor cannot predict here. */
function getIntegerMax(first: number, second: number): number {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

/**
 * Steers both directions of a search: the lower bound to the targets, less the
 * lower bound from the sources. The forward search adds half of it and the
 * backward search subtracts half, so the two agree on every link's reduced cost.
 */
export class Potential {
  private table: Uint16Array = new Uint16Array();
  private readonly sourceDistances = new Int32Array(LANDMARK_COUNT);
  private readonly targetDistances = new Int32Array(LANDMARK_COUNT);

  reset({landmarks, sources, targets}: SearchProblem): void {
    this.table = landmarks;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      let maxSource = -Infinity;
      for (const {state, cost} of sources) {
        maxSource = Math.max(
          maxSource,
          landmarks[state * LANDMARK_COUNT + landmark] - cost,
        );
      }
      let minTarget = Infinity;
      for (const {state, cost} of targets) {
        minTarget = Math.min(
          minTarget,
          landmarks[state * LANDMARK_COUNT + landmark] + cost,
        );
      }
      this.sourceDistances[landmark] = maxSource;
      this.targetDistances[landmark] = minTarget;
    }
  }

  evaluate(state: number): number {
    const {table, sourceDistances, targetDistances} = this;
    const row = state * LANDMARK_COUNT;
    let toTarget = 0;
    let fromSource = 0;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      const distance = table[row + landmark];
      toTarget = getIntegerMax(toTarget, targetDistances[landmark] - distance);
      fromSource = getIntegerMax(
        fromSource,
        distance - sourceDistances[landmark],
      );
    }
    return toTarget - fromSource;
  }
}
