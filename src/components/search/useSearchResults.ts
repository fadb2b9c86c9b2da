import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {filterCategoriesAtom} from '@/atoms/settings';
import type {QueryStatus} from '@/components/QueryStatusBanner';
import {useApplyReports} from '@/hooks/useApplyReports';
import {type BackendQuery, useBackendQuery} from '@/hooks/useBackendQuery';
import {useCity} from '@/hooks/useCity';
import {useFavorites} from '@/hooks/useFavorites';
import {useLastDefined} from '@/hooks/useLastDefined';
import type {Anchor} from '@/models/anchor';
import {getLoadState} from '@/models/areaResults';
import type {Match} from '@/models/distance';
import {mergeSearchResults, splitBestMatches} from '@/models/searchResults';

export interface SearchAnswer {
  /** The search text that the matches answer. */
  query: string;
  anchor: Anchor;
  bestMatches: Match[];
  /** Empty only if there are no matches at all. */
  otherMatches: Match[];
  savedAt: number | undefined;
}

function getOldestSavedAt(queries: BackendQuery<unknown>[]) {
  const timestamps = queries.flatMap(({savedAt}) => savedAt ?? []);
  return timestamps.length > 0 ? Math.min(...timestamps) : undefined;
}

/**
 * Searches places and facilities together. `answer` changes only when both
 * requests have settled, and a failure that finds nothing keeps the last one.
 */
export function useSearchResults(query: string, anchor: Anchor | undefined) {
  const applyReports = useApplyReports();
  const favorites = useFavorites();
  const categories = useAtomValue(filterCategoriesAtom);
  const cityQuery = useCity();
  const params = anchor && {q: query, lat: anchor.lat, lon: anchor.lon};
  const placesQuery = useBackendQuery('searchPlaces', params);
  const facilitiesQuery = useBackendQuery(
    'getFacilities',
    params && categories.length > 0 ? {...params, categories} : params,
  );

  const queries = anchor ? [placesQuery, facilitiesQuery] : [cityQuery];
  const isLoading = queries.map(getLoadState).includes('loading');
  const error = queries.find(candidate => candidate.error)?.error ?? null;
  const hasFailed = error !== null;
  const savedAt = getOldestSavedAt(queries);

  const currentAnswer = useMemo((): SearchAnswer | undefined => {
    if (!anchor || isLoading) {
      return undefined;
    }
    const matches = mergeSearchResults({
      query,
      anchor,
      categories,
      serverItems: [
        ...(placesQuery.data ?? []),
        ...(facilitiesQuery.data ?? []),
      ],
      localItems: hasFailed ? favorites.map(({snapshot}) => snapshot) : [],
      applyReports,
    });
    return hasFailed && matches.length === 0
      ? undefined
      : {query, anchor, savedAt, ...splitBestMatches(matches, query)};
  }, [
    query,
    anchor,
    categories,
    placesQuery.data,
    facilitiesQuery.data,
    favorites,
    applyReports,
    isLoading,
    hasFailed,
    savedAt,
  ]);
  const answer = useLastDefined(currentAnswer);

  const status: QueryStatus = {
    error,
    savedAt: answer?.otherMatches.length ? answer.savedAt : undefined,
    isSlow: queries.some(({isSlow}) => isSlow),
    retry: () => queries.forEach(({retry}) => retry()),
  };
  return {answer, status};
}
