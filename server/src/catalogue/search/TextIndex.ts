import {
  getBoundsOfPoints,
  getDistanceM,
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';
import FlatQueue from 'flatqueue';

import {compareMatches, type Entry, type Match} from '../matches';
import {BUCKET_COUNT, visitBuckets} from './buckets';
import type {TextQuery} from './textQueries';

/** The cap on partial matches. Exact matches have none. */
export const MAX_RESULT_COUNT = 50;

const BLOCK_SIZE = 32;
const BAND_HEIGHT_DEGREES = 0.003;
const MAX_PLANAR_DISTANCE_M = 100_000;
const PLANAR_ERROR_FACTOR = 1.05;

/** Returns a planar distance beyond which the haversine distance exceeds `distanceM`. */
function getPruningDistanceM(distanceM: number): number {
  return distanceM < MAX_PLANAR_DISTANCE_M
    ? (distanceM + 1) * PLANAR_ERROR_FACTOR
    : Infinity;
}

/** Adds to `union` the records of `masks` that are in the bucket at each of `offsets`. */
function addIntersection(
  union: Int32Array,
  masks: Int32Array,
  bits: Int32Array,
  offsets: readonly number[],
): void {
  // Four buckets empty nearly every block, so the loop's branch is predictable.
  const [first, second = first, third = first, fourth = first] = offsets;
  for (let block = 0; block < masks.length; block++) {
    let mask =
      masks[block] &&
      masks[block] &
        bits[first + block] &
        bits[second + block] &
        bits[third + block] &
        bits[fourth + block];
    for (let index = 4; mask !== 0 && index < offsets.length; index++) {
      mask &= bits[offsets[index] + block];
    }
    union[block] |= mask;
  }
}

/** Orders records in bands of latitude, so that consecutive ones lie close together. */
export function compareSpatially(a: LatLon, b: LatLon): number {
  return (
    Math.floor(a.lat / BAND_HEIGHT_DEGREES) -
      Math.floor(b.lat / BAND_HEIGHT_DEGREES) || a.lon - b.lon
  );
}

/**
 * A bit-sliced signature file: for each hash bucket, one bit per record. The
 * intersection of a query's buckets is a small superset of its matches.
 */
export class TextIndex<Item extends Entry> {
  private readonly records: Item[] = [];
  private readonly searchTexts: string[] = [];
  private readonly blockCount: number;
  /** The west, south, east and north of each block of `BLOCK_SIZE` records. */
  private readonly blockBounds: Float64Array;
  private readonly bits: Int32Array;
  /** The bits of the block being filled, which fit in the CPU's cache. */
  private readonly pendingBits = new Int32Array(BUCKET_COUNT);

  constructor(private readonly recordCount: number) {
    this.blockCount = Math.ceil(recordCount / BLOCK_SIZE);
    this.blockBounds = new Float64Array(4 * this.blockCount);
    this.bits = new Int32Array(BUCKET_COUNT * this.blockCount);
  }

  /** Searches are fastest if all `recordCount` records are added in `compareSpatially` order. */
  addRecord(record: Item, searchText: string): void {
    const {pendingBits} = this;
    const index = this.records.push(record) - 1;
    this.searchTexts.push(searchText);
    const block = Math.floor(index / BLOCK_SIZE);
    const mask = 1 << (index % BLOCK_SIZE);
    visitBuckets(searchText, bucket => {
      pendingBits[bucket] |= mask;
    });
    if (index + 1 === Math.min((block + 1) * BLOCK_SIZE, this.recordCount)) {
      this.finishBlock(block);
    }
  }

  /** Returns the `limit` matches nearest to `anchor`, nearest first. */
  findNearest(
    query: TextQuery,
    anchor: LatLon,
    limit: number,
    isIncluded?: (record: Item) => boolean,
  ): Match<Item>[] {
    const masks = this.findCandidates(query);
    const blocks = this.queueBlocks(masks, anchor);
    const matches: Match<Item>[] = [];
    let maxDistanceM = Infinity;
    while ((blocks.peekValue() ?? Infinity) < maxDistanceM) {
      const block = blocks.pop() ?? 0;
      const endIndex = Math.min((block + 1) * BLOCK_SIZE, this.recordCount);
      for (let index = block * BLOCK_SIZE; index < endIndex; index++) {
        if (
          masks[block] & (1 << (index % BLOCK_SIZE)) &&
          (!isIncluded || isIncluded(this.records[index])) &&
          query.isMatch(this.searchTexts[index])
        ) {
          const record = this.records[index];
          matches.push({record, distanceM: getDistanceM(anchor, record)});
        }
      }
      if (matches.length > limit) {
        matches.sort(compareMatches).splice(limit);
        maxDistanceM = getPruningDistanceM(matches[limit - 1].distanceM);
      }
    }
    return matches.sort(compareMatches);
  }

  private finishBlock(block: number): void {
    const {bits, pendingBits, blockCount} = this;
    for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
      bits[bucket * blockCount + block] = pendingBits[bucket];
    }
    pendingBits.fill(0);
    const {west, south, east, north} = getBoundsOfPoints(
      this.records.slice(block * BLOCK_SIZE),
    );
    this.blockBounds.set([west, south, east, north], 4 * block);
  }

  /** Queues the blocks that have candidates by their planar distance from `anchor`. */
  private queueBlocks(
    masks: Int32Array,
    {lat, lon}: LatLon,
  ): FlatQueue<number> {
    const bounds = this.blockBounds;
    const metresPerDegreeLon = getMetresPerDegreeLon(lat);
    const queue = new FlatQueue<number>();
    for (let block = 0; block < masks.length; block++) {
      if (masks[block] !== 0) {
        const offset = 4 * block;
        const eastM =
          Math.max(0, bounds[offset] - lon, lon - bounds[offset + 2]) *
          metresPerDegreeLon;
        const northM =
          Math.max(0, bounds[offset + 1] - lat, lat - bounds[offset + 3]) *
          METRES_PER_DEGREE_LAT;
        queue.push(block, Math.sqrt(eastM * eastM + northM * northM));
      }
    }
    return queue;
  }

  /** Returns the offset in `bits` of each bucket of `substrings`. */
  private getOffsets(substrings: readonly string[]): number[] {
    const offsets = new Set<number>();
    for (const substring of substrings) {
      visitBuckets(substring, bucket => offsets.add(bucket * this.blockCount));
    }
    // Sequence buckets are the most selective, so they go first.
    return [...offsets].sort((a, b) => b - a);
  }

  /** Returns, for each block, a bit mask of the records that may match. */
  private findCandidates({clauses}: TextQuery): Int32Array {
    let masks = new Int32Array(this.blockCount).fill(~0);
    for (const clause of clauses.toSorted((a, b) => a.length - b.length)) {
      const offsetLists = clause.map(substrings => this.getOffsets(substrings));
      // An empty substring has no bucket, and every text contains it.
      if (offsetLists.every(offsets => offsets.length > 0)) {
        const union = new Int32Array(this.blockCount);
        for (const offsets of offsetLists) {
          addIntersection(union, masks, this.bits, offsets);
        }
        masks = union;
      }
    }
    return masks;
  }
}
