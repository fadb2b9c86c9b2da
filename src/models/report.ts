import {
  type FacilityAttributes,
  facilityAttributesSchema,
  type FacilityCategory,
  facilityCategorySchema,
  facilitySchema,
  facilityStatusSchema,
  latLonSchema,
} from '@evenway/contract';
import dayjs from 'dayjs';
import {z} from 'zod';

export type AttributeName = keyof FacilityAttributes;

/** The attributes that a report of each category can give, in display order. */
export const CATEGORY_ATTRIBUTES: Record<FacilityCategory, AttributeName[]> = {
  accessible_toilet: ['doorWidthCm', 'floor', 'hours'],
  lift: ['doorWidthCm', 'floor', 'hours'],
  ramp: ['slopePercent', 'floor'],
  accessible_entrance: ['doorWidthCm', 'floor', 'hours'],
  accessible_parking: ['floor', 'hours'],
  tactile_paving: ['floor'],
  audible_signal: ['hours'],
  barrier_free_seat: ['floor'],
};

/** A report in the `draft` state has its own shape: see `ReportDraft`. */
export const reportStateSchema = z.enum(['draft', 'saved', 'withdrawn']);
export type ReportState = z.infer<typeof reportStateSchema>;

export const userReportSchema = z.object({
  id: z.uuid(),
  /** The facility of a problem report; null if the report adds a facility. */
  facilityId: z.string().nullable(),
  /** The catalogue's version of `facilityId`, for use offline. */
  facilitySnapshot: facilitySchema.nullable(),
  category: facilityCategorySchema,
  name: z.string().min(1),
  ...latLonSchema.shape,
  status: facilityStatusSchema,
  attributes: facilityAttributesSchema,
  note: z.string(),
  /** Relative paths, which `PhotoService.getPhotoUri` resolves. */
  photoUris: z.array(z.string()),
  state: reportStateSchema.exclude(['draft']),
  createdAt: z.iso.datetime(),
  /** When the form was last saved. Withdrawing and restoring do not change it. */
  updatedAt: z.iso.datetime(),
});
export type UserReport = z.infer<typeof userReportSchema>;

/** A facility that the user added has the id of its report. */
export function getReportedFacilityId(
  report: Pick<UserReport, 'id' | 'facilityId'>,
): string {
  return report.facilityId ?? report.id;
}

/** A facility has at most one report, and at most one draft. */
export function findFacilityReport<
  Report extends Pick<UserReport, 'id' | 'facilityId'>,
>(reports: readonly Report[], facilityId: string): Report | undefined {
  return reports.find(report => getReportedFacilityId(report) === facilityId);
}

/** Returns the local date of `updatedAt`, as `YYYY-MM-DD`. */
export function getVerificationDate({updatedAt}: UserReport): string {
  return dayjs(updatedAt).format('YYYY-MM-DD');
}
