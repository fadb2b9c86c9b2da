/** @jest-environment node */
import {once} from 'node:events';
import {createServer} from 'node:http';

import fixture from '../../../test/fixtures/backend.json';
import {ConnectionError, RequestRejectedError} from '../backend';
import {createHttpBackend} from '../httpBackend';

const OPTIONS = {language: 'zh'};
const POSITION = {lat: 22.1, lon: 113.6};
const PORTAL_PAGE = '<html><body>Sign in to the Wi-Fi</body></html>';

let server;
let lastRequest;

async function createBackendResponding(status, body) {
  server = createServer((request, response) => {
    lastRequest = request;
    response.writeHead(status, {connection: 'close'});
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpBackend(`http://127.0.0.1:${server.address().port}/`);
}

function getLastQuery() {
  return new URL(lastRequest.url, 'http://127.0.0.1').searchParams;
}

afterEach(() => server.close());

test('returns a valid response', async () => {
  const backend = await createBackendResponding(200, fixture.city);

  await expect(backend.getCity(null, OPTIONS)).resolves.toEqual(fixture.city);
});

test('sends the language', async () => {
  const backend = await createBackendResponding(200, fixture.city);

  await backend.getCity(null, OPTIONS);

  expect(lastRequest.headers['accept-language']).toBe('zh');
});

test('sends a list comma-separated', async () => {
  const backend = await createBackendResponding(200, []);

  await backend.getFacilities(
    {...POSITION, categories: ['lift', 'ramp']},
    OPTIONS,
  );

  expect(getLastQuery().get('categories')).toBe('lift,ramp');
});

test('escapes the search text', async () => {
  const backend = await createBackendResponding(200, []);

  await backend.searchPlaces({q: 'a&lat=1#排角 +%'}, OPTIONS);

  expect([...getLastQuery()]).toEqual([['q', 'a&lat=1#排角 +%']]);
});

test("rejects a 4xx with the server's message", async () => {
  const backend = await createBackendResponding(422, {
    message: '不在城市范围内',
  });

  await expect(backend.getCity(null, OPTIONS)).rejects.toStrictEqual(
    new RequestRejectedError(422, '不在城市范围内'),
  );
});

test.each([
  ['a 5xx', 503, {message: 'Unavailable'}],
  ['a portal page with status 200', 200, PORTAL_PAGE],
  ['a portal page with status 403', 403, PORTAL_PAGE],
  ['JSON that violates the contract', 200, {name: 'Elsewhere'}],
])('treats %s as a connection error', async (_name, status, body) => {
  const backend = await createBackendResponding(status, body);

  await expect(backend.getCity(null, OPTIONS)).rejects.toBeInstanceOf(
    ConnectionError,
  );
});

test('returns null where there is no panorama', async () => {
  const backend = await createBackendResponding(404, {message: 'No panorama'});

  await expect(backend.getPanorama(POSITION, OPTIONS)).resolves.toBeNull();
});
