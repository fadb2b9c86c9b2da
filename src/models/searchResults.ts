import type {Facility, FacilityCategory, LatLon} from '@evenway/contract';

import {type CatalogueItem, findNearest, type Match} from './distance';
import {passesFilter} from './filters';
import {filterByText} from './textMatch';

/** About as many rows as fit above the keyboard. */
const VISIBLE_ROW_COUNT = 3;

interface SearchSources {
  query: string;
  anchor: LatLon;
  categories: FacilityCategory[];
  /** The server's matches for `query`. */
  serverItems: CatalogueItem[];
  /** Items on this phone that may match `query`. */
  localItems: CatalogueItem[];
  applyReports: (facilities: Facility[]) => Facility[];
}

/** Returns places, facilities and the user's reports in one list, nearest first. */
export function mergeSearchResults({
  query,
  anchor,
  categories,
  serverItems,
  localItems,
  applyReports,
}: SearchSources): Match[] {
  const serverIds = new Set(serverItems.map(({id}) => id));
  const isLocal = ({id}: CatalogueItem) => !serverIds.has(id);

  const items = [...serverItems, ...localItems.filter(isLocal)];
  const candidates = [
    ...items.filter(item => 'serviceType' in item),
    ...applyReports(items.filter(item => 'category' in item)).filter(
      ({category}) => passesFilter(categories, category),
    ),
  ];
  return findNearest(
    [
      ...candidates.filter(item => !isLocal(item)),
      ...filterByText(candidates.filter(isLocal), query),
    ],
    anchor,
  );
}

/** Returns the places named exactly `query`, if nearer matches push them out of view. */
export function findHiddenExactMatches(
  matches: readonly Match[],
  query: string,
): Match[] {
  const isExact = ({item}: Match) =>
    'serviceType' in item && item.name.toLowerCase() === query.toLowerCase();
  return matches.findIndex(isExact) < VISIBLE_ROW_COUNT
    ? []
    : matches.filter(isExact).slice(0, VISIBLE_ROW_COUNT);
}
