/** The records that may match a query, as a bit mask for each of `blocks`. */
export interface Candidates {
  blocks: Int32Array;
  masks: Int32Array;
}

/** Adds to `union` the candidates that are in the bucket at each of `offsets`. */
function addIntersection(
  union: Int32Array,
  {blocks, masks}: Candidates,
  bits: Int32Array,
  offsets: readonly number[],
): void {
  // Four buckets empty nearly every block, so the inner loop's branch is predictable.
  const [first, second = first, third = first, fourth = first] = offsets;
  for (let position = 0; position < blocks.length; position++) {
    const block = blocks[position];
    let mask =
      masks[position] &
      bits[first + block] &
      bits[second + block] &
      bits[third + block] &
      bits[fourth + block];
    for (let index = 4; mask !== 0 && index < offsets.length; index++) {
      mask &= bits[offsets[index] + block];
    }
    union[position] |= mask;
  }
}

/** Keeps the candidates that are in every bucket of at least one of `offsetLists`. */
export function filterCandidates(
  candidates: Candidates,
  bits: Int32Array,
  offsetLists: readonly number[][],
): Candidates {
  if (offsetLists.some(offsets => offsets.length === 0)) {
    return candidates;
  }
  const blocks = candidates.blocks.slice();
  const masks = new Int32Array(blocks.length);
  for (const offsets of offsetLists) {
    addIntersection(masks, candidates, bits, offsets);
  }
  let count = 0;
  for (let position = 0; position < masks.length; position++) {
    if (masks[position] !== 0) {
      blocks[count] = blocks[position];
      masks[count++] = masks[position];
    }
  }
  return {blocks: blocks.subarray(0, count), masks: masks.subarray(0, count)};
}
