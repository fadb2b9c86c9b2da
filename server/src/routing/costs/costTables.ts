import {getEdge} from '../graph/streetGraph';
import type {ContractedGraph} from '../network/contraction';
import {hasEdge} from '../network/network';
import type {PreparedNetwork} from '../network/prepareNetwork';
import {CHECK_ALWAYS, CHECK_NEVER, createEdgeLevelLookup} from './checkLevels';
import {getEdgeCost, getTurnCost} from './spanCosts';
import type {TripRules} from './tripRules';

/** What is computed once for each traveller, and shared by all requests. */
export interface CostTables extends PreparedNetwork {
  shortcutCosts: Float32Array;
  /** The check level of each shortcut. */
  shortcutLevels: Uint8Array;
  /** The check level of each edge. */
  edgeLevels: Uint8Array;
}

/** Returns false if no request can find a hazard on `arc`. */
export function mayHaveHazard({edgeLevels}: CostTables, arc: number): boolean {
  return edgeLevels[getEdge(arc)] !== CHECK_NEVER;
}

export function sumShortcutCost(
  rules: TripRules,
  {arrivalArcs, shortcutArcOffsets: offsets, shortcutArcs}: ContractedGraph,
  shortcut: number,
  getCost: (edge: number) => number,
): number {
  let previousArc = arrivalArcs[shortcut];
  let cost = 0;
  for (let i = offsets[shortcut]; i < offsets[shortcut + 1]; i++) {
    const arc = shortcutArcs[i];
    cost += getTurnCost(rules, previousArc, arc) + getCost(getEdge(arc));
    previousArc = arc;
  }
  return cost;
}

/** A shortcut has the highest level of its edges, unless it crosses a private zone's boundary. */
function getShortcutLevel(
  {network: {edgeZones}, graph}: PreparedNetwork,
  edgeLevels: Uint8Array,
  shortcut: number,
): number {
  const {arrivalArcs, shortcutArcOffsets: offsets, shortcutArcs} = graph;
  const zone = edgeZones[getEdge(arrivalArcs[shortcut])];
  let level = CHECK_NEVER;
  for (let i = offsets[shortcut]; i < offsets[shortcut + 1]; i++) {
    const edge = getEdge(shortcutArcs[i]);
    if (edgeZones[edge] !== zone) {
      return CHECK_ALWAYS;
    }
    level = Math.max(level, edgeLevels[edge]);
  }
  return level;
}

export function computeCostTables(
  rules: TripRules,
  prepared: PreparedNetwork,
): CostTables {
  const {network, graph} = prepared;
  const edgeCount = rules.streets.edgeLengthsM.length;
  const getEdgeLevel = createEdgeLevelLookup(rules);
  const edgeCosts = new Float64Array(edgeCount);
  const edgeLevels = new Uint8Array(edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    if (hasEdge(network, edge)) {
      edgeCosts[edge] = getEdgeCost(rules, edge);
      edgeLevels[edge] = getEdgeLevel(edge);
    }
  }
  const getCost = (edge: number) => edgeCosts[edge];
  const shortcutCount = graph.arrivalArcs.length;
  const shortcutCosts = new Float32Array(shortcutCount);
  const shortcutLevels = new Uint8Array(shortcutCount);
  for (let shortcut = 0; shortcut < shortcutCount; shortcut++) {
    shortcutCosts[shortcut] = sumShortcutCost(rules, graph, shortcut, getCost);
    shortcutLevels[shortcut] = getShortcutLevel(prepared, edgeLevels, shortcut);
  }
  return {...prepared, shortcutCosts, shortcutLevels, edgeLevels};
}

/** Returns the shortcuts that follow an edge whose entry in `edgeFlags` is 1. */
function findShortcutsOver(
  {shortcutArcOffsets: offsets, shortcutArcs}: ContractedGraph,
  edgeFlags: Uint8Array,
): Set<number> {
  const shortcuts = new Set<number>();
  let shortcut = 0;
  for (let i = 0; i < shortcutArcs.length; i++) {
    if (edgeFlags[getEdge(shortcutArcs[i])]) {
      while (offsets[shortcut + 1] <= i) {
        shortcut++;
      }
      shortcuts.add(shortcut);
    }
  }
  return shortcuts;
}

/** Returns `baseTables` with the facilities of `rules` applied. An unchanged cost table is shared. */
export function applyFacilities(
  baseTables: CostTables,
  rules: TripRules,
): CostTables {
  const {graph} = baseTables;
  const getEdgeLevel = createEdgeLevelLookup(rules);
  const edgeLevels = baseTables.edgeLevels.slice();
  const facilityFlags = new Uint8Array(edgeLevels.length);
  for (const edges of rules.facilities.sites.edgesByFacilityId.values()) {
    for (const edge of edges) {
      facilityFlags[edge] = 1;
      edgeLevels[edge] = getEdgeLevel(edge);
    }
  }
  const getCost = (edge: number) => getEdgeCost(rules, edge);
  const shortcutLevels = baseTables.shortcutLevels.slice();
  let changedCosts: Float32Array | undefined;
  for (const shortcut of findShortcutsOver(graph, facilityFlags)) {
    shortcutLevels[shortcut] = getShortcutLevel(
      baseTables,
      edgeLevels,
      shortcut,
    );
    const cost = sumShortcutCost(rules, graph, shortcut, getCost);
    if (Math.fround(cost) !== baseTables.shortcutCosts[shortcut]) {
      changedCosts ??= baseTables.shortcutCosts.slice();
      changedCosts[shortcut] = cost;
    }
  }
  const shortcutCosts = changedCosts ?? baseTables.shortcutCosts;
  return {...baseTables, shortcutCosts, shortcutLevels, edgeLevels};
}
