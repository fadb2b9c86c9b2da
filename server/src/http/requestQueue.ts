import type {HookHandlerDoneFunction, preHandlerHookHandler} from 'fastify';

import {ERROR_REPLIES, HttpError} from './httpError';

export const MAX_QUEUE_LENGTH = 256;
/** Just under the app's request timeout, after which nobody reads the reply. */
export const QUEUE_TIMEOUT_MS = 9000;
const TIME_SLICE_MS = 5;
const MAX_YIELD_ITERATION_COUNT = 32;

interface QueuedRequest {
  enqueuedAtMs: number;
  runHandler: HookHandlerDoneFunction;
}

/** Node.js accepts one connection per iteration, so a single yield starves new clients. */
async function yieldToEventLoop(): Promise<void> {
  const deadlineMs = performance.now() + TIME_SLICE_MS;
  for (let index = 0; index < MAX_YIELD_ITERATION_COUNT; index++) {
    await new Promise(resolve => setImmediate(resolve));
    if (performance.now() > deadlineMs) {
      return;
    }
  }
}

/**
 * Returns a hook that puts the requests of one endpoint in a bounded queue.
 *
 * Handlers are synchronous, so a backlog would otherwise wait unseen in socket
 * buffers and block every endpoint. The queue yields after each time slice.
 * Its length measures overload; event-loop delay would also count a city reload.
 */
export function createRequestQueue(): preHandlerHookHandler {
  const queue: QueuedRequest[] = [];
  const overloadError = new HttpError(ERROR_REPLIES.overloaded);

  function runTimeSlice() {
    const startMs = performance.now();
    while (queue.length > 0 && performance.now() - startMs < TIME_SLICE_MS) {
      const {enqueuedAtMs, runHandler} = queue[0];
      const hasTimedOut = startMs - enqueuedAtMs > QUEUE_TIMEOUT_MS;
      runHandler(hasTimedOut ? overloadError : undefined);
      queue.shift();
    }
    if (queue.length > 0) {
      yieldToEventLoop().then(runTimeSlice);
    }
  }

  return (_request, _reply, done) => {
    if (queue.length >= MAX_QUEUE_LENGTH) {
      done(overloadError);
      return;
    }
    queue.push({enqueuedAtMs: performance.now(), runHandler: done});
    if (queue.length === 1) {
      setImmediate(runTimeSlice);
    }
  };
}
