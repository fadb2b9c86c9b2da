import FlatQueue from 'flatqueue';

import {type Components, isMainComponent} from '../network/components';
import type {Network} from '../network/network';

/**
 * A landmark table holds the cost from each landmark to each state, at
 * `state * LANDMARK_COUNT + landmark`. By the triangle inequality, the
 * difference between two states' entries is a lower bound on the cost between
 * them. Link costs are rounded down and sums saturate, which keeps that true.
 */
export const LANDMARK_COUNT = 12;
const MAX_DISTANCE = 0xffff;

function computeDistances(
  {outgoing: {offsets, links, neighbours}}: Network,
  linkCosts: Float32Array,
  sources: number[],
): Uint16Array {
  const distances = new Uint16Array(offsets.length - 1).fill(MAX_DISTANCE);
  const queue = new FlatQueue<number>();
  for (const source of sources) {
    distances[source] = 0;
    queue.push(source, 0);
  }
  for (let state = queue.pop(); state !== undefined; state = queue.pop()) {
    for (let i = offsets[state]; i < offsets[state + 1]; i++) {
      const distance = distances[state] + Math.floor(linkCosts[links[i]]);
      if (distance < distances[neighbours[i]]) {
        distances[neighbours[i]] = distance;
        queue.push(neighbours[i], distance);
      }
    }
  }
  return distances;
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
): Uint16Array {
  const stateCount = network.stateArcs.length;
  const table = new Uint16Array(stateCount * LANDMARK_COUNT);
  const minDistances = new Uint16Array(stateCount).fill(MAX_DISTANCE);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const sources = findFarthestStates(components, minDistances);
    const distances = computeDistances(network, linkCosts, sources);
    for (let state = 0; state < stateCount; state++) {
      table[state * LANDMARK_COUNT + landmark] = distances[state];
      minDistances[state] = Math.min(minDistances[state], distances[state]);
    }
  }
  return table;
}

/** Returns whether `table` gives lower bounds under `linkCosts`. */
export function areLandmarksValid(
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
