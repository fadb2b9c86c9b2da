import {z} from 'zod';

import {boundsSchema, latLonSchema} from './position';

/** The datum that Google's road map of the city is drawn in. */
export const mapDatumSchema = z.enum(['wgs84', 'gcj02']);
export type MapDatum = z.infer<typeof mapDatumSchema>;

export const citySchema = z.object({
  name: z.string(),
  bounds: boundsSchema,
  centre: latLonSchema,
  mapDatum: mapDatumSchema,
  dataDate: z.iso
    .date()
    .nullable()
    .describe('Date of the map extract; null if the file states none.'),
  attribution: z.string(),
});
export type City = z.infer<typeof citySchema>;
