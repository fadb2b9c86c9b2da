import {setImmediate} from 'node:timers/promises';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {ERROR_REPLIES} from '../httpError';
import {
  createRequestQueue,
  MAX_QUEUE_LENGTH,
  QUEUE_TIMEOUT_MS,
} from '../requestQueue';

const OVERLOAD_ERROR = expect.objectContaining({
  errorReply: ERROR_REPLIES.overloaded,
});

beforeEach(() => {
  vi.useFakeTimers({toFake: ['performance']});
});
afterEach(() => {
  vi.useRealTimers();
});

function enqueueRequest(queue, runHandler = () => {}) {
  const done = vi.fn(runHandler);
  queue({}, {}, done);
  return done;
}

test('rejects a request at once when the queue is full', () => {
  const queue = createRequestQueue();
  for (let index = 0; index < MAX_QUEUE_LENGTH; index++) {
    enqueueRequest(queue);
  }

  expect(enqueueRequest(queue)).toHaveBeenCalledWith(OVERLOAD_ERROR);
});

test('rejects a request that has waited past the timeout', async () => {
  const done = enqueueRequest(createRequestQueue());

  vi.advanceTimersByTime(QUEUE_TIMEOUT_MS + 1);
  await setImmediate();

  expect(done).toHaveBeenCalledWith(OVERLOAD_ERROR);
});

test('a backlog of slow requests does not block another queue', async () => {
  const routeQueue = createRequestQueue();
  const handledRequests = [];
  for (let index = 0; index < 3; index++) {
    enqueueRequest(routeQueue, () => {
      vi.advanceTimersByTime(100);
      handledRequests.push('route');
    });
  }
  enqueueRequest(createRequestQueue(), () => handledRequests.push('search'));

  await expect
    .poll(() => handledRequests)
    .toEqual(['route', 'search', 'route', 'route']);
});
