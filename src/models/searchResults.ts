import type {Facility, FacilityCategory, LatLon} from '@evenway/contract';

import {type CatalogueItem, findNearest, type Match} from './distance';
import {passesFilter} from './filters';
import {filterByText, isCategoryWord} from './textMatch';

const MAX_BEST_MATCHES = 3;

/** The fraction of a station's name that a query must spell out. */
const MIN_NAME_COVERAGE = 0.5;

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

/** Returns the names of a place in both languages, and none for a facility. */
function getPlaceNames({item}: Match): string[] {
  if ('category' in item) {
    return [];
  }
  return item.alternateName ? [item.name, item.alternateName] : [item.name];
}

/** The server ignores script and accents, so 妈阁 may be spelt 媽閣 in its results. */
function findCatalogueSpelling(matches: readonly Match[], query: string) {
  const nameLists = matches
    .map(getPlaceNames)
    .filter(names => names.length > 0);
  const nearestNames = nameLists[0]?.join() ?? '';
  return (
    nameLists
      .flat()
      .find(
        name => name.length === query.length && nearestNames.includes(name),
      ) ?? query
  );
}

/** Returns the largest fraction of one of the place's names that `query` spells out. */
function getNameCoverage(match: Match, query: string): number {
  const coverages = getPlaceNames(match)
    .filter(name => name.toLowerCase().includes(query.toLowerCase()))
    .map(name => query.length / name.length);
  return Math.max(0, ...coverages);
}

function findNamedPlaces(matches: readonly Match[], query: string): Match[] {
  const getCoverage = (match: Match) => getNameCoverage(match, query);
  const exactMatches = matches.filter(match => getCoverage(match) === 1);
  if (exactMatches.length > 0) {
    return exactMatches.slice(0, MAX_BEST_MATCHES);
  }
  // A station lends its name to its stops and car parks, so its own is the shortest.
  return matches
    .filter(({item}) => 'access' in item && item.serviceType === 'transport')
    .filter(match => getCoverage(match) >= MIN_NAME_COVERAGE)
    .sort((a, b) => getCoverage(b) - getCoverage(a))
    .slice(0, 1);
}

/** Separates the places that `query` names, if a nearer match would precede them. */
export function splitBestMatches(matches: readonly Match[], query: string) {
  const namedPlaces = isCategoryWord(query)
    ? []
    : findNamedPlaces(matches, findCatalogueSpelling(matches, query));
  const bestMatches = namedPlaces[0] === matches[0] ? [] : namedPlaces;
  return {
    bestMatches,
    otherMatches: matches.filter(match => !bestMatches.includes(match)),
  };
}
