import {z} from 'zod';

import {bearingSchema, latLonSchema} from './position';

export const PANORAMA_RADIUS_M = 50;

/** `lat` and `lon` are the position of the camera. */
export const panoramaSchema = z.object({
  imageUrl: z.string().describe('An equirectangular 360° image.'),
  heading: bearingSchema.describe('Bearing of the centre of the image.'),
  ...latLonSchema.shape,
  date: z.iso.date().nullable(),
  credit: z.string().nullable(),
});
export type Panorama = z.infer<typeof panoramaSchema>;
