import {getFullSpan, type Span, type StreetGraph} from '../graph/streetGraph';
import type {Adjacency} from '../network/network';
import {Frontier} from './Frontier';
import {Potential} from './Potential';
import {
  isLighter,
  type Path,
  type SearchProblem,
  type Weight,
} from './searchProblem';

/** A complete path: the forward tree to one state, a link, and the backward tree from another. */
export interface Meeting extends Weight {
  forwardState: number;
  /** -1 where the two states are the same. */
  link: number;
  backwardState: number;
}

/** The arrays of a search, which are allocated once and reused by every request. */
export class SearchSpace {
  readonly potential = new Potential();
  readonly forward: Frontier;
  readonly backward: Frontier;

  constructor(stateCount: number) {
    this.forward = new Frontier(stateCount, this.potential, 1);
    this.backward = new Frontier(stateCount, this.potential, -1);
  }
}

/**
 * Bidirectional A* with landmarks, for every mode. The two directions take
 * turns, so an end that is cut off, or enclosed by hazards, is found out after
 * searching only its own surroundings.
 */
export class BidirectionalSearch {
  readonly meetings: Meeting[] = [];
  best: Meeting | null = null;
  settledCount = 0;

  constructor(
    readonly streets: StreetGraph,
    readonly problem: SearchProblem,
    readonly space: SearchSpace,
  ) {
    const {potential, forward, backward} = space;
    potential.reset(problem);
    forward.reset(problem.sources);
    backward.reset(problem.targets);
    for (const {state, severity, cost} of problem.targets) {
      if (forward.labelled.has(state)) {
        this.addMeeting({
          severity: severity + forward.severities[state],
          cost: cost + forward.costs[state],
          forwardState: state,
          link: -1,
          backwardState: state,
        });
      }
    }
  }

  /** Searches until every path within `slack` of the best one's cost has a meeting. */
  run(slack = 0, maxSettledCount = Infinity): void {
    const {forward, backward} = this.space;
    const {outgoing, incoming} = this.problem.network;
    for (; this.settledCount < maxSettledCount; this.settledCount++) {
      const minCost = forward.peekKey() + backward.peekKey();
      const minSeverity = forward.severity + backward.severity;
      const {best} = this;
      if (
        minSeverity === Infinity ||
        (best !== null &&
          (minSeverity === best.severity
            ? minCost >= best.cost + slack
            : minSeverity > best.severity))
      ) {
        return;
      }
      if (this.settledCount % 2 === 0) {
        this.expand(forward, backward, outgoing);
      } else {
        this.expand(backward, forward, incoming);
      }
    }
  }

  getPath({forwardState, link, backwardState, severity, cost}: Meeting): Path {
    const {network, sources, targets} = this.problem;
    const {forward, backward} = this.space;
    const spans: Span[] = [];
    const source =
      sources[
        this.traceSpans(forward, forwardState, network.linkSources, spans)
      ];
    spans.push(source.span);
    spans.reverse();
    if (link >= 0) {
      spans.push(getFullSpan(this.streets, network.linkArcs[link]));
    }
    const target =
      targets[
        this.traceSpans(backward, backwardState, network.linkTargets, spans)
      ];
    spans.push(target.span);
    return {
      severity,
      cost,
      spans,
      originIndex: source.endIndex,
      destinationIndex: target.endIndex,
    };
  }

  /** Appends the spans from `state` to the root of its tree, and returns that terminal's index. */
  private traceSpans(
    {parentLinks}: Frontier,
    state: number,
    linkParents: Uint32Array,
    spans: Span[],
  ): number {
    const {linkArcs} = this.problem.network;
    let link = parentLinks[state];
    for (; link >= 0; link = parentLinks[linkParents[link]]) {
      spans.push(getFullSpan(this.streets, linkArcs[link]));
    }
    return ~link;
  }

  private expand(
    frontier: Frontier,
    opposite: Frontier,
    {offsets, links, neighbours}: Adjacency,
  ): void {
    const state = frontier.settleNext();
    if (state < 0) {
      return;
    }
    const {weights, network} = this.problem;
    for (let index = offsets[state]; index < offsets[state + 1]; index++) {
      const link = links[index];
      const next = neighbours[index];
      let severity = frontier.severity;
      let cost = frontier.costs[state];
      if (weights.needsCheck(link)) {
        severity += weights.getLinkSeverity(link);
        if (severity === Infinity) {
          continue;
        }
        cost += weights.getLinkCost(link);
      } else {
        cost += weights.linkCosts[link];
      }
      frontier.relax(next, severity, cost, link);
      if (opposite.labelled.has(next)) {
        this.addMeeting({
          severity: severity + opposite.severities[next],
          cost: cost + opposite.costs[next],
          forwardState: network.linkSources[link],
          link,
          backwardState: network.linkTargets[link],
        });
      }
    }
  }

  private addMeeting(meeting: Meeting): void {
    this.meetings.push(meeting);
    if (this.best === null || isLighter(meeting, this.best)) {
      this.best = meeting;
    }
  }
}
