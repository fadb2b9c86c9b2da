import {getNodePosition} from '../graph/edgeGeometry';
import {groupIndexes} from '../graph/groupIndexes';
import {getSpatialOrder} from '../graph/spatialOrder';
import {getEndNode, type StreetGraph} from '../graph/streetGraph';
import {findChains} from './chains';
import type {FullNetwork, Network} from './network';
import {listShortcuts, type ShortcutArcs} from './shortcuts';

/** The shortcuts at each vertex, in one direction of search. */
export interface Adjacency {
  offsets: Uint32Array;
  shortcuts: Uint32Array;
  /** The vertex at the other end of each shortcut. */
  neighbours: Uint32Array;
}

/**
 * The graph that the search runs on. Its vertices are the states of a network,
 * renumbered with the core first. A search in either direction moves link by
 * link from its terminals into the core, and then chain by chain within it.
 */
export interface ContractedGraph extends ShortcutArcs {
  stateVertices: Uint32Array;
  coreVertexCount: number;
  outgoing: Adjacency;
  incoming: Adjacency;
}

const CELL_DEGREES = 0.0015;

/** Returns the states of the core, in spatial order. */
function listCoreStates(
  streets: StreetGraph,
  {stateArcs}: Network,
  coreFlags: Uint8Array,
): Uint32Array {
  const states = stateArcs
    .map((_, state) => state)
    .filter(state => coreFlags[state]);
  const order = getSpatialOrder(states.length, CELL_DEGREES, index =>
    getNodePosition(streets, getEndNode(streets, stateArcs[states[index]])),
  );
  return order.map(index => states[index]);
}

function numberVertices(
  coreFlags: Uint8Array,
  coreStates: Uint32Array,
): Uint32Array {
  const stateVertices = new Uint32Array(coreFlags.length);
  let vertexCount = 0;
  for (const state of coreStates) {
    stateVertices[state] = vertexCount++;
  }
  for (let state = 0; state < coreFlags.length; state++) {
    if (!coreFlags[state]) {
      stateVertices[state] = vertexCount++;
    }
  }
  return stateVertices;
}

export function contractNetwork(
  streets: StreetGraph,
  network: FullNetwork,
): ContractedGraph {
  const chains = findChains(streets, network);
  const {coreFlags} = chains;
  const coreStates = listCoreStates(streets, network, coreFlags);
  const stateVertices = numberVertices(coreFlags, coreStates);
  const {sourceStates, targetStates, ...shortcutArcs} = listShortcuts(
    network,
    chains,
    coreStates,
  );

  /** Omits the shortcuts that lead out of the core, by giving them a last, unused key. */
  function createAdjacency(
    fromStates: Uint32Array,
    toStates: Uint32Array,
  ): Adjacency {
    const vertexCount = stateVertices.length;
    const keys = fromStates.map((state, shortcut) =>
      coreFlags[state] && !coreFlags[toStates[shortcut]]
        ? vertexCount
        : stateVertices[state],
    );
    const {offsets, indexes} = groupIndexes(keys, vertexCount + 1);
    const shortcuts = indexes.slice(0, offsets[vertexCount]);
    const neighbours = shortcuts.map(
      shortcut => stateVertices[toStates[shortcut]],
    );
    return {offsets, shortcuts, neighbours};
  }

  return {
    ...shortcutArcs,
    stateVertices,
    coreVertexCount: coreStates.length,
    outgoing: createAdjacency(sourceStates, targetStates),
    incoming: createAdjacency(targetStates, sourceStates),
  };
}
