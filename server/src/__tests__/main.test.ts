import {PANORAMA_VIEWER_PATH} from '@evenway/contract';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {request} from 'node:http';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';

import rootPackage from '../../../package.json';
import {createTestCity, type TestCity} from './testCity';

const WAIT_OPTIONS = {timeout: 40_000};

let city: TestCity;

beforeAll(async () => {
  city = await createTestCity();
});
afterAll(() => city.remove());

async function spawnServer() {
  const child = spawn(rootPackage.scripts.server, {
    shell: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: city.config.databaseUrl,
      MEDIA_DIR: city.config.mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  let log = '';
  child.stdout.on('data', chunk => (log += chunk));
  const [url] = await vi.waitUntil(
    () => /http:[/\d.:]+/.exec(log),
    WAIT_OPTIONS,
  );

  async function stopServer() {
    child.kill('SIGTERM');
    const [exitCode] = await once(child, 'close');
    return {exitCode, log};
  }
  return {url, stopServer};
}

test('SIGTERM finishes an in-flight request, then exits with code 0', async () => {
  const {url, stopServer} = await spawnServer();
  const routeRequest = request(`${url}/route`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(routeRequest, 'continue');

  const stopResult = stopServer();
  await vi.waitFor(() => expect(fetch(url)).rejects.toThrow(), WAIT_OPTIONS);
  routeRequest.end(
    JSON.stringify({
      origin: {lat: 31.2, lon: 121.4},
      destination: {lat: 31.2, lon: 121.408},
      mode: 'wheelchair',
    }),
  );

  const [response] = await once(routeRequest, 'response');
  expect(response.statusCode).toBe(200);
  expect((await stopResult).exitCode).toBe(0);
});

test('the log names the route, but no position, id or search text', async () => {
  const {url, stopServer} = await spawnServer();
  const query = 'q=willow&lat=31.20123456&lon=121.40123456';

  for (const urlPath of [
    '/search',
    '/places/willow',
    '/willow',
    '/%E0willow',
  ]) {
    await fetch(`${url}${urlPath}?${query}`);
  }

  const {log} = await stopServer();
  expect(log).toContain('"route":"/places/:id"');
  expect(log).not.toMatch(/willow|31\.20123456|121\.40123456/);
});

test('the bundle serves the panorama viewer and the OpenAPI document', async () => {
  const {url} = await spawnServer();

  const responses = await Promise.all(
    [
      PANORAMA_VIEWER_PATH,
      `${PANORAMA_VIEWER_PATH}pannellum.js`,
      '/openapi.json',
    ].map(urlPath => fetch(url + urlPath)),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
});
