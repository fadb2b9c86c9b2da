import {atom} from 'jotai';

import type {AppStore} from '@/atoms/store';
import type {GuidanceState, MeasuredRoute} from '@/guidance';
import type {Trip} from '@/models/trip';

/** `failed` is a connection error; `rejected` means that there is no route. */
type RerouteStatus = 'idle' | 'pending' | 'failed' | 'rejected';

export interface TripState extends Pick<
  Trip,
  'destination' | 'blockedPoints' | 'isVoiceOn'
> {
  route: MeasuredRoute;
  guidance: GuidanceState;
  /** False without precise location; the user then pages through the steps. */
  isLive: boolean;
  isSpeechAvailable: boolean;
  rerouteStatus: RerouteStatus;
}

const latestTripStateAtom = atom<TripState | null>(null);

/** Changes with every fix, so screens read atoms that are derived from it. */
export const tripStateAtom = atom(
  get => {
    const state = get(latestTripStateAtom);
    if (!state) {
      throw new Error('tripStateAtom was read before startTrip');
    }
    return state;
  },
  (_get, set, state: TripState) => set(latestTripStateAtom, state),
);

export function updateTripState(store: AppStore, changes: Partial<TripState>) {
  store.set(tripStateAtom, {...store.get(tripStateAtom), ...changes});
}
