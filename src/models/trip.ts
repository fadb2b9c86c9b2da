import {latLonSchema, type Route, routeSchema} from '@evenway/contract';
import {z} from 'zod';

import {type Waypoint, waypointSchema} from './waypoint';

const MAX_RESUME_AGE_MS = 24 * 60 * 60 * 1000;

/** Everything that guidance needs to start or to resume, without a connection. */
export const tripSchema = z.object({
  route: routeSchema,
  destination: waypointSchema,
  /** Where the user found the way blocked, newest first. */
  blockedPoints: z.array(latLonSchema),
  isVoiceOn: z.boolean(),
  /** The user's distance along `route`. */
  alongM: z.number().nonnegative(),
  updatedAt: z.iso.datetime(),
});
export type Trip = z.infer<typeof tripSchema>;

export function createTrip(route: Route, destination: Waypoint): Trip {
  return {
    route,
    destination,
    blockedPoints: [],
    isVoiceOn: route.mode === 'visually_impaired',
    alongM: 0,
    updatedAt: new Date().toISOString(),
  };
}

export function isResumable({updatedAt}: Trip): boolean {
  return Date.now() - Date.parse(updatedAt) <= MAX_RESUME_AGE_MS;
}
