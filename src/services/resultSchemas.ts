import {
  citySchema,
  facilitySchema,
  panoramaSchema,
  placeSchema,
  routeSchema,
} from '@evenway/contract';
import type {z} from 'zod';

import type {OperationName, OperationResult} from './backend';

/** Validates a result, whether it comes from the network or from the cache. */
export const RESULT_SCHEMAS: {
  [Name in OperationName]: z.ZodType<OperationResult<Name>>;
} = {
  getCity: citySchema,
  searchPlaces: placeSchema.array(),
  getFacilities: facilitySchema.array(),
  getFacility: facilitySchema,
  getNearbyPlaces: placeSchema.array(),
  getPlace: placeSchema,
  findRoutes: routeSchema.array().min(1),
  getPanorama: panoramaSchema.nullable(),
};
