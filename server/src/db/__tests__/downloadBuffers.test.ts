import {sql} from 'kysely';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {getClientConfig} from '../connection';
import {
  downloadBuffers,
  MIN_THREADED_BYTE_COUNT,
} from '../download/downloadBuffers';
import {readConsistently} from '../readConsistently';
import {createTestDatabase} from './testDatabase';

let database;
let dropDatabase;

beforeAll(async () => {
  ({database, drop: dropDatabase} = await createTestDatabase());
});
afterAll(() => dropDatabase());

describe.each([
  ['a small download', 10],
  ['a threaded download', MIN_THREADED_BYTE_COUNT],
])('%s', (_name, byteCount) => {
  function downloadValue(query) {
    return readConsistently(database, async ({transaction}) => {
      const {rows} = await sql`SELECT pg_export_snapshot() AS id`.execute(
        transaction,
      );
      return downloadBuffers({
        config: getClientConfig(database),
        snapshotId: rows[0].id,
        chunks: [{query, bufferIndex: 0, byteOffset: 0, byteCount}],
      });
    });
  }

  test('fails if its connection is terminated', async () => {
    await expect(
      downloadValue(
        'SELECT pg_terminate_backend(pg_backend_pid()), pg_sleep(5)',
      ),
    ).rejects.toThrow(/terminat/i);
  });

  test('fails if a value is shorter than expected', async () => {
    await expect(downloadValue("SELECT 'abc'::bytea")).rejects.toThrow(
      `did not return one value of ${byteCount} bytes`,
    );
  });
});
