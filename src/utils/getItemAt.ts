/** Returns `items[index]`. Throws a `RangeError` if there is no such item. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside ${items.length} items`);
  }
  return item;
}
