import {z} from 'zod';

import {latLonSchema} from './position';

/** The types that `/nearby` returns. */
export const SERVICE_TYPES = [
  'food',
  'shopping',
  'medical',
  'culture',
  'leisure',
  'transport',
] as const;
export const serviceTypeSchema = z.enum(SERVICE_TYPES);
export type ServiceType = z.infer<typeof serviceTypeSchema>;

/** `/search` also returns hotels, schools, streets and addresses, as `other`. */
export const placeTypeSchema = z.enum([...SERVICE_TYPES, 'other']);
export type PlaceType = z.infer<typeof placeTypeSchema>;

export const accessValueSchema = z.enum(['yes', 'no', 'limited', 'unknown']);
export type AccessValue = z.infer<typeof accessValueSchema>;

export const placeAccessSchema = z.object({
  entrance: accessValueSchema,
  toilet: accessValueSchema,
  parking: accessValueSchema,
});
export type PlaceAccess = z.infer<typeof placeAccessSchema>;

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  alternateName: z
    .string()
    .optional()
    .describe('The name in the other language, if it differs.'),
  ...latLonSchema.shape,
  address: z.string().describe('Empty if unknown.'),
  serviceType: placeTypeSchema,
  access: placeAccessSchema,
  distanceM: z.number().nonnegative(),
  lastVerified: z.iso.date().nullable(),
});
export type Place = z.infer<typeof placeSchema>;
