/** Lazily transforms each run of `batchSize` consecutive items. The last run may be shorter. */
export function* mapBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  transformBatch: (batch: Item[]) => Result,
): Generator<Result> {
  for (let start = 0; start < items.length; start += batchSize) {
    yield transformBatch(items.slice(start, start + batchSize));
  }
}
