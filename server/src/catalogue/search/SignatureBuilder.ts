import {BUCKET_COUNT, getAddressBucket, visitBuckets} from './buckets';
import {getNamesAndRomanizations} from './searchText';

/** The records of a block are the bits of one integer. */
export const BLOCK_SIZE = 32;
/** The bits of this many blocks in one bucket fill a cache line. */
const BLOCKS_PER_FLUSH = 16;

export function countBlocks(recordCount: number): number {
  return Math.ceil(recordCount / BLOCK_SIZE);
}

/** Builds a bit-sliced signature file: for each hash bucket, one bit per record. */
export class SignatureBuilder {
  /** Complete once all `recordCount` texts are added. */
  readonly bits: Int32Array<ArrayBuffer>;
  /** The bits of the latest blocks, block by block, which fit in the CPU's cache. */
  private readonly pendingBits = new Int32Array(
    BLOCKS_PER_FLUSH * BUCKET_COUNT,
  );
  private addedCount = 0;

  constructor(private readonly recordCount: number) {
    this.bits = new Int32Array(BUCKET_COUNT * countBlocks(recordCount));
  }

  addText(searchText: string): void {
    const {pendingBits} = this;
    const index = this.addedCount++;
    const block = Math.floor(index / BLOCK_SIZE);
    const mask = 1 << (index % BLOCK_SIZE);
    const offset = (block % BLOCKS_PER_FLUSH) * BUCKET_COUNT;
    const names = getNamesAndRomanizations(searchText);
    visitBuckets(names, bucket => {
      pendingBits[offset + bucket] |= mask;
    });
    visitBuckets(searchText.slice(names.length), bucket => {
      pendingBits[offset + getAddressBucket(bucket)] |= mask;
    });
    if (
      this.addedCount % (BLOCKS_PER_FLUSH * BLOCK_SIZE) === 0 ||
      this.addedCount === this.recordCount
    ) {
      this.flushBits(block);
    }
  }

  /** Moves the pending bits of the blocks up to `lastBlock` into `bits`. */
  private flushBits(lastBlock: number): void {
    const {bits, pendingBits} = this;
    const blockCount = countBlocks(this.recordCount);
    const pendingCount = (lastBlock % BLOCKS_PER_FLUSH) + 1;
    for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
      const start = bucket * blockCount + lastBlock + 1 - pendingCount;
      for (let i = 0; i < pendingCount; i++) {
        bits[start + i] = pendingBits[i * BUCKET_COUNT + bucket];
      }
    }
    pendingBits.fill(0);
  }
}
