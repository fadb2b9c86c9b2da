import {z} from 'zod';

import {bearingSchema, coordinateSchema, latLonSchema} from './position';

export const TRAVEL_MODES = [
  'wheelchair',
  'visually_impaired',
  'driving',
  'panorama',
] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const wheelchairLimitsSchema = z.object({
  maxSlopePercent: z.number().min(0).max(100),
  maxKerbCm: z.number().min(0).max(100),
  minWidthCm: z.number().min(0).max(500),
});
export type WheelchairLimits = z.infer<typeof wheelchairLimitsSchema>;

export const DEFAULT_WHEELCHAIR_LIMITS: WheelchairLimits = {
  maxSlopePercent: 8,
  maxKerbCm: 3,
  minWidthCm: 80,
};

export const MAX_ID_LENGTH = 100;
/** Maximum length of `closedFacilityIds` and of `avoid`. */
export const MAX_ROUTE_LIST_LENGTH = 100;

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);

export const routeRequestSchema = z.object({
  origin: latLonSchema.extend({
    heading: bearingSchema
      .optional()
      .describe('Direction of travel, for a reroute.'),
  }),
  destination: latLonSchema,
  mode: travelModeSchema,
  destinationId: idSchema.optional().describe('A place or facility id.'),
  // Strict, so that a misspelt limit is refused instead of replaced by its default.
  limits: wheelchairLimitsSchema.partial().strict().optional(),
  closedFacilityIds: z.array(idSchema).max(MAX_ROUTE_LIST_LENGTH).optional(),
  avoid: z
    .array(latLonSchema)
    .max(MAX_ROUTE_LIST_LENGTH)
    .optional()
    .describe('Each point cuts the nearest path within 5 m.'),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const maneuverSchema = z.enum([
  'depart',
  'continue',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'u_turn',
  'roundabout',
  'crossing',
  'steps',
  'escalator',
  'ramp',
  'lift',
  'tactile_start',
  'tactile_end',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

/** `lat` and `lon` are the position of the manoeuvre. */
export const stepSchema = z.object({
  instruction: z.string(),
  distanceM: z.number().nonnegative().describe('Distance to the next step.'),
  ...latLonSchema.shape,
  maneuver: maneuverSchema,
  panoramaAvailable: z.boolean(),
  geometryIndex: z.int().nonnegative(),
  bearing: bearingSchema.describe('Bearing to take after the manoeuvre.'),
  street: z.string().nullable(),
  turnSide: z
    .enum(['left', 'right'])
    .optional()
    .describe('Side of the turn that the instruction starts with, if any.'),
});
export type Step = z.infer<typeof stepSchema>;

export const warningTypeSchema = z.enum([
  'steps',
  'steep_slope',
  'no_kerb_cut',
  'unknown_surface',
  'obstacle',
]);
export type WarningType = z.infer<typeof warningTypeSchema>;

export const warningSchema = z.object({
  type: warningTypeSchema,
  ...latLonSchema.shape,
  distanceAlongM: z.number().nonnegative(),
  detail: z.string(),
});
export type Warning = z.infer<typeof warningSchema>;

export const routeSchema = z.object({
  id: z.string(),
  mode: travelModeSchema,
  geometry: z.array(coordinateSchema).min(2),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  steps: z.array(stepSchema).min(1),
  warnings: z.array(warningSchema),
  unknownSlopeM: z.number().nonnegative(),
  unknownSurfaceM: z.number().nonnegative(),
  unknownKerbCount: z
    .int()
    .nonnegative()
    .describe('Number of crossings whose kerbs are not mapped.'),
  endsAt: z.enum(['destination', 'entrance', 'parking']),
  originGapM: z
    .number()
    .nonnegative()
    .describe('Unrouted distance from the origin to the start of the line.'),
  destinationGapM: z
    .number()
    .nonnegative()
    .describe('Unrouted distance from the end of the line to `target`.'),
  target: latLonSchema.describe('Position of what `endsAt` names.'),
  notice: z.string().nullable().describe('The parking outcome, for driving.'),
});
export type Route = z.infer<typeof routeSchema>;
