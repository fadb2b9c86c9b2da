import type {Network} from '../network/network';
import {Frontier} from './Frontier';
import {Potential} from './Potential';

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
    this.forward = new Frontier(this.stateCount, this.potential, 1);
    this.backward = new Frontier(this.stateCount, this.potential, -1);
    this.stack = new Int32Array(this.stateCount);
  }
}
