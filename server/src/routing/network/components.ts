import {getForwardArc, reverseArc} from '../graph/streetGraph';
import type {FullNetwork, Network} from './network';

/** The strongly connected components of a network. */
export interface Components {
  stateComponents: Uint32Array;
  /** The number of states in each component. */
  sizes: Uint32Array;
  /** A smaller component is a cut-off fragment, such as a courtyard's paths. */
  minMainSize: number;
}

/** A component of this many states is a district in its own right, in any city. */
export const LARGE_COMPONENT_SIZE = 500;
const MIN_MAIN_SIZE_RATIO = 0.1;

const UNASSIGNED = 0xffffffff;

/** Runs Tarjan's algorithm over the accepted links, with an explicit stack. */
export function findComponents(
  {stateLinkOffsets: offsets, linkTargets}: FullNetwork,
  acceptLink: (link: number) => boolean,
): Components {
  const stateCount = offsets.length - 1;
  const stateComponents = new Uint32Array(stateCount).fill(UNASSIGNED);
  const visitOrders = new Uint32Array(stateCount);
  const lowLinks = new Uint32Array(stateCount);
  const cursors = offsets.slice();
  const openStates: number[] = [];
  const sizes: number[] = [];
  let visitCount = 0;
  for (let root = 0; root < stateCount; root++) {
    const callStack = visitOrders[root] === 0 ? [root] : [];
    while (callStack.length > 0) {
      const state = callStack[callStack.length - 1];
      if (visitOrders[state] === 0) {
        visitOrders[state] = lowLinks[state] = ++visitCount;
        openStates.push(state);
      }
      const cursor = cursors[state];
      if (cursor === offsets[state + 1]) {
        callStack.pop();
        if (lowLinks[state] === visitOrders[state]) {
          const members = openStates.splice(openStates.lastIndexOf(state));
          members.forEach(member => (stateComponents[member] = sizes.length));
          sizes.push(members.length);
        }
        continue;
      }
      const next = linkTargets[cursor];
      if (stateComponents[next] === UNASSIGNED && acceptLink(cursor)) {
        if (visitOrders[next] === 0) {
          // The cursor stays, so the link is read again once `next` is finished.
          callStack.push(next);
          continue;
        }
        lowLinks[state] = Math.min(lowLinks[state], lowLinks[next]);
      }
      cursors[state]++;
    }
  }
  const maxSize = sizes.reduce((max, size) => Math.max(max, size), 0);
  return {
    stateComponents,
    sizes: Uint32Array.from(sizes),
    minMainSize: Math.min(LARGE_COMPONENT_SIZE, maxSize * MIN_MAIN_SIZE_RATIO),
  };
}

/** Returns the larger component of the two arcs of `edge`, which must be in the network. */
export function getEdgeComponent(
  {arcStates}: Network,
  {stateComponents, sizes}: Components,
  edge: number,
): number {
  const forwardState = arcStates[getForwardArc(edge)];
  const backwardState = arcStates[reverseArc(getForwardArc(edge))];
  if (forwardState < 0 || backwardState < 0) {
    return stateComponents[Math.max(forwardState, backwardState)];
  }
  const forward = stateComponents[forwardState];
  const backward = stateComponents[backwardState];
  return sizes[forward] >= sizes[backward] ? forward : backward;
}

export function isMainComponent(
  {sizes, minMainSize}: Components,
  component: number,
): boolean {
  return sizes[component] >= minMainSize;
}
