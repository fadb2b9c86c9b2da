import {
  DEFAULT_RADIUS_M,
  type Facility,
  getDistanceM,
  type LatLon,
  type Place,
} from '@evenway/contract';

import {type CatalogueItem, findNearest} from '@/models/distance';
import {passesFilter} from '@/models/filters';
import {filterByText} from '@/models/textMatch';
import type {OperationName, OperationResult} from '@/services/backend';

import type {
  BackendRequest,
  CachedResult,
  ResponseCache,
} from './responseCache';

interface AreaQuery extends LatLon {
  radius?: number;
}

/** A cached list response, parsed only when it is read. */
interface CachedList<Item> {
  /** The search text, if the list answers a text search. */
  text?: string;
  /** The circle that the list covers completely, if it is not filtered. */
  area?: AreaQuery;
  read: () => CachedResult<Item[]> | undefined;
}

const getRadiusM = (area: AreaQuery) => area.radius ?? DEFAULT_RADIUS_M;

const containsPoint = (area: AreaQuery, point: LatLon) =>
  getDistanceM(area, point) <= getRadiusM(area);

const containsArea = (outer: AreaQuery, inner: AreaQuery) =>
  getDistanceM(outer, inner) + getRadiusM(inner) <= getRadiusM(outer);

const overlapsArea = (first: AreaQuery, second: AreaQuery) =>
  getDistanceM(first, second) < getRadiusM(first) + getRadiusM(second);

function listFacilityResponses(cache: ResponseCache): CachedList<Facility>[] {
  return cache.listRequests('getFacilities').map(request => {
    const {params} = request;
    const isFiltered = params.q !== undefined || params.categories?.length;
    return {
      text: params.q,
      area: isFiltered ? undefined : params,
      read: () => cache.readResult(request),
    };
  });
}

function listPlaceResponses(cache: ResponseCache): CachedList<Place>[] {
  return [
    ...cache.listRequests('searchPlaces').map(request => ({
      text: request.params.q,
      read: () => cache.readResult(request),
    })),
    ...cache.listRequests('getNearbyPlaces').map(request => ({
      area: request.params.types?.length ? undefined : request.params,
      read: () => cache.readResult(request),
    })),
  ];
}

/** Keeps the newest version of each item. The result is as old as its oldest item. */
function mergeResponses<Item extends CatalogueItem>(
  responses: CachedResult<Item[]>[],
): CachedResult<Item[]> | undefined {
  const itemsById = new Map<string, Item>();
  let savedAt: number | undefined;
  for (const response of responses.sort((a, b) => b.savedAt - a.savedAt)) {
    for (const item of response.result.filter(({id}) => !itemsById.has(id))) {
      itemsById.set(item.id, item);
      savedAt = response.savedAt;
    }
  }
  return savedAt === undefined
    ? undefined
    : {result: [...itemsById.values()], savedAt};
}

/** `lists` must be ordered newest first. */
function findInArea<Item extends CatalogueItem>(
  lists: CachedList<Item>[],
  query: AreaQuery,
): CachedResult<Item[]> | undefined {
  const responses: CachedResult<Item[]>[] = [];
  const newerAreas: AreaQuery[] = [];
  // An item that a newer response omits has been removed from the catalogue.
  const isCurrent = (item: Item) =>
    !newerAreas.some(area => containsPoint(area, item));

  for (const {area, read} of lists) {
    const response = area && overlapsArea(area, query) && read();
    if (!response) {
      continue;
    }
    const result = response.result.filter(
      item => containsPoint(query, item) && isCurrent(item),
    );
    responses.push({...response, result});
    if (containsArea(area, query)) {
      // Only a response that covers all of `query` proves that it is empty.
      return mergeResponses(responses) ?? {...response, result};
    }
    newerAreas.push(area);
  }
  return mergeResponses(responses);
}

function findByText<Item extends CatalogueItem>(
  lists: CachedList<Item>[],
  query: string,
): CachedResult<Item[]> | undefined {
  return mergeResponses(
    lists.flatMap(({text, read}) => {
      const response = read();
      if (!response) {
        return [];
      }
      // The server also matches pinyin and synonyms, so its own answer is kept whole.
      return text?.toLowerCase() === query.toLowerCase()
        ? response
        : {...response, result: filterByText(response.result, query)};
    }),
  );
}

function findById<Item extends CatalogueItem>(
  lists: CachedList<Item>[],
  id: string,
): CachedResult<Item>[] {
  return lists.flatMap(({read}) => {
    const response = read();
    const item = response?.result.find(candidate => candidate.id === id);
    return response && item ? {...response, result: item} : [];
  });
}

function getNewest<Result>(
  responses: (CachedResult<Result> | undefined)[],
): CachedResult<Result> | undefined {
  return responses
    .filter(response => response !== undefined)
    .sort((a, b) => b.savedAt - a.savedAt)[0];
}

function updateDistances(places: Place[], centre: LatLon): Place[] {
  return findNearest(places, centre).map(({item, distanceM}) => ({
    ...item,
    distanceM,
  }));
}

type FallbackReaders = {
  [Name in OperationName]?: (
    cache: ResponseCache,
    request: BackendRequest<Name>,
  ) => CachedResult<OperationResult<Name>> | undefined;
};

const FALLBACK_READERS: FallbackReaders = {
  getCity: (cache, request) =>
    cache.readResult(request) ??
    getNewest(cache.listRequests('getCity').map(cache.readResult)),

  getFacilities(cache, {params}) {
    const {q, categories = []} = params;
    const lists = listFacilityResponses(cache);
    const found = q ? findByText(lists, q) : findInArea(lists, params);
    return (
      found && {
        ...found,
        result: findNearest(found.result, params, params.radius)
          .map(({item}) => item)
          .filter(({category}) => passesFilter(categories, category)),
      }
    );
  },

  getNearbyPlaces(cache, {params}) {
    const {types = []} = params;
    const found = findInArea(listPlaceResponses(cache), params);
    return (
      found && {
        ...found,
        result: updateDistances(found.result, params).filter(({serviceType}) =>
          passesFilter(types, serviceType),
        ),
      }
    );
  },

  searchPlaces(cache, {params: {q, lat, lon}}) {
    const found = findByText(listPlaceResponses(cache), q);
    return found && lat !== undefined && lon !== undefined
      ? {...found, result: updateDistances(found.result, {lat, lon})}
      : found;
  },

  getFacility: (cache, request) =>
    getNewest([
      cache.readResult(request),
      ...findById(listFacilityResponses(cache), request.params.id),
    ]),

  getPlace: (cache, request) =>
    getNewest([
      cache.readResult(request),
      ...findById(listPlaceResponses(cache), request.params.id),
    ]),
};

/**
 * Answers `request` from the cache. A moving user rarely repeats a request, so
 * catalogue results are assembled from all cached responses, in either
 * language. Routes and panoramas need the exact request.
 */
export function readFallbackResult<Name extends OperationName>(
  cache: ResponseCache,
  request: BackendRequest<Name>,
): CachedResult<OperationResult<Name>> | undefined {
  const readFallback = FALLBACK_READERS[request.name];
  return readFallback
    ? readFallback(cache, request)
    : cache.readResult(request);
}
