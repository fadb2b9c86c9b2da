// The entry point of the graph thread. On Node.js 20 a worker does not inherit
// the TypeScript loader, so this file is JavaScript and registers it.
import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';
import {register} from 'tsx/esm/api';

register();
const [{buildGraphFromFile}, {OperatorError}] = await Promise.all([
  import('./buildGraphFromFile.ts'),
  import('../../errors.ts'),
]);

const facilities = once(parentPort, 'message').then(([message]) => message);
try {
  const graph = await buildGraphFromFile(workerData, facilities);
  parentPort.postMessage(graph, graph.buffers);
} catch (error) {
  if (!(error instanceof OperatorError)) {
    throw error;
  }
  // An error loses its class between threads.
  parentPort.postMessage({operatorMessage: error.message});
}
