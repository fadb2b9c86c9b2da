import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import type {Trip} from '@/models/trip';
import {TripController} from '@/trip/TripController';

/** Runs `trip` while the screen is mounted. Returns null until it has started. */
export function useTripController(trip: Trip): TripController | null {
  const store = useStore();
  const [controller, setController] = useState<TripController | null>(null);

  useEffect(() => {
    const newController = new TripController(store);
    newController.start(trip);
    setController(newController);
    return () => newController.stop();
  }, [store, trip]);

  return controller;
}
