import {spawnSync} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {createTestCity, type TestCity} from '../../__tests__/testCity';

let city: TestCity;

beforeAll(async () => {
  city = await createTestCity();
});
afterAll(() => city.remove());

/** Runs a command as npm does when it is called from `city.directory`. */
function runScript(scriptName: string, ...args: string[]) {
  const scriptPath = path.join(import.meta.dirname, '..', scriptName);
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    encoding: 'utf8',
    env: {
      ...process.env,
      INIT_CWD: city.directory,
      DATABASE_URL: city.config.databaseUrl,
      MEDIA_DIR: city.config.mediaDirectory,
    },
  });
}

test("imports a path relative to npm's caller and prints counts", async () => {
  await writeFile(
    path.join(city.directory, 'ramps.csv'),
    'category,lat,lon\nramp,31.205,121.405\n',
  );

  expect(runScript('importFacilities.ts', 'ramps.csv')).toMatchObject({
    status: 0,
    stdout: 'Facilities: 1 added, 0 updated, 0 unchanged. Photos: 0.\n',
  });
});

test('reports a failure in one line, with exit code 1', () => {
  expect(runScript('importPanoramas.ts', 'missing')).toMatchObject({
    status: 1,
    stderr: `Cannot read ${path.join(city.directory, 'missing')}: it does not exist.\n`,
  });
});

test('rejects --bounds whose west is not less than east', () => {
  expect(
    runScript('importCity.ts', 'a.osm', '--bounds', '2,0,1,1'),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Expected west,south,east,north'),
  });
});
