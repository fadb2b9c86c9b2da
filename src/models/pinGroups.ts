import {
  type Bounds,
  isOutOfService,
  type LatLon,
  toCoordinate,
} from '@evenway/contract';
import Supercluster from 'supercluster';

import {CLUSTER_SIZES, type MarkerImage} from '@/constant/markerImages';

import type {CatalogueItem} from './distance';

const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 36;

/** One marker: a single item, or a cluster of items that would overlap. */
export interface PinGroup extends LatLon {
  id: string;
  image: MarkerImage;
  items: [CatalogueItem, ...CatalogueItem[]];
}

export function getPinImage(item: CatalogueItem): MarkerImage {
  if (!('category' in item)) {
    return item.serviceType;
  }
  return isOutOfService(item.status)
    ? `${item.category}_closed`
    : item.category;
}

function getClusterImage(itemCount: number): MarkerImage {
  const sizes = CLUSTER_SIZES.filter(size => size <= itemCount);
  return `cluster_${sizes.at(-1) ?? CLUSTER_SIZES[0]}`;
}

/** Returns the markers inside `bounds`. Their number is limited by its area at `zoom`. */
export function groupPins(
  items: readonly CatalogueItem[],
  {west, south, east, north}: Bounds,
  zoom: number,
): PinGroup[] {
  // Indexing one level is quick, and lets the radius follow a fractional zoom.
  const level = Math.floor(zoom);
  const index = new Supercluster<{item: CatalogueItem}, object>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE_PX,
    radius: CLUSTER_RADIUS_PX / 2 ** (zoom - level),
  }).load(
    items.map(item => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: toCoordinate(item)},
      properties: {item},
    })),
  );

  return index
    .getClusters([west, south, east, north], level)
    .flatMap(({properties, geometry}) => {
      const [first, ...others] =
        'cluster_id' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.item)
          : [properties.item];
      if (!first) {
        return [];
      }
      const [lon = first.lon, lat = first.lat] = geometry.coordinates;
      const image =
        others.length > 0
          ? getClusterImage(others.length + 1)
          : getPinImage(first);
      return {id: first.id, lat, lon, image, items: [first, ...others]};
    });
}
