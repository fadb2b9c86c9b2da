import {
  getDistanceM,
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';

import {compareMatches, type Entry, type Match} from '../matches';
import type {TextQuery} from './textQueries';

/** The cap on partial matches. Exact matches have none. */
export const MAX_RESULT_COUNT = 50;

const HASH_BIT_COUNT = 10;
const BUCKET_COUNT = 2 ** HASH_BIT_COUNT;
const BLOCK_SIZE = 32;
const SPACE = ' '.charCodeAt(0);
const NAME_DELIMITER = '|'.charCodeAt(0);
const MAX_PLANAR_DISTANCE_M = 100_000;
const PLANAR_ERROR_FACTOR = 1.05;

function mixHash(hash: number, code: number): number {
  return Math.imul(hash ^ code, 0x9e3779b1);
}

/** Single characters have their own buckets, so that they stay selective. */
function getSequenceBucket(hash: number): number {
  return BUCKET_COUNT + (hash >>> (32 - HASH_BIT_COUNT));
}

/** Visits the bucket of each character, trigram and `|whole name|` in `text`. */
function visitBuckets(text: string, visit: (bucket: number) => void): void {
  let first = 0;
  let second = 0;
  let nameHash = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === NAME_DELIMITER) {
      if (second !== 0) {
        visit(getSequenceBucket(mixHash(nameHash, 1)));
        visit(getSequenceBucket(mixHash(nameHash >>> 8, 2)));
      }
      first = second = nameHash = 0;
    } else if (code !== SPACE) {
      visit(code % BUCKET_COUNT);
      if (first !== 0) {
        visit(getSequenceBucket(mixHash(mixHash(first << 16, second), code)));
      }
      first = second;
      second = code;
      nameHash = mixHash(nameHash, code);
    }
  }
}

/** Returns a planar distance beyond which the haversine distance exceeds `distanceM`. */
function getPruningDistanceM(distanceM: number): number {
  return distanceM < MAX_PLANAR_DISTANCE_M
    ? distanceM * PLANAR_ERROR_FACTOR
    : Infinity;
}

/**
 * A bit-sliced signature file: for each hash bucket, one bit per record. The
 * intersection of a query's buckets is a small superset of its matches.
 */
export class TextIndex<Item extends Entry> {
  private readonly records: Item[] = [];
  private readonly searchTexts: string[] = [];
  private readonly lats: Float64Array;
  private readonly lons: Float64Array;
  private readonly blockCount: number;
  private readonly bits: Int32Array;

  constructor(capacity: number) {
    this.lats = new Float64Array(capacity);
    this.lons = new Float64Array(capacity);
    this.blockCount = Math.ceil(capacity / BLOCK_SIZE);
    this.bits = new Int32Array(2 * BUCKET_COUNT * this.blockCount);
  }

  addRecord(record: Item, searchText: string): void {
    const {bits, blockCount} = this;
    const index = this.records.push(record) - 1;
    this.searchTexts.push(searchText);
    this.lats[index] = record.lat;
    this.lons[index] = record.lon;
    const block = Math.floor(index / BLOCK_SIZE);
    const mask = 1 << (index % BLOCK_SIZE);
    visitBuckets(searchText, bucket => {
      bits[bucket * blockCount + block] |= mask;
    });
  }

  /** Returns the `limit` matches nearest to `anchor`, nearest first. */
  findNearest(
    query: TextQuery,
    anchor: LatLon,
    limit: number,
    isIncluded: (record: Item) => boolean = () => true,
  ): Match<Item>[] {
    const metresPerDegreeLon = getMetresPerDegreeLon(anchor.lat);
    const matches: Match<Item>[] = [];
    let maxSquaredM = Infinity;
    this.visitCandidates(query, index => {
      const northM = (this.lats[index] - anchor.lat) * METRES_PER_DEGREE_LAT;
      const eastM = (this.lons[index] - anchor.lon) * metresPerDegreeLon;
      if (northM * northM + eastM * eastM > maxSquaredM) {
        return;
      }
      const record = this.records[index];
      // A query with no substrings also visits the padding of the last block.
      if (
        record &&
        isIncluded(record) &&
        query.isMatch(this.searchTexts[index])
      ) {
        matches.push({record, distanceM: getDistanceM(anchor, record)});
      }
      if (matches.length === 2 * limit) {
        matches.sort(compareMatches).length = limit;
        maxSquaredM = getPruningDistanceM(matches[limit - 1].distanceM) ** 2;
      }
    });
    return matches.sort(compareMatches).slice(0, limit);
  }

  private visitCandidates(
    {substringLists}: TextQuery,
    visit: (index: number) => void,
  ): void {
    const {bits, blockCount} = this;
    const offsetLists = substringLists.map(substrings => {
      const offsets = new Set<number>();
      for (const substring of substrings) {
        visitBuckets(substring, bucket => offsets.add(bucket * blockCount));
      }
      // Sequence buckets are the most selective, so they end the loop soonest.
      return [...offsets].sort((a, b) => b - a);
    });
    for (let block = 0; block < blockCount; block++) {
      let candidates = 0;
      for (const offsets of offsetLists) {
        let mask = ~0;
        for (let index = 0; mask !== 0 && index < offsets.length; index++) {
          mask &= bits[offsets[index] + block];
        }
        candidates |= mask;
      }
      while (candidates !== 0) {
        const bit = 31 - Math.clz32(candidates);
        candidates ^= 1 << bit;
        visit(block * BLOCK_SIZE + bit);
      }
    }
  }
}
