import type {AccessValue} from '@evenway/contract';

import type {OsmTags} from '../../osm/elements';

const ACCESS_BY_TAG_VALUE = new Map<string | undefined, AccessValue>([
  ['yes', 'yes'],
  ['designated', 'yes'],
  ['only', 'yes'],
  ['limited', 'limited'],
  ['no', 'no'],
]);

const NON_PUBLIC_ENTRANCES = [
  'no',
  'emergency',
  'service',
  'exit',
  'garage',
  'parking',
];
const STATION_ENTRANCES = ['subway_entrance', 'train_station_entrance'];
const PARKING_AMENITIES = ['parking', 'parking_space', 'parking_entrance'];

export function isOneOf(
  value: string | undefined,
  values: readonly string[],
): boolean {
  return value !== undefined && values.includes(value);
}

export function parseAccess(value: string | undefined): AccessValue {
  return ACCESS_BY_TAG_VALUE.get(value) ?? 'unknown';
}

/** Parses a number of spaces, or `yes` or `no`. */
export function parseCapacity(value: string | undefined): AccessValue {
  if (value === '0') {
    return 'no';
  }
  return Number(value) > 0 ? 'yes' : parseAccess(value);
}

export function isPrivate(tags: OsmTags): boolean {
  return isOneOf(tags.foot ?? tags.access, ['private', 'no']);
}

export function isStationEntrance(tags: OsmTags): boolean {
  return isOneOf(tags.railway, STATION_ENTRANCES);
}

/** Returns whether visitors on foot may enter here, as opposed to staff or cars. */
export function isVisitorEntrance(tags: OsmTags): boolean {
  return (
    (tags.entrance !== undefined || isStationEntrance(tags)) &&
    !isOneOf(tags.entrance, NON_PUBLIC_ENTRANCES)
  );
}

export function isParking(tags: OsmTags): boolean {
  return isOneOf(tags.amenity, PARKING_AMENITIES);
}

/** On these, `capacity:disabled` counts seats, not parking spaces. */
export function isAuditorium(tags: OsmTags): boolean {
  return (
    isOneOf(tags.amenity, ['theatre', 'cinema', 'concert_hall']) ||
    isOneOf(tags.leisure, ['stadium', 'bleachers'])
  );
}

export function getEntranceAccess(tags: OsmTags): AccessValue {
  const access = parseAccess(tags.wheelchair);
  const stepCount = Number(tags['entrance:step_count'] ?? tags.step_count);
  const hasRamp = parseAccess(tags['ramp:wheelchair']) === 'yes';
  return access === 'unknown' && stepCount > 0 && !hasRamp ? 'no' : access;
}

export function getToiletAccess(tags: OsmTags): AccessValue {
  return parseAccess(
    tags['toilets:wheelchair'] ??
      (tags.amenity === 'toilets' ? tags.wheelchair : undefined),
  );
}

export function hasPrivateToilet(tags: OsmTags): boolean {
  return isOneOf(tags['toilets:access'], ['private', 'no']);
}

export function isReservedForDisabled(tags: OsmTags): boolean {
  return parseAccess(tags['access:disabled'] ?? tags.disabled) === 'yes';
}

export function getParkingAccess(tags: OsmTags): AccessValue {
  if (tags['capacity:disabled'] !== undefined && !isAuditorium(tags)) {
    return parseCapacity(tags['capacity:disabled']);
  }
  // On a whole car park, wheelchair=yes means step-free, not a reserved space.
  const hasReservedSpace =
    tags.parking_space === 'disabled' ||
    (tags.amenity === 'parking_space' && tags.wheelchair === 'yes') ||
    (isParking(tags) &&
      (tags.wheelchair === 'designated' || isReservedForDisabled(tags)));
  return hasReservedSpace ? 'yes' : 'unknown';
}
