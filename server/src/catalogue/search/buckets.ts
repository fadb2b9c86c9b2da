const HASH_BIT_COUNT = 10;
const HASH_RANGE = 2 ** HASH_BIT_COUNT;
const SPACE = ' '.charCodeAt(0);
const NAME_DELIMITER = '|'.charCodeAt(0);

export const BUCKET_COUNT = 2 * HASH_RANGE;

function mixHash(hash: number, code: number): number {
  return Math.imul(hash ^ code, 0x9e3779b1);
}

/** Returns a bucket above those of characters and bigrams, which are less selective. */
function getSequenceBucket(hash: number): number {
  return HASH_RANGE + (hash >>> (32 - HASH_BIT_COUNT));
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
        visit(getSequenceBucket(mixHash(nameHash, 1)));
        visit(getSequenceBucket(mixHash(nameHash >>> 8, 2)));
      }
      first = second = nameHash = 0;
    } else if (code !== SPACE) {
      visit(code % HASH_RANGE);
      // Many Han characters share a bucket, so a second one tells them apart.
      if (code >= HASH_RANGE) {
        visit(getSequenceBucket(mixHash(0, code)));
      }
      if (second !== 0) {
        visit(mixHash(second << 16, code) >>> (32 - HASH_BIT_COUNT));
      }
      if (first !== 0) {
        visit(getSequenceBucket(mixHash(mixHash(first << 16, second), code)));
      }
      first = second;
      second = code;
      nameHash = mixHash(nameHash, code);
    }
  }
}
