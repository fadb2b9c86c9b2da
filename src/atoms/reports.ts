import {atom} from 'jotai';

import {userReportSchema} from '@/models/report';
import {reportDraftSchema} from '@/models/reportDraft';
import {getRouteExclusions} from '@/models/routeExclusions';

import {servicesAtom} from './services';
import {createStoredCollection} from './storedAtoms';

export const {
  recordsAtom: reportsAtom,
  hasUnreadableRecordsAtom: hasUnreadableReportsAtom,
  saveRecordAtom: saveReportAtom,
  removeRecordsAtom: removeReportsAtom,
} = createStoredCollection(
  'reports',
  userReportSchema,
  report => report.updatedAt,
);

export const {
  recordsAtom: draftsAtom,
  hasUnreadableRecordsAtom: hasUnreadableDraftsAtom,
  saveRecordAtom: saveDraftAtom,
  removeRecordsAtom: removeDraftsAtom,
} = createStoredCollection(
  'reportDrafts',
  reportDraftSchema,
  draft => draft.updatedAt,
);

/** The reports with `photoUris` resolved for `Image`. Never store these. */
export const displayableReportsAtom = atom(get => {
  const {photos} = get(servicesAtom);
  return get(reportsAtom).map(report => ({
    ...report,
    photoUris: report.photoUris.map(path => photos.getPhotoUri(path)),
  }));
});

export const routeExclusionsAtom = atom(get =>
  getRouteExclusions(get(reportsAtom)),
);
