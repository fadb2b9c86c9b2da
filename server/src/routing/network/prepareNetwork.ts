import type {StreetGraph} from '../graph/streetGraph';
import type {Transport} from '../tags/access';
import {type Components, findComponents} from './components';
import {type ContractedGraph, contractNetwork} from './contraction';
import {buildNetwork, type Network} from './network';
import {findPrivateZones} from './privateZones';

/** The network of one means of transport, with all that is derived from it without costs. */
export interface PreparedNetwork {
  network: Network;
  components: Components;
  graph: ContractedGraph;
}

export function prepareNetwork(
  streets: StreetGraph,
  transport: Transport,
): PreparedNetwork {
  const edgeZones = findPrivateZones(streets, transport);
  const network = buildNetwork(streets, transport, edgeZones);
  const {linkTargets, ...storedNetwork} = network;
  return {
    network: storedNetwork,
    components: findComponents(network, () => true),
    graph: contractNetwork(streets, network),
  };
}
