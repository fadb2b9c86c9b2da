import {crc32} from 'node:zlib';

import {getEndNode, reverseArc, type StreetGraph} from '../graph/streetGraph';
import type {Components} from '../network/components';
import type {Adjacency, Network} from '../network/network';
import {chooseLandmarks} from './chooseLandmarks';

export interface Landmarks {
  /**
   * A row of `COLUMN_COUNT` entries for each state: the cost from a landmark, or
   * `MAX_DISTANCE` less the cost to one. By the triangle inequality, the
   * difference between two states' entries is a lower bound on the cost between
   * them. Link costs are rounded down and sums saturate, which keeps that true.
   */
  table: Uint16Array;
  /** Identifies the link costs and the column count with which the table was built. */
  checksum: number;
}

interface CostedNetwork {
  streets: StreetGraph;
  network: Network;
  components: Components;
  linkCosts: Float32Array;
}

export const COLUMN_COUNT = 10;
const MAX_DISTANCE = 0xffff;
/** Distances in one bucket differ by less than `2 ** BUCKET_SHIFT`. */
const BUCKET_SHIFT = 5;

/** Lowers `distances` to those from `source`. Small integer costs let buckets replace a heap. */
function spreadDistances(
  {offsets, links, neighbours}: Adjacency,
  linkCosts: Int32Array,
  source: number,
  distances: Uint16Array,
): void {
  const buckets: number[][] = [[source]];
  distances[source] = 0;
  for (let bucket = 0; bucket < buckets.length; bucket++) {
    for (const state of buckets[bucket]) {
      const stateDistance = distances[state];
      if (stateDistance >> BUCKET_SHIFT !== bucket) {
        continue;
      }
      for (let i = offsets[state], end = offsets[state + 1]; i < end; i++) {
        const distance = stateDistance + linkCosts[links[i]];
        const next = neighbours[i];
        if (distance < distances[next]) {
          distances[next] = distance;
          while (buckets.length <= distance >> BUCKET_SHIFT) {
            buckets.push([]);
          }
          buckets[distance >> BUCKET_SHIFT].push(next);
        }
      }
    }
  }
}

/** On foot, an edge costs the same in both directions, so a column also gives bounds when negated. */
export function hasUndirectedTable({transport}: Network): boolean {
  return transport === 'foot';
}

/** Each island has its own landmark in `sources`. */
function findDistances(
  adjacency: Adjacency,
  costs: Int32Array,
  sources: number[],
): Uint16Array {
  const distances = new Uint16Array(adjacency.offsets.length - 1);
  distances.fill(MAX_DISTANCE);
  for (const source of sources) {
    spreadDistances(adjacency, costs, source, distances);
  }
  return distances;
}

/** Gives each landmark two columns: the costs from it and the costs to it. */
function fillDirectedTable(
  table: Uint16Array,
  {streets, network, components, linkCosts}: CostedNetwork,
): void {
  const islands = chooseLandmarks(
    streets,
    network,
    components,
    COLUMN_COUNT / 2,
  );
  const costs = new Int32Array(linkCosts);
  for (let column = 0; column < COLUMN_COUNT; column += 2) {
    const sources = islands.map(states => states[column / 2]);
    const costsFrom = findDistances(network.outgoing, costs, sources);
    const costsTo = findDistances(network.incoming, costs, sources);
    for (let state = 0; state < costsFrom.length; state++) {
      table[state * COLUMN_COUNT + column] = costsFrom[state];
      table[state * COLUMN_COUNT + column + 1] = MAX_DISTANCE - costsTo[state];
    }
  }
}

/** Gives each landmark one column, measured between nodes with every edge open in both directions. */
function fillUndirectedTable(
  table: Uint16Array,
  {streets, network, components, linkCosts}: CostedNetwork,
): void {
  const islands = chooseLandmarks(streets, network, components, COLUMN_COUNT);
  const arcCosts = new Int32Array(streets.nodeArcs.length).fill(MAX_DISTANCE);
  network.linkArcs.forEach((arc, link) => {
    arcCosts[arc] = arcCosts[reverseArc(arc)] = linkCosts[link];
  });
  const adjacency = {
    offsets: streets.nodeArcOffsets,
    links: streets.nodeArcs,
    neighbours: streets.nodeArcs.map(arc => getEndNode(streets, arc)),
  };
  const stateNodes = network.stateArcs.map(arc => getEndNode(streets, arc));
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const sources = islands.map(states => stateNodes[states[column]]);
    const distances = findDistances(adjacency, arcCosts, sources);
    for (let state = 0; state < stateNodes.length; state++) {
      table[state * COLUMN_COUNT + column] = distances[stateNodes[state]];
    }
  }
}

function getChecksum(linkCosts: Float32Array): number {
  return crc32(linkCosts, COLUMN_COUNT);
}

export function buildLandmarks(costed: CostedNetwork): Landmarks {
  const {network, linkCosts} = costed;
  const table = new Uint16Array(network.stateArcs.length * COLUMN_COUNT);
  if (hasUndirectedTable(network)) {
    fillUndirectedTable(table, costed);
  } else {
    fillDirectedTable(table, costed);
  }
  return {table, checksum: getChecksum(linkCosts)};
}

function givesLowerBounds(
  table: Uint16Array,
  {network, linkCosts}: CostedNetwork,
): boolean {
  const isUndirected = hasUndirectedTable(network);
  for (let link = 0; link < linkCosts.length; link++) {
    const sourceRow = network.linkSources[link] * COLUMN_COUNT;
    const targetRow = network.linkTargets[link] * COLUMN_COUNT;
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const bound = table[targetRow + column] - table[sourceRow + column];
      if ((isUndirected ? Math.abs(bound) : bound) > linkCosts[link]) {
        return false;
      }
    }
  }
  return true;
}

/** Returns the stored table if it gives lower bounds under the present costs, and otherwise a new one. */
export function getValidTable(
  {table, checksum}: Landmarks,
  costed: CostedNetwork,
): Uint16Array {
  return checksum === getChecksum(costed.linkCosts) ||
    givesLowerBounds(table, costed)
    ? table
    : buildLandmarks(costed).table;
}
