import {
  getFullSpan,
  reverseArc,
  type Span,
  type StreetGraph,
} from '../graph/streetGraph';
import type {Adjacency} from '../network/network';
import type {Frontier} from './Frontier';
import {
  isLighter,
  type Path,
  type SearchProblem,
  type Weight,
} from './searchProblem';
import type {SearchSpace} from './SearchSpace';

/** A complete path: the forward tree to one state, a link, and the backward tree from another. */
export interface Meeting extends Weight {
  forwardState: number;
  /** -1 where the two states are the same. */
  link: number;
  backwardState: number;
}

/** A link that makes up this share of a path can be an alternative by itself. */
const MIN_PARALLEL_LINK_SHARE = 0.2;

/**
 * Bidirectional A* with landmarks, for every mode. The direction with the
 * shorter queue goes next, so an end that is cut off, or enclosed by hazards, is found out after
 * searching only its own surroundings.
 */
export class BidirectionalSearch {
  best: Meeting | null = null;
  settledCount = 0;
  private meetings: Meeting[] = [];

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
      if (forward.severities[state] < Infinity) {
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

  /**
   * Searches until every path within `slack` of the best one's cost has a
   * meeting. Returns false if it stopped at `maxSettledCount` before that.
   */
  run(slack = 0, maxSettledCount = Infinity): boolean {
    const {forward, backward} = this.space;

    const {outgoing, incoming} = this.problem.network;
    for (; this.settledCount < maxSettledCount; this.settledCount++) {
      const minCost = forward.minKey + backward.minKey;
      const minSeverity = forward.severity + backward.severity;
      const {best} = this;
      if (
        minSeverity === Infinity ||
        (best !== null &&
          (minSeverity === best.severity
            ? minCost >= best.cost + slack
            : minSeverity > best.severity))
      ) {
        return true;
      }
      if (forward.size <= backward.size) {
        this.settleNext(forward, backward, outgoing);
      } else {
        this.settleNext(backward, forward, incoming);
      }
    }
    return false;
  }

  /** Returns the meetings found since the last call. */
  takeMeetings(): Meeting[] {
    const {meetings} = this;
    this.meetings = [];
    return meetings;
  }

  /** Returns whether the path of a meeting turns back along its link. */
  isReversal({forwardState, link, backwardState}: Meeting): boolean {
    const {forward, backward} = this.space;
    return (
      this.areOpposite(forward.parentLinks[forwardState], link) ||
      this.areOpposite(link, backward.parentLinks[backwardState])
    );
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

  private areOpposite(firstLink: number, secondLink: number): boolean {
    const {linkArcs} = this.problem.network;
    return (
      firstLink >= 0 &&
      secondLink >= 0 &&
      linkArcs[firstLink] === reverseArc(linkArcs[secondLink])
    );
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

  /**
   * Expands the next state. A state beyond it that offers no choice of way is
   * expanded at once, not queued. This is the hot loop, so it works on the
   * frontier's arrays directly.
   */
  private settleNext(
    frontier: Frontier,
    opposite: Frontier,
    {offsets, links, neighbours}: Adjacency,
  ): void {
    const {weights, network} = this.problem;
    const {costs, severities, parentLinks} = frontier;
    const oppositeSeverities = opposite.severities;
    const {linkCosts} = weights;
    const {stack} = this.space;
    // On foot, one of a state's links leads back.
    const maxChainLinkCount = network.transport === 'foot' ? 2 : 1;
    stack[0] = frontier.dequeue();
    for (let depth = stack[0] < 0 ? 0 : 1; depth > 0;) {
      const state = stack[--depth];
      const stateSeverity = severities[state];
      const stateCost = costs[state];
      for (let i = offsets[state], end = offsets[state + 1]; i < end; i++) {
        const link = links[i];
        const next = neighbours[i];
        const oldSeverity = severities[next];
        const linkCost = linkCosts[link];
        let severity = stateSeverity;
        let cost = stateCost + linkCost;
        const isShort = linkCost < cost * MIN_PARALLEL_LINK_SHARE;
        // A check can only make the link worse.
        if (isShort && severity >= oldSeverity && cost >= costs[next]) {
          continue;
        }
        if (weights.needsCheck(link)) {
          severity += weights.getLinkSeverity(link);
          cost = stateCost + weights.getLinkCost(link);
          if (severity > (this.best?.severity ?? Number.MAX_VALUE)) {
            continue;
          }
        }
        if (
          severity === oldSeverity ? cost < costs[next] : severity < oldSeverity
        ) {
          frontier.registerLabel(next);
          severities[next] = severity;
          costs[next] = cost;
          parentLinks[next] = link;
          if (offsets[next + 1] - offsets[next] <= maxChainLinkCount) {
            stack[depth++] = next;
          } else {
            frontier.enqueue(next);
          }
        }
        if (oppositeSeverities[next] < Infinity) {
          this.addMeeting({
            severity: severity + oppositeSeverities[next],
            cost: cost + opposite.costs[next],
            forwardState: network.linkSources[link],
            link,
            backwardState: network.linkTargets[link],
          });
        }
      }
    }
    frontier.updateMinimum();
  }

  private addMeeting(meeting: Meeting): void {
    this.meetings.push(meeting);
    if (this.best === null || isLighter(meeting, this.best)) {
      this.best = meeting;
    }
  }
}
