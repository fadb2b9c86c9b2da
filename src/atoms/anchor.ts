import {DEFAULT_RADIUS_M} from '@evenway/contract';
import {atom} from 'jotai';

import {
  type SearchedArea,
  type SearchedPlace,
  searchedPlaceSchema,
} from '@/models/anchor';

import type {PickedPlace} from './placePicker';
import {createStoredAtom} from './storedAtoms';

type SearchCentre = SearchedPlace | SearchedArea | null;

const searchCentreValueAtom = atom<SearchCentre>(null);

/** The place that was open when the app last ran. An offline launch restores it. */
export const lastPlaceAtom = createStoredAtom(
  'search/lastPlace',
  searchedPlaceSchema.nullable(),
  () => null,
);

/** The destination picked on the Nearby screen. Null follows the map's anchor. */
export const nearbyDestinationAtom = atom<PickedPlace | null>(null);

/** What the map shows facilities around. Null follows the user. */
export const searchCentreAtom = atom(
  get => get(searchCentreValueAtom),
  (_get, set, centre: SearchCentre) => {
    set(searchCentreValueAtom, centre);
    set(lastPlaceAtom, centre?.kind === 'place' ? centre : null);
    set(nearbyDestinationAtom, null);
  },
);

export type ResultView = 'map' | 'list';

export const facilityViewAtom = atom<ResultView>('map');

export const facilityRadiusAtom = atom(DEFAULT_RADIUS_M);

/** Shows `place` on the map, at the default radius. */
export const selectPlaceAtom = atom(null, (_get, set, place: SearchedPlace) => {
  set(searchCentreAtom, place);
  set(facilityRadiusAtom, DEFAULT_RADIUS_M);
  set(facilityViewAtom, 'map');
});
