import {expect, test} from 'vitest';

import {createGeometryStore} from '../geometryStore';

function buildGeometry(wayNodeIds) {
  const store = createGeometryStore();
  store.addWay(7, wayNodeIds);
  store.addNode(13_000_000_000, 1, 10);
  store.addNode(-5, 2, 20);
  store.addNode(8, 3, 30);
  return store.build();
}

test('resolves a way that precedes its unsorted nodes', () => {
  const geometry = buildGeometry([8, 13_000_000_000, -5]);
  expect(
    Array.from(geometry.getWayNodeIndexes(7), index => geometry.lats[index]),
  ).toEqual([3, 1, 2]);
});

test('marks a missing node with -1', () => {
  expect([...buildGeometry([9, -5]).getWayNodeIndexes(7)]).toEqual([-1, 1]);
});

test('returns undefined for a missing way', () => {
  expect(buildGeometry([8]).getWayNodeIndexes(6)).toBeUndefined();
});
