import {
  getEdge,
  getEndNode,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import {type FullNetwork, hasEdge, type Network} from './network';

/**
 * The core of a network is the states at which a through route has a choice. A
 * chain is the run of links from one core state to the next.
 */
export interface Chains {
  /** 1 for each state of the core. */
  coreFlags: Uint8Array;
  /** The link that continues each link's chain, or `NO_LINK`. */
  nextLinks: Int32Array;
}

export const NO_LINK = -1;

interface ChainRules {
  isCore(state: number): boolean;
  /** Returns whether a through route may follow `arc` with `nextArc`, outside the core. */
  canFollow(arc: number, nextArc: number): boolean;
}

/** Returns each node's degree in the 2-core: what remains once every dead end is removed. */
function getThroughDegrees(streets: StreetGraph, network: Network): Int32Array {
  const {arcStartNodes, nodeArcOffsets, nodeArcs} = streets;
  const degrees = new Int32Array(streets.nodeOsmIds.length);
  for (let arc = 0; arc < arcStartNodes.length; arc++) {
    degrees[arcStartNodes[arc]] += Number(hasEdge(network, getEdge(arc)));
  }
  for (let firstLeaf = 0; firstLeaf < degrees.length; firstLeaf++) {
    for (let leaf = firstLeaf; degrees[leaf] === 1;) {
      let index = nodeArcOffsets[leaf];
      while (
        !hasEdge(network, getEdge(nodeArcs[index])) ||
        degrees[getEndNode(streets, nodeArcs[index])] === 0
      ) {
        index++;
      }
      degrees[leaf] = 0;
      leaf = getEndNode(streets, nodeArcs[index]);
      degrees[leaf]--;
    }
  }
  return degrees;
}

/** A walker gains nothing by turning back or by entering a dead end. */
function createFootRules(streets: StreetGraph, network: Network): ChainRules {
  const degrees = getThroughDegrees(streets, network);
  return {
    isCore: state => degrees[getEndNode(streets, network.stateArcs[state])] > 2,
    canFollow: (arc, nextArc) =>
      nextArc !== reverseArc(arc) && degrees[getEndNode(streets, nextArc)] > 0,
  };
}

/** A car may need a dead end to turn round in, so every link counts. */
function createCarRules({stateLinkOffsets}: Network): ChainRules {
  return {
    isCore: state => stateLinkOffsets[state + 1] - stateLinkOffsets[state] > 1,
    canFollow: () => true,
  };
}

export function findChains(streets: StreetGraph, network: FullNetwork): Chains {
  const {transport, stateArcs, stateLinkOffsets, linkArcs, linkTargets} =
    network;
  const {isCore, canFollow} =
    transport === 'foot'
      ? createFootRules(streets, network)
      : createCarRules(network);
  const coreFlags = new Uint8Array(stateArcs.length);
  for (let state = 0; state < coreFlags.length; state++) {
    coreFlags[state] = Number(isCore(state));
  }
  const nextLinks = new Int32Array(linkArcs.length).fill(NO_LINK);
  for (let link = 0; link < nextLinks.length; link++) {
    const state = linkTargets[link];
    const endLink = coreFlags[state] ? 0 : stateLinkOffsets[state + 1];
    for (let next = stateLinkOffsets[state]; next < endLink; next++) {
      if (canFollow(linkArcs[link], linkArcs[next])) {
        nextLinks[link] = next;
      }
    }
  }
  return {coreFlags, nextLinks};
}
