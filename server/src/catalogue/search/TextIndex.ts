import {
  getBoundsOfPoints,
  getDistanceM,
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';
import FlatQueue from 'flatqueue';

import {compareMatches, type Entry, type Match} from '../matches';
import {getAddressBucket, getBuckets} from './buckets';
import {type Candidates, filterCandidates} from './candidates';
import {BLOCK_SIZE, countBlocks, SignatureBuilder} from './SignatureBuilder';
import {compareClauses, type TextQuery} from './textQueries';

/** The cap on partial matches. Exact matches have none. */
export const MAX_RESULT_COUNT = 50;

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
 * Searches records through their signatures. The intersection of a query's
 * buckets is a small superset of its matches.
 */
export class TextIndex<Item extends Entry> {
  private readonly records: Item[] = [];
  private readonly searchTexts: string[] = [];
  private readonly blockCount: number;
  /** The west, south, east and north of each block of `BLOCK_SIZE` records. */
  private readonly blockBounds: Float64Array;
  private readonly bits: Int32Array;
  private readonly allCandidates: Candidates;
  private readonly signatureBuilder?: SignatureBuilder;

  /** `storedBits` is the result of a `SignatureBuilder` for the same records, in the same order. */
  constructor(
    private readonly recordCount: number,
    storedBits?: Int32Array,
  ) {
    this.blockCount = countBlocks(recordCount);
    this.blockBounds = new Float64Array(4 * this.blockCount);
    if (storedBits) {
      this.bits = storedBits;
    } else {
      this.signatureBuilder = new SignatureBuilder(recordCount);
      this.bits = this.signatureBuilder.bits;
    }
    this.allCandidates = {
      blocks: new Int32Array(this.blockCount).map((_, block) => block),
      masks: new Int32Array(this.blockCount),
    };
  }

  /** Searches are fastest if all `recordCount` records are added in `compareSpatially` order. */
  addRecord(record: Item, searchText: string): void {
    const index = this.records.push(record) - 1;
    this.searchTexts.push(searchText);
    const block = Math.floor(index / BLOCK_SIZE);
    const mask = 1 << (index % BLOCK_SIZE);
    this.allCandidates.masks[block] |= mask;
    this.signatureBuilder?.addText(searchText);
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

  private finishBlock(block: number): void {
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
