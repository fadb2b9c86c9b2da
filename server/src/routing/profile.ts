import {DEFAULT_WHEELCHAIR_LIMITS} from '@evenway/contract';

import {applyFacilities, type CostTables} from './costs/costTables';
import type {Traveller, TripRules} from './costs/tripRules';
import type {FacilitySites} from './facilities/facilitySites';
import {FacilityStates} from './facilities/FacilityStates';
import type {StreetGraph} from './graph/streetGraph';
import {getValidLandmarks, type Landmarks} from './search/landmarks';
import type {Graph} from './storedGraph';

/** All that the search needs for one traveller. */
export interface Profile extends CostTables {
  landmarks: Landmarks;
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
  const {streets} = graph.edgeIndex;
  const tables = applyFacilities(
    graph.baseTables[traveller],
    createDefaultRules(streets, traveller, sites),
  );
  // Tactile paving or a signal from a survey lowers costs below those of the import.
  const landmarks = getValidLandmarks(
    graph.landmarks[traveller],
    streets,
    tables,
  );
  return {...tables, landmarks};
}
