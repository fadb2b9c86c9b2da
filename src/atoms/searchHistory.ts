import {useQueryClient} from '@tanstack/react-query';
import {atom, useSetAtom} from 'jotai';
import {useCallback} from 'react';

import type {SearchedPlace} from '@/models/anchor';
import {
  addSearchEntry,
  createSearchEntry,
  searchEntrySchema,
} from '@/models/searchEntry';

import {lastPlaceAtom} from './anchor';
import {responseCacheAtom} from './services';
import {createStoredList} from './storedAtoms';

/** Newest first. */
export const searchHistoryAtom = createStoredList(
  'search/history',
  searchEntrySchema,
);

export const recordSearchAtom = atom(
  null,
  (get, set, query: string, chosenPlace?: SearchedPlace) => {
    const entry = createSearchEntry(query, chosenPlace);
    set(searchHistoryAtom, addSearchEntry(get(searchHistoryAtom), entry));
  },
);

const clearSearchHistoryAtom = atom(null, (get, set) => {
  const cache = get(responseCacheAtom);
  cache.removeRequests([
    ...cache.listRequests('searchPlaces'),
    ...cache.listRequests('getPlace'),
    ...cache.listRequests('getFacilities').filter(({params}) => params.q),
  ]);
  return set(searchHistoryAtom, []) && set(lastPlaceAtom, null);
});

/** The action also removes cached searches, and returns whether it succeeded. */
export function useClearSearchHistory(): () => boolean {
  const queryClient = useQueryClient();
  const clearSearchHistory = useSetAtom(clearSearchHistoryAtom);

  return useCallback(() => {
    queryClient.removeQueries({
      predicate: query => query.getObserversCount() === 0,
    });
    return clearSearchHistory();
  }, [queryClient, clearSearchHistory]);
}
