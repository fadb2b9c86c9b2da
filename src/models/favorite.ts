import {
  type Facility,
  facilitySchema,
  latLonSchema,
  type Place,
  placeSchema,
} from '@evenway/contract';
import {z} from 'zod';

import type {UserReport} from './report';
import {getCatalogueFacility} from './reportOverlay';

const favoriteFieldsSchema = z.object({
  id: z.uuid(),
  refId: z.string(),
  label: z.string(),
  ...latLonSchema.shape,
  createdAt: z.iso.datetime(),
});

/** `snapshot` is the item as last seen, so that a favourite opens offline. */
export const favoriteSchema = z.discriminatedUnion('kind', [
  favoriteFieldsSchema.extend({
    kind: z.literal('facility'),
    snapshot: facilitySchema,
  }),
  favoriteFieldsSchema.extend({
    kind: z.literal('place'),
    snapshot: placeSchema,
  }),
]);
export type Favorite = z.infer<typeof favoriteSchema>;

export type FavoriteItem = Facility | Place;

function isFacility(item: FavoriteItem): item is Facility {
  return 'category' in item;
}

export function findFavorite(
  favorites: readonly Favorite[],
  item: FavoriteItem,
): Favorite | undefined {
  const itemKind = isFacility(item) ? 'facility' : 'place';
  return favorites.find(
    ({kind, refId}) => kind === itemKind && refId === item.id,
  );
}

/**
 * Returns the fields of a favourite that come from `item`. The snapshot omits
 * what is derived on display: the user's report, and the distance.
 */
export function getFavoriteContent(
  item: FavoriteItem,
  reports: readonly UserReport[],
) {
  const fields = {
    refId: item.id,
    label: item.name,
    lat: item.lat,
    lon: item.lon,
  };
  if (isFacility(item)) {
    const snapshot = getCatalogueFacility(item, reports) ?? {
      ...item,
      photos: [],
    };
    return {...fields, kind: 'facility' as const, snapshot};
  }
  return {...fields, kind: 'place' as const, snapshot: {...item, distanceM: 0}};
}
