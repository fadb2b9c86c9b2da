import type {Span} from '../graph/streetGraph';
import type {Network} from '../network/network';

/** Paths are ordered by the severity of their hazards first, and by cost second. */
export interface Weight {
  severity: number;
  cost: number;
}

export interface LinkWeights {
  /** The cost of each link that needs no check. Such a link has severity 0. */
  readonly linkCosts: Float32Array;
  needsCheck(link: number): boolean;
  /** Returns Infinity for a link that must not be used. */
  getLinkSeverity(link: number): number;
  /** Never below `linkCosts[link]`, on which the landmarks rest. */
  getLinkCost(link: number): number;
}

/** A state at which a path may start or end, with the weight of the span that joins it to that end. */
export interface Terminal extends Weight {
  state: number;
  span: Span;
  /** The index of the snapped position that the span touches. */
  endIndex: number;
}

export interface SearchProblem {
  network: Network;
  landmarks: Uint16Array;
  weights: LinkWeights;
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
