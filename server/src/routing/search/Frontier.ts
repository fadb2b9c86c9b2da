import FlatQueue from 'flatqueue';

import {IndexSet} from './IndexSet';
import type {Potential} from './Potential';
import type {Terminal} from './searchProblem';

/**
 * The labels and the queue of one direction of a search. States are settled in
 * order of severity, and within one severity in order of cost plus potential.
 */
export class Frontier {
  readonly labelled: IndexSet;
  readonly costs: Float64Array;
  readonly severities: Float64Array;
  /** The link by which each state was reached, or `~index` for the terminal at `index`. */
  readonly parentLinks: Int32Array;
  /** The severity of every state in `queue`; Infinity once no state is left. */
  severity = 0;

  private readonly settled: IndexSet;
  private readonly queue = new FlatQueue<number>();
  /** The states behind a further hazard, by severity. */
  private readonly deferred = new FlatQueue<number>();

  constructor(
    stateCount: number,
    private readonly potential: Potential,
    private readonly potentialSign: 1 | -1,
  ) {
    this.labelled = new IndexSet(stateCount);
    this.settled = new IndexSet(stateCount);
    this.costs = new Float64Array(stateCount);
    this.severities = new Float64Array(stateCount);
    this.parentLinks = new Int32Array(stateCount);
  }

  reset(terminals: Terminal[]): void {
    this.labelled.clear();
    this.settled.clear();
    this.queue.clear();
    this.deferred.clear();
    this.severity = 0;
    terminals.forEach(({state, severity, cost}, index) =>
      this.relax(state, severity, cost, ~index),
    );
  }

  /** Labels `state`, unless it already has a label at least as good. */
  relax(state: number, severity: number, cost: number, link: number): void {
    if (
      this.labelled.has(state) &&
      (severity === this.severities[state]
        ? cost >= this.costs[state]
        : severity > this.severities[state])
    ) {
      return;
    }
    this.labelled.add(state);
    this.severities[state] = severity;
    this.costs[state] = cost;
    this.parentLinks[state] = link;
    if (severity === this.severity) {
      this.enqueue(state);
    } else {
      this.deferred.push(state, severity);
    }
  }

  /** Returns the key of the next state, moving on to the next severity if this one is exhausted. */
  peekKey(): number {
    while (this.queue.length === 0 && this.severity < Infinity) {
      this.advanceSeverity();
    }
    return this.queue.peekValue() ?? Infinity;
  }

  /** Removes the next state from the queue. Returns -1 if it was settled before. */
  settleNext(): number {
    const state = this.queue.pop();
    if (state === undefined || this.settled.has(state)) {
      return -1;
    }
    this.settled.add(state);
    return state;
  }

  private enqueue(state: number): void {
    const potential = this.potentialSign * this.potential.evaluate(state);
    this.queue.push(state, this.costs[state] + potential);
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
