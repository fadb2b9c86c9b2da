import {getDistanceM, type LatLon} from '@evenway/contract';
import isEqual from 'fast-deep-equal';
import {atom} from 'jotai';
import {selectAtom} from 'jotai/utils';

import type {LocationFix, LocationPermission} from '@/services/location';

const COARSE_POSITION_THRESHOLD_M = 25;

/** Null until the system has answered. */
export const locationPermissionAtom = atom<LocationPermission | null>(null);

/** Changes every second. Screens read `coarsePositionAtom` instead. */
export const locationFixAtom = atom<LocationFix | null>(null);

/** The user's position, which a fix at the same spot does not change. */
export const positionAtom = selectAtom<LocationFix | null, LatLon | null>(
  locationFixAtom,
  fix => fix && {lat: fix.lat, lon: fix.lon},
  isEqual,
);

/** Returns an atom that starts at the user's position and changes after each move of 25 m. */
export function createCoarsePositionAtom() {
  return selectAtom<LatLon | null, LatLon | null>(
    positionAtom,
    position => position,
    (previous, next) =>
      previous && next
        ? getDistanceM(previous, next) < COARSE_POSITION_THRESHOLD_M
        : previous === next,
  );
}

export const coarsePositionAtom = createCoarsePositionAtom();
