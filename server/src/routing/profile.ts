import {DEFAULT_WHEELCHAIR_LIMITS} from '@evenway/contract';

import {computeLinkCosts} from './costs/linkCosts';
import {computeLinkFlags} from './costs/linkFlags';
import {getTransport, type Traveller, type TripRules} from './costs/tripRules';
import type {CostTables} from './costs/TripWeights';
import type {FacilitySites} from './facilities/facilitySites';
import {FacilityStates} from './facilities/FacilityStates';
import type {StreetGraph} from './graph/streetGraph';
import type {Components} from './network/components';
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

export function createProfile(
  graph: Graph,
  traveller: Traveller,
  sites: FacilitySites,
): Profile {
  const {network, components} = graph.networks[getTransport(traveller)];
  const rules = createDefaultRules(graph.edgeIndex.streets, traveller, sites);
  const linkCosts = computeLinkCosts(rules, network);
  // Tactile paving or a signal from a survey lowers costs below those of the import.
  const landmarks = getValidTable(graph.landmarks[traveller], {
    streets: rules.streets,
    network,
    components,
    linkCosts,
  });
  return {
    network,
    components,
    linkCosts,
    linkFlags: computeLinkFlags(rules, network),
    landmarks,
  };
}
