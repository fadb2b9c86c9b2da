import {spawnSync} from 'node:child_process';
import {readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {getBundlePath} from '../../../bundling/bundles.cjs';
import {
  createTestCity,
  TEST_CITY_PATH,
  type TestCity,
} from '../../__tests__/testCity';
import {MIN_THREADED_BYTE_COUNT} from '../../importing/city/graphJob';

let city: TestCity;

beforeAll(async () => {
  city = await createTestCity();
});
afterAll(() => city.remove());

/** Runs an npm script from `city.directory`. */
function runScript(scriptName: string, ...args: string[]) {
  return spawnSync(
    'npm',
    ['run', '--silent', '--prefix', process.cwd(), scriptName, '--', ...args],
    {
      cwd: city.directory,
      encoding: 'utf8',
      env: {
        ...process.env,
        DATABASE_URL: city.config.databaseUrl,
        MEDIA_DIR: city.config.mediaDirectory,
      },
    },
  );
}

test("imports a path relative to npm's caller and prints counts", async () => {
  await writeFile(
    path.join(city.directory, 'ramps.csv'),
    'category,lat,lon\nramp,31.205,121.405\n',
  );

  expect(runScript('import:facilities', 'ramps.csv')).toMatchObject({
    status: 0,
    stdout: 'Facilities: 1 added, 0 updated, 0 unchanged. Photos: 0.\n',
  });
});

test('reports a failure in one line, with exit code 1', () => {
  expect(runScript('import:panoramas', 'missing')).toMatchObject({
    status: 1,
    stderr: `Cannot read ${path.join(city.directory, 'missing')}: it does not exist.\n`,
  });
});

test('rejects --bounds whose west is not less than east', () => {
  expect(
    runScript('import:city', 'a.osm', '--bounds', '2,0,1,1'),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Expected west,south,east,north'),
  });
});

test('imports a city large enough for the graph thread', async () => {
  const xml = await readFile(TEST_CITY_PATH, 'utf8');
  await writeFile(
    path.join(city.directory, 'large.osm'),
    xml.padEnd(MIN_THREADED_BYTE_COUNT),
  );

  expect(runScript('import:city', 'large.osm')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Streets and paths: [1-9]/),
  });
});

test('builds a missing bundle before running it', async () => {
  await rm(getBundlePath('importPanoramas'), {force: true});

  expect(runScript('import:panoramas', '--help').stdout).toContain('Usage:');
});
