import {getFullSpan, type StreetGraph} from '../graph/streetGraph';
import {
  type BidirectionalSearch,
  type Meeting,
  NO_SHORTCUT,
} from './BidirectionalSearch';
import type {Frontier} from './Frontier';
import type {Path} from './searchProblem';

/** Appends the shortcuts from `leafLabel` to the root of its tree, and returns that terminal's index. */
function appendTreeShortcuts(
  shortcuts: number[],
  {parentLabels, parentShortcuts}: Frontier,
  leafLabel: number,
): number {
  let label = leafLabel;
  for (; parentLabels[label] >= 0; label = parentLabels[label]) {
    shortcuts.push(parentShortcuts[label]);
  }
  return ~parentLabels[label];
}

/** Unpacks the shortcuts of `meeting` into the spans of a path. */
export function tracePath(
  streets: StreetGraph,
  {problem, space}: BidirectionalSearch,
  {forwardLabel, shortcut, backwardLabel, severity, cost}: Meeting,
): Path {
  const {shortcutArcOffsets: offsets, shortcutArcs} = problem.graph;
  const shortcuts: number[] = [];
  const source =
    problem.sources[
      appendTreeShortcuts(shortcuts, space.forward, forwardLabel)
    ];
  shortcuts.reverse();
  if (shortcut !== NO_SHORTCUT) {
    shortcuts.push(shortcut);
  }
  const target =
    problem.targets[
      appendTreeShortcuts(shortcuts, space.backward, backwardLabel)
    ];
  const spans = [source.span];
  for (const pathShortcut of shortcuts) {
    for (let i = offsets[pathShortcut]; i < offsets[pathShortcut + 1]; i++) {
      spans.push(getFullSpan(streets, shortcutArcs[i]));
    }
  }
  spans.push(target.span);
  return {
    severity,
    cost,
    spans,
    originIndex: source.endIndex,
    destinationIndex: target.endIndex,
  };
}
