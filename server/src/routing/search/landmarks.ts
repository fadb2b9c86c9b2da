import {crc32} from 'node:zlib';

import {type Components, isMainComponent} from '../network/components';
import type {Network} from '../network/network';

export interface Landmarks {
  /**
   * The cost from each landmark to each state, at `state * LANDMARK_COUNT +
   * landmark`. By the triangle inequality, the difference between two states'
   * entries is a lower bound on the cost between them. Link costs are rounded
   * down and sums saturate, which keeps that true.
   */
  table: Uint16Array;
  /** Identifies the link costs from which the table was built. */
  costChecksum: number;
}

export const LANDMARK_COUNT = 12;
const MAX_DISTANCE = 0xffff;

/** Distances in one bucket differ by less than `2 ** BUCKET_SHIFT`. */
const BUCKET_SHIFT = 4;

/** Lowers `distances` to those from `source`. Small integer costs let buckets replace a heap. */
function spreadDistances(
  {outgoing: {offsets}, linkTargets}: Network,
  linkCosts: Uint16Array,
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
      for (let link = offsets[state]; link < offsets[state + 1]; link++) {
        const distance = stateDistance + linkCosts[link];
        const next = linkTargets[link];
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

/** Returns the state with the greatest distance in each main component. */
function findFarthestStates(
  components: Components,
  distances: Uint16Array,
): number[] {
  const {stateComponents, sizes} = components;
  const farthestStates = new Int32Array(sizes.length).fill(-1);
  for (let state = 0; state < distances.length; state++) {
    const farthest = farthestStates[stateComponents[state]];
    if (farthest < 0 || distances[state] > distances[farthest]) {
      farthestStates[stateComponents[state]] = state;
    }
  }
  return [
    ...farthestStates.filter((_, component) =>
      isMainComponent(components, component),
    ),
  ];
}

/** Places each landmark as far as possible from the earlier ones. Each island gets its own. */
export function buildLandmarks(
  network: Network,
  components: Components,
  linkCosts: Float32Array,
): Landmarks {
  const stateCount = network.stateArcs.length;
  const table = new Uint16Array(stateCount * LANDMARK_COUNT);
  const minDistances = new Uint16Array(stateCount).fill(MAX_DISTANCE);
  const distances = new Uint16Array(stateCount);
  const integerCosts = new Uint16Array(
    linkCosts.map(cost => Math.min(cost, MAX_DISTANCE)),
  );
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    distances.fill(MAX_DISTANCE);
    for (const source of findFarthestStates(components, minDistances)) {
      spreadDistances(network, integerCosts, source, distances);
    }
    for (let state = 0; state < stateCount; state++) {
      table[state * LANDMARK_COUNT + landmark] = distances[state];
      minDistances[state] = Math.min(minDistances[state], distances[state]);
    }
  }
  return {table, costChecksum: crc32(linkCosts)};
}

/** Returns `stored.table` if it gives lower bounds under `linkCosts`, and otherwise a new table. */
export function getValidTable(
  stored: Landmarks,
  network: Network,
  components: Components,
  linkCosts: Float32Array,
): Uint16Array {
  return stored.costChecksum === crc32(linkCosts) ||
    givesLowerBounds(stored.table, network, linkCosts)
    ? stored.table
    : buildLandmarks(network, components, linkCosts).table;
}

function givesLowerBounds(
  table: Uint16Array,
  {linkSources, linkTargets}: Network,
  linkCosts: Float32Array,
): boolean {
  for (let link = 0; link < linkCosts.length; link++) {
    const sourceRow = linkSources[link] * LANDMARK_COUNT;
    const targetRow = linkTargets[link] * LANDMARK_COUNT;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      if (
        table[targetRow + landmark] - table[sourceRow + landmark] >
        linkCosts[link]
      ) {
        return false;
      }
    }
  }
  return true;
}
