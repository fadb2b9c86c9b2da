import FlatQueue from 'flatqueue';

import {IndexSet} from './IndexSet';
import type {Potential} from './Potential';
import {isLighter, type Terminal} from './searchProblem';

/**
 * The labels and the queue of one direction of a search. States are settled in
 * order of severity, and within one severity in order of cost plus potential.
 */
export class Frontier {
  readonly costs: Float64Array;
  /** Infinity for a state without a label. */
  readonly severities: Float64Array;
  /** The link by which each state was reached, or `~index` for the terminal at `index`. */
  readonly parentLinks: Int32Array;
  /** The severity of every state in `queue`; Infinity once no state is left. */
  severity = 0;
  /** The key of the next state in `queue`. */
  minKey = 0;

  private readonly labelledStates: Int32Array;
  private labelledCount = 0;
  private readonly settled: IndexSet;
  private readonly queue = new FlatQueue<number>();
  /** The states behind a further hazard, by severity. */
  private readonly deferred = new FlatQueue<number>();

  constructor(
    stateCount: number,
    private readonly potential: Potential,
    private readonly potentialSign: 1 | -1,
  ) {
    this.labelledStates = new Int32Array(stateCount);
    this.settled = new IndexSet(stateCount);
    this.costs = new Float64Array(stateCount);
    this.severities = new Float64Array(stateCount).fill(Infinity);
    this.parentLinks = new Int32Array(stateCount);
  }

  get size(): number {
    return this.queue.length;
  }

  reset(terminals: Terminal[]): void {
    while (this.labelledCount > 0) {
      this.severities[this.labelledStates[--this.labelledCount]] = Infinity;
    }
    this.settled.clear();
    this.queue.clear();
    this.deferred.clear();
    this.severity = 0;
    terminals.forEach((terminal, index) => {
      const {state} = terminal;
      if (
        isLighter(terminal, {
          severity: this.severities[state],
          cost: this.costs[state],
        })
      ) {
        this.registerLabel(state);
        this.severities[state] = terminal.severity;
        this.costs[state] = terminal.cost;
        this.parentLinks[state] = ~index;
        this.enqueue(state);
      }
    });
    this.updateMinimum();
  }

  /** Must precede each write to a label, so that `reset` can erase it. */
  registerLabel(state: number): void {
    if (this.severities[state] === Infinity) {
      this.labelledStates[this.labelledCount++] = state;
    }
  }

  enqueue(state: number): void {
    if (this.severities[state] === this.severity) {
      const potential =
        (this.potential.evaluate(state) / 2) * this.potentialSign;
      this.queue.push(state, this.costs[state] + potential);
    } else {
      this.deferred.push(state, this.severities[state]);
    }
  }

  /** Removes the next state from the queue. Returns -1 if it was settled before. */
  dequeue(): number {
    const state = this.queue.pop();
    if (state === undefined || this.settled.has(state)) {
      return -1;
    }
    this.settled.add(state);
    return state;
  }

  /** Updates `minKey`, and moves on to the next severity if this one is exhausted. */
  updateMinimum(): void {
    while (this.queue.length === 0 && this.severity < Infinity) {
      this.advanceSeverity();
    }
    this.minKey = this.queue.peekValue() ?? Infinity;
  }

  private advanceSeverity(): void {
    this.severity = this.deferred.peekValue() ?? Infinity;
    while (this.deferred.peekValue() === this.severity) {
      const state = this.deferred.pop();
      if (state !== undefined && !this.settled.has(state)) {
        this.enqueue(state);
      }
    }
  }
}
