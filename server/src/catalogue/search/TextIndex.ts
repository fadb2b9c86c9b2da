import {
  getBoundsOfPoints,
  getDistanceM,
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';
import FlatQueue from 'flatqueue';

import {compareMatches, type Entry, type Match} from '../matches';
import {
  BUCKET_COUNT,
  getAddressBucket,
  getBuckets,
  visitBuckets,
} from './buckets';
import {type Candidates, filterCandidates} from './candidates';
import {getNamesAndRomanizations} from './searchText';
import {compareClauses, type TextQuery} from './textQueries';

/** The cap on partial matches. Exact matches have none. */
export const MAX_RESULT_COUNT = 50;

const BLOCK_SIZE = 32;
/** The bits of this many blocks in one bucket fill a cache line. */
const BLOCKS_PER_FLUSH = 16;
const BAND_HEIGHT_DEGREES = 0.003;
const MAX_PLANAR_DISTANCE_M = 100_000;
const PLANAR_ERROR_FACTOR = 1.05;

/** Returns a planar distance beyond which the haversine distance exceeds `distanceM`. */
function getPruningDistanceM(distanceM: number): number {
  return distanceM < MAX_PLANAR_DISTANCE_M
    ? (distanceM + 1) * PLANAR_ERROR_FACTOR
    : Infinity;
}

function countTrailingZeros(mask: number): number {
  return 31 - Math.clz32(mask & -mask);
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
  private readonly allCandidates: Candidates;
  /** The bits of the latest blocks, block by block, which fit in the CPU's cache. */
  private readonly pendingBits = new Int32Array(
    BLOCKS_PER_FLUSH * BUCKET_COUNT,
  );

  constructor(private readonly recordCount: number) {
    this.blockCount = Math.ceil(recordCount / BLOCK_SIZE);
    this.blockBounds = new Float64Array(4 * this.blockCount);
    this.bits = new Int32Array(BUCKET_COUNT * this.blockCount);
    this.allCandidates = {
      blocks: new Int32Array(this.blockCount).map((_, block) => block),
      masks: new Int32Array(this.blockCount),
    };
  }

  /** Searches are fastest if all `recordCount` records are added in `compareSpatially` order. */
  addRecord(record: Item, searchText: string): void {
    const {pendingBits} = this;
    const index = this.records.push(record) - 1;
    this.searchTexts.push(searchText);
    const block = Math.floor(index / BLOCK_SIZE);
    const mask = 1 << (index % BLOCK_SIZE);
    this.allCandidates.masks[block] |= mask;
    const offset = (block % BLOCKS_PER_FLUSH) * BUCKET_COUNT;
    const names = getNamesAndRomanizations(searchText);
    visitBuckets(names, bucket => {
      pendingBits[offset + bucket] |= mask;
    });
    visitBuckets(searchText.slice(names.length), bucket => {
      pendingBits[offset + getAddressBucket(bucket)] |= mask;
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
    const {blocks, masks} = this.findCandidates(query);
    const queue = this.queueBlocks(blocks, anchor);
    const matches: Match<Item>[] = [];
    let maxDistanceM = Infinity;
    while ((queue.peekValue() ?? Infinity) < maxDistanceM) {
      const position = queue.pop() ?? 0;
      for (let mask = masks[position]; mask !== 0; mask &= mask - 1) {
        const index = blocks[position] * BLOCK_SIZE + countTrailingZeros(mask);
        if (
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

  /** Moves the pending bits of the blocks up to `lastBlock` into the index. */
  private flushBits(lastBlock: number): void {
    const {bits, pendingBits, blockCount} = this;
    const pendingCount = (lastBlock % BLOCKS_PER_FLUSH) + 1;
    for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
      const start = bucket * blockCount + lastBlock + 1 - pendingCount;
      for (let i = 0; i < pendingCount; i++) {
        bits[start + i] = pendingBits[i * BUCKET_COUNT + bucket];
      }
    }
    pendingBits.fill(0);
  }

  private finishBlock(block: number): void {
    if ((block + 1) % BLOCKS_PER_FLUSH === 0 || block + 1 === this.blockCount) {
      this.flushBits(block);
    }
    const {west, south, east, north} = getBoundsOfPoints(
      this.records.slice(block * BLOCK_SIZE),
    );
    this.blockBounds.set([west, south, east, north], 4 * block);
  }

  /** Queues the positions in `blocks` by the block's planar distance from the anchor. */
  private queueBlocks(
    blocks: Int32Array,
    {lat, lon}: LatLon,
  ): FlatQueue<number> {
    const bounds = this.blockBounds;
    const metresPerDegreeLon = getMetresPerDegreeLon(lat);
    const queue = new FlatQueue<number>();
    for (let position = 0; position < blocks.length; position++) {
      const offset = 4 * blocks[position];
      const eastM =
        Math.max(0, bounds[offset] - lon, lon - bounds[offset + 2]) *
        metresPerDegreeLon;
      const northM =
        Math.max(0, bounds[offset + 1] - lat, lat - bounds[offset + 3]) *
        METRES_PER_DEGREE_LAT;
      queue.push(position, Math.sqrt(eastM * eastM + northM * northM));
    }
    return queue;
  }

  private findCandidates({clauses, includesAddress}: TextQuery): Candidates {
    let candidates = this.allCandidates;
    for (const clause of clauses.toSorted(compareClauses)) {
      if (candidates.blocks.length === 0) {
        break;
      }
      const bucketLists = clause.map(getBuckets);
      if (includesAddress) {
        bucketLists.push(
          ...bucketLists.map(list => list.map(getAddressBucket)),
        );
      }
      const offsetLists = bucketLists.map(list =>
        list.map(bucket => bucket * this.blockCount),
      );
      candidates = filterCandidates(candidates, this.bits, offsetLists);
    }
    return candidates;
  }
}
