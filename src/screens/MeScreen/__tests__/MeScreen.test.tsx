import {act, fireEvent, screen} from '@testing-library/react-native';

import {createSearchEntry} from '@/models/searchEntry';
import {createResponseCache} from '@/storage/responseCache';

import {
  createFakeLocation,
  createMemoryStorage,
} from '../../../../test/support/fakeServices';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {
  CENTRAL_STATION,
  createFavorite,
  createReport,
  encodeCollections,
  encodeStoredValue,
  readCollection,
} from '../../../../test/support/userData';

async function renderMe(overrides = {}) {
  const services = await renderApp(overrides);
  await pressControl('tab', 'Me');
  return services;
}

test('changes the language at once', async () => {
  await renderMe();

  await pressControl('radio', '中文');

  expect(screen.getByRole('tab', {name: '我的'})).toBeSelected();
});

test('enlarges the text at once', async () => {
  await renderMe();

  await fireEvent(screen.getByLabelText('Large text'), 'valueChange', true);

  expect(screen.getByText('Language')).toHaveStyle({fontSize: 20});
});

test('keeps the default mode across a restart', async () => {
  const {storage} = await renderMe();
  await pressControl('radio', 'Driving');
  screen.unmount();

  await renderMe({storage});

  expect(screen.getByRole('radio', {name: 'Driving'})).toBeChecked();
});

describe('voice rate', () => {
  test('plays a sample at the new rate', async () => {
    const {speech} = await renderMe();

    await pressControl('button', 'Voice rate: increase');

    expect(speech.speak).toHaveBeenCalledWith(expect.stringContaining('1.25'), {
      language: 'en',
      rate: 1.25,
    });
  });

  test.each([
    [0.5, 'decrease'],
    [2, 'increase'],
  ])('at %d cannot %s', async (rate, direction) => {
    await renderMe({
      storage: createMemoryStorage({
        'settings/voiceRate': encodeStoredValue(rate),
      }),
    });

    expect(
      screen.getByRole('button', {name: `Voice rate: ${direction}`}),
    ).toBeDisabled();
  });

  test('says when the sample cannot be spoken', async () => {
    const {speech} = await renderMe();
    speech.speak.mockRejectedValue(new Error('no_engine'));

    await pressControl('button', 'Play a sample');

    expect(screen.getByText(/Speech is not available/)).toBeOnTheScreen();
  });
});

describe('location permission', () => {
  test('opens the system settings when blocked', async () => {
    const {location} = await renderMe({
      location: createFakeLocation('blocked'),
    });

    await pressControl('button', /^Location permission, Blocked/);

    expect(location.openSettings).toHaveBeenCalled();
  });

  test('shows the system prompt when denied', async () => {
    const {location} = await renderMe({location: createFakeLocation('denied')});
    location.requestPermission.mockClear();

    await pressControl('button', /^Location permission, Not allowed/);

    expect(location.requestPermission).toHaveBeenCalled();
  });

  test('follows a change in the system settings', async () => {
    const {location} = await renderMe({
      location: createFakeLocation('blocked'),
    });

    await act(async () => location.setPermission('granted'));

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

describe('clearing', () => {
  test('removes the search history', async () => {
    await renderMe({
      storage: createMemoryStorage({
        'search/history': encodeStoredValue([createSearchEntry('station')]),
      }),
    });

    await pressControl('button', 'Clear search history, 1 recent search');
    await pressControl('button', 'Clear');

    expect(screen.getByText('No recent searches')).toBeOnTheScreen();
  });

  test('removes cached searches with the history', async () => {
    const cacheStorage = createMemoryStorage();
    const request = {
      name: 'searchPlaces',
      params: {q: 'station'},
      language: 'en',
    };
    createResponseCache(cacheStorage).writeResult(request, [CENTRAL_STATION]);
    await renderMe({cacheStorage});

    await pressControl('button', /^Clear search history/);
    await pressControl('button', 'Clear');

    expect(
      createResponseCache(cacheStorage).readResult(request),
    ).toBeUndefined();
  });

  test('removes the favourites but not the reports', async () => {
    const storage = createMemoryStorage(
      encodeCollections({
        favorites: [createFavorite(CENTRAL_STATION)],
        reports: [createReport()],
      }),
    );
    await renderMe({storage});

    await pressControl('button', /^Clear favourites/);
    await pressControl('button', 'Clear');

    expect(readCollection(storage, 'favorites')).toEqual([]);
    expect(readCollection(storage, 'reports')).toHaveLength(1);
  });
});
