/** Returns the indexes at which each of `requestedIds` occurs in `osmIds`. */
export function findIndexesByOsmId(
  osmIds: Float64Array,
  requestedIds: number[],
): Map<number, number[]> {
  const indexesById = new Map<number, number[]>(
    requestedIds.map(id => [id, []]),
  );
  for (let index = 0; index < osmIds.length; index++) {
    indexesById.get(osmIds[index])?.push(index);
  }
  return indexesById;
}
