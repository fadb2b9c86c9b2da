import {sql} from 'kysely';

import {readPages} from './overlap';
import type {Database} from './schema';

/** The driver reads a bytea as one string, so a large buffer needs chunks. */
const CHUNK_BYTE_COUNT = 2 ** 19;

/** A part of one of the buffers of the serialised routing graph. */
export interface GraphChunkRow {
  chunk_index: number;
  buffer_index: number;
  byte_offset: number;
  bytes: Uint8Array;
}

export async function insertGraphBuffers(
  database: Database,
  buffers: readonly ArrayBuffer[],
): Promise<void> {
  let chunkIndex = 0;
  for (const [bufferIndex, buffer] of buffers.entries()) {
    const bytes = new Uint8Array(buffer);
    // The inclusive bound gives an empty buffer a row too.
    for (let offset = 0; offset <= bytes.length; offset += CHUNK_BYTE_COUNT) {
      await database
        .insertInto('graph_chunks')
        .values({
          chunk_index: chunkIndex++,
          buffer_index: bufferIndex,
          byte_offset: offset,
          bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
        })
        .execute();
    }
  }
}

export async function loadGraphBuffers(
  database: Database,
): Promise<ArrayBuffer[]> {
  const table = database.selectFrom('graph_chunks');
  const sizes = await table
    .select(sql<number>`max(byte_offset + length(bytes))`.as('byteCount'))
    .groupBy('buffer_index')
    .orderBy('buffer_index')
    .execute();
  const buffers = sizes.map(({byteCount}) => new ArrayBuffer(byteCount));
  // Base64 takes half as long as the default hexadecimal, on both sides.
  const base64 = sql<string>`encode(bytes, 'base64')`.as('base64');
  await readPages(
    chunkIndex =>
      table
        .select(['buffer_index', 'byte_offset', base64])
        .where('chunk_index', '=', chunkIndex)
        .execute(),
    row => {
      const target = Buffer.from(buffers[row.buffer_index], row.byte_offset);
      target.write(row.base64, 'base64');
    },
  );
  return buffers;
}
