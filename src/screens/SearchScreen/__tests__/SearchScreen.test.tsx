import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  chooseSearchResult,
  getRowNames,
  searchText,
  typeSearchText,
} from '../../../../test/support/browsing';
import {createMemoryStorage} from '../../../../test/support/fakeServices';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {
  CENTRAL_STATION,
  createFavorite,
  createReport,
  encodeCollections,
} from '../../../../test/support/userData';

function readHistory(storage) {
  const text = storage.getString('search/history');
  return text ? JSON.parse(text).data : [];
}

async function submitSearch() {
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceTime(10);
}

describe('results', () => {
  test('list places, facilities and reports together by distance', async () => {
    const reports = [
      createReport({name: 'Station ramp'}),
      createReport({name: 'Library ramp'}),
    ];
    await renderApp({
      storage: createMemoryStorage(encodeCollections({reports})),
    });

    await searchText('station');

    expect(getRowNames()).toEqual([
      'Central Station',
      'Station lift',
      'Station ramp',
      'Station toilet',
    ]);
  });

  test('read as one sentence each', async () => {
    await renderApp();

    await searchText('City Museum');

    expect(
      screen.getByRole('button', {
        name: 'City Museum, 266 metres, Accessible entrance: Limited, Accessible toilet: No, Accessible parking: Unknown, Culture',
      }),
    ).toBeOnTheScreen();
  });

  test('are announced', async () => {
    const {screenReader} = await renderApp();

    await searchText('museum');

    expect(screenReader.announce).toHaveBeenLastCalledWith(
      '2 results for “museum”, nearest to the city centre first',
    );
  });

  test('apply the category filter to facilities only', async () => {
    await renderApp();
    await pressControl('checkbox', 'Lift');

    await searchText('station');

    expect(getRowNames()).toEqual(['Central Station', 'Station lift']);
  });

  test('say what to do when there are none', async () => {
    await renderApp();

    await searchText('zoo');

    expect(
      screen.getByText(
        'No accessible facilities found here. Widen the range or report one.',
      ),
    ).toBeOnTheScreen();
  });

  test('include favourites without a connection', async () => {
    const backendOptions = {};
    const favorites = [createFavorite(CENTRAL_STATION)];
    await renderApp({
      backend: createFixedBackend(backendOptions),
      storage: createMemoryStorage(encodeCollections({favorites})),
    });
    backendOptions.failure = 'connection';

    await searchText('central');

    expect(getRowNames()).toEqual(['Central Station']);
  });
});

describe('the field', () => {
  test("never rewrites an input method's text", async () => {
    await renderApp();

    await searchText('ren\u2006min ');

    expect(screen.getByRole('searchbox').props.value).toBe('ren\u2006min ');
  });

  test.each([
    ['spaces', '   '],
    ['more than 100 characters', 'x'.repeat(101)],
  ])('neither sends nor records %s', async (_name, text) => {
    const {backend, storage} = await renderApp();
    const searchPlaces = jest.spyOn(backend, 'searchPlaces');

    await searchText(text);
    await submitSearch();

    expect(searchPlaces).not.toHaveBeenCalled();
    expect(readHistory(storage)).toEqual([]);
  });
});

describe('dictation', () => {
  test('searches for the recognised text', async () => {
    const {dictation} = await renderApp();
    dictation.recognizeSpeech.mockResolvedValue({
      status: 'recognized',
      text: 'Old Market',
    });

    await pressControl('button', 'Search by voice');
    await advanceTime(10);

    expect(getRowNames()).toEqual(['Old Market']);
  });

  test('explains a failure', async () => {
    const {dictation} = await renderApp();
    dictation.recognizeSpeech.mockResolvedValue({
      status: 'failed',
      reason: 'permission',
    });

    await pressControl('button', 'Search by voice');

    expect(await screen.findByText(/needs the microphone/)).toBeOnTheScreen();
  });

  test('stops when the user leaves', async () => {
    const {dictation} = await renderApp();
    dictation.recognizeSpeech.mockReturnValue(new Promise(() => {}));
    await pressControl('button', 'Search by voice');

    await pressControl('button', 'Back');

    expect(dictation.recognizeSpeech.mock.lastCall[0].signal.aborted).toBe(
      true,
    );
  });
});

describe('the history', () => {
  test('records a submitted query, and no keystroke', async () => {
    const {storage} = await renderApp();
    await searchText('mus');
    await typeSearchText(' museum ');

    await submitSearch();

    expect(readHistory(storage)).toMatchObject([
      {query: 'museum', chosenPlaceId: null, lat: null, lon: null},
    ]);
  });

  test('records a chosen place', async () => {
    const {storage} = await renderApp();

    await chooseSearchResult('Central Station');

    expect(readHistory(storage)).toMatchObject([
      {
        query: 'Central Station',
        chosenPlaceId: 'station',
        lat: 22.1,
        lon: 113.6,
      },
    ]);
  });

  test('reopens a chosen place', async () => {
    await renderApp();
    await chooseSearchResult('Central Station');
    await pressControl('button', 'Close this place');
    await searchText('');

    await pressControl('button', 'Central Station');

    expect(
      await screen.findByText('Transport · 1 Station Road'),
    ).toBeOnTheScreen();
  });

  test('is cleared together with the cached searches', async () => {
    const {storage, cacheStorage} = await renderApp();
    await searchText('clinic');
    await submitSearch();
    await pressControl('button', 'Clear the search text');

    await pressControl('button', 'Clear recent searches');
    await pressControl('button', 'Clear searches');

    expect(readHistory(storage)).toEqual([]);
    expect(cacheStorage.getAllKeys().join()).not.toContain('clinic');
  });
});
