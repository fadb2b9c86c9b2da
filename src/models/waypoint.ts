import {latLonSchema} from '@evenway/contract';
import {z} from 'zod';

/** A named position: an end of a route, or the centre of a search. */
export const waypointSchema = latLonSchema.extend({
  name: z.string(),
  /** The id of the place or facility; absent for a point picked on the map. */
  id: z.string().optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** Drops the other fields of a place or a facility. */
export function toWaypoint({lat, lon, name, id}: Waypoint): Waypoint {
  return {lat, lon, name, id};
}
