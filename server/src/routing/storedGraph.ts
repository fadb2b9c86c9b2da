import {deserialize, serialize} from 'node:v8';

import {OperatorError} from '../errors';
import type {Traveller} from './costs/tripRules';
import {EdgeIndex} from './graph/EdgeIndex';
import type {StreetGraph} from './graph/streetGraph';
import type {Components} from './network/components';
import {buildNetwork, type Network} from './network/network';
import type {Landmarks} from './search/landmarks';
import {mapTransports, type Transport} from './tags/access';

/** The routing data of one city import. */
export interface Graph {
  edgeIndex: EdgeIndex;
  networks: Record<Transport, {network: Network; components: Components}>;
  landmarks: Record<Traveller, Landmarks>;
}

/** Increase it whenever `StoredGraph` or the numbering of a network's states changes. */
const FORMAT_VERSION = 2;

/** Omits the networks' links, which are quicker to rebuild than to read. */
interface StoredGraph {
  version: number;
  streets: StreetGraph;
  treeData: EdgeIndex['treeData'];
  networks: Record<Transport, {edgeZones: Uint32Array; components: Components}>;
  landmarks: Graph['landmarks'];
}

export function serializeGraph({
  edgeIndex,
  networks,
  landmarks,
}: Graph): Uint8Array {
  return serialize({
    version: FORMAT_VERSION,
    streets: edgeIndex.streets,
    treeData: edgeIndex.treeData,
    networks: mapTransports(transport => ({
      edgeZones: networks[transport].network.edgeZones,
      components: networks[transport].components,
    })),
    landmarks,
  } satisfies StoredGraph);
}

/** `deserialize` leaves some arrays as views of its input, which would keep all of it in memory. */
function copyViews(owner: object, input: Uint8Array): void {
  for (const [key, value] of Object.entries(owner)) {
    if (value?.buffer === input.buffer) {
      Object.assign(owner, {[key]: value.slice()});
    } else if (value?.constructor === Object) {
      copyViews(value, input);
    }
  }
}

export function loadGraph(bytes: Uint8Array): Graph {
  const stored: StoredGraph = deserialize(bytes);
  copyViews(stored, bytes);
  const {version, streets, treeData, networks, landmarks} = stored;
  if (version !== FORMAT_VERSION) {
    throw new OperatorError(
      `The stored routing graph has format ${version}, but this server reads format ${FORMAT_VERSION}. Import the city again with "npm run import:city".`,
    );
  }
  return {
    edgeIndex: new EdgeIndex(streets, treeData),
    networks: mapTransports(transport => ({
      network: buildNetwork(streets, transport, networks[transport].edgeZones),
      components: networks[transport].components,
    })),
    landmarks,
  };
}
