import {groupIndexes} from '../graph/groupIndexes';
import {
  canTravel,
  getArcWay,
  getEdge,
  getEndNode,
  getForwardArc,
  getNodeAttributes,
  isPrivateArc,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import type {Transport} from '../tags/access';
import {BANNED, TurnBanAutomaton} from './TurnBanAutomaton';

/**
 * The directed graph of all legal moves. A state is a node together with
 * what matters about the arrival there: for a car, the last arcs, which decide
 * the turns; on foot, only the private zone. A link follows one arc.
 */
export interface Network {
  transport: Transport;
  /** The private zone of each edge, or `PUBLIC_ZONE`. */
  edgeZones: Uint32Array;
  nodeStateOffsets: Uint32Array;
  /** An arc that arrives at each state. */
  stateArcs: Uint32Array;
  /** The state that each arc leads to, or -1 if it cannot be travelled. */
  arcStates: Int32Array;
  /** Where the links that leave each state start in `linkArcs`. */
  stateLinkOffsets: Uint32Array;
  linkArcs: Uint32Array;
}

/** A network with what only the importer needs of it. */
export interface FullNetwork extends Network {
  /** The state that each link leads to. */
  linkTargets: Uint32Array;
}

export const PUBLIC_ZONE = 0;

export function hasEdge({arcStates}: Network, edge: number): boolean {
  const arc = getForwardArc(edge);
  return arcStates[arc] >= 0 || arcStates[reverseArc(arc)] >= 0;
}

export function hasLink(
  {stateLinkOffsets, linkArcs}: Network,
  state: number,
  arc: number,
): boolean {
  const endLink = stateLinkOffsets[state + 1];
  for (let link = stateLinkOffsets[state]; link < endLink; link++) {
    if (linkArcs[link] === arc) {
      return true;
    }
  }
  return false;
}

type States = Pick<Network, 'nodeStateOffsets' | 'stateArcs'> & {
  stateHistories: Uint32Array;
  historyStates: Int32Array;
};

function createStates(
  streets: StreetGraph,
  transport: Transport,
  edgeZones: Uint32Array,
  automaton: TurnBanAutomaton,
): States {
  const nodeCount = streets.nodeOsmIds.length;
  const endNodes = new Uint32Array(automaton.historyCount);
  for (let history = 0; history < endNodes.length; history++) {
    endNodes[history] = getEndNode(streets, automaton.getLastArc(history));
  }
  const arrivals = groupIndexes(endNodes, nodeCount);
  const nodeStateOffsets = new Uint32Array(nodeCount + 1);
  const historyStates = new Int32Array(endNodes.length).fill(-1);
  const stateHistories = new Uint32Array(endNodes.length);
  const stateArcs = new Uint32Array(endNodes.length);
  let stateCount = 0;
  for (let node = 0; node < nodeCount; node++) {
    for (let i = arrivals.offsets[node]; i < arrivals.offsets[node + 1]; i++) {
      const history = arrivals.indexes[i];
      const arc = automaton.getLastArc(history);
      if (!canTravel(streets, arc, transport)) {
        continue;
      }
      let state = transport === 'foot' ? nodeStateOffsets[node] : stateCount;
      while (
        state < stateCount &&
        edgeZones[getEdge(stateArcs[state])] !== edgeZones[getEdge(arc)]
      ) {
        state++;
      }
      historyStates[history] = state;
      stateHistories[state] = history;
      stateArcs[state] = arc;
      stateCount = Math.max(stateCount, state + 1);
    }
    nodeStateOffsets[node + 1] = stateCount;
  }
  return {
    nodeStateOffsets,
    stateArcs: stateArcs.slice(0, stateCount),
    stateHistories,
    historyStates,
  };
}

/** A car turns round only at a junction, or where the public road ends. */
function canTurnRound(streets: StreetGraph, arrivalArc: number): boolean {
  const {nodeArcOffsets, nodeArcs} = streets;
  const node = getEndNode(streets, arrivalArc);
  let roadCount = 0;
  let canGoOn = false;
  for (let i = nodeArcOffsets[node]; i < nodeArcOffsets[node + 1]; i++) {
    const arc = nodeArcs[i];
    roadCount += Number(getArcWay(streets, arc).car !== 'no');
    canGoOn ||=
      arc !== reverseArc(arrivalArc) &&
      canTravel(streets, arc, 'car') &&
      !isPrivateArc(streets, arc, 'car');
  }
  return roadCount > 2 || !canGoOn;
}

function canContinue(
  streets: StreetGraph,
  transport: Transport,
  arrivalArc: number,
  arc: number,
): boolean {
  const node = getNodeAttributes(streets, streets.arcStartNodes[arc]);
  if (transport === 'foot') {
    return node.foot !== 'no';
  }
  return arc === reverseArc(arrivalArc)
    ? node.car === 'no' || canTurnRound(streets, arrivalArc)
    : node.car !== 'no';
}

function createLinks(
  streets: StreetGraph,
  transport: Transport,
  {stateArcs, stateHistories, historyStates}: States,
  automaton: TurnBanAutomaton,
) {
  const {nodeArcOffsets, nodeArcs} = streets;
  let capacity = 0;
  for (let state = 0; state < stateArcs.length; state++) {
    const node = getEndNode(streets, stateArcs[state]);
    capacity += nodeArcOffsets[node + 1] - nodeArcOffsets[node];
  }
  const stateLinkOffsets = new Uint32Array(stateArcs.length + 1);
  const arcs = new Uint32Array(capacity);
  const targets = new Uint32Array(capacity);
  let linkCount = 0;
  for (let state = 0; state < stateArcs.length; state++) {
    const node = getEndNode(streets, stateArcs[state]);
    for (let i = nodeArcOffsets[node]; i < nodeArcOffsets[node + 1]; i++) {
      const arc = nodeArcs[i];
      const history =
        historyStates[arc] >= 0 &&
        canContinue(streets, transport, stateArcs[state], arc)
          ? automaton.advance(stateHistories[state], arc)
          : BANNED;
      if (history !== BANNED) {
        arcs[linkCount] = arc;
        targets[linkCount++] = historyStates[history];
      }
    }
    stateLinkOffsets[state + 1] = linkCount;
  }
  return {
    stateLinkOffsets,
    linkArcs: arcs.slice(0, linkCount),
    linkTargets: targets.slice(0, linkCount),
  };
}

export function buildNetwork(
  streets: StreetGraph,
  transport: Transport,
  edgeZones: Uint32Array,
): FullNetwork {
  const arcCount = streets.arcStartNodes.length;
  const bans = transport === 'car' ? streets.turnBans : [];
  const automaton = new TurnBanAutomaton(bans, arcCount);
  const states = createStates(streets, transport, edgeZones, automaton);
  return {
    transport,
    edgeZones,
    nodeStateOffsets: states.nodeStateOffsets,
    stateArcs: states.stateArcs,
    arcStates: states.historyStates.subarray(0, arcCount),
    ...createLinks(streets, transport, states, automaton),
  };
}
