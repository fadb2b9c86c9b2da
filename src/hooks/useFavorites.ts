import {atom, useAtomValue} from 'jotai';

import {favoritesAtom} from '@/atoms/favorites';
import {displayableReportsAtom} from '@/atoms/reports';
import type {Favorite} from '@/models/favorite';
import {getReportedFacility} from '@/models/reportOverlay';

const displayableFavoritesAtom = atom(get => {
  const reports = get(displayableReportsAtom);
  return get(favoritesAtom).map(favorite => {
    if (favorite.kind === 'place') {
      return favorite;
    }
    const snapshot = getReportedFacility(favorite.snapshot, reports);
    const {name: label, lat, lon} = snapshot;
    return {...favorite, label, lat, lon, snapshot};
  });
});

/** Returns the favourites, newest first, with the user's reports applied. */
export function useFavorites(): Favorite[] {
  return useAtomValue(displayableFavoritesAtom);
}
