import {finished} from 'node:stream/promises';
import pg from 'pg';
import {to as copyTo} from 'pg-copy-streams';

import {ignoreErrorEvents} from '../ignoreErrorEvents';

interface Chunk {
  /** Selects the chunk as one `bytea` value. */
  query: string;
  bufferIndex: number;
  byteOffset: number;
  byteCount: number;
}

export interface Download {
  config: pg.ClientConfig;
  /** The exported snapshot in which the queries run. */
  snapshotId: string;
  chunks: Chunk[];
}

/** Detects a peer that vanished without a reset. */
const STATEMENT_TIMEOUT_MS = 30_000;
/** The file header of binary COPY, a field count and a field length precede the value. */
const PREFIX_BYTE_COUNT = 19 + 2 + 4;
const TRAILER_BYTE_COUNT = 2;

function allocateBuffers(chunks: Chunk[]): ArrayBuffer[] {
  const byteCounts: number[] = [];
  for (const {bufferIndex, byteCount} of chunks) {
    byteCounts[bufferIndex] = (byteCounts[bufferIndex] ?? 0) + byteCount;
  }
  return byteCounts.map(byteCount => new ArrayBuffer(byteCount));
}

async function copyChunk(
  client: pg.Client,
  {query, bufferIndex, byteOffset, byteCount}: Chunk,
  buffers: ArrayBuffer[],
): Promise<void> {
  const target = new Uint8Array(buffers[bufferIndex], byteOffset, byteCount);
  const stream = client.query(
    copyTo(`COPY (${query}) TO STDOUT (FORMAT binary)`),
  );
  let offset = -PREFIX_BYTE_COUNT;
  stream.on('data', (bytes: Buffer) => {
    bytes.subarray(Math.max(0, -offset)).copy(target, Math.max(0, offset));
    offset += bytes.length;
  });
  await finished(stream);
  if (offset !== byteCount + TRAILER_BYTE_COUNT) {
    throw new Error(
      `"${query}" did not return one value of ${byteCount} bytes`,
    );
  }
}

/** Copies and removes the entries of `queue`, on a connection of its own. */
async function drainQueue(
  {config, snapshotId}: Download,
  queue: Chunk[],
  buffers: ArrayBuffer[],
): Promise<void> {
  // pg never clears its query_timeout for a COPY stream.
  const client = new pg.Client({...config, query_timeout: undefined});
  const timeout = setTimeout(
    () => client.connection.stream.destroy(),
    STATEMENT_TIMEOUT_MS,
  );
  ignoreErrorEvents(client);
  try {
    await client.connect();
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ');
    await client.query(
      `SET TRANSACTION SNAPSHOT ${pg.escapeLiteral(snapshotId)}`,
    );
    for (let chunk = queue.pop(); chunk; chunk = queue.pop()) {
      timeout.refresh();
      await copyChunk(client, chunk, buffers);
    }
    await client.query('COMMIT');
  } finally {
    await client.end();
    clearTimeout(timeout);
  }
}

/** Assembles buffers from their chunks. A plain query would return each as text, which takes several times as long. */
export async function copyChunks(
  download: Download,
  connectionCount = 1,
): Promise<ArrayBuffer[]> {
  const queue = [...download.chunks];
  const buffers = allocateBuffers(queue);
  await Promise.all(
    Array.from({length: connectionCount}, () =>
      drainQueue(download, queue, buffers),
    ),
  );
  return buffers;
}
