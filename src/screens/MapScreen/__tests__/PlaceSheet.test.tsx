import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {
  advanceTime,
  chooseSearchResult,
  getMapProps,
  getMarkerTitles,
  moveMap,
} from '../../../../test/support/browsing';
import {createMemoryStorage} from '../../../../test/support/fakeServices';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {
  createProblemReport,
  encodeCollections,
  STATION_LIFT,
} from '../../../../test/support/userData';

const queryTitle = () =>
  screen.queryByRole('heading', {name: 'Central Station'});

const getFocusedProps = screenReader =>
  screenReader.moveFocus.mock.lastCall[0].props;

async function openSheet(overrides?) {
  const services = await renderApp(overrides);
  await chooseSearchResult('Central Station');
  return services;
}

async function restartApp({storage, cacheStorage}, backendOptions) {
  screen.unmount();
  await renderApp({
    storage,
    cacheStorage,
    backend: createFixedBackend(backendOptions),
  });
  await advanceTime(10);
}

test('shows the name and the address', async () => {
  await openSheet();

  expect(queryTitle()).toBeOnTheScreen();
  expect(screen.getByText('Transport · 1 Station Road')).toBeOnTheScreen();
});

test('starts a new place at the default radius', async () => {
  await renderApp();
  await pressControl('radio', '2 km');

  await chooseSearchResult('Central Station');

  expect(getMapProps().ring.radiusM).toBe(500);
});

test('filters the pins by a pressed count', async () => {
  await openSheet();
  await moveMap();

  await pressControl('checkbox', '2 lifts, Nearest 22 metres');

  expect(getMarkerTitles()).toEqual([
    'Central Station',
    'Footbridge lift',
    'Station lift',
  ]);
});

test('never gives a closed facility as the nearest', async () => {
  const reports = [createProblemReport(STATION_LIFT)];

  await openSheet({storage: createMemoryStorage(encodeCollections({reports}))});

  expect(
    screen.getByRole('checkbox', {name: '2 lifts, None in service'}),
  ).toBeOnTheScreen();
});

test('takes the focus', async () => {
  const {screenReader} = await openSheet();

  await advanceTime(500);

  expect(getFocusedProps(screenReader).children).toBe('Central Station');
});

test('returns the focus to the search field', async () => {
  const {screenReader} = await openSheet();

  await pressControl('button', 'Close this place');

  expect(getFocusedProps(screenReader).accessibilityLabel).toBe(
    'Search places and facilities',
  );
});

test("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(queryTitle()).toBeNull();
});

test('reopens on a launch without a connection', async () => {
  await restartApp(await openSheet(), {failure: 'connection'});

  expect(queryTitle()).toBeOnTheScreen();
});

test('stays closed on a launch with a connection', async () => {
  await restartApp(await openSheet(), {});

  expect(queryTitle()).toBeNull();
});
