import {screen} from '@testing-library/react-native';

import {createMemoryStorage} from '../../../../test/support/fakeServices';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {
  createProblemReport,
  encodeCollections,
  readCollection,
  STATION_LIFT,
} from '../../../../test/support/userData';

const report = createProblemReport(STATION_LIFT, {photoUris: ['lift.jpg']});

async function renderDetailOffline() {
  const services = await renderApp({
    storage: createMemoryStorage(encodeCollections({reports: [report]})),
    backend: createFixedBackend({failure: 'connection'}),
  });
  await pressControl('tab', 'Saved');
  await pressControl('button', /^Station lift/);
  return services;
}

test("withdrawing shows the catalogue's facility again", async () => {
  await renderDetailOffline();

  await pressControl('button', 'Withdraw report');

  expect(screen.getByText('Catalogue')).toBeOnTheScreen();
  expect(screen.queryByText('Closed')).toBeNull();
});

test('restoring leaves the report as it was', async () => {
  const {storage} = await renderDetailOffline();
  await pressControl('button', 'Withdraw report');

  await pressControl('button', 'Restore report');

  expect(readCollection(storage, 'reports')).toEqual([report]);
});

test("deleting a problem report stays on the catalogue's facility", async () => {
  await renderDetailOffline();

  await pressControl('button', 'Delete report');
  await pressControl('button', 'Delete permanently');

  expect(screen.getByText('Catalogue')).toBeOnTheScreen();
  expect(screen.queryByText('Your report')).toBeNull();
});

test('starring a reported facility stores no copy of the report', async () => {
  const {storage} = await renderDetailOffline();

  await pressControl('button', 'Save');

  expect(readCollection(storage, 'favorites')).toMatchObject([
    {kind: 'facility', refId: STATION_LIFT.id, snapshot: STATION_LIFT},
  ]);
});
