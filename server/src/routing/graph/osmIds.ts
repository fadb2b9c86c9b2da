/** Returns the indexes at which each of `requestedIds` occurs in `osmIds`. */
export function findIndexesByOsmId(
  osmIds: Float64Array,
  requestedIds: number[],
): Map<number, number[]> {
  const indexesById = new Map<number, number[]>(
    requestedIds.map(id => [id, []]),
  );
  let indexes: number[] | undefined;
  for (let index = 0; index < osmIds.length; index++) {
    // Most ids repeat the one before.
    if (index === 0 || osmIds[index] !== osmIds[index - 1]) {
      indexes = indexesById.get(osmIds[index]);
    }
    indexes?.push(index);
  }
  return indexesById;
}
