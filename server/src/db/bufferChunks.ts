import {sql} from 'kysely';

import {getClientConfig} from './connection';
import {downloadBuffers} from './download/downloadBuffers';
import {executeStatements} from './overlap';
import type {Database} from './schema';

/** PostgreSQL holds a whole value in memory, so a large buffer needs chunks. */
export const CHUNK_BYTE_COUNT = 2 ** 21;

/** What a list of buffers holds. */
export type BufferKind = 'graph' | 'places';

export interface BufferChunkRow {
  kind: BufferKind;
  buffer_index: number;
  byte_offset: number;
  bytes: Uint8Array;
}

function* createInsertStatements(
  kind: BufferKind,
  buffers: Iterable<ArrayBuffer>,
) {
  let bufferIndex = 0;
  for (const buffer of buffers) {
    const bytes = new Uint8Array(buffer);
    // The inclusive bound gives an empty buffer a row too.
    for (let offset = 0; offset <= bytes.length; offset += CHUNK_BYTE_COUNT) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
      yield sql`
        INSERT INTO buffer_chunks (kind, buffer_index, byte_offset, bytes)
        VALUES (${kind}, ${bufferIndex}, ${offset}, ${chunk})
      `;
    }
    bufferIndex++;
  }
}

export function insertBuffers(
  database: Database,
  kind: BufferKind,
  buffers: Iterable<ArrayBuffer>,
): Promise<void> {
  return executeStatements(database, createInsertStatements(kind, buffers));
}

/** Reads the buffers that the REPEATABLE READ `transaction` sees, on other connections to `database`. */
export async function loadBuffers(
  database: Database,
  transaction: Database,
  kind: BufferKind,
): Promise<ArrayBuffer[]> {
  const [{snapshotId}, rows] = await Promise.all([
    transaction
      .selectNoFrom(sql<string>`pg_export_snapshot()`.as('snapshotId'))
      .executeTakeFirstOrThrow(),
    transaction
      .selectFrom('buffer_chunks')
      .select(['buffer_index as bufferIndex', 'byte_offset as byteOffset'])
      .select(sql<number>`length(bytes)`.as('byteCount'))
      .where('kind', '=', kind)
      .execute(),
  ]);
  const chunks = rows.map(row => ({
    ...row,
    // COPY takes no parameters. None of these values is user input.
    query: `SELECT bytes FROM buffer_chunks WHERE (kind, buffer_index, byte_offset) = ('${kind}', ${row.bufferIndex}, ${row.byteOffset})`,
  }));
  return downloadBuffers({
    config: getClientConfig(database),
    snapshotId,
    chunks,
  });
}
