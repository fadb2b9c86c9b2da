import type {LatLon} from '@evenway/contract';

import type {Entrance, FacilityRecord} from '../catalogue/records';

/** What the router reads from the rest of the city. */
export interface RoutingContext {
  /** All facilities, with surveys applied. */
  facilities: readonly FacilityRecord[];
  /**
   * Returns the entrances of the place `destinationId` or, without an id, of
   * the building that contains `destination`.
   */
  findEntrances(destination: LatLon, destinationId?: string): Entrance[];
  /** Returns whether imagery lies within `PANORAMA_RADIUS_M` of `point`. */
  hasPanorama(point: LatLon): boolean;
}
