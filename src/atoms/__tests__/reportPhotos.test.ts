import {createTestStore} from '../../../test/support/testStore';
import {
  createDraft,
  createReport,
  encodeCollections,
} from '../../../test/support/userData';
import {
  deleteOrphanedPhotosAtom,
  deleteUnusedPhotosAtom,
} from '../reportPhotos';

test('deletes only the photos that no report or draft refers to', async () => {
  const {store, photos} = createTestStore(
    encodeCollections({
      reports: [createReport({photoUris: ['report.jpg'], state: 'withdrawn'})],
      reportDrafts: [createDraft({photoUris: ['draft.jpg']})],
    }),
  );
  photos.listPhotoPaths.mockResolvedValue([
    'report.jpg',
    'draft.jpg',
    'orphan.jpg',
  ]);

  await store.set(deleteOrphanedPhotosAtom);

  expect(photos.deletePhoto.mock.calls).toEqual([['orphan.jpg']]);
});

test.each(['reports/1', 'reportDrafts/1', 'unreadable/reports/1/2'])(
  'deletes no orphan while %s is unreadable',
  async key => {
    const {store, photos} = createTestStore({[key]: '{"version":1,"da'});
    photos.listPhotoPaths.mockResolvedValue(['orphan.jpg']);

    await store.set(deleteOrphanedPhotosAtom);

    expect(photos.deletePhoto).not.toHaveBeenCalled();
  },
);

test('keeps a photo that an unreadable record refers to', async () => {
  const {store, photos} = createTestStore({
    'reports/1': '{"version":2,"data":{"images":["shared.jpg"]}}',
  });

  await store.set(deleteUnusedPhotosAtom, ['shared.jpg']);

  expect(photos.deletePhoto).not.toHaveBeenCalled();
});

test('deletes the other photos after one deletion fails', async () => {
  const {store, photos} = createTestStore();
  photos.deletePhoto.mockRejectedValueOnce(new Error('I/O error'));

  await store.set(deleteUnusedPhotosAtom, ['first.jpg', 'second.jpg']);

  expect(photos.deletePhoto).toHaveBeenLastCalledWith('second.jpg');
});
