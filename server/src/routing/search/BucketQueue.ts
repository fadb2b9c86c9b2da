const NO_ENTRY = 0;
const INITIAL_CAPACITY = 4096;

function growArray(values: Int32Array, minLength: number): Int32Array {
  const grown = new Int32Array(2 * minLength);
  grown.set(values);
  return grown;
}

/**
 * A monotone priority queue of integers, several times quicker than a heap. Keys
 * within one bucket leave in any order, so a search must expand a vertex again
 * if its key falls.
 */
export class BucketQueue {
  size = 0;
  /** The newest entry of each bucket. */
  private heads: Int32Array = new Int32Array(INITIAL_CAPACITY);
  /** An entry is two values: its item, then the previous entry of its bucket. */
  private entries: Int32Array = new Int32Array(INITIAL_CAPACITY);
  private lastEntry = NO_ENTRY;
  private baseKey = 0;
  private firstBucket = 0;
  private lastBucket = 0;

  /** A bucket holds `2 ** bucketShift` consecutive keys. */
  constructor(private readonly bucketShift: number) {}

  /** Empties the queue, for keys from `baseKey` upwards. */
  reset(baseKey: number): void {
    this.heads.fill(NO_ENTRY, this.firstBucket, this.lastBucket + 1);
    this.size = this.firstBucket = this.lastBucket = 0;
    this.lastEntry = NO_ENTRY;
    this.baseKey = baseKey;
  }

  /** A `key` below the last result of `findMinKey` counts as that result. */
  pushItem(item: number, key: number): void {
    const bucket = Math.max(
      this.firstBucket,
      (key - this.baseKey) >> this.bucketShift,
    );
    const entry = (this.lastEntry += 2);
    if (bucket > this.lastBucket || entry === this.entries.length) {
      this.reserveEntry(bucket, entry);
    }
    const {heads, entries} = this;
    entries[entry] = item;
    entries[entry + 1] = heads[bucket];
    heads[bucket] = entry;
    this.size++;
  }

  /** Returns a lower bound on the keys in the queue, which must not be empty. */
  findMinKey(): number {
    const {heads} = this;
    let bucket = this.firstBucket;
    while (heads[bucket] === NO_ENTRY) {
      bucket++;
    }
    this.firstBucket = bucket;
    return this.baseKey + (bucket << this.bucketShift);
  }

  /** Must follow `findMinKey`. */
  popItem(): number {
    const {heads, entries, firstBucket} = this;
    const entry = heads[firstBucket];
    heads[firstBucket] = entries[entry + 1];
    this.size--;
    return entries[entry];
  }

  private reserveEntry(bucket: number, entry: number): void {
    this.lastBucket = Math.max(this.lastBucket, bucket);
    if (bucket >= this.heads.length) {
      this.heads = growArray(this.heads, bucket);
    }
    if (entry >= this.entries.length) {
      this.entries = growArray(this.entries, entry);
    }
  }
}
