import {hash, randomFillSync} from 'node:crypto';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {CHUNK_BYTE_COUNT, insertBuffers} from '../bufferChunks';
import {MIN_THREADED_BYTE_COUNT} from '../download/downloadBuffers';
import {loadRevisions} from '../imports';
import {readConsistently} from '../readConsistently';
import {createTestDatabase} from './testDatabase';

let database;
let dropDatabase;

beforeAll(async () => {
  ({database, drop: dropDatabase} = await createTestDatabase());
});
afterAll(() => dropDatabase());

function hashBuffers(buffers) {
  return buffers.map(buffer => hash('sha1', Buffer.from(buffer)));
}

/** Replaces the stored buffers with random ones, and returns their hashes. */
async function storeGraph(byteCounts) {
  const buffers = byteCounts.map(byteCount =>
    randomFillSync(new ArrayBuffer(byteCount)),
  );
  await database.deleteFrom('buffer_chunks').execute();
  await insertBuffers(database, 'graph', buffers);
  return hashBuffers(buffers);
}

async function loadHashes(kind) {
  return hashBuffers(
    await readConsistently(database, reader => reader.loadBuffers(kind)),
  );
}

test('buffers of any length load as they were stored', async () => {
  const expected = await storeGraph([
    7,
    0,
    CHUNK_BYTE_COUNT,
    2 * CHUNK_BYTE_COUNT + 1,
  ]);
  expect(await loadHashes('graph')).toEqual(expected);
});

test('buffers large enough for the download thread load as they were stored', async () => {
  const expected = await storeGraph([MIN_THREADED_BYTE_COUNT, 7]);
  expect(await loadHashes('graph')).toEqual(expected);
});

test('buffers of another kind are not loaded', async () => {
  await storeGraph([7]);
  expect(await loadHashes('places')).toEqual([]);
});

test('a reader does not see buffers that were stored after its first query', async () => {
  const expected = await storeGraph([7]);

  const buffers = await readConsistently(database, async reader => {
    await loadRevisions(reader.transaction);
    await storeGraph([7]);
    return reader.loadBuffers('graph');
  });

  expect(hashBuffers(buffers)).toEqual(expected);
});
