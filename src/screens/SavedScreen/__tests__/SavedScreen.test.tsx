import {screen} from '@testing-library/react-native';

import {createMemoryStorage} from '../../../../test/support/fakeServices';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {failWrites} from '../../../../test/support/testStore';
import {
  CENTRAL_STATION,
  createDraft,
  createFavorite,
  createProblemReport,
  createReport,
  encodeCollections,
  readCollection,
  STATION_LIFT,
} from '../../../../test/support/userData';

async function renderSaved(collections, overrides = {}) {
  const storage = createMemoryStorage(encodeCollections(collections));
  const services = await renderApp({storage, ...overrides});
  await pressControl('tab', 'Saved');
  return services;
}

const findRow = name => screen.findByRole('button', {name});

describe('favourites', () => {
  test('explains the star when there are none', async () => {
    await renderSaved({});

    expect(screen.getByText(/Tap the star/)).toBeOnTheScreen();
  });

  test.each([STATION_LIFT, CENTRAL_STATION])(
    'opens $name with no connection and no cache',
    async item => {
      await renderSaved(
        {favorites: [createFavorite(item)]},
        {backend: createFixedBackend({failure: 'connection'})},
      );

      await pressControl('button', new RegExp(`^${item.name}`));

      expect(screen.getByRole('button', {name: 'Navigate'})).toBeOnTheScreen();
      expect(screen.getByText(item.address, {exact: false})).toBeOnTheScreen();
    },
  );

  test('updates an outdated snapshot from the server', async () => {
    const favorite = createFavorite({...STATION_LIFT, status: 'unknown'});
    const {storage} = await renderSaved({favorites: [favorite]});

    await findRow(/^Station lift, Open/);

    expect(readCollection(storage, 'favorites')).toEqual([
      {...favorite, snapshot: STATION_LIFT},
    ]);
  });

  test("shows the user's report of a favourite", async () => {
    await renderSaved({
      favorites: [createFavorite(STATION_LIFT)],
      reports: [createProblemReport(STATION_LIFT)],
    });

    expect(
      await findRow(/^Station lift, Closed, User reported/),
    ).toBeOnTheScreen();
  });

  test('deletes one with its button', async () => {
    await renderSaved({favorites: [createFavorite(STATION_LIFT)]});

    await pressControl('button', 'Delete Station lift');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('restores one on undo', async () => {
    const favorite = createFavorite(STATION_LIFT);
    const {storage} = await renderSaved({favorites: [favorite]});
    await pressControl('button', 'Delete Station lift');

    await pressControl('button', 'Undo');

    expect(readCollection(storage, 'favorites')).toEqual([favorite]);
  });
});

describe('My Reports', () => {
  test('gives the state of each report', async () => {
    await renderSaved({
      reports: [
        createReport(),
        createReport({name: 'Old ramp', state: 'withdrawn'}),
      ],
      reportDrafts: [createDraft({name: ''})],
    });

    expect(await findRow(/^Library ramp, Saved/)).toBeOnTheScreen();
    expect(await findRow(/^Old ramp, Withdrawn/)).toBeOnTheScreen();
    expect(await findRow(/^Unnamed report, Draft/)).toBeOnTheScreen();
  });

  test('lists a report and its unsaved edit as one row', async () => {
    const report = createReport();
    await renderSaved({
      reports: [report],
      reportDrafts: [createDraft({id: report.id})],
    });

    expect(
      await findRow(/^Library ramp, Saved, Unsaved changes/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'My Reports (1)'})).toBeSelected();
  });

  test('shares only the saved reports', async () => {
    const report = createReport();
    const {sharing} = await renderSaved({
      reports: [report, createReport({state: 'withdrawn'})],
      reportDrafts: [createDraft()],
    });

    await pressControl('button', 'Share reports');

    const {features} = JSON.parse(sharing.shareText.mock.lastCall[0].message);
    expect(features).toMatchObject([{properties: {id: report.id}}]);
  });

  test('flags a report that lies outside the loaded city', async () => {
    await renderSaved({reports: [createReport({lat: 0, lon: 0})]});

    await pressControl('button', /^Library ramp, Saved, Outside the city/);

    expect(screen.getByText(/Edit its position/)).toBeOnTheScreen();
  });

  test('does not share a report that lies outside the loaded city', async () => {
    const report = createReport();
    const {sharing} = await renderSaved({
      reports: [report, createReport({lat: 0, lon: 0})],
    });
    await findRow(/Outside the city/);

    await pressControl('button', 'Share reports');

    const {features} = JSON.parse(sharing.shareText.mock.lastCall[0].message);
    expect(features).toMatchObject([{properties: {id: report.id}}]);
  });

  test('undoes several deletions in turn', async () => {
    const reports = [createReport(), createReport({name: 'Old ramp'})];
    const {storage} = await renderSaved({reports});
    await pressControl('button', 'Delete Old ramp');
    await pressControl('button', 'Delete Library ramp');

    await pressControl('button', 'Undo');
    await pressControl('button', 'Undo');

    expect(readCollection(storage, 'reports')).toEqual(reports);
  });

  test('says when a report could not be read', async () => {
    await renderSaved({reports: [createReport(), {id: 'damaged'}]});

    expect(
      screen.getByText('Some reports could not be read'),
    ).toBeOnTheScreen();
  });

  test('says when sharing fails', async () => {
    const {sharing, screenReader} = await renderSaved({
      reports: [createReport()],
    });
    sharing.shareText.mockRejectedValue(new Error('No activity found'));

    await pressControl('button', 'Share reports');

    expect(screenReader.announce).toHaveBeenLastCalledWith(
      'Could not share your reports. Try again.',
    );
  });
});

describe('the photo of a deleted report', () => {
  async function deleteReport() {
    const report = createReport({photoUris: ['ramp.jpg']});
    const services = await renderSaved({reports: [report]});
    await pressControl('button', 'Delete Library ramp');
    return services;
  }

  test('is kept on undo', async () => {
    const {photos} = await deleteReport();

    await pressControl('button', 'Undo');

    expect(await findRow(/^Library ramp/)).toBeOnTheScreen();
    expect(photos.deletePhoto).not.toHaveBeenCalled();
  });

  test('is kept after a failed undo, which can be retried', async () => {
    const {photos, storage} = await deleteReport();
    failWrites(storage);

    await pressControl('button', 'Undo');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
    expect(photos.deletePhoto).not.toHaveBeenCalled();
  });

  test.each([
    ['dismissing the undo', 'button', 'Close'],
    ['leaving the screen', 'tab', 'Me'],
  ])('is deleted on %s', async (_, role, name) => {
    const {photos} = await deleteReport();

    await pressControl(role, name);

    expect(photos.deletePhoto).toHaveBeenCalledWith('ramp.jpg');
  });
});
