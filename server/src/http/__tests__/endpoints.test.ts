import {
  citySchema,
  facilitySchema,
  panoramaSchema,
  placeSchema,
  routeSchema,
  TRAVEL_MODES,
} from '@evenway/contract';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {
  createTestCity,
  MAP_LIFT_ID,
  type TestCity,
} from '../../__tests__/testCity';
import {createPanoramaImage} from '../../__tests__/testImages';
import {importPanoramas} from '../../importing/panoramas/importPanoramas';
import {type RunningServer, startServer} from '../startServer';

const POSITION = 'lat=31.2&lon=121.4';
const TRIP = {
  origin: {lat: 31.2, lon: 121.4},
  destination: {lat: 31.2, lon: 121.408},
  mode: 'wheelchair',
};

let city: TestCity;
let server: RunningServer;

beforeAll(async () => {
  city = await createTestCity();
  await createPanoramaImage().toFile(path.join(city.directory, 'corner.jpg'));
  await importPanoramas(city.database, city.directory, city.config);
  await city.importSurveyText(`id,photos\n${MAP_LIFT_ID},corner.jpg`);
  server = await startServer(city.config);
});
afterAll(async () => {
  await server.close();
  await city.remove();
});

async function getJson(urlPath: string, language = 'en') {
  const headers = {'accept-language': language};
  return (await fetch(server.url + urlPath, {headers})).json();
}

async function getIds(urlPath: string) {
  return (await getJson(urlPath)).map(item => item.id);
}

function postRoute(body, contentType = 'application/json') {
  return fetch(`${server.url}/route`, {
    method: 'POST',
    headers: {'content-type': contentType},
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

describe('the contract', () => {
  test.each([
    ['/city', citySchema],
    ['/search?q=willow', placeSchema.array().nonempty()],
    [`/nearby?${POSITION}`, placeSchema.array().nonempty()],
    ['/places/n20', placeSchema],
    [`/facilities?${POSITION}`, facilitySchema.array().nonempty()],
    [`/facilities/${MAP_LIFT_ID}`, facilitySchema],
    [`/panorama?${POSITION}`, panoramaSchema],
  ])('GET %s returns exactly the fields of its schema', async (url, schema) => {
    const body = await getJson(url);

    expect(schema.parse(body)).toEqual(body);
  });

  test.each(TRAVEL_MODES)('POST /route returns a %s route', async mode => {
    const body = await (await postRoute({...TRIP, mode})).json();

    expect(routeSchema.array().nonempty().parse(body)).toEqual(body);
  });

  test('/openapi.json describes the parameters of an endpoint', async () => {
    const {paths} = await getJson('/openapi.json');

    expect(paths['/nearby'].get.parameters.map(({name}) => name)).toEqual([
      'lat',
      'lon',
      'radius',
      'types',
    ]);
  });
});

describe('lists', () => {
  test('/search orders places by distance from the position', async () => {
    expect(await getIds('/search?q=willow&lat=31.2&lon=121.41')).toEqual([
      'n21',
      'n20',
    ]);
  });

  test.each(['%25', '_', '%00', '.*'])('/search treats %s as text', async q => {
    expect(await getJson(`/search?q=${q}`)).toEqual([]);
  });

  test('/facilities defaults to a radius of 500 m', async () => {
    expect(
      await getIds(`/facilities?${POSITION}&categories=lift,accessible_toilet`),
    ).toEqual([MAP_LIFT_ID]);
  });

  test('a radius over 2000 m is capped', async () => {
    // The lift is 1.2 km away and the toilet 2.3 km.
    expect(
      await getIds(
        '/facilities?lat=31.19&lon=121.4&radius=9999&categories=lift,accessible_toilet',
      ),
    ).toEqual([MAP_LIFT_ID]);
  });

  test('/nearby filters by service type', async () => {
    expect(await getIds(`/nearby?${POSITION}&types=culture`)).toEqual(['n21']);
  });
});

describe('Accept-Language', () => {
  test.each([
    ['zh', '柳树咖啡'],
    ['zh-Hant-MO,en;q=0.8', '柳树咖啡'],
    ['zh;q=0.5,en-GB', 'Willow Cafe'],
    ['pt', 'Willow Cafe'],
  ])('%s selects the name %s', async (header, expectedName) => {
    expect((await getJson('/places/n20', header)).name).toBe(expectedName);
  });

  test('selects the language of a validation error', async () => {
    expect((await getJson('/nearby?lat=91&lon=0', 'zh')).message).toMatch(
      /^参数 lat 有误.*90/,
    );
  });
});

describe('media', () => {
  test('serves the photo of a facility at its URL', async () => {
    const {photos} = await getJson(`/facilities/${MAP_LIFT_ID}`);

    const response = await fetch(photos[0]);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  test('serves no other file in MEDIA_DIR', async () => {
    await writeFile(path.join(city.config.mediaDirectory, 'notes.txt'), 'a');

    expect((await fetch(`${server.url}/media/notes.txt`)).status).toBe(404);
  });

  test.each([
    [31.20044, 200],
    [31.20046, 404],
  ])(
    '/panorama at latitude %d, about 50 m away, is a %d',
    async (lat, status) => {
      const response = await fetch(
        `${server.url}/panorama?lat=${lat}&lon=121.4`,
      );

      expect(response.status).toBe(status);
    },
  );
});

test('compresses a large reply', async () => {
  const response = await fetch(`${server.url}/openapi.json`);

  expect(response.headers.get('content-encoding')).toBe('gzip');
});

describe('errors', () => {
  async function expectError(response, status: number, text: string) {
    expect({status: response.status, body: await response.json()}).toEqual({
      status,
      body: {message: expect.stringContaining(text)},
    });
  }

  test.each([
    ['/search', 400, 'parameter q'],
    ['/search?q=%20', 400, 'parameter q'],
    [`/search?q=${'a'.repeat(101)}`, 400, '100'],
    ['/search?q=a&q=b', 400, 'parameter q'],
    ['/search?q=a&lat=31.2', 400, 'lat and lon'],
    ['/facilities?q=lift', 400, 'parameter lat is required'],
    ['/facilities?lat=&lon=', 400, 'parameter lat'],
    ['/facilities?lat=NaN&lon=1', 400, 'parameter lat'],
    [`/facilities?${POSITION}&radius=-1`, 400, 'parameter radius'],
    [`/facilities?${POSITION}&categories=stairs`, 400, 'accessible_toilet'],
    [`/nearby?${POSITION}&types=other`, 400, 'parameter types'],
    ['/places/%E0%A4', 400, 'malformed'],
    ['/places/n999', 404, 'place'],
    ['/facilities/__proto__', 404, 'facility'],
    ['/unknown', 404, 'address'],
  ])('GET %s is a %d', async (urlPath, status, text) => {
    await expectError(await fetch(server.url + urlPath), status, text);
  });

  test.each([
    ['truncated JSON', '{"origin":', 400, 'malformed'],
    ['a misspelt limit', {...TRIP, limits: {maxSlope: 3}}, 400, 'maxSlope'],
    ['an unknown mode', {...TRIP, mode: 'bicycle'}, 400, 'parameter mode'],
    [
      'a list over the limit',
      {...TRIP, avoid: Array(101).fill(TRIP.origin)},
      400,
      '100',
    ],
    [
      'a body over the limit',
      {...TRIP, padding: 'a'.repeat(40_000)},
      413,
      '32 KiB',
    ],
    [
      'an origin outside the city',
      {...TRIP, origin: {lat: 0, lon: 0}},
      422,
      'starting point is outside',
    ],
    [
      'a destination far from any way',
      {...TRIP, destination: {lat: 31.2055, lon: 121.4055}},
      422,
      'near the destination',
    ],
  ])('POST /route rejects %s', async (_title, body, status, text) => {
    await expectError(await postRoute(body), status, text);
  });

  test('POST /route rejects another content type', async () => {
    await expectError(await postRoute(TRIP, 'text/plain'), 415, 'json');
  });
});
