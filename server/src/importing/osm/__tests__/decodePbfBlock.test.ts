import {PbfWriter} from 'pbf';
import {expect, test} from 'vitest';

import {decodePbfBlock} from '../decodePbfBlock';
import {NO_TAGS} from '../sink';

const STRINGS = ['', 'name', '媽閣', 'highway', 'steps', 'outer'];

/** Encodes `[fieldNumber, writerMethod, value]` triples as one message. */
function encodeMessage(...fields) {
  const writer = new PbfWriter();
  for (const [field, method, value] of fields) {
    writer[method](field, value);
  }
  return writer.finish();
}

function createMessageField(field, ...fields) {
  return [field, 'writeBytesField', encodeMessage(...fields)];
}

/** Returns all that the sink receives from a block with one element. */
function decodeElement(elementField, ...blockFields) {
  const block = encodeMessage(
    createMessageField(
      1,
      ...STRINGS.map(text => [1, 'writeStringField', text]),
    ),
    createMessageField(2, elementField),
    ...blockFields,
  );
  const values = [];
  const addValue = value => values.push(value);
  const sink = {
    handleNode: addValue,
    handleWay: addValue,
    handleRelation: addValue,
    handleTimestamp: addValue,
  };
  decodePbfBlock(block, sink, true);
  return values;
}

const DENSE_POSITIONS = [
  [1, 'writePackedSVarint', [12_000_000_000, 1, -3]],
  [8, 'writePackedSVarint', [221_000_000, 1, -442_000_001]],
  [9, 'writePackedSVarint', [1_135_000_000, 0, -2_270_000_000]],
];

test('decodes dense nodes with their tags', () => {
  const tags = [10, 'writePackedVarint', [1, 2, 3, 4, 0, 0, 1, 2, 0]];
  expect(
    decodeElement(createMessageField(2, ...DENSE_POSITIONS, tags)),
  ).toEqual([
    {
      id: 12_000_000_000,
      lat: 22.1,
      lon: 113.5,
      tags: {name: '媽閣', highway: 'steps'},
    },
    {id: 12_000_000_001, lat: 22.1000001, lon: 113.5, tags: {}},
    {id: 11_999_999_998, lat: -22.1, lon: -113.5, tags: {name: '媽閣'}},
  ]);
});

test('gives NO_TAGS to dense nodes without a tag list', () => {
  const nodes = decodeElement(createMessageField(2, ...DENSE_POSITIONS));
  expect(nodes.map(node => node.tags === NO_TAGS)).toEqual([true, true, true]);
});

test("applies the block's granularity and offsets to a plain node", () => {
  const node = createMessageField(
    1,
    [1, 'writeSVarintField', -5],
    [8, 'writeSVarintField', 2],
    [9, 'writeSVarintField', -3],
  );
  expect(
    decodeElement(
      node,
      [17, 'writeVarintField', 1000],
      [19, 'writeVarintField', 22e9],
      [20, 'writeVarintField', -1e9],
    ),
  ).toEqual([{id: -5, lat: 22.000002, lon: -1.000003, tags: {}}]);
});

test('decodes a way with a negative id', () => {
  const way = createMessageField(
    3,
    [1, 'writeVarintField', -7],
    [2, 'writePackedVarint', [3]],
    [3, 'writePackedVarint', [4]],
    [8, 'writePackedSVarint', [10, 5, -3]],
  );
  expect(decodeElement(way)).toEqual([
    {id: -7, nodeIds: [10, 15, 12], tags: {highway: 'steps'}},
  ]);
});

test('decodes the members of a relation', () => {
  const relation = createMessageField(
    4,
    [1, 'writeVarintField', 9],
    [8, 'writePackedVarint', [5, 0]],
    [9, 'writePackedSVarint', [20, -1]],
    [10, 'writePackedVarint', [1, 0]],
  );
  expect(decodeElement(relation)[0].members).toEqual([
    {type: 'way', id: 20, role: 'outer'},
    {type: 'node', id: 19, role: ''},
  ]);
});

test("reports a way's timestamp in milliseconds", () => {
  const way = createMessageField(
    3,
    createMessageField(4, [2, 'writeVarintField', 1_700_000_000]),
  );
  expect(decodeElement(way)[0]).toBe(1_700_000_000_000);
});
