import {randomFillSync} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';

import {insertGraphBuffers, loadGraphBuffers} from '../graphChunks';
import {createTestDatabase} from './testDatabase';

function encodeHex(buffer) {
  return Buffer.from(buffer).toString('hex');
}

test('buffers of any length load as they were stored', async () => {
  const {database, drop} = await createTestDatabase();
  onTestFinished(drop);
  const buffers = [7, 0, 2 ** 20, 1_500_001].map(byteCount =>
    randomFillSync(new ArrayBuffer(byteCount)),
  );

  await insertGraphBuffers(database, buffers);

  const loadedBuffers = await loadGraphBuffers(database);
  expect(loadedBuffers.map(encodeHex)).toEqual(buffers.map(encodeHex));
});
