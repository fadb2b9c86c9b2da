import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';

import {ConnectionError, RequestRejectedError} from '@/services/backend';
import ServicesProvider from '@/ServicesProvider';
import {createResponseCache} from '@/storage/responseCache';

import fixture from '../../../test/fixtures/backend.json';
import {advanceTime} from '../../../test/support/browsing';
import {createFakeServices} from '../../../test/support/fakeServices';
import {useBackendQuery} from '../useBackendQuery';

jest.useFakeTimers();

const [STATION, MUSEUM, MARKET] = fixture.places;
const CACHED_PLACES = [MARKET];

const stallRequest = () => new Promise(() => {});
const failRequest = () => Promise.reject(new ConnectionError('Timeout'));

/** Searches for "cached", which the cache answers with `CACHED_PLACES`. */
async function renderSearch(searchPlaces, options?) {
  const services = createFakeServices({backend: {searchPlaces}});
  createResponseCache(services.cacheStorage).writeResult(
    {name: 'searchPlaces', params: {q: 'cached'}, language: 'en'},
    CACHED_PLACES,
  );
  const queryClient = new QueryClient();
  const hook = renderHook(q => useBackendQuery('searchPlaces', {q}, options), {
    initialProps: 'cached',
    wrapper: ({children}) => (
      <ServicesProvider services={services}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesProvider>
    ),
  });
  await advanceTime(10);
  return {...hook, services};
}

test("prefers the server's result to the cache", async () => {
  const {result} = await renderSearch(async () => [STATION]);

  expect(result.current).toMatchObject({data: [STATION], error: null});
});

test('falls back on the cache after a connection error', async () => {
  const {result} = await renderSearch(failRequest);

  expect(result.current).toMatchObject({
    data: CACHED_PLACES,
    error: expect.any(ConnectionError),
  });
});

test('does not answer a rejected request from the cache', async () => {
  const error = new RequestRejectedError(400, 'Bad query.');

  const {result} = await renderSearch(() => Promise.reject(error));

  expect(result.current).toMatchObject({data: undefined, error});
});

test('shows the cache long before a stalled request times out', async () => {
  const {result} = await renderSearch(stallRequest);

  await advanceTime(2000);

  expect(result.current).toMatchObject({
    data: CACHED_PLACES,
    isSlow: true,
    error: null,
  });
});

test('recovers by itself when the server returns', async () => {
  const {result} = await renderSearch(
    jest.fn(async () => [STATION]).mockImplementationOnce(failRequest),
  );

  await advanceTime(3000);

  expect(result.current).toMatchObject({data: [STATION], error: null});
});

test('refetches at once when the network returns', async () => {
  const {result, services} = await renderSearch(
    jest.fn(async () => [STATION]).mockImplementationOnce(failRequest),
  );
  await act(async () => services.connectivity.setOnline(false));

  await act(async () => services.connectivity.setOnline(true));
  await advanceTime(10);

  expect(result.current).toMatchObject({data: [STATION], error: null});
});

test('keeps the error while a retry is pending', async () => {
  const {result} = await renderSearch(
    jest.fn(stallRequest).mockImplementationOnce(failRequest),
  );

  await advanceTime(3000);

  expect(result.current).toMatchObject({
    isFetching: true,
    error: expect.any(ConnectionError),
  });
});

test('does not repeat a rejected request', async () => {
  const searchPlaces = jest
    .fn()
    .mockRejectedValue(new RequestRejectedError(429, 'Too many requests.'));
  await renderSearch(searchPlaces);

  await advanceTime(30_000);

  expect(searchPlaces).toHaveBeenCalledTimes(1);
});

test('ignores a late response to earlier parameters', async () => {
  let resolveFirst;
  const {result, rerender} = await renderSearch(
    jest
      .fn(async () => [MUSEUM])
      .mockReturnValueOnce(new Promise(resolve => (resolveFirst = resolve))),
  );
  rerender('museum');
  await advanceTime(10);

  resolveFirst([STATION]);
  await advanceTime(10);

  expect(result.current.data).toEqual([MUSEUM]);
});

test('keeps the previous result when new parameters fail', async () => {
  const {result, rerender} = await renderSearch(
    jest.fn(failRequest).mockResolvedValueOnce([STATION]),
    {keepsPreviousData: true},
  );

  rerender('zoo');
  await advanceTime(10);

  expect(result.current).toMatchObject({data: [STATION], isPreviousData: true});
});
