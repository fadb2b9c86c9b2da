import {
  type Language,
  type LatLon,
  type Place,
  placeSchema,
} from '@evenway/contract';
import {z} from 'zod';

import {i18n} from '@/i18n';

import {type Waypoint, waypointSchema} from './waypoint';

export const searchedPlaceSchema = waypointSchema.extend({
  kind: z.literal('place'),
  id: z.string(),
  /** Absent for a place chosen from the search history. */
  snapshot: placeSchema.optional(),
});
export type SearchedPlace = z.infer<typeof searchedPlaceSchema>;

/** The map's centre when the user pressed "Search this area". */
export interface SearchedArea extends LatLon {
  kind: 'area';
}

/** The point that results surround, and that distances are measured from. */
export interface Anchor extends Waypoint {
  kind: 'place' | 'area' | 'user' | 'city';
}

export function toSearchedPlace(place: Place): SearchedPlace {
  const {id, name, lat, lon} = place;
  return {kind: 'place', id, name, lat, lon, snapshot: place};
}

/** Returns the words that complete "500 m from …". */
export function describeAnchor(anchor: Anchor, language: Language): string {
  return i18n.t(`map.anchor.${anchor.kind}`, {
    name: anchor.name,
    lng: language,
  });
}

/** Returns the position of `anchor` if the user chose it, and not by default. */
export function getChosenPosition({
  kind,
  lat,
  lon,
}: Anchor): LatLon | undefined {
  return kind === 'place' || kind === 'area' ? {lat, lon} : undefined;
}
