import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../../test/support/interactions';
import {createReport, readCollection} from '../../../../test/support/userData';
import {
  fillRequiredFields,
  renderNewReport,
  renderReportEdit,
} from './formActions';

const MAX_SIZE_BYTES = 5 * 1024 * 1024;

async function choosePhotos(photos, sizesBytes) {
  photos.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    photos: sizesBytes.map((sizeBytes, index) => ({
      uri: `${index}.jpg`,
      sizeBytes,
    })),
  });
  await pressControl('button', 'Choose photo');
}

const countThumbnails = () => screen.queryAllByLabelText(/^Photo \d/).length;

test('stores the relative path of a photo', async () => {
  const {photos, storage} = await renderNewReport();
  await fillRequiredFields();
  await choosePhotos(photos, [100]);

  await pressControl('button', 'Save report');

  expect(readCollection(storage, 'reports')).toMatchObject([
    {photoUris: ['photos/0.jpg']},
  ]);
});

test('refuses only the photo that is over 5 MB', async () => {
  const {photos} = await renderNewReport();

  await choosePhotos(photos, [MAX_SIZE_BYTES + 1, MAX_SIZE_BYTES]);

  expect(screen.getByText(/over 5 MB was not added/)).toBeOnTheScreen();
  expect(countThumbnails()).toBe(1);
});

test('refuses a fourth photo from a picker that ignores the limit', async () => {
  const {photos} = await renderNewReport();

  await choosePhotos(photos, [100, 100, 100, 100]);

  expect(screen.getByText(/A report can have 3 photos/)).toBeOnTheScreen();
  expect(countThumbnails()).toBe(3);
});

test('does not open the picker for a fourth photo', async () => {
  const {photos} = await renderNewReport();
  await choosePhotos(photos, [100, 100, 100]);

  await pressControl('button', 'Take photo');

  expect(screen.getByText(/A report can have 3 photos/)).toBeOnTheScreen();
  expect(photos.pickPhotos).toHaveBeenCalledTimes(1);
});

test('explains a refused camera permission', async () => {
  const {photos} = await renderNewReport();
  photos.pickPhotos.mockResolvedValue({status: 'failed', reason: 'permission'});

  await pressControl('button', 'Take photo');

  expect(screen.getByText(/Allow Evenway to use the camera/)).toBeOnTheScreen();
});

test('says when a photo cannot be copied', async () => {
  const {photos} = await renderNewReport();
  photos.storePhoto.mockRejectedValue(new Error('No space left on device'));

  await choosePhotos(photos, [100]);

  expect(screen.getByText(/A photo could not be saved/)).toBeOnTheScreen();
});

test('deletes the photos of a discarded draft', async () => {
  const {photos} = await renderNewReport();
  await choosePhotos(photos, [100]);

  await pressControl('button', 'Discard draft');
  await pressControl('button', 'Discard');

  expect(photos.deletePhoto.mock.calls).toEqual([['photos/0.jpg']]);
});

describe('a photo removed in an edit', () => {
  const report = createReport({photoUris: ['first.jpg', 'second.jpg']});

  test('is kept while the edit is unsaved', async () => {
    const {photos} = await renderReportEdit(report);
    await pressControl('button', 'Remove photo 1');

    await pressControl('button', 'Back');

    expect(photos.deletePhoto).not.toHaveBeenCalled();
  });

  test('is deleted when the edit is saved', async () => {
    const {photos} = await renderReportEdit(report);
    await pressControl('button', 'Remove photo 1');

    await pressControl('button', 'Save report');

    expect(photos.deletePhoto.mock.calls).toEqual([['first.jpg']]);
  });
});
