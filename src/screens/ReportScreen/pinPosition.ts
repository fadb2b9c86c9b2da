import {type City, isInsideBounds, type LatLon} from '@evenway/contract';

import type {LocationFix} from '@/services/location';

const MAX_FIX_AGE_MS = 30_000;
const MAX_FIX_ERROR_M = 30;

export function isRecentFix(fix: LocationFix): boolean {
  return Date.now() - fix.timestamp <= MAX_FIX_AGE_MS;
}

export function isAccurateFix(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_FIX_ERROR_M;
}

/** Returns the position of `fix` if a new report can safely start there. */
export function getDefaultPosition(
  fix: LocationFix | null,
  city: City | undefined,
): LatLon | null {
  const isUsable =
    fix !== null &&
    isRecentFix(fix) &&
    isAccurateFix(fix) &&
    (!city || isInsideBounds(fix, city.bounds));
  return isUsable ? {lat: fix.lat, lon: fix.lon} : null;
}
