import {Migrator, sql} from 'kysely';
import {serialize} from 'node:v8';
import {beforeEach, describe, expect, test} from 'vitest';

import {TEST_CITY_PATH} from '../../__tests__/testCity';
import {importCity} from '../../importing/city/importCity';
import {loadSnapshot} from '../../snapshot/loadSnapshot';
import {
  connectDatabase,
  parseDatabaseUrl,
  runOnMaintenanceDatabase,
} from '../connection';
import {MIGRATIONS} from '../migrations';
import {openDatabase} from '../openDatabase';
import {createTestDatabaseUrl, dropDatabase} from './testDatabase';

async function createOldDatabase(url) {
  const config = parseDatabaseUrl(url);
  await runOnMaintenanceDatabase(config, database =>
    sql`CREATE DATABASE ${sql.id(config.database)}`.execute(database),
  );
  const database = connectDatabase(config);
  const provider = {getMigrations: async () => MIGRATIONS};
  await new Migrator({db: database, provider}).migrateTo(
    '0002_surveys_and_panoramas',
  );
  await sql`
    CREATE TABLE buffer_chunks (left_by_restore boolean);
    INSERT INTO city VALUES ('Old', 'Old', '{}', '{}', 'wgs84', NULL);
    INSERT INTO revisions VALUES ('city', gen_random_uuid());
    INSERT INTO panoramas VALUES ('panoramas/old.jpg', 31.2, 121.4, 0, NULL, NULL)
  `.execute(database);
  await sql`INSERT INTO graph_chunks VALUES (0, 0, 0, ${serialize({version: 4})})`.execute(
    database,
  );
  await database.destroy();
}

describe('a database from before place pages', () => {
  let database;

  beforeEach(async () => {
    const url = createTestDatabaseUrl();
    await createOldDatabase(url);
    database = await openDatabase(url);
    return async () => {
      await database.destroy();
      await dropDatabase(url);
    };
  });

  test('asks for the city to be imported again', async () => {
    await expect(loadSnapshot(database)).rejects.toThrow(
      'Import the city again',
    );
  });

  test('keeps its panoramas through that import', async () => {
    await importCity(database, TEST_CITY_PATH);
    const {panoramas} = await loadSnapshot(database);
    expect(panoramas.hasNearby({lat: 31.2, lon: 121.4})).toBe(true);
  });
});
