/** Returns the index of a cell in a square grid that wraps around. `gridSize` must be a power of two. */
export function getGridCell(
  row: number,
  column: number,
  gridSize: number,
): number {
  const mask = gridSize - 1;
  return (row & mask) * gridSize + (column & mask);
}
