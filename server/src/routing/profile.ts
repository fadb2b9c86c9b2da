import {DEFAULT_WHEELCHAIR_LIMITS} from '@evenway/contract';

import {
  computeLinkCosts,
  getLinkTurnCost,
  getSpanCost,
} from './costs/linkCosts';
import {
  computeLinkFlags,
  createEdgeFlagLookup,
  getLinkFlag,
} from './costs/linkFlags';
import {getTransport, type Traveller, type TripRules} from './costs/tripRules';
import type {CostTables} from './costs/TripWeights';
import type {FacilitySites} from './facilities/facilitySites';
import {FacilityStates} from './facilities/FacilityStates';
import {
  getForwardArc,
  getFullSpan,
  type StreetGraph,
} from './graph/streetGraph';
import type {Components} from './network/components';
import {getEdgeLinks, type Network} from './network/network';
import {getValidTable} from './search/landmarks';
import type {Graph} from './storedGraph';

/** All that the search needs for one traveller. */
export interface Profile extends CostTables {
  components: Components;
  landmarks: Uint16Array;
}

/** Returns the rules of a request without limits or closures of its own. */
export function createDefaultRules(
  streets: StreetGraph,
  traveller: Traveller,
  sites: FacilitySites,
): TripRules {
  return {
    streets,
    traveller,
    facilities: new FacilityStates(sites),
    limits: DEFAULT_WHEELCHAIR_LIMITS,
  };
}

export function computeCostTables(
  rules: TripRules,
  network: Network,
): CostTables {
  return {
    network,
    linkCosts: computeLinkCosts(rules, network),
    linkFlags: computeLinkFlags(rules, network),
  };
}

/** Returns `baseTables` with the facilities of `rules` applied. An unchanged cost table is shared. */
export function applyFacilities(
  baseTables: CostTables,
  rules: TripRules,
): CostTables {
  const {network} = baseTables;
  const {edgesByFacilityId} = rules.facilities.sites;
  const getEdgeFlag = createEdgeFlagLookup(rules);
  const linkFlags = baseTables.linkFlags.slice();
  let changedCosts: Float32Array | undefined;
  for (const edge of new Set([...edgesByFacilityId.values()].flat())) {
    const span = getFullSpan(rules.streets, getForwardArc(edge));
    const edgeCost = getSpanCost(rules, span);
    const edgeFlag = getEdgeFlag(edge);
    for (const link of getEdgeLinks(rules.streets, network, edge)) {
      linkFlags[link] = getLinkFlag(network, link, edgeFlag);
      const cost = edgeCost + getLinkTurnCost(rules, network, link);
      if (Math.fround(cost) !== baseTables.linkCosts[link]) {
        changedCosts ??= baseTables.linkCosts.slice();
        changedCosts[link] = cost;
      }
    }
  }
  return {network, linkCosts: changedCosts ?? baseTables.linkCosts, linkFlags};
}

export function createProfile(
  graph: Graph,
  traveller: Traveller,
  sites: FacilitySites,
): Profile {
  const {streets} = graph.edgeIndex;
  const {components} = graph.networks[getTransport(traveller)];
  const {network, linkCosts, linkFlags} = applyFacilities(
    graph.baseTables[traveller],
    createDefaultRules(streets, traveller, sites),
  );
  // Tactile paving or a signal from a survey lowers costs below those of the import.
  const landmarks = getValidTable(graph.landmarks[traveller], {
    streets,
    network,
    components,
    linkCosts,
  });
  return {network, components, linkCosts, linkFlags, landmarks};
}
