import type {Span} from '../graph/streetGraph';
import type {ContractedGraph} from '../network/contraction';
import type {Landmarks} from './landmarks';

/** Paths are ordered by the severity of their hazards first, and by cost second. */
export interface Weight {
  severity: number;
  cost: number;
}

export interface ShortcutWeights {
  /** The cost of each shortcut that needs no check. Such a shortcut has severity 0. */
  readonly shortcutCosts: Float32Array;
  needsCheck(shortcut: number): boolean;
  /** Returns Infinity for a shortcut that must not be used. */
  getShortcutSeverity(shortcut: number): number;
  /** Never below `shortcutCosts[shortcut]`, from which the landmarks were computed. */
  getShortcutCost(shortcut: number): number;
}

/** A state at which a path may start or end, with the weight of the span that joins it to that end. */
export interface Terminal extends Weight {
  state: number;
  span: Span;
  /** The index of the snapped position that the span touches. */
  endIndex: number;
}

export interface SearchProblem {
  graph: ContractedGraph;
  landmarks: Landmarks;
  weights: ShortcutWeights;
  sources: Terminal[];
  targets: Terminal[];
}

export interface Path extends Weight {
  /** The first and the last span may be empty. */
  spans: Span[];
  originIndex: number;
  destinationIndex: number;
}

export function isLighter(first: Weight, second: Weight): boolean {
  return first.severity === second.severity
    ? first.cost < second.cost
    : first.severity < second.severity;
}
