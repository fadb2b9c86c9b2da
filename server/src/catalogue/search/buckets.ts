const HASH_BIT_COUNT = 10;
const HASH_RANGE = 2 ** HASH_BIT_COUNT;
const TERM_HASH_BIT_COUNT = 9;
const BUCKETS_PER_NAME = 4;
const BUCKETS_PER_HAN_CHARACTER = 2;
const ADDRESS_BUCKET_MASK = 0x155;
const SPACE = ' '.charCodeAt(0);
const NAME_DELIMITER = '|'.charCodeAt(0);

/** Three ranges, by rising selectivity: characters and bigrams, trigrams, and terms. */
export const BUCKET_COUNT = 2 * HASH_RANGE + 2 ** TERM_HASH_BIT_COUNT;

/** Addresses use other buckets than names, or every house would be a candidate for its street's name. */
export function getAddressBucket(bucket: number): number {
  return bucket ^ ADDRESS_BUCKET_MASK;
}

function mixHash(hash: number, code: number): number {
  return Math.imul(hash ^ code, 0x9e3779b1);
}

/** A term is a whole name or a Han character. It can be a query alone, so it needs several buckets. */
function visitTermBuckets(
  termHash: number,
  bucketCount: number,
  visit: (bucket: number) => void,
): void {
  for (let index = 0, hash = termHash; index < bucketCount; index++) {
    hash = mixHash(hash, hash >>> 15);
    visit(2 * HASH_RANGE + (hash >>> (32 - TERM_HASH_BIT_COUNT)));
  }
}

/** Visits the bucket of each character, bigram, trigram and `|whole name|` in `text`. */
export function visitBuckets(
  text: string,
  visit: (bucket: number) => void,
): void {
  let first = 0;
  let second = 0;
  let nameHash = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === NAME_DELIMITER) {
      if (second !== 0) {
        visitTermBuckets(nameHash, BUCKETS_PER_NAME, visit);
      }
      first = second = nameHash = 0;
    } else if (code !== SPACE) {
      visit(code % HASH_RANGE);
      if (code >= HASH_RANGE) {
        visitTermBuckets(code, BUCKETS_PER_HAN_CHARACTER, visit);
      }
      if (second !== 0) {
        visit(mixHash(second << 16, code) >>> (32 - HASH_BIT_COUNT));
      }
      if (first !== 0) {
        const hash = mixHash(mixHash(first << 16, second), code);
        visit(HASH_RANGE + (hash >>> (32 - HASH_BIT_COUNT)));
      }
      first = second;
      second = code;
      nameHash = mixHash(nameHash, code);
    }
  }
}

/** Returns the buckets of `substrings`, the most selective first. */
export function getBuckets(substrings: readonly string[]): number[] {
  const buckets = new Set<number>();
  for (const substring of substrings) {
    visitBuckets(substring, bucket => buckets.add(bucket));
  }
  return [...buckets].sort((a, b) => b - a);
}
