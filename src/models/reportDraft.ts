import {
  facilityCategorySchema,
  facilityStatusSchema,
  latLonSchema,
} from '@evenway/contract';
import {z} from 'zod';

import {reportStateSchema, userReportSchema} from './report';

/** The form's fields in display order, exactly as typed: they may be invalid. */
export const reportFormValuesSchema = z.object({
  category: facilityCategorySchema.nullable(),
  name: z.string(),
  status: facilityStatusSchema,
  position: latLonSchema.nullable(),
  slopePercent: z.string(),
  doorWidthCm: z.string(),
  floor: z.string(),
  hours: z.string(),
  photoUris: z.array(z.string()),
  note: z.string(),
});
export type ReportFormValues = z.infer<typeof reportFormValuesSchema>;

/**
 * An unfinished form. It has the id of the report that it will create or
 * replace, and is stored separately so that it never alters that report.
 */
export const reportDraftSchema = userReportSchema
  .pick({
    id: true,
    facilityId: true,
    facilitySnapshot: true,
    createdAt: true,
    updatedAt: true,
  })
  .extend({
    state: reportStateSchema.extract(['draft']),
    values: reportFormValuesSchema,
  });
export type ReportDraft = z.infer<typeof reportDraftSchema>;
