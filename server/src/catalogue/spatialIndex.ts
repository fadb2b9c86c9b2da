import type {Bounds} from '@evenway/contract';
import Flatbush from 'flatbush';

/** Returns the items whose boxes intersect `bounds`, in no defined order. */
export type SpatialIndex<Item> = (bounds: Bounds) => Item[];

export function createSpatialIndex<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds,
): SpatialIndex<Item> {
  if (items.length === 0) {
    return () => [];
  }
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const {west, south, east, north} = getBounds(item);
    tree.add(west, south, east, north);
  }
  tree.finish();
  return ({west, south, east, north}) =>
    tree.search(west, south, east, north).map(index => items[index]);
}
