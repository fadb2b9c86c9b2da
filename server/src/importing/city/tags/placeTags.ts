import {PLACE_KINDS, type PlaceKind} from '../../../catalogue/placeKinds';
import type {OsmTags} from '../../osm/elements';

/** Street furniture and administrative units, which are no destination even if named. */
const EXCLUDED_VALUES = new Set([
  'no',
  'bench',
  'shelter',
  'waste_basket',
  'waste_disposal',
  'recycling',
  'post_box',
  'telephone',
  'vending_machine',
  'clock',
  'bicycle_parking',
  'motorcycle_parking',
  'parking_space',
  'parking_entrance',
  'bicycle_rental',
  'car_sharing',
  'charging_station',
  'picnic_table',
  'outdoor_seating',
  'slipway',
  'bleachers',
  'boundary_stone',
  'milestone',
  'country',
  'state',
  'province',
  'region',
]);
const WALL_MEMORIALS = new Set<string | undefined>([
  'plaque',
  'blue_plaque',
  'stolperstein',
]);

/** Maps a key, then a value, to an index in `PLACE_KINDS`. */
const KIND_INDEXES = new Map<string, Map<string, number>>();
PLACE_KINDS.forEach((kind, index) => {
  for (const tag of kind.tags) {
    const [key, value] = tag.split('=');
    const indexesByValue = KIND_INDEXES.get(key) ?? new Map();
    KIND_INDEXES.set(key, indexesByValue.set(value, index));
  }
});

function isSignOrPlaque(tags: OsmTags): boolean {
  return (
    (tags.tourism === 'information' && tags.information !== 'office') ||
    WALL_MEMORIALS.has(tags.memorial ?? tags['memorial:type'])
  );
}

export function getPlaceKind(tags: OsmTags): PlaceKind | null {
  let kindIndex = Infinity;
  for (const key in tags) {
    const indexesByValue = KIND_INDEXES.get(key);
    const value = tags[key];
    if (indexesByValue && value && !EXCLUDED_VALUES.has(value)) {
      const index = indexesByValue.get(value) ?? indexesByValue.get('*');
      kindIndex = Math.min(kindIndex, index ?? Infinity);
    }
  }
  return kindIndex === Infinity || isSignOrPlaque(tags)
    ? null
    : PLACE_KINDS[kindIndex];
}
