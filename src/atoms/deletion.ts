import {atom} from 'jotai';

import type {Favorite} from '@/models/favorite';
import type {UserReport} from '@/models/report';
import type {ReportDraft} from '@/models/reportDraft';

import {
  favoritesAtom,
  removeFavoritesAtom,
  saveFavoriteAtom,
} from './favorites';
import {deleteUnusedPhotosAtom} from './reportPhotos';
import {
  draftsAtom,
  removeDraftsAtom,
  removeReportsAtom,
  reportsAtom,
  saveDraftAtom,
  saveReportAtom,
} from './reports';

/** The records that one user action removed. Their photos remain until commit. */
export interface Deletion {
  report?: UserReport;
  draft?: ReportDraft;
  favorite?: Favorite;
}

/** Returns null if the removal failed. */
export const deleteFavoriteAtom = atom(
  null,
  (get, set, favoriteId: string): Deletion | null => {
    const favorite = get(favoritesAtom).find(({id}) => id === favoriteId);
    return set(removeFavoritesAtom, [favoriteId]) ? {favorite} : null;
  },
);

/**
 * Removes a report, its draft, and the favourite of the facility that it added.
 * Returns null if the removal failed.
 */
export const deleteReportAtom = atom(
  null,
  (get, set, reportId: string): Deletion | null => {
    const report = get(reportsAtom).find(({id}) => id === reportId);
    const draft = get(draftsAtom).find(({id}) => id === reportId);
    const favorite = get(favoritesAtom).find(({refId}) => refId === reportId);
    const isRemoved =
      set(removeFavoritesAtom, favorite ? [favorite.id] : []) &&
      set(removeDraftsAtom, [reportId]) &&
      set(removeReportsAtom, [reportId]);
    return isRemoved ? {report, draft, favorite} : null;
  },
);

/** Returns whether every record of the deletion was stored again. */
export const undoDeletionAtom = atom(
  null,
  (_get, set, {report, draft, favorite}: Deletion) =>
    (!report || set(saveReportAtom, report)) &&
    (!draft || set(saveDraftAtom, draft)) &&
    (!favorite || set(saveFavoriteAtom, favorite)),
);

/** Deletes the photos of a deletion that can no longer be undone. */
export const commitDeletionAtom = atom(
  null,
  (_get, set, {report, draft}: Deletion) =>
    set(deleteUnusedPhotosAtom, [
      ...(report?.photoUris ?? []),
      ...(draft?.values.photoUris ?? []),
    ]),
);
