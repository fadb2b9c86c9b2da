import {crc32} from 'node:zlib';

import type {StreetGraph} from '../graph/streetGraph';
import type {Components} from '../network/components';
import type {Adjacency, Network} from '../network/network';
import {chooseLandmarks} from './chooseLandmarks';

export interface Landmarks {
  /**
   * A row of `COLUMN_COUNT` entries for each state: the cost from each landmark,
   * then `MAX_DISTANCE` less the cost to each. By the triangle inequality, the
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

const LANDMARK_COUNT = 5;
export const COLUMN_COUNT = 2 * LANDMARK_COUNT;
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

function writeColumn(
  table: Uint16Array,
  column: number,
  distances: Uint16Array,
): void {
  for (let state = 0; state < distances.length; state++) {
    table[state * COLUMN_COUNT + column] =
      column < LANDMARK_COUNT
        ? distances[state]
        : MAX_DISTANCE - distances[state];
  }
}

function getChecksum(linkCosts: Float32Array): number {
  return crc32(linkCosts, COLUMN_COUNT);
}

/** Each island has its own landmarks, and they share the table's columns. */
export function buildLandmarks({
  streets,
  network,
  components,
  linkCosts,
}: CostedNetwork): Landmarks {
  const islands = chooseLandmarks(streets, network, components, LANDMARK_COUNT);
  const distances = new Uint16Array(network.stateArcs.length);
  const table = new Uint16Array(distances.length * COLUMN_COUNT);
  const integerCosts = new Int32Array(linkCosts);
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const adjacency =
      column < LANDMARK_COUNT ? network.outgoing : network.incoming;
    distances.fill(MAX_DISTANCE);
    for (const landmarks of islands) {
      spreadDistances(
        adjacency,
        integerCosts,
        landmarks[column % LANDMARK_COUNT],
        distances,
      );
    }
    writeColumn(table, column, distances);
  }
  return {table, checksum: getChecksum(linkCosts)};
}

function givesLowerBounds(
  table: Uint16Array,
  {network, linkCosts}: CostedNetwork,
): boolean {
  for (let link = 0; link < linkCosts.length; link++) {
    const sourceRow = network.linkSources[link] * COLUMN_COUNT;
    const targetRow = network.linkTargets[link] * COLUMN_COUNT;
    for (let column = 0; column < COLUMN_COUNT; column++) {
      if (
        table[targetRow + column] - table[sourceRow + column] >
        linkCosts[link]
      ) {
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
