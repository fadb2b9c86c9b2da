import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

import {copyChunks, type Download} from './copyChunks';

/** A smaller download takes about as long as starting a thread. */
export const MIN_THREADED_BYTE_COUNT = 100_000_000;

/** Runs a large download on a thread, which leaves this one free to index places and answer requests. */
export async function downloadBuffers(
  download: Download,
): Promise<ArrayBuffer[]> {
  const byteCount = download.chunks.reduce(
    (sum, chunk) => sum + chunk.byteCount,
    0,
  );
  if (byteCount < MIN_THREADED_BYTE_COUNT) {
    return copyChunks(download);
  }
  const worker = new Worker(new URL('downloadWorker.cjs', import.meta.url), {
    workerData: download,
    execArgv: [],
    // Frequent collections free the socket's buffers, whose peak the allocator would retain.
    resourceLimits: {maxYoungGenerationSizeMb: 1},
  });
  const [buffers] = await once(worker, 'message');
  return buffers;
}
