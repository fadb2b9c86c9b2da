import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {favoritesAtom, refreshFavoriteAtom} from '@/atoms/favorites';
import {type FavoriteItem, findFavorite} from '@/models/favorite';

import {useBackendQuery} from './useBackendQuery';

/** If `item` is a favourite, updates its stored snapshot from the server. */
export function useFavoriteRefresh(item: FavoriteItem): void {
  const favorite = findFavorite(useAtomValue(favoritesAtom), item);
  const refreshFavorite = useSetAtom(refreshFavoriteAtom);
  const isInCatalogue =
    favorite?.kind === 'place' || favorite?.snapshot.source === 'catalogue';
  const {data, error} = useBackendQuery(
    favorite?.kind === 'place' ? 'getPlace' : 'getFacility',
    isInCatalogue ? {id: favorite.refId} : undefined,
  );

  useEffect(() => {
    // After an error, `data` is a cached result, which may predate the snapshot.
    if (data && !error) {
      refreshFavorite(data);
    }
  }, [data, error, refreshFavorite]);
}
