import {serialize} from 'node:v8';
import {expect, test} from 'vitest';

import {createGraphBuilder, loadGraph} from '..';
import {createGeometryStore} from '../../importing/osm/geometryStore';

test('loadGraph asks for a new import when the format differs', () => {
  const header = new Uint8Array(serialize({version: 0})).buffer;
  expect(() => loadGraph([header])).toThrow('Import the city again');
});

test('buildGraph reports an extract without streets', async () => {
  const result = await createGraphBuilder().buildGraph(
    createGeometryStore().build(),
    {},
  );
  expect(result.streetCount).toBe(0);
});
