import isEqual from 'fast-deep-equal';
import {atom} from 'jotai';
import {v4 as createUuid} from 'uuid';

import {
  type FavoriteItem,
  favoriteSchema,
  findFavorite,
  getFavoriteContent,
} from '@/models/favorite';

import {reportsAtom} from './reports';
import {createStoredCollection} from './storedAtoms';

export const {
  recordsAtom: favoritesAtom,
  saveRecordAtom: saveFavoriteAtom,
  removeRecordsAtom: removeFavoritesAtom,
} = createStoredCollection(
  'favorites',
  favoriteSchema,
  favorite => favorite.createdAt,
);

export const addFavoriteAtom = atom(null, (get, set, item: FavoriteItem) =>
  set(saveFavoriteAtom, {
    id: createUuid(),
    createdAt: new Date().toISOString(),
    ...getFavoriteContent(item, get(reportsAtom)),
  }),
);

/** Updates the snapshot of `item`, if it is a favourite and has changed. */
export const refreshFavoriteAtom = atom(
  null,
  (get, set, item: FavoriteItem) => {
    const favorite = findFavorite(get(favoritesAtom), item);
    if (!favorite) {
      return;
    }
    const refreshedFavorite = {
      ...favorite,
      ...getFavoriteContent(item, get(reportsAtom)),
    };
    if (!isEqual(refreshedFavorite, favorite)) {
      set(saveFavoriteAtom, refreshedFavorite);
    }
  },
);
