import {useStore} from 'jotai';
import {useCallback} from 'react';

import {locationPermissionAtom} from '@/atoms/location';
import type {LocationPermission} from '@/services/location';

import {useServices} from './useServices';

/**
 * Returns an action that shows the permission prompt or, where the system no
 * longer shows one, opens the system settings.
 */
export function useRequestLocation(): () => Promise<LocationPermission> {
  const {location} = useServices();
  const store = useStore();

  return useCallback(async () => {
    const permission = store.get(locationPermissionAtom);
    if (permission === 'blocked' || permission === 'unavailable') {
      await location.openSettings();
      return permission;
    }
    return location.requestPermission();
  }, [location, store]);
}
