interface IndexGroups {
  /** Group `key` is `indexes[offsets[key]]` up to `indexes[offsets[key + 1]]`. */
  offsets: Uint32Array;
  indexes: Uint32Array;
}

/** Groups the indexes of `keys` by their value, which is below `keyCount`, with a counting sort. */
export function groupIndexes(keys: Uint32Array, keyCount: number): IndexGroups {
  const offsets = new Uint32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) {
    offsets[keys[index] + 1]++;
  }
  for (let key = 0; key < keyCount; key++) {
    offsets[key + 1] += offsets[key];
  }
  const cursors = offsets.slice();
  const indexes = new Uint32Array(keys.length);
  for (let index = 0; index < keys.length; index++) {
    indexes[cursors[keys[index]]++] = index;
  }
  return {offsets, indexes};
}
