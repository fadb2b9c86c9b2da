import fixture from '../../../test/fixtures/backend.json';
import {createMemoryStorage} from '../../../test/support/fakeServices';
import {failWrites} from '../../../test/support/testStore';
import {
  createResponseCache,
  MAX_CACHE_CHARACTERS,
  MAX_CACHE_ENTRIES,
} from '../responseCache';

const CITY_REQUEST = {name: 'getCity', params: null, language: 'en'};

const createSearch = (q, language = 'en') => ({
  name: 'searchPlaces',
  params: {q},
  language,
});

const createLargeResult = characterCount => [
  {...fixture.places[0], name: 'x'.repeat(characterCount)},
];

let storage;
let cache;

beforeEach(() => {
  storage = createMemoryStorage();
  cache = createResponseCache(storage);
});

function fillCache() {
  for (let index = 0; index < MAX_CACHE_ENTRIES; index++) {
    cache.writeResult(createSearch(`query ${index}`), []);
  }
}

test('returns a result and its timestamp after a restart', () => {
  cache.writeResult(createSearch('station'), fixture.places);

  expect(
    createResponseCache(storage).readResult(createSearch('station')),
  ).toEqual({result: fixture.places, savedAt: Date.now()});
});

test('keys results by language', () => {
  cache.writeResult(createSearch('station', 'en'), fixture.places);

  expect(cache.readResult(createSearch('station', 'zh'))).toBeUndefined();
});

test('replaces a result that was already read', () => {
  cache.writeResult(createSearch('station'), fixture.places);
  cache.readResult(createSearch('station'));

  cache.writeResult(createSearch('station'), []);

  expect(cache.readResult(createSearch('station')).result).toEqual([]);
});

test('evicts the oldest entry beyond the entry limit', () => {
  cache.writeResult(createSearch('oldest'), []);

  fillCache();

  expect(cache.readResult(createSearch('oldest'))).toBeUndefined();
  expect(cache.listRequests('searchPlaces')).toHaveLength(MAX_CACHE_ENTRIES);
});

test('evicts the oldest entry beyond the size limit', () => {
  const result = createLargeResult(MAX_CACHE_CHARACTERS / 2);
  cache.writeResult(createSearch('older'), result);

  cache.writeResult(createSearch('newer'), result);

  expect(cache.listRequests('searchPlaces')).toEqual([createSearch('newer')]);
});

test('skips an oversized result without evicting others', () => {
  cache.writeResult(createSearch('small'), []);

  cache.writeResult(
    createSearch('large'),
    createLargeResult(MAX_CACHE_CHARACTERS),
  );

  expect(cache.listRequests('searchPlaces')).toEqual([createSearch('small')]);
});

test('never evicts the city', () => {
  cache.writeResult(CITY_REQUEST, fixture.city);

  fillCache();

  expect(cache.readResult(CITY_REQUEST).result).toEqual(fixture.city);
});

test('treats a corrupt entry as missing', () => {
  cache.writeResult(createSearch('station'), fixture.places);
  const entryKey = storage.getAllKeys().find(key => key.includes('station'));

  storage.setString(entryKey, '[{"id":');

  expect(cache.readResult(createSearch('station'))).toBeUndefined();
});

test('ignores a write to a full disk', () => {
  failWrites(storage);

  cache.writeResult(createSearch('station'), fixture.places);

  expect(cache.readResult(createSearch('station'))).toBeUndefined();
});
