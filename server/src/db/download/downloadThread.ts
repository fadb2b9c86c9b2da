import {parentPort, workerData} from 'node:worker_threads';

import {copyChunks} from './copyChunks';

/** One PostgreSQL process cannot send as fast as this thread receives. */
const CONNECTION_COUNT = 2;

// A rejection reaches the parent as the worker's 'error' event.
copyChunks(workerData, CONNECTION_COUNT).then(buffers =>
  parentPort?.postMessage(buffers, buffers),
);
