import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

import type {FacilityRecord} from '../../catalogue/records';
import {OperatorError} from '../../errors';
import type {BuiltGraph} from '../../routing/graphBuilder';
import {getExtractSize} from '../osm/readOsmFile';
import type {GraphSource} from './buildGraphFromFile';

/** The graph of a smaller extract takes less time than starting a thread. */
export const MIN_THREADED_BYTE_COUNT = 500_000;

/** The build of a routing graph, which needs the catalogue's facilities only for its last step. */
export interface GraphJob {
  /** Must precede `getGraph`. */
  setFacilities(facilities: FacilityRecord[]): void;
  getGraph(): Promise<BuiltGraph>;
  stop?(): Promise<unknown>;
}

function startThreadedJob(source: GraphSource): GraphJob {
  const worker = new Worker(new URL('graphWorker.cjs', import.meta.url), {
    workerData: source,
    execArgv: [],
  });
  const reply = once(worker, 'message');
  // An early failure is reported by getGraph, not as an unhandled rejection.
  reply.catch(() => {});
  return {
    setFacilities: facilities => worker.postMessage(facilities),
    async getGraph() {
      const [result]: (BuiltGraph | {operatorMessage: string})[] = await reply;
      if ('operatorMessage' in result) {
        throw new OperatorError(result.operatorMessage);
      }
      return result;
    },
    stop: () => worker.terminate(),
  };
}

function createInlineJob(source: GraphSource): GraphJob {
  let cityFacilities: FacilityRecord[] = [];
  return {
    setFacilities(facilities) {
      cityFacilities = facilities;
    },
    async getGraph() {
      // Loaded on demand, since a threaded job needs no routing code here.
      const {buildGraphFromFile} = await import('./buildGraphFromFile');
      return buildGraphFromFile(source, cityFacilities);
    },
  };
}

export async function startGraphJob(source: GraphSource): Promise<GraphJob> {
  return (await getExtractSize(source.filePath)) < MIN_THREADED_BYTE_COUNT
    ? createInlineJob(source)
    : startThreadedJob(source);
}
