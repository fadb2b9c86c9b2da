import {isArrayBuffer} from 'node:util/types';
import {Deserializer, Serializer} from 'node:v8';

import {OperatorError} from '../errors';
import type {CostTables} from './costs/costTables';
import type {Traveller} from './costs/tripRules';
import {EdgeIndex} from './graph/EdgeIndex';
import type {PreparedNetwork} from './network/prepareNetwork';
import type {Landmarks} from './search/landmarks';
import type {Transport} from './tags/access';

/** The routing data of one city import. */
export interface Graph {
  edgeIndex: EdgeIndex;
  networks: Record<Transport, PreparedNetwork>;
  /** Computed without facilities, which a survey can change. */
  baseTables: Record<Traveller, CostTables>;
  landmarks: Record<Traveller, Landmarks>;
}

/** Increase it whenever the layout of `Graph` or of a place page, or a rule for tags, costs or hazards, changes. */
const FORMAT_VERSION = 5;

export class GraphFormatError extends OperatorError {}

type StoredGraph = Omit<Graph, 'edgeIndex'> &
  Pick<EdgeIndex, 'streets' | 'treeData'> & {version: number};

/** Returns the buffers behind the typed arrays in `value` and its nested objects. */
function findBuffers(value: unknown): ArrayBuffer[] {
  const buffer = ArrayBuffer.isView(value) ? value.buffer : value;
  if (isArrayBuffer(buffer)) {
    return [buffer];
  }
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.values(value).flatMap(findBuffers)
    : [];
}

/** Returns a header with the graph's objects, then the buffers of its typed arrays, uncopied. */
export function serializeGraph({
  edgeIndex: {streets, treeData},
  ...tables
}: Graph): ArrayBuffer[] {
  const stored: StoredGraph = {
    version: FORMAT_VERSION,
    streets,
    treeData,
    ...tables,
  };
  const buffers = [...new Set(findBuffers(stored))];
  const serializer = new Serializer();
  buffers.forEach((buffer, id) => serializer.transferArrayBuffer(id, buffer));
  serializer.writeHeader();
  serializer.writeValue(stored);
  return [new Uint8Array(serializer.releaseBuffer()).buffer, ...buffers];
}

/** V8 compares deserialised strings by content, but interns property keys, which it compares by address. */
function internString(value: string): string {
  return Object.keys({[value]: true})[0];
}

function internStrings(attributes: object): void {
  for (const [key, value] of Object.entries(attributes)) {
    if (typeof value === 'string') {
      Reflect.set(attributes, key, internString(value));
    }
  }
}

export function loadGraph([header, ...buffers]: ArrayBuffer[]): Graph {
  const deserializer = new Deserializer(new Uint8Array(header));
  buffers.forEach((buffer, id) => deserializer.transferArrayBuffer(id, buffer));
  deserializer.readHeader();
  const {version, streets, treeData, ...tables}: StoredGraph =
    deserializer.readValue();
  if (version !== FORMAT_VERSION) {
    throw new GraphFormatError(
      `The stored routing graph has format ${version}, but this server reads format ${FORMAT_VERSION}. Import the city again with "npm run import:city".`,
    );
  }
  streets.wayAttributes.forEach(internStrings);
  streets.nodeAttributes.forEach(internStrings);
  return {edgeIndex: new EdgeIndex(streets, treeData), ...tables};
}
