import {parentPort, workerData} from 'node:worker_threads';

import {copyChunks} from './copyChunks';

// A rejection reaches the parent as the worker's 'error' event.
copyChunks(workerData).then(buffers =>
  parentPort?.postMessage(buffers, buffers),
);
