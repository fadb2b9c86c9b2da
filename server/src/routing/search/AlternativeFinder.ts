import {
  getEndNode,
  getSpanLengthM,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import {
  type BidirectionalSearch,
  type Meeting,
  NO_SHORTCUT,
} from './BidirectionalSearch';
import {Corridor} from './Corridor';
import {IndexSet} from './IndexSet';
import type {Path} from './searchProblem';
import type {SearchSpace} from './SearchSpace';
import {tracePath} from './tracePath';
import {TreeLengths} from './TreeLengths';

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
/** Alternatives may settle this multiple of the vertices that the best path did, within the bounds below. */
const SETTLED_BUDGET_RATIO = 1.75;
const MIN_SETTLED_BUDGET = 510;
const MAX_SETTLED_BUDGET = 5000;
/** The new meetings are examined after this many vertices, so that the search can stop early. */
const VERTICES_PER_ROUND = 30;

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
    Math.max(MIN_SETTLED_BUDGET, settledCount * SETTLED_BUDGET_RATIO),
  );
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
    space: SearchSpace,
  ) {
    this.corridor = new Corridor(streets);
    this.forwardLengths = new TreeLengths(this.corridor, space.forward);
    this.backwardLengths = new TreeLengths(this.corridor, space.backward);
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
        search.run(maxExtraCost, search.settledCount + VERTICES_PER_ROUND) ||
        search.settledCount >= maxSettledCount;
      const cheapMeetings: Meeting[] = [];
      for (const meeting of search.takeMeetings()) {
        const extraCost = meeting.cost - best.cost;
        if (meeting.severity === best.severity && extraCost < maxExtraCost) {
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
      const path = tracePath(this.streets, search, meeting);
      if (
        !this.hasLoop(path) &&
        this.corridor.measureSpansOutsideM(path.spans) >= minDistinctM
      ) {
        return path;
      }
    }
    return null;
  }

  private addToCorridor({spans}: Path): void {
    this.forwardLengths.clear();
    this.backwardLengths.clear();
    this.corridor.addSpans(spans);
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
    {problem: {graph, sources, targets}}: BidirectionalSearch,
    {forwardLabel, shortcut, backwardLabel}: Meeting,
  ): number {
    return (
      this.forwardLengths.getLengthM(graph, sources, forwardLabel) +
      (shortcut === NO_SHORTCUT
        ? 0
        : this.corridor.measureShortcutOutsideM(graph, shortcut)) +
      this.backwardLengths.getLengthM(graph, targets, backwardLabel)
    );
  }
}
