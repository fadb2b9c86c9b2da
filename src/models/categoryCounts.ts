import {
  type Facility,
  FACILITY_CATEGORIES,
  type FacilityCategory,
  isOutOfService,
} from '@evenway/contract';

import type {Match} from './distance';

export interface CategoryCount {
  category: FacilityCategory;
  count: number;
  /** The distance to the nearest facility that is not closed or under repair. */
  nearestM: number | undefined;
}

/**
 * Returns the nearest facility of each category that is not closed or under
 * repair. `matches` must be sorted by distance.
 */
export function findNearestPerCategory(
  matches: readonly Match<Facility>[],
): Match<Facility>[] {
  return FACILITY_CATEGORIES.flatMap(
    category =>
      matches.find(
        ({item}) => item.category === category && !isOutOfService(item.status),
      ) ?? [],
  ).sort((a, b) => a.distanceM - b.distanceM);
}

/** `matches` must be sorted by distance. Categories without a match come last. */
export function countCategories(
  matches: readonly Match<Facility>[],
): CategoryCount[] {
  const nearestMatches = findNearestPerCategory(matches);
  const counts = FACILITY_CATEGORIES.map(category => {
    const isMember = ({item}: Match<Facility>) => item.category === category;
    return {
      category,
      count: matches.filter(isMember).length,
      nearestM: nearestMatches.find(isMember)?.distanceM,
    };
  });
  return [
    ...counts.filter(({count}) => count > 0),
    ...counts.filter(({count}) => count === 0),
  ];
}
