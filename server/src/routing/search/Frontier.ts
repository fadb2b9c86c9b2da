import FlatQueue from 'flatqueue';

import {BucketQueue} from './BucketQueue';
import type {LabelTable} from './LabelTable';
import type {Potential} from './Potential';

/** Below every real severity, so that core vertices wait until `updateMinimum` is called. */
const NOT_STARTED = -1;
/** A bucket spans 2 m on foot, or 0.2 s by car. */
const BUCKET_SHIFT = 1;

/**
 * The tree and the queue of one direction of a search, indexed by label. Core
 * vertices are settled in order of severity, and within one severity in order of
 * cost plus potential.
 */
export class Frontier {
  readonly costs: Float64Array;
  /** Infinity for a vertex that this direction has not reached. */
  readonly severities: Float64Array;
  /** The previous label in the tree, or `~index` for the terminal at `index`. */
  readonly parentLabels: Int32Array;
  readonly parentShortcuts: Int32Array;
  /** The labels outside the core that await expansion, in any order. */
  readonly outerLabels: number[] = [];
  /** The severity of every vertex in `queue`; Infinity once no vertex is left. */
  severity = Infinity;
  /** A lower bound on the keys in `queue`. */
  minKey = 0;

  private coreVertexCount = 0;
  private readonly vertices: Int32Array;
  /** 1 for a label that has improved since it was last expanded. */
  private readonly pendingFlags: Uint8Array;
  private readonly queue = new BucketQueue(BUCKET_SHIFT);
  /** The labels behind a further hazard, by severity. */
  private readonly deferred = new FlatQueue<number>();

  constructor(
    {vertices}: LabelTable,
    private readonly potential: Potential,
    private readonly potentialSign: 1 | -1,
  ) {
    this.vertices = vertices;
    this.costs = new Float64Array(vertices.length);
    this.severities = new Float64Array(vertices.length);
    this.parentLabels = new Int32Array(vertices.length);
    this.parentShortcuts = new Int32Array(vertices.length);
    this.pendingFlags = new Uint8Array(vertices.length);
  }

  get size(): number {
    return this.queue.size;
  }

  reset(coreVertexCount: number): void {
    this.coreVertexCount = coreVertexCount;
    this.queue.reset(0);
    this.deferred.clear();
    this.severity = NOT_STARTED;
  }

  clearLabel(label: number): void {
    this.severities[label] = Infinity;
  }

  /** Returns whether a path of this weight is the lightest so far to `label`. */
  isImprovement(label: number, severity: number, cost: number): boolean {
    const oldSeverity = this.severities[label];
    return severity === oldSeverity
      ? cost < this.costs[label]
      : severity < oldSeverity;
  }

  /** Records a path to `label`, and queues it for expansion. */
  setPath(
    label: number,
    severity: number,
    cost: number,
    parentLabel: number,
    parentShortcut: number,
  ): void {
    this.severities[label] = severity;
    this.costs[label] = cost;
    this.parentLabels[label] = parentLabel;
    this.parentShortcuts[label] = parentShortcut;
    this.enqueueLabel(label);
  }

  /** Removes the next label from the queue. Returns -1 if it needs no expansion. */
  dequeueLabel(): number {
    const label = this.queue.popItem();
    if (!this.pendingFlags[label]) {
      return -1;
    }
    this.pendingFlags[label] = 0;
    return label;
  }

  /** Updates `minKey`, and moves on to the next severity if this one is exhausted. */
  updateMinimum(): void {
    while (this.queue.size === 0) {
      this.advanceSeverity();
      if (this.severity === Infinity) {
        return;
      }
    }
    this.minKey = this.queue.findMinKey();
  }

  private enqueueLabel(label: number): void {
    this.pendingFlags[label] = 1;
    if (this.vertices[label] >= this.coreVertexCount) {
      this.outerLabels.push(label);
    } else if (this.severities[label] === this.severity) {
      this.queue.pushItem(label, this.getKey(label));
    } else {
      this.deferred.push(label, this.severities[label]);
    }
  }

  /** Rounds down, so that `minKey` is a lower bound. */
  private getKey(label: number): number {
    const potential = this.potential.getValue(label);
    return (
      (this.costs[label] | 0) + (Math.imul(potential, this.potentialSign) >> 1)
    );
  }

  private advanceSeverity(): void {
    this.severity = this.deferred.peekValue() ?? Infinity;
    const labels: number[] = [];
    let minKey = Infinity;
    while (this.deferred.peekValue() === this.severity) {
      const label = this.deferred.pop();
      if (label !== undefined && this.pendingFlags[label]) {
        labels.push(label);
        minKey = Math.min(minKey, this.getKey(label));
      }
    }
    this.queue.reset(minKey | 0);
    for (const label of labels) {
      this.queue.pushItem(label, this.getKey(label));
    }
  }
}
