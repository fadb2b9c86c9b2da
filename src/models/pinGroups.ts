import {type Bounds, isOutOfService, toCoordinate} from '@evenway/contract';
import Supercluster from 'supercluster';

import {CLUSTER_COUNTS, type MarkerImage} from '@/constant/markerImages';
import type {MapMarker} from '@/services/map';

import type {CatalogueItem} from './distance';

const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 42;

/** Items whose pins would overlap. The first one's pin represents them all. */
export type PinGroup = [CatalogueItem, ...CatalogueItem[]];

function getPinImage(item: CatalogueItem): MarkerImage {
  if (!('category' in item)) {
    return item.serviceType;
  }
  return isOutOfService(item.status)
    ? `${item.category}_closed`
    : item.category;
}

function getPinMarker(item: CatalogueItem): MapMarker {
  const {id, lat, lon, name} = item;
  return {id, lat, lon, title: name, image: getPinImage(item)};
}

function getClusterImage(hiddenCount: number): MarkerImage {
  const counts = CLUSTER_COUNTS.filter(count => count <= hiddenCount);
  return `cluster_${counts.at(-1) ?? CLUSTER_COUNTS[0]}`;
}

/** Returns the pin of `group`, and a count badge over it if it is a cluster. */
export function getGroupMarkers(group: PinGroup): MapMarker[] {
  const pin = getPinMarker(group[0]);
  return group.length === 1
    ? [pin]
    : [
        pin,
        {
          ...pin,
          id: `${pin.id}/count`,
          image: getClusterImage(group.length - 1),
        },
      ];
}

/** Returns the enlarged pin of `item`. A closed facility keeps its grey one. */
export function getSelectedMarker(item: CatalogueItem): MapMarker {
  const pin = getPinMarker(item);
  const symbolName = 'category' in item ? item.category : item.serviceType;
  return pin.image === symbolName
    ? {...pin, image: `${symbolName}_selected`}
    : pin;
}

/** Rare kinds come first, so that common ones cannot hide them; closed facilities last. */
function sortByPriority(items: readonly CatalogueItem[]): CatalogueItem[] {
  const countsByImage = new Map<MarkerImage, number>();
  for (const image of items.map(getPinImage)) {
    countsByImage.set(image, (countsByImage.get(image) ?? 0) + 1);
  }
  const getRank = (item: CatalogueItem) =>
    'status' in item && isOutOfService(item.status)
      ? items.length
      : (countsByImage.get(getPinImage(item)) ?? 0);
  return [...items].sort((a, b) => getRank(a) - getRank(b));
}

/** Returns the groups inside `bounds`. Their number is limited by its area at `zoom`. */
export function groupPins(
  items: readonly CatalogueItem[],
  {west, south, east, north}: Bounds,
  zoom: number,
): PinGroup[] {
  // Indexing one level is quick, and lets the radius follow a fractional zoom.
  const level = Math.floor(zoom);
  const index = new Supercluster<{item: CatalogueItem; rank: number}, object>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE_PX,
    radius: CLUSTER_RADIUS_PX / 2 ** (zoom - level),
  }).load(
    sortByPriority(items).map((item, rank) => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: toCoordinate(item)},
      properties: {item, rank},
    })),
  );

  return index
    .getClusters([west, south, east, north], level)
    .map(({properties}) =>
      'cluster_id' in properties
        ? index
            .getLeaves(properties.cluster_id, Infinity)
            .sort((a, b) => a.properties.rank - b.properties.rank)
            .map(leaf => leaf.properties.item)
        : [properties.item],
    )
    .filter((members): members is PinGroup => members.length > 0);
}
