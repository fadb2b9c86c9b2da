import {once} from 'node:events';
import {type MessagePort, parentPort, workerData} from 'node:worker_threads';

import {OperatorError} from '../../errors';
import {buildGraphFromFile} from './buildGraphFromFile';

async function postGraph(port: MessagePort): Promise<void> {
  const facilities = once(port, 'message').then(([message]) => message);
  try {
    const graph = await buildGraphFromFile(workerData, facilities);
    port.postMessage(graph, graph.buffers);
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    // An error loses its class between threads.
    port.postMessage({operatorMessage: error.message});
  }
}

if (parentPort) {
  postGraph(parentPort);
}
