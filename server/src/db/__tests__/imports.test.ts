import {sql} from 'kysely';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {loadRevisions, runImport} from '../imports';
import {insertRows} from '../insertRows';
import {createTestDatabase, type TestDatabase} from './testDatabase';

let testDatabase: TestDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
beforeEach(() => testDatabase.database.deleteFrom('panoramas').execute());
afterAll(() => testDatabase.drop());

function insertPanoramas(database, rowCount: number) {
  const rows = Array.from({length: rowCount}, (_, index) => ({
    image_path: `${index}.jpg`,
    lat: 1,
    lon: 2,
    heading: 3,
    date: null,
    credit: null,
  }));
  return insertRows(database, 'panoramas', rows);
}

function loadPanoramas() {
  return testDatabase.database.selectFrom('panoramas').selectAll().execute();
}

test('insertRows stores every row of several batches', async () => {
  await insertPanoramas(testDatabase.database, 10_001);

  expect(await loadPanoramas()).toHaveLength(10_001);
});

test('a finished import publishes a new revision', async () => {
  const {database} = testDatabase;
  const previousRevisions = await loadRevisions(database);

  await runImport(database, 'panoramas', transaction =>
    insertPanoramas(transaction, 1),
  );

  expect(await loadRevisions(database)).not.toEqual(previousRevisions);
});

test('an import that loses its connection changes nothing', async () => {
  const {database} = testDatabase;
  const previousRevisions = await loadRevisions(database);

  const result = runImport(database, 'panoramas', async transaction => {
    await insertPanoramas(transaction, 1);
    await sql`select pg_terminate_backend(pg_backend_pid())`.execute(
      transaction,
    );
  });

  await expect(result).rejects.toThrow();
  expect(await loadPanoramas()).toEqual([]);
  expect(await loadRevisions(database)).toEqual(previousRevisions);
});
