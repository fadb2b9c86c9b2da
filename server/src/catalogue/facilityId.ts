import type {FacilityCategory} from '@evenway/contract';

import type {FacilityRecord} from './records';

/** One element can be several facilities: a crossing with tactile paving and a signal. */
export function getFacilityId(
  elementKey: string,
  category: FacilityCategory,
): string {
  return `${elementKey}-${category}`;
}

/** Includes the id that each merged element would have had alone. */
export function indexFacilitiesById(
  facilities: readonly FacilityRecord[],
): Map<string, FacilityRecord> {
  const facilitiesById = new Map<string, FacilityRecord>();
  for (const facility of facilities) {
    for (const key of facility.elementKeys.slice(1)) {
      facilitiesById.set(getFacilityId(key, facility.category), facility);
    }
  }
  facilities.forEach(facility => facilitiesById.set(facility.id, facility));
  return facilitiesById;
}
