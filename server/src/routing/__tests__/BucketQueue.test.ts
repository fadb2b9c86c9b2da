import fc from 'fast-check';
import {expect, test} from 'vitest';

import {BucketQueue} from '../search/BucketQueue';

function createQueue(bucketShift, keys) {
  const queue = new BucketQueue(bucketShift);
  queue.reset(Math.min(0, ...keys));
  keys.forEach(key => queue.pushItem(key, key));
  return queue;
}

function drainQueue(queue) {
  const items = [];
  while (queue.size > 0) {
    queue.findMinKey();
    items.push(queue.popItem());
  }
  return items;
}

test('items leave in key order, beyond the initial capacity', () => {
  const keys = fc.sample(fc.integer({min: -50_000, max: 50_000}), {
    seed: 1,
    numRuns: 10_000,
  });
  expect(drainQueue(createQueue(0, keys))).toEqual(
    keys.toSorted((a, b) => a - b),
  );
});

test('findMinKey returns the start of the lowest bucket', () => {
  expect(createQueue(2, [11, 7]).findMinKey()).toBe(4);
});

test('a key below the last minimum leaves next', () => {
  const queue = createQueue(0, [10, 20]);
  queue.findMinKey();
  queue.pushItem(9, 9);
  expect(drainQueue(queue)).toEqual([9, 10, 20]);
});

test('reset removes the remaining items', () => {
  const queue = createQueue(0, [1, 2, 3]);
  queue.reset(0);
  queue.pushItem(5, 5);
  expect(drainQueue(queue)).toEqual([5]);
});
