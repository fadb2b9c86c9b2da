import type {
  AccessValue,
  FacilityCategory,
  PlaceAccess,
} from '@evenway/contract';

import type {Entrance} from '../../catalogue/records';
import type {OsmTags} from '../osm/elements';
import {
  getEntranceAccess,
  getParkingAccess,
  getToiletAccess,
  hasPrivateToilet,
} from './tags/access';

/** Combines the values of duplicates. Values that disagree give `limited`. */
function mergeAccess(
  values: readonly AccessValue[],
  fallback: AccessValue = 'unknown',
): AccessValue {
  const knownValues = values.filter(value => value !== 'unknown');
  return knownValues.every(value => value === knownValues[0])
    ? (knownValues[0] ?? fallback)
    : 'limited';
}

/** Returns the access of the best door. One door of unknown access rules out `no`. */
function getBestDoorAccess(entrances: readonly Entrance[]): AccessValue {
  const order: AccessValue[] = ['yes', 'limited', 'unknown', 'no'];
  return (
    order.find(value => entrances.some(door => door.access === value)) ??
    'unknown'
  );
}

function getPublicToiletAccess(tags: OsmTags): AccessValue {
  return hasPrivateToilet(tags) ? 'no' : getToiletAccess(tags);
}

/**
 * Reads each value from `tagSets`. Where they are silent, it comes from the
 * place's own doors and from the facilities inside its outline.
 */
export function getPlaceAccess(
  tagSets: readonly OsmTags[],
  ownEntrances: readonly Entrance[],
  categoriesInside: ReadonlySet<FacilityCategory>,
): PlaceAccess {
  return {
    entrance: mergeAccess(
      tagSets.map(getEntranceAccess),
      getBestDoorAccess(ownEntrances),
    ),
    toilet: mergeAccess(
      tagSets.map(getPublicToiletAccess),
      categoriesInside.has('accessible_toilet') ? 'yes' : 'unknown',
    ),
    parking: mergeAccess(
      tagSets.map(getParkingAccess),
      categoriesInside.has('accessible_parking') ? 'yes' : 'unknown',
    ),
  };
}

/** The platforms of a stop are separate, so one accessible platform does not vouch for the rest. */
export function getStopAccess(
  platformTagSets: readonly OsmTags[],
): AccessValue {
  const values = platformTagSets.map(getEntranceAccess);
  const merged = mergeAccess(values);
  return merged === 'yes' && values.includes('unknown') ? 'unknown' : merged;
}
