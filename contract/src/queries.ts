import {z} from 'zod';

import {facilityCategorySchema} from './facility';
import {serviceTypeSchema} from './place';
import {latitudeSchema, longitudeSchema} from './position';

export const DEFAULT_RADIUS_M = 500;
const MAX_RADIUS_M = 2000;
export const MAX_QUERY_LENGTH = 100;
const MAX_LIST_LENGTH = 20;

/** Parses a query-string value as a number. A blank value is an error, not zero. */
function createNumberParameter(schema: z.ZodNumber) {
  return z
    .string()
    .transform(text => Number(text.trim() || NaN))
    .pipe(schema);
}

/** Parses a comma-separated query-string value. */
function createListParameter<Item extends z.ZodType<string, string>>(
  itemSchema: Item & {options: string[]},
) {
  return z
    .string()
    .transform(text => text.split(',').filter(item => item !== ''))
    .pipe(z.array(z.string().trim().pipe(itemSchema)).max(MAX_LIST_LENGTH))
    .describe(`Comma-separated: ${itemSchema.options.join(', ')}.`);
}

const textParameter = z.string().trim().min(1).max(MAX_QUERY_LENGTH);

const radiusParameter = createNumberParameter(z.number().positive())
  .transform(radiusM => Math.min(radiusM, MAX_RADIUS_M))
  .describe(
    `In metres; ${DEFAULT_RADIUS_M} by default, capped at ${MAX_RADIUS_M}.`,
  );

export const positionQuerySchema = z.object({
  lat: createNumberParameter(latitudeSchema).describe('WGS-84 degrees.'),
  lon: createNumberParameter(longitudeSchema).describe('WGS-84 degrees.'),
});

export const searchQuerySchema = positionQuerySchema
  .partial()
  .extend({q: textParameter});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const facilitiesQuerySchema = positionQuerySchema.extend({
  radius: radiusParameter.optional(),
  categories: createListParameter(facilityCategorySchema).optional(),
  q: textParameter.optional(),
});
export type FacilitiesQuery = z.infer<typeof facilitiesQuerySchema>;

export const nearbyQuerySchema = positionQuerySchema.extend({
  radius: radiusParameter.optional(),
  types: createListParameter(serviceTypeSchema).optional(),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
