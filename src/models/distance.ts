import {
  type Facility,
  getDistanceM,
  type LatLon,
  type Place,
} from '@evenway/contract';

export const RADIUS_OPTIONS_M = [300, 500, 1000, 2000];

export type CatalogueItem = Facility | Place;

export interface Match<Item = CatalogueItem> {
  item: Item;
  distanceM: number;
}

/** Returns the `items` within `radiusM` of `centre`, nearest first, ties by id. */
export function findNearest<Item extends CatalogueItem>(
  items: readonly Item[],
  centre: LatLon,
  radiusM = Infinity,
): Match<Item>[] {
  return items
    .map(item => ({item, distanceM: getDistanceM(centre, item)}))
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort(
      (a, b) => a.distanceM - b.distanceM || (a.item.id < b.item.id ? -1 : 1),
    );
}

/** Returns undefined at the largest radius. */
export function getNextRadiusM(radiusM: number): number | undefined {
  return RADIUS_OPTIONS_M.find(option => option > radiusM);
}
