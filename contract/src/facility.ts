import {z} from 'zod';

import {latLonSchema} from './position';

export const FACILITY_CATEGORIES = [
  'accessible_toilet',
  'lift',
  'ramp',
  'accessible_entrance',
  'accessible_parking',
  'tactile_paving',
  'audible_signal',
  'barrier_free_seat',
] as const;
export const facilityCategorySchema = z.enum(FACILITY_CATEGORIES);
export type FacilityCategory = z.infer<typeof facilityCategorySchema>;

export const FACILITY_STATUSES = [
  'open',
  'closed',
  'under_repair',
  'unknown',
] as const;
export const facilityStatusSchema = z.enum(FACILITY_STATUSES);
export type FacilityStatus = z.infer<typeof facilityStatusSchema>;

export function isOutOfService(status: FacilityStatus): boolean {
  return status === 'closed' || status === 'under_repair';
}

/** Plausible measurements, enforced by both the report form and the survey importer. */
export const ATTRIBUTE_RANGES = {
  slopePercent: {min: 0, max: 100},
  doorWidthCm: {min: 20, max: 1000},
} as const;

export const facilityAttributesSchema = z.object({
  slopePercent: z.number().optional(),
  doorWidthCm: z.number().optional(),
  floor: z.string().optional(),
  hours: z.string().optional(),
});
export type FacilityAttributes = z.infer<typeof facilityAttributesSchema>;

export const facilitySchema = z.object({
  id: z.string(),
  category: facilityCategorySchema,
  name: z.string(),
  ...latLonSchema.shape,
  address: z.string().describe('Empty if unknown.'),
  attributes: facilityAttributesSchema,
  status: facilityStatusSchema,
  photos: z.array(z.string()).describe('Image URLs.'),
  lastVerified: z.iso.date().nullable(),
  source: z.enum(['catalogue', 'user']),
});
export type Facility = z.infer<typeof facilitySchema>;
