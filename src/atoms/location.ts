import {getDistanceM, type LatLon} from '@evenway/contract';
import {atom} from 'jotai';
import {selectAtom} from 'jotai/utils';

import type {LocationFix, LocationPermission} from '@/services/location';

const COARSE_POSITION_THRESHOLD_M = 25;

/** Null until the system has answered. */
export const locationPermissionAtom = atom<LocationPermission | null>(null);

/** Changes every second. Screens read `coarsePositionAtom` instead. */
export const locationFixAtom = atom<LocationFix | null>(null);

/** The user's position, updated only after a move of 25 m. */
export const coarsePositionAtom = selectAtom<LocationFix | null, LatLon | null>(
  locationFixAtom,
  fix => fix && {lat: fix.lat, lon: fix.lon},
  (previous, next) =>
    previous && next
      ? getDistanceM(previous, next) < COARSE_POSITION_THRESHOLD_M
      : previous === next,
);
