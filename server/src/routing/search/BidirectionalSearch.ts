import type {Adjacency} from '../network/contraction';
import type {Frontier} from './Frontier';
import type {CoreEntry} from './Potential';
import {
  isLighter,
  type SearchProblem,
  type Terminal,
  type Weight,
} from './searchProblem';
import type {SearchSpace} from './SearchSpace';

export const NO_SHORTCUT = -1;

/** A complete path: the forward tree to one label, a shortcut, and the backward tree from another. */
export interface Meeting extends Weight {
  forwardLabel: number;
  /** `NO_SHORTCUT` where the two labels are the same. */
  shortcut: number;
  backwardLabel: number;
}

/** A shortcut with this share of a path's cost may be an alternative, even if it is in neither tree. */
const MIN_PARALLEL_SHARE = 0.1;

/**
 * Bidirectional A* with landmarks, for every mode. The direction with the
 * shorter queue goes next, so an end that is cut off, or enclosed by hazards, is
 * detected after searching only the vertices that it reaches.
 */
export class BidirectionalSearch {
  best: Meeting | null = null;
  settledCount = 0;
  private meetings: Meeting[] = [];

  constructor(
    readonly problem: SearchProblem,
    readonly space: SearchSpace,
  ) {
    const {graph, landmarks, sources, targets} = problem;
    const {labels, potential, forward, backward} = space;
    labels.clear();
    this.labelTerminals(forward, sources);
    this.labelTerminals(backward, targets);
    this.addTerminalMeetings();
    potential.reset(
      landmarks,
      this.enterCore(forward, backward, graph.outgoing),
      this.enterCore(backward, forward, graph.incoming),
    );
    forward.updateMinimum();
    backward.updateMinimum();
  }

  /**
   * Searches until every path within `slack` of the best one's cost has a
   * meeting. Returns false if it stopped at `maxSettledCount` before that.
   */
  run(slack = 0, maxSettledCount = Infinity): boolean {
    const {forward, backward} = this.space;
    const {outgoing, incoming} = this.problem.graph;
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
      const isForward = forward.size <= backward.size;
      const frontier = isForward ? forward : backward;
      const label = frontier.dequeueLabel();
      if (label >= 0) {
        this.expandLabel(
          frontier,
          isForward ? backward : forward,
          isForward ? outgoing : incoming,
          label,
        );
      }
      frontier.updateMinimum();
    }
    return false;
  }

  /** Returns the meetings found since the last call. */
  takeMeetings(): Meeting[] {
    const {meetings} = this;
    this.meetings = [];
    return meetings;
  }

  private labelTerminals(frontier: Frontier, terminals: Terminal[]): void {
    const {stateVertices, coreVertexCount} = this.problem.graph;
    frontier.reset(coreVertexCount);
    terminals.forEach(({state, severity, cost}, index) => {
      const label = this.space.getOrCreateLabel(stateVertices[state]);
      if (frontier.isImprovement(label, severity, cost)) {
        frontier.setPath(label, severity, cost, ~index, NO_SHORTCUT);
      }
    });
  }

  /** Adds a meeting for each vertex that is both a source and a target. */
  private addTerminalMeetings(): void {
    const {labels, forward, backward} = this.space;
    for (let label = 0; label < labels.count; label++) {
      const severity = forward.severities[label] + backward.severities[label];
      if (severity < Infinity) {
        this.addMeeting({
          severity,
          cost: forward.costs[label] + backward.costs[label],
          forwardLabel: label,
          shortcut: NO_SHORTCUT,
          backwardLabel: label,
        });
      }
    }
  }

  /**
   * Expands every vertex between the terminals and the core. The other direction
   * never leaves the core, so it could not complete a path through them.
   */
  private enterCore(
    frontier: Frontier,
    opposite: Frontier,
    adjacency: Adjacency,
  ): CoreEntry[] {
    for (const label of frontier.outerLabels) {
      this.expandLabel(frontier, opposite, adjacency, label);
    }
    frontier.outerLabels.length = 0;
    const {vertices, count} = this.space.labels;
    const entries: CoreEntry[] = [];
    for (let label = 0; label < count; label++) {
      const vertex = vertices[label];
      if (
        vertex < this.problem.graph.coreVertexCount &&
        frontier.severities[label] < Infinity
      ) {
        entries.push({vertex, cost: frontier.costs[label]});
      }
    }
    return entries;
  }

  private expandLabel(
    frontier: Frontier,
    opposite: Frontier,
    {offsets, shortcuts, neighbours}: Adjacency,
    label: number,
  ): void {
    const {space} = this;
    const {weights} = this.problem;
    const {costs, severities} = frontier;
    const vertex = space.labels.vertices[label];
    const labelSeverity = severities[label];
    const labelCost = costs[label];
    for (let i = offsets[vertex], end = offsets[vertex + 1]; i < end; i++) {
      const shortcut = shortcuts[i];
      const shortcutCost = weights.shortcutCosts[shortcut];
      const next = space.getOrCreateLabel(neighbours[i]);
      let severity = labelSeverity;
      let cost = labelCost + shortcutCost;
      // A check never lowers the weight. So a shortcut that cannot improve `next`
      // matters only if it is long, and does not lead back to the parent.
      if (
        severity >= severities[next] &&
        cost >= costs[next] &&
        (shortcutCost < cost * MIN_PARALLEL_SHARE ||
          next === frontier.parentLabels[label])
      ) {
        continue;
      }
      if (weights.needsCheck(shortcut)) {
        severity += weights.getShortcutSeverity(shortcut);
        if (severity > (this.best?.severity ?? Number.MAX_VALUE)) {
          continue;
        }
        cost = labelCost + weights.getShortcutCost(shortcut);
      }
      if (frontier.isImprovement(next, severity, cost)) {
        frontier.setPath(next, severity, cost, label, shortcut);
      }
      if (
        opposite.severities[next] < Infinity &&
        opposite.parentLabels[next] !== label
      ) {
        const isForward = frontier === space.forward;
        this.addMeeting({
          severity: severity + opposite.severities[next],
          cost: cost + opposite.costs[next],
          forwardLabel: isForward ? label : next,
          shortcut,
          backwardLabel: isForward ? next : label,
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
