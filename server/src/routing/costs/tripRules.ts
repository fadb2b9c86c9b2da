import type {TravelMode, WheelchairLimits} from '@evenway/contract';

import type {FacilityStates} from '../facilities/FacilityStates';
import type {StreetGraph} from '../graph/streetGraph';
import type {Transport} from '../tags/access';

/** Whose rules a route follows. Panorama mode follows the wheelchair's. */
export type Traveller = Exclude<TravelMode, 'panorama'>;

/** Everything that decides what a way costs and whether it is a hazard. */
export interface TripRules {
  streets: StreetGraph;
  traveller: Traveller;
  facilities: FacilityStates;
  limits: WheelchairLimits;
}

export function getTransport(traveller: Traveller): Transport {
  return traveller === 'driving' ? 'car' : 'foot';
}

export function mapTravellers<Value>(
  getValue: (traveller: Traveller) => Value,
): Record<Traveller, Value> {
  return {
    wheelchair: getValue('wheelchair'),
    visually_impaired: getValue('visually_impaired'),
    driving: getValue('driving'),
  };
}

/** Walking costs are in metres of level pavement, and driving costs in tenths of a second. */
export interface CostModel {
  getCostPerMetre(rules: TripRules, edge: number): number;
  /** The cost of passing `node`. Each of the two edges of the passage bears half. */
  getNodeCost(rules: TripRules, edge: number, node: number): number;
}
