import {
  FACILITY_CATEGORIES,
  getDistanceM,
  SERVICE_TYPES,
} from '@evenway/contract';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {serialize} from 'node:v8';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {syncSampleCity} from '..';
import {parseConfig} from '../../../server/src/config';
import {createTestDatabase} from '../../../server/src/db/__tests__/testDatabase';
import {loadRevisions} from '../../../server/src/db/imports';
import {startServer} from '../../../server/src/http/startServer';
import {importCity} from '../../../server/src/importing/city/importCity';
import {TILES_PATH} from '../../map/tileSchema';
import {registerMapRoutes} from '../../server/mapRoutes';

const WHOLE_TOWN = 'lat=22.3&lon=160&radius=2000';

const OTHER_CITY_XML = `<osm version="0.6">
  <node id="1" lat="50.77" lon="6.08"/><node id="2" lat="50.771" lon="6.081"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/></way>
</osm>`;

let testDatabase;
let mediaDirectory;
let server;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'evenway-media-'));
  await syncSampleCity(testDatabase.database, mediaDirectory);
  server = await startServer(
    parseConfig({
      DATABASE_URL: testDatabase.url,
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
      LOG_LEVEL: 'silent',
    }),
    {registerRoutes: registerMapRoutes},
  );
});

afterAll(async () => {
  await server.close();
  await testDatabase.drop();
  await rm(mediaDirectory, {recursive: true});
});

async function fetchJson(url, options) {
  const response = await fetch(server.url + url, options);
  return response.json();
}

async function findPlace(name) {
  const places = await fetchJson(`/search?q=${encodeURIComponent(name)}`);
  return places.find(place => place.name === name);
}

async function findRoute(originName, destinationName, mode, limits) {
  const origin = await findPlace(originName);
  const destination = await findPlace(destinationName);
  const [route] = await fetchJson('/route', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({
      origin: {lat: origin.lat, lon: origin.lon},
      destination: {lat: destination.lat, lon: destination.lon},
      destinationId: destination.id,
      mode,
      limits,
    }),
  });
  return route;
}

const findRouteFromStation = (destinationName, mode) =>
  findRoute('Willow Bay Station', destinationName, mode);

describe('the sample city', () => {
  it('says in its name that it is a sample', async () => {
    expect((await fetchJson('/city')).name).toBe('Willow Bay (sample)');
  });

  it('has every facility category', async () => {
    const facilities = await fetchJson(`/facilities?${WHOLE_TOWN}`);

    expect(new Set(facilities.map(facility => facility.category))).toEqual(
      new Set(FACILITY_CATEGORIES),
    );
  });

  it('has every service type', async () => {
    const places = await fetchJson(`/nearby?${WHOLE_TOWN}`);

    expect(new Set(places.map(place => place.serviceType))).toEqual(
      new Set(SERVICE_TYPES),
    );
  });

  it('has one lift under repair, with photos', async () => {
    const facilities = await fetchJson(`/facilities?${WHOLE_TOWN}`);

    expect(
      facilities.filter(facility => facility.status === 'under_repair'),
    ).toMatchObject([
      {
        name: 'West footbridge lift',
        photos: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  it('has a temple that only steps lead to', async () => {
    const route = await findRouteFromStation('Hilltop Temple', 'wheelchair');

    expect(route.warnings.map(warning => warning.type)).toContain('steps');
  });

  it('has a street that is too steep for the default limit', async () => {
    const listStreets = async limits => {
      const route = await findRoute(
        'Garden Clinic',
        'Lookout Café',
        'wheelchair',
        limits,
      );
      return route.steps.map(step => step.instruction).join();
    };

    expect(await listStreets({})).toContain('Camellia Crescent');
    expect(await listStreets({maxSlopePercent: 20})).not.toContain(
      'Camellia Crescent',
    );
  });

  it('has accessible parking 200 m from the museum', async () => {
    const route = await findRouteFromStation('Maritime Museum', 'driving');

    expect(route.endsAt).toBe('parking');
    expect(
      getDistanceM(route.target, await findPlace('Maritime Museum')),
    ).toBeCloseTo(200, -1);
  });

  it('has tactile paving and audible signals between station and pier', async () => {
    const route = await findRouteFromStation('Ferry Pier', 'visually_impaired');
    const instructions = route.steps.map(step => step.instruction).join();

    expect(instructions).toContain('tactile paving');
    expect(instructions).toContain('audible signal');
  });

  it('has corners with and without a panorama', async () => {
    const route = await findRouteFromStation('Ferry Pier', 'panorama');

    expect(new Set(route.steps.map(step => step.panoramaAvailable))).toEqual(
      new Set([true, false]),
    );
  });
});

describe('its map tiles', () => {
  const fetchTile = address => fetch(`${server.url}${TILES_PATH}/${address}`);

  it('carry street names in both languages', async () => {
    const tile = await (await fetchTile('12/3868/1787')).text();

    expect(tile).toContain('Harbour Avenue');
    expect(tile).toContain('海港大道');
  });

  it('are empty outside the city', async () => {
    const response = await fetchTile('12/0/0');

    expect(response.status).toBe(200);
    expect(await response.text()).toBe('');
  });

  it('do not exist beyond the edge of the world', async () => {
    expect((await fetchTile('2/4/0')).status).toBe(404);
  });
});

describe('syncSampleCity', () => {
  it('does not load a complete sample again', async () => {
    const {database} = testDatabase;
    const revisions = await loadRevisions(database);

    await syncSampleCity(database, mediaDirectory);

    expect(await loadRevisions(database)).toEqual(revisions);
  });

  it('loads a sample in another format again', async () => {
    const {database} = testDatabase;
    const revisions = await loadRevisions(database);
    await database
      .updateTable('buffer_chunks')
      .set({bytes: serialize({version: 0})})
      .where('kind', '=', 'graph')
      .where('buffer_index', '=', 0)
      .execute();

    await syncSampleCity(database, mediaDirectory);

    expect((await loadRevisions(database)).city).not.toBe(revisions.city);
  });

  describe('after another city is imported', () => {
    let cityRevision;

    beforeAll(async () => {
      const {database} = testDatabase;
      const filePath = path.join(mediaDirectory, 'other.osm');
      await writeFile(filePath, OTHER_CITY_XML);
      await importCity(database, filePath);
      cityRevision = (await loadRevisions(database)).city;
      await syncSampleCity(database, mediaDirectory);
    });

    it('keeps that city', async () => {
      expect((await loadRevisions(testDatabase.database)).city).toBe(
        cityRevision,
      );
    });

    it.each(['survey_entries', 'panoramas'])(
      'deletes the sample’s rows from %s',
      async tableName => {
        const rows = await testDatabase.database
          .selectFrom(tableName)
          .selectAll()
          .execute();

        expect(rows).toEqual([]);
      },
    );

    it('deletes the sample’s images', async () => {
      const fileNames = await readdir(mediaDirectory, {recursive: true});

      expect(fileNames.filter(name => name.endsWith('.jpg'))).toEqual([]);
    });
  });
});
