import {Frontier} from './Frontier';
import {LabelTable} from './LabelTable';
import {Potential} from './Potential';

/** The arrays of a search, which are allocated once and reused by every request. */
export class SearchSpace {
  readonly labels: LabelTable;
  readonly potential: Potential;
  readonly forward: Frontier;
  readonly backward: Frontier;

  /** Allocates the arrays for a graph with up to `vertexCount` vertices. */
  constructor(vertexCount: number) {
    this.labels = new LabelTable(vertexCount);
    this.potential = new Potential(this.labels);
    this.forward = new Frontier(this.labels, this.potential, 1);
    this.backward = new Frontier(this.labels, this.potential, -1);
  }

  /** A new label is unreached in both directions. */
  getOrCreateLabel(vertex: number): number {
    let label = this.labels.findLabel(vertex);
    if (label < 0) {
      label = this.labels.addLabel(vertex);
      this.forward.clearLabel(label);
      this.backward.clearLabel(label);
    }
    return label;
  }
}
