import {expect, test} from 'vitest';

import {MAX_LONG_TASK_COUNT, TaskScheduler} from '../TaskScheduler';

function createScheduler() {
  return new TaskScheduler(() => ({owner: null}));
}

/** The task returns its name, unless another task has used its workspace meanwhile. */
function createTask(name, sliceCount) {
  return function* (workspace) {
    workspace.owner = name;
    for (let slice = 1; slice < sliceCount; slice++) {
      yield;
    }
    return workspace.owner;
  };
}

test('runBlocking finishes a long task', () => {
  expect(createScheduler().runBlocking(createTask('long', 5))).toBe('long');
});

test('a short task that arrives later overtakes a long one', async () => {
  const scheduler = createScheduler();
  const long = scheduler.runInSlices(createTask('long', 5));
  await new Promise(setImmediate);
  const short = scheduler.runInSlices(createTask('short', 1));
  expect(await Promise.race([long, short])).toBe('short');
});

test('overlapping tasks never share a workspace', async () => {
  const scheduler = createScheduler();
  const results = [];
  for (const [name, sliceCount] of Object.entries({a: 9, b: 3, c: 1, d: 3})) {
    results.push(scheduler.runInSlices(createTask(name, sliceCount)));
    await new Promise(setImmediate);
  }
  expect(await Promise.all(results)).toEqual(['a', 'b', 'c', 'd']);
});

test('a long task that fails does not affect the next', async () => {
  const scheduler = createScheduler();
  const failing = scheduler.runInSlices(function* () {
    yield;
    throw new Error('failed');
  });
  const next = scheduler.runInSlices(createTask('next', 2));
  expect(await Promise.allSettled([failing, next])).toMatchObject([
    {status: 'rejected'},
    {value: 'next'},
  ]);
});

test('a long task is refused only while too many are waiting', async () => {
  const scheduler = createScheduler();
  const startLongTask = () => scheduler.runInSlices(createTask('long', 2));
  const waiting = Array.from({length: MAX_LONG_TASK_COUNT}, startLongTask);
  await expect(startLongTask()).rejects.toMatchObject({code: 'overloaded'});
  await Promise.all(waiting);
  await expect(startLongTask()).resolves.toBe('long');
});
