import type {ContractedGraph} from '../network/contraction';
import type {Corridor} from './Corridor';
import type {Frontier} from './Frontier';
import {IndexSet} from './IndexSet';
import type {Terminal} from './searchProblem';

/** Measures and caches how much of each path in one search tree lies outside a corridor. */
export class TreeLengths {
  private readonly measuredLabels: IndexSet;
  private readonly lengthsM: Float32Array;
  private readonly labelStack: Int32Array;

  constructor(
    private readonly corridor: Corridor,
    private readonly frontier: Frontier,
  ) {
    const labelCount = frontier.parentLabels.length;
    this.measuredLabels = new IndexSet(labelCount);
    this.lengthsM = new Float32Array(labelCount);
    this.labelStack = new Int32Array(labelCount);
  }

  /** Must follow each change to the corridor. */
  clear(): void {
    this.measuredLabels.clear();
  }

  getLengthM(
    graph: ContractedGraph,
    terminals: Terminal[],
    label: number,
  ): number {
    if (!this.measuredLabels.has(label)) {
      this.measureBranch(graph, terminals, label);
    }
    return this.lengthsM[label];
  }

  private measureBranch(
    graph: ContractedGraph,
    terminals: Terminal[],
    leafLabel: number,
  ): void {
    const {corridor, measuredLabels, lengthsM, labelStack} = this;
    const {parentLabels, parentShortcuts} = this.frontier;
    let depth = 0;
    let label = leafLabel;
    for (
      ;
      label >= 0 && !measuredLabels.has(label);
      label = parentLabels[label]
    ) {
      labelStack[depth++] = label;
    }
    while (depth > 0) {
      const parentLabel = label;
      label = labelStack[--depth];
      lengthsM[label] =
        parentLabel < 0
          ? corridor.measureSpansOutsideM([terminals[~parentLabel].span])
          : lengthsM[parentLabel] +
            corridor.measureShortcutOutsideM(graph, parentShortcuts[label]);
      measuredLabels.add(label);
    }
  }
}
