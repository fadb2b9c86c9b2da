export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the item with the lowest score below `maxScore`. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
  maxScore = Infinity,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = maxScore;
  for (const item of items) {
    const score = getScore(item);
    if (score < bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

export function countBy<Item, Key extends string>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Partial<Record<Key, number>> {
  const counts: Partial<Record<Key, number>> = {};
  for (const item of items) {
    const key = getKey(item);
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}
