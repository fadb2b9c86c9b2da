import {z} from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Degrees clockwise from true north. */
export const bearingSchema = z.number().min(0).max(360);

/** A WGS-84 position. */
export const latLonSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type LatLon = z.infer<typeof latLonSchema>;

/** A WGS-84 position in GeoJSON order: `[lon, lat]`. */
export const coordinateSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type Coordinate = z.infer<typeof coordinateSchema>;

export const boundsSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;
