import {
  type LatLon,
  MAX_ROUTE_LIST_LENGTH,
  type RouteRequest,
  type TravelMode,
} from '@evenway/contract';

import type {Waypoint} from './waypoint';

export type RoutePreferences = Required<
  Pick<RouteRequest, 'limits' | 'closedFacilityIds' | 'avoid'>
>;

interface RouteQuery {
  origin: RouteRequest['origin'];
  destination: Waypoint;
  mode: TravelMode;
  blockedPoints?: LatLon[];
}

/** Copies only positions and ids, because a waypoint's name can be a report's text. */
export function createRouteRequest(
  {origin, destination, mode, blockedPoints = []}: RouteQuery,
  {limits, closedFacilityIds, avoid}: RoutePreferences,
): RouteRequest {
  return {
    origin: {lat: origin.lat, lon: origin.lon, heading: origin.heading},
    destination: {lat: destination.lat, lon: destination.lon},
    destinationId: destination.id,
    mode,
    limits,
    closedFacilityIds,
    avoid: [...blockedPoints, ...avoid].slice(0, MAX_ROUTE_LIST_LENGTH),
  };
}
