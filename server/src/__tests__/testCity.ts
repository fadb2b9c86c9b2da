import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {type Config, parseConfig} from '../config';
import {createTestDatabase} from '../db/__tests__/testDatabase';
import {importCity} from '../importing/city/importCity';
import {importSurvey} from '../importing/survey/importSurvey';

export const TEST_CITY_PATH = fileURLToPath(
  new URL('testCity.osm', import.meta.url),
);
export const MAP_LIFT_ID = 'n10-lift';

export type TestCity = Awaited<ReturnType<typeof createTestCity>>;

/** Imports testCity.osm into a new database. The caller must `remove` it. */
export async function createTestCity() {
  const {database, url, drop} = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'evenway-test-'));
  const mediaDirectory = path.join(directory, 'media');
  await importCity(database, TEST_CITY_PATH, {name: 'Test City'});

  const config: Config = {
    ...parseConfig({DATABASE_URL: url, MEDIA_DIR: mediaDirectory}),
    port: 0,
    logLevel: 'silent',
  };

  return {
    database,
    directory,
    config,
    async importSurveyText(content: string | Buffer, options = {}) {
      const filePath = path.join(directory, 'survey.txt');
      await writeFile(filePath, content);
      return importSurvey(database, filePath, {mediaDirectory, ...options});
    },
    async remove() {
      await drop();
      await rm(directory, {recursive: true});
    },
  };
}
