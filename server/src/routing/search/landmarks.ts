import {crc32} from 'node:zlib';

import type {CostTables} from '../costs/costTables';
import type {StreetGraph} from '../graph/streetGraph';
import type {Adjacency} from '../network/contraction';
import {BucketQueue} from './BucketQueue';
import {chooseLandmarks} from './chooseLandmarks';

export interface Landmarks {
  /**
   * A row of `COLUMN_COUNT` entries for each core vertex: the cost from a
   * landmark, or `MAX_DISTANCE` less the cost to one. By the triangle
   * inequality, the difference between two vertices' entries is a lower bound on
   * the cost between them. Costs are rounded down and sums saturate, which keeps
   * that true.
   */
  table: Uint16Array;
  /** An entry counts units of `2 ** costShift`, so that a large city's costs fit. */
  costShift: number;
  /** Whether every shortcut counted in both directions, so that a column also gives bounds when negated. */
  isUndirected: boolean;
  /** Identifies the costs and the column count with which the table was built. */
  checksum: number;
}

export const COLUMN_COUNT = 16;
const MAX_DISTANCE = 0xffff;
const NEAR_SATURATION_DISTANCE = 0.9 * MAX_DISTANCE;

/** Lowers `distances` to those from `source`, and returns the highest. */
function spreadDistances(
  adjacencies: Adjacency[],
  costs: Float32Array,
  costShift: number,
  source: number,
  distances: Uint16Array,
): number {
  const queue = new BucketQueue(0);
  let maxDistance = 0;
  distances[source] = 0;
  queue.pushItem(source, 0);
  while (queue.size > 0) {
    const vertexDistance = queue.findMinKey();
    const vertex = queue.popItem();
    if (distances[vertex] < vertexDistance) {
      continue;
    }
    maxDistance = vertexDistance;
    for (const {offsets, shortcuts, neighbours} of adjacencies) {
      for (let i = offsets[vertex], end = offsets[vertex + 1]; i < end; i++) {
        const distance = vertexDistance + (costs[shortcuts[i]] >> costShift);
        const next = neighbours[i];
        if (distance < distances[next]) {
          distances[next] = distance;
          queue.pushItem(next, distance);
        }
      }
    }
  }
  return maxDistance;
}

/** Returns the lowest shift at which the costs from each island's first landmark do not saturate. */
function findCostShift(
  {graph, shortcutCosts}: CostTables,
  islands: number[][],
): number {
  const distances = new Uint16Array(graph.coreVertexCount);
  for (let costShift = 0; ; costShift++) {
    distances.fill(MAX_DISTANCE);
    const maxDistances = islands.map(([landmark]) =>
      spreadDistances(
        [graph.outgoing],
        shortcutCosts,
        costShift,
        landmark,
        distances,
      ),
    );
    if (maxDistances.every(distance => distance < NEAR_SATURATION_DISTANCE)) {
      return costShift;
    }
  }
}

function getChecksum(shortcutCosts: Float32Array): number {
  return crc32(shortcutCosts, COLUMN_COUNT);
}

/**
 * On foot, where an edge costs the same in both directions, each landmark has
 * one column. By car it has two: the costs from it and the costs to it.
 */
export function buildLandmarks(
  streets: StreetGraph,
  tables: CostTables,
): Landmarks {
  const {network, graph, shortcutCosts} = tables;
  const {coreVertexCount, outgoing, incoming} = graph;
  const isUndirected = network.transport === 'foot';
  const searches = isUndirected
    ? [[outgoing, incoming]]
    : [[outgoing], [incoming]];
  const islands = chooseLandmarks(
    streets,
    tables,
    COLUMN_COUNT / searches.length,
  );
  const table = new Uint16Array(coreVertexCount * COLUMN_COUNT);
  const distances = new Uint16Array(coreVertexCount);
  const costShift = findCostShift(tables, islands);
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const adjacencies = searches[column % searches.length];
    distances.fill(MAX_DISTANCE);
    for (const vertices of islands) {
      const landmark = vertices[Math.floor(column / searches.length)];
      spreadDistances(
        adjacencies,
        shortcutCosts,
        costShift,
        landmark,
        distances,
      );
    }
    const isToLandmark = adjacencies[0] === incoming;
    for (let vertex = 0; vertex < coreVertexCount; vertex++) {
      table[vertex * COLUMN_COUNT + column] = isToLandmark
        ? MAX_DISTANCE - distances[vertex]
        : distances[vertex];
    }
  }
  return {table, costShift, isUndirected, checksum: getChecksum(shortcutCosts)};
}

function givesLowerBounds(
  {table, costShift, isUndirected}: Landmarks,
  {graph, shortcutCosts}: CostTables,
): boolean {
  const {offsets, shortcuts, neighbours} = graph.outgoing;
  for (let vertex = 0; vertex < graph.coreVertexCount; vertex++) {
    const sourceRow = vertex * COLUMN_COUNT;
    for (let i = offsets[vertex]; i < offsets[vertex + 1]; i++) {
      const targetRow = neighbours[i] * COLUMN_COUNT;
      const cost = shortcutCosts[shortcuts[i]] >> costShift;
      for (let column = 0; column < COLUMN_COUNT; column++) {
        const bound = table[targetRow + column] - table[sourceRow + column];
        if ((isUndirected ? Math.abs(bound) : bound) > cost) {
          return false;
        }
      }
    }
  }
  return true;
}

/** Returns `stored` if it gives lower bounds under the costs of `tables`, and otherwise new landmarks. */
export function getValidLandmarks(
  stored: Landmarks,
  streets: StreetGraph,
  tables: CostTables,
): Landmarks {
  return stored.checksum === getChecksum(tables.shortcutCosts) ||
    givesLowerBounds(stored, tables)
    ? stored
    : buildLandmarks(streets, tables);
}
