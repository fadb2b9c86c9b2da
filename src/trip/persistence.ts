import {selectAtom} from 'jotai/utils';

import type {AppStore} from '@/atoms/store';
import {storedTripAtom} from '@/atoms/trip';
import type {Trip} from '@/models/trip';
import type {Unsubscribe} from '@/services/subscription';

import {type TripState, tripStateAtom} from './tripState';

/** Ignores progress within a step, which the first fix after a restart recovers. */
const checkpointAtom = selectAtom<TripState, TripState>(
  tripStateAtom,
  state => state,
  (previous, next) =>
    previous.route === next.route &&
    previous.blockedPoints === next.blockedPoints &&
    previous.isVoiceOn === next.isVoiceOn &&
    previous.guidance.stepIndex === next.guidance.stepIndex &&
    previous.guidance.hasArrived === next.guidance.hasArrived,
);

function toStoredTrip(state: TripState): Trip | null {
  const {route, destination, blockedPoints, isVoiceOn, guidance} = state;
  if (guidance.hasArrived) {
    return null;
  }
  const updatedAt = new Date().toISOString();
  return {
    route,
    destination,
    blockedPoints,
    isVoiceOn,
    alongM: guidance.alongM,
    updatedAt,
  };
}

/** Stores the trip now and at each checkpoint, until a write fails. */
export function persistTrip(store: AppStore): Unsubscribe {
  const unsubscribe = store.sub(checkpointAtom, saveCheckpoint);

  function saveCheckpoint() {
    // A failed write shows a toast, which must not recur at every turn.
    if (!store.set(storedTripAtom, toStoredTrip(store.get(checkpointAtom)))) {
      unsubscribe();
    }
  }

  saveCheckpoint();
  return unsubscribe;
}
