import type {Network} from '../network/network';
import {Frontier} from './Frontier';
import {Potential} from './Potential';

/** Room in a queue for the terminals, and for states that are reached more than once by a link. */
const QUEUE_RESERVE = 10_000;

/** The arrays of a search, which are allocated once and reused by every request. */
export class SearchSpace {
  readonly stateCount: number;
  readonly potential = new Potential();
  readonly forward: Frontier;
  readonly backward: Frontier;
  /** A scratch stack of states. */
  readonly stack: Int32Array;

  /** Makes room for a search on any one of `networks`. */
  constructor(networks: Network[]) {
    this.stateCount = Math.max(
      ...networks.map(({stateArcs}) => stateArcs.length),
    );
    const linkCount = Math.max(
      ...networks.map(({linkArcs}) => linkArcs.length),
    );
    const capacity = 2 * linkCount + QUEUE_RESERVE;
    this.forward = new Frontier(this.stateCount, capacity, this.potential, 1);
    this.backward = new Frontier(this.stateCount, capacity, this.potential, -1);
    this.stack = new Int32Array(this.stateCount);
  }
}
