import {
  getEdge,
  getEndNode,
  getSpanLengthM,
  reverseArc,
  type Span,
  type StreetGraph,
} from '../graph/streetGraph';
import type {BidirectionalSearch, Meeting} from './BidirectionalSearch';
import {Corridor} from './Corridor';
import {IndexSet} from './IndexSet';
import type {Path} from './searchProblem';

const MAX_PATH_COUNT = 3;
/** How much more than the best path an alternative may cost. */
const MAX_COST_SLACK = 0.3;
/** A costlier alternative waits until the budget is spent, in case a cheaper one is found. */
const EARLY_COST_SLACK = 0.1;
/** Keeps the cost of unavoidable steps from widening the slack. */
const MAX_COST_PER_METRE = 2;
/** The share of the trip's length that must lie away from every path found before. */
const MIN_DISTINCT_SHARE = 0.25;
/** How much more its distinct part may cost than the part that it replaces. */
const MAX_DETOUR_RATIO = 0.5;
/** The corridor widens with the trip, up to the width of a broad street or more. */
const CELLS_PER_TRIP = 60;
/** Alternatives may settle as many states as the best path did, within these bounds. */
const MIN_SETTLED_BUDGET = 480;
const MAX_SETTLED_BUDGET = 5000;
/** The new meetings are examined after this many states, so that the search can stop early. */
const STATES_PER_ROUND = 60;

interface Selection {
  search: BidirectionalSearch;
  /** The best path, then the alternatives found so far. */
  paths: Path[];
  /** Of the best path. */
  lengthM: number;
  travelCost: number;
}

function getSettledBudget({settledCount}: BidirectionalSearch): number {
  return Math.min(
    MAX_SETTLED_BUDGET,
    Math.max(MIN_SETTLED_BUDGET, settledCount),
  );
}

/** Caches, for each state of one search tree, the length outside the corridor back to its root. */
class TreeLengths {
  readonly known: IndexSet;
  readonly lengthsM: Float32Array;

  constructor(stateCount: number) {
    this.known = new IndexSet(stateCount);
    this.lengthsM = new Float32Array(stateCount);
  }
}

/**
 * Finds alternatives among the other meetings of the search that found the
 * best path. Each is the cheapest so far that differs enough from the paths
 * before it, and none has worse hazards than the best.
 */
export class AlternativeFinder {
  private readonly corridor: Corridor;
  private readonly forwardLengths: TreeLengths;
  private readonly backwardLengths: TreeLengths;
  private readonly visitedNodes: IndexSet;

  constructor(
    private readonly streets: StreetGraph,
    stateCount: number,
  ) {
    this.corridor = new Corridor(streets);
    this.forwardLengths = new TreeLengths(stateCount);
    this.backwardLengths = new TreeLengths(stateCount);
    this.visitedNodes = new IndexSet(streets.nodeOsmIds.length);
  }

  /** Returns `best` and its alternatives. `pathCost` is its cost without the penalties at its ends. */
  findPaths(search: BidirectionalSearch, best: Path, pathCost: number): Path[] {
    const lengthM = best.spans.reduce(
      (sum, span) => sum + getSpanLengthM(span),
      0,
    );
    const travelCost = Math.min(pathCost, lengthM * MAX_COST_PER_METRE);
    const paths = [best];
    this.corridor.reset(Math.max(1, lengthM / CELLS_PER_TRIP));
    this.addToCorridor(best);
    this.extendSearch({search, paths, lengthM, travelCost});
    return [
      best,
      ...paths.slice(1).sort((first, second) => first.cost - second.cost),
    ];
  }

  /** Continues the search until `paths` is full or the budget is spent. */
  private extendSearch(selection: Selection): void {
    const {search, paths, travelCost} = selection;
    const [best] = paths;
    const maxExtraCost = travelCost * MAX_COST_SLACK;
    const maxSettledCount = search.settledCount + getSettledBudget(search);
    const costlyMeetings: Meeting[] = [];
    let isFinished = false;
    while (!isFinished && paths.length < MAX_PATH_COUNT) {
      isFinished =
        search.run(maxExtraCost, search.settledCount + STATES_PER_ROUND) ||
        search.settledCount >= maxSettledCount;
      const cheapMeetings: Meeting[] = [];
      for (const meeting of search.takeMeetings()) {
        const extraCost = meeting.cost - best.cost;
        if (
          meeting.severity === best.severity &&
          extraCost < maxExtraCost &&
          !search.isReversal(meeting)
        ) {
          const isCheap = extraCost < travelCost * EARLY_COST_SLACK;
          (isCheap ? cheapMeetings : costlyMeetings).push(meeting);
        }
      }
      this.selectPaths(selection, cheapMeetings);
    }
    this.selectPaths(selection, costlyMeetings);
  }

  /** Appends the alternatives among `candidates` to `paths`, until it is full. */
  private selectPaths(
    {search, paths, lengthM, travelCost}: Selection,
    candidates: Meeting[],
  ): void {
    while (candidates.length > 0 && paths.length < MAX_PATH_COUNT) {
      candidates = candidates.filter(meeting => {
        const share = this.getDistinctLengthM(search, meeting) / lengthM;
        return (
          share >= MIN_DISTINCT_SHARE &&
          meeting.cost - paths[0].cost <= travelCost * share * MAX_DETOUR_RATIO
        );
      });
      const path = this.takeCheapestPath(
        search,
        candidates,
        lengthM * MIN_DISTINCT_SHARE,
      );
      if (path && paths.push(path) < MAX_PATH_COUNT) {
        this.addToCorridor(path);
      }
    }
  }

  /**
   * Removes meetings from `candidates`, cheapest first, until one gives a path
   * without a loop. It is measured again, since a label may have changed after
   * its length was cached.
   */
  private takeCheapestPath(
    search: BidirectionalSearch,
    candidates: Meeting[],
    minDistinctM: number,
  ): Path | null {
    candidates.sort((first, second) => second.cost - first.cost);
    for (let meeting = candidates.pop(); meeting; meeting = candidates.pop()) {
      const path = search.getPath(meeting);
      if (
        !this.hasLoop(path) &&
        this.measureDistinctM(path.spans) >= minDistinctM
      ) {
        return path;
      }
    }
    return null;
  }

  private addToCorridor({spans}: Path): void {
    this.forwardLengths.known.clear();
    this.backwardLengths.known.clear();
    for (const span of spans) {
      if (getSpanLengthM(span) > 0) {
        this.corridor.addEdge(getEdge(span.arc));
      }
    }
  }

  private hasLoop({spans}: Path): boolean {
    this.visitedNodes.clear();
    let previousArc = -1;
    for (const span of spans) {
      if (getSpanLengthM(span) > 0) {
        const node = getEndNode(this.streets, span.arc);
        if (
          this.visitedNodes.has(node) ||
          reverseArc(span.arc) === previousArc
        ) {
          return true;
        }
        this.visitedNodes.add(node);
        previousArc = span.arc;
      }
    }
    return false;
  }

  private getDistinctLengthM(
    search: BidirectionalSearch,
    {forwardState, link, backwardState}: Meeting,
  ): number {
    const {linkArcs} = search.problem.network;
    return (
      this.getTreeLengthM(search, forwardState, true) +
      (link < 0 ? 0 : this.getArcDistinctLengthM(linkArcs[link])) +
      this.getTreeLengthM(search, backwardState, false)
    );
  }

  private measureDistinctM(spans: Span[]): number {
    return spans.reduce(
      (sum, span) =>
        sum +
        Math.min(getSpanLengthM(span), this.getArcDistinctLengthM(span.arc)),
      0,
    );
  }

  private getArcDistinctLengthM(arc: number): number {
    const edge = getEdge(arc);
    return this.corridor.containsEdge(edge)
      ? 0
      : this.streets.edgeLengthsM[edge];
  }

  private getTreeLengthM(
    {problem, space}: BidirectionalSearch,
    leafState: number,
    isForward: boolean,
  ): number {
    const {linkArcs, linkSources, linkTargets} = problem.network;
    const {parentLinks} = isForward ? space.forward : space.backward;
    const {known, lengthsM} = isForward
      ? this.forwardLengths
      : this.backwardLengths;
    const linkParents = isForward ? linkSources : linkTargets;
    let depth = 0;
    let state = leafState;
    while (!known.has(state) && parentLinks[state] >= 0) {
      space.stack[depth++] = state;
      state = linkParents[parentLinks[state]];
    }
    let lengthM = lengthsM[state];
    if (!known.has(state)) {
      const {span} = (isForward ? problem.sources : problem.targets)[
        ~parentLinks[state]
      ];
      lengthM = this.measureDistinctM([span]);
    }
    while (depth > 0) {
      state = space.stack[--depth];
      lengthM += this.getArcDistinctLengthM(linkArcs[parentLinks[state]]);
      lengthsM[state] = lengthM;
      known.add(state);
    }
    return lengthM;
  }
}
