import {applyReport} from '@/models/reportOverlay';

import {createTestStore} from '../../../test/support/testStore';
import {
  createDraft,
  createFavorite,
  createProblemReport,
  createReport,
  encodeCollections,
  STATION_LIFT,
} from '../../../test/support/userData';
import {
  commitDeletionAtom,
  deleteReportAtom,
  undoDeletionAtom,
} from '../deletion';
import {favoritesAtom} from '../favorites';
import {draftsAtom, reportsAtom} from '../reports';

const report = createReport({photoUris: ['report.jpg']});
const draft = createDraft({id: report.id, photoUris: ['draft.jpg']});
const favorite = createFavorite(applyReport(report));
const STORED_VALUES = encodeCollections({
  reports: [report],
  reportDrafts: [draft],
  favorites: [favorite],
});

test('removes a report with its draft and its favourite', () => {
  const {store, storage} = createTestStore(STORED_VALUES);

  store.set(deleteReportAtom, report.id);

  expect(storage.getAllKeys()).toEqual([]);
});

test('keeps the favourite of a catalogue facility', () => {
  const problemReport = createProblemReport(STATION_LIFT);
  const {store} = createTestStore(
    encodeCollections({
      reports: [problemReport],
      favorites: [createFavorite(STATION_LIFT)],
    }),
  );

  store.set(deleteReportAtom, problemReport.id);

  expect(store.get(favoritesAtom)).toHaveLength(1);
});

test('deletes the photos of the report and of its draft on commit', async () => {
  const {store, photos} = createTestStore(STORED_VALUES);
  const deletion = store.set(deleteReportAtom, report.id);

  await store.set(commitDeletionAtom, deletion);

  expect(photos.deletePhoto.mock.calls).toEqual([
    ['report.jpg'],
    ['draft.jpg'],
  ]);
});

test('stores every record again on undo', () => {
  const {store, restartStore} = createTestStore(STORED_VALUES);
  const deletion = store.set(deleteReportAtom, report.id);

  store.set(undoDeletionAtom, deletion);

  const restartedStore = restartStore();
  expect(restartedStore.get(reportsAtom)).toEqual([report]);
  expect(restartedStore.get(draftsAtom)).toEqual([draft]);
  expect(restartedStore.get(favoritesAtom)).toEqual([favorite]);
});
