import {atom} from 'jotai';

import type {RoutePreferences} from '@/models/routeRequest';
import {tripSchema} from '@/models/trip';

import {routeExclusionsAtom} from './reports';
import {wheelchairLimitsAtom} from './settings';
import {createStoredAtom} from './storedAtoms';

/** The trip in progress, kept so that it can resume after the app is killed. */
export const storedTripAtom = createStoredAtom(
  'trip',
  tripSchema.nullable(),
  () => null,
);

export const routePreferencesAtom = atom((get): RoutePreferences => ({
  limits: get(wheelchairLimitsAtom),
  ...get(routeExclusionsAtom),
}));
