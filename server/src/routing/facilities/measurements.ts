import type {FacilityRecord} from '../../catalogue/records';

/** Null means that nothing is known. */
export interface Measurements {
  slopePercent: number | null;
  widthCm: number | null;
}

/** Returns the steepest slope and the narrowest width that `tagged` or any of `facilities` states. */
export function mergeMeasurements(
  tagged: Measurements,
  facilities: readonly FacilityRecord[],
): Measurements {
  let {slopePercent, widthCm} = tagged;
  for (const {attributes} of facilities) {
    if (attributes.slopePercent !== undefined) {
      slopePercent = Math.max(attributes.slopePercent, slopePercent ?? 0);
    }
    if (attributes.doorWidthCm !== undefined) {
      widthCm = Math.min(attributes.doorWidthCm, widthCm ?? Infinity);
    }
  }
  return {slopePercent, widthCm};
}
