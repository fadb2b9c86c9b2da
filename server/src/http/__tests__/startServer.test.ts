import {sql} from 'kysely';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import {
  createTestCity,
  MAP_LIFT_ID,
  TEST_CITY_PATH,
  type TestCity,
} from '../../__tests__/testCity';
import {createTestDatabase} from '../../db/__tests__/testDatabase';
import {parseDatabaseUrl, runOnMaintenanceDatabase} from '../../db/connection';
import {importCity} from '../../importing/city/importCity';
import {startServer} from '../startServer';

const POLL_OPTIONS = {timeout: 20_000};

let city: TestCity;

beforeAll(async () => {
  city = await createTestCity();
});
afterAll(() => city.remove());

async function startTestServer(overrides = {}) {
  const server = await startServer({...city.config, ...overrides});
  onTestFinished(() => server.close());
  return server;
}

async function getJson(url: string) {
  return (await fetch(url)).json();
}

function waitForJson(url: string, expected) {
  return expect.poll(() => getJson(url), POLL_OPTIONS).toMatchObject(expected);
}

test('reports a busy port in one sentence', async () => {
  const {port} = new URL((await startTestServer()).url);

  await expect(startTestServer({port: Number(port)})).rejects.toThrow(
    `Port ${port} is already in use`,
  );
});

test('answers a request that is still unread when shutdown starts', async () => {
  const server = await startServer(city.config);
  await getJson(`${server.url}/city`);

  const [response] = await Promise.all([
    fetch(`${server.url}/city`),
    server.close(),
  ]);

  expect(response.status).toBe(200);
});

describe('following imports', () => {
  test('answers 503 until the first city is imported', async () => {
    const {url, database, drop} = await createTestDatabase();
    onTestFinished(drop);
    const server = await startTestServer({databaseUrl: url});
    expect((await fetch(`${server.url}/health`)).status).toBe(503);

    await importCity(database, TEST_CITY_PATH);

    await waitForJson(`${server.url}/health`, {status: 'ok'});
  });

  test('two servers both load a re-imported city', async () => {
    const servers = [await startTestServer(), await startTestServer()];

    await importCity(city.database, TEST_CITY_PATH, {name: 'Renamed'});

    for (const server of servers) {
      await waitForJson(`${server.url}/city`, {name: 'Renamed'});
    }
  });

  test('routes avoid a lift once a survey closes it', async () => {
    const server = await startTestServer();
    async function getManeuvers() {
      const response = await fetch(`${server.url}/route`, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify({
          origin: {lat: 31.2005, lon: 121.4015},
          destination: {lat: 31.2015, lon: 121.4005},
          mode: 'wheelchair',
        }),
      });
      const [route] = await response.json();
      return route.steps.map(step => step.maneuver);
    }
    expect(await getManeuvers()).toContain('lift');

    await city.importSurveyText(`id,status\n${MAP_LIFT_ID},under_repair`);

    await expect.poll(getManeuvers, POLL_OPTIONS).not.toContain('lift');
  });
});

describe('a database outage', () => {
  async function setDatabaseAvailable(isAvailable: boolean) {
    const config = parseDatabaseUrl(city.config.databaseUrl);
    await runOnMaintenanceDatabase(config, async database => {
      await sql`alter database ${sql.id(config.database)} allow_connections ${sql.lit(isAvailable)}`.execute(
        database,
      );
      if (!isAvailable) {
        await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${config.database} and application_name = 'evenway'`.execute(
          database,
        );
      }
    });
  }

  async function startServerThenOutage() {
    const server = await startTestServer();
    await setDatabaseAvailable(false);
    onTestFinished(() => setDatabaseAvailable(true));
    await waitForJson(`${server.url}/health`, {status: 'degraded'});
    return server;
  }

  test('leaves the loaded city available', async () => {
    const server = await startServerThenOutage();

    expect(await getJson(`${server.url}/search?q=willow`)).toHaveLength(2);
  });

  test('does not stop the server from following later imports', async () => {
    const server = await startServerThenOutage();

    await setDatabaseAvailable(true);
    await city.importSurveyText(`id,floor\n${MAP_LIFT_ID},B2`);

    await waitForJson(`${server.url}/facilities/${MAP_LIFT_ID}`, {
      attributes: {floor: 'B2'},
    });
  });
});

describe('the rate limit', () => {
  async function getStatuses(url: string, clientAddresses: string[]) {
    const statuses = [];
    for (const address of clientAddresses) {
      const headers = {'x-forwarded-for': address};
      statuses.push((await fetch(url, {headers})).status);
    }
    return statuses;
  }

  const ADDRESSES = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];

  test('ignores X-Forwarded-For by default', async () => {
    const {url} = await startTestServer({rateLimitPerMinute: 1});

    expect(await getStatuses(`${url}/city`, ADDRESSES)).toEqual([
      200, 429, 429,
    ]);
  });

  test('counts each client behind a trusted proxy', async () => {
    const {url} = await startTestServer({
      rateLimitPerMinute: 1,
      trustProxy: ['127.0.0.1'],
    });

    expect(await getStatuses(`${url}/city`, ADDRESSES)).toEqual([
      200, 200, 429,
    ]);
  });

  test('exempts /health', async () => {
    const {url} = await startTestServer({rateLimitPerMinute: 1});

    expect(await getStatuses(`${url}/health`, ADDRESSES)).toEqual([
      200, 200, 200,
    ]);
  });
});
