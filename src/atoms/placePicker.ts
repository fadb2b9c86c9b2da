import {atom} from 'jotai';

import type {Waypoint} from '@/models/waypoint';

export type PickedPlace = Waypoint | 'my_location';

/** The open picker's callback, which navigation parameters cannot serialise. */
export const placePickerRequestAtom = atom<{
  resolve: (picked: PickedPlace | null) => void;
} | null>(null);
