import fixture from '../../../test/fixtures/storage-v1.json';
import {
  createFakeLocation,
  createMemoryStorage,
} from '../../../test/support/fakeServices';
import {pressControl} from '../../../test/support/interactions';
import {renderApp} from '../../../test/support/renderApp';
import {createTestStore} from '../../../test/support/testStore';
import {encodeStoredValue} from '../../../test/support/userData';
import {lastPlaceAtom} from '../anchor';
import {favoritesAtom} from '../favorites';
import {draftsAtom, reportsAtom} from '../reports';
import {searchHistoryAtom} from '../searchHistory';
import * as settings from '../settings';
import {storedTripAtom} from '../trip';

// The fixture is what version 1 left on users' phones. If a test here fails,
// add a migration; never change a value in the fixture.
const STORED_VALUES = Object.fromEntries(
  Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
);

test.each([
  ['settings/voiceRate', settings.voiceRateAtom],
  ['settings/defaultMode', settings.defaultModeAtom],
  ['settings/largeText', settings.largeTextAtom],
  ['settings/language', settings.languageAtom],
  ['settings/filterCategories', settings.filterCategoriesAtom],
  ['settings/wheelchairLimits', settings.wheelchairLimitsAtom],
  ['search/history', searchHistoryAtom],
  ['search/lastPlace', lastPlaceAtom],
  ['trip', storedTripAtom],
])('reads version 1 of %s', (key, storedAtom) => {
  const {store} = createTestStore(STORED_VALUES);

  expect(store.get(storedAtom)).toEqual(fixture[key].data);
});

test.each([
  ['reports', reportsAtom],
  ['reportDrafts', draftsAtom],
  ['favorites', favoritesAtom],
])('reads version 1 of every record in %s', (prefix, recordsAtom) => {
  const {store} = createTestStore(STORED_VALUES);
  const expectedRecords = Object.entries(fixture)
    .filter(([key]) => key.startsWith(`${prefix}/`))
    .map(([, {data}]) => data);

  expect(store.get(recordsAtom)).toEqual(expectedRecords);
});

test('reads version 1 of location/hasPrompted', async () => {
  const {location} = await renderApp({
    storage: createMemoryStorage(STORED_VALUES),
    location: createFakeLocation('denied'),
  });

  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('the fixture has every key that the tabs read', async () => {
  const storage = createMemoryStorage(STORED_VALUES);
  const getString = jest.spyOn(storage, 'getString');
  await renderApp({storage});

  for (const tabName of ['周边', '收藏', '我的']) {
    await pressControl('tab', tabName);
  }

  const readKeys = new Set(getString.mock.calls.flat());
  expect(Object.keys(fixture)).toEqual(expect.arrayContaining([...readKeys]));
});

test('a damaged search entry costs no other', () => {
  const entries = fixture['search/history'].data;
  const {store} = createTestStore({
    'search/history': encodeStoredValue([{query: 5}, ...entries]),
  });

  expect(store.get(searchHistoryAtom)).toEqual(entries);
});
