import {useStore} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';

import {locationFixAtom, locationPermissionAtom} from '@/atoms/location';
import {useRequestLocation} from '@/hooks/useRequestLocation';
import {allowsBrowsing, type LocationFix} from '@/services/location';

import {isRecentFix} from '../pinPosition';

const FIX_TIMEOUT_MS = 10_000;

interface LocateHandlers {
  onFix: (fix: LocationFix) => void;
  onFailure: (reason: 'noPermission' | 'noFix') => void;
}

/** `locateUser` asks for the permission if needed, then waits for a recent fix. */
export function useRecentFix({onFix, onFailure}: LocateHandlers) {
  const store = useStore();
  const requestLocation = useRequestLocation();
  const [isLocating, setIsLocating] = useState(false);

  const checkFix = useEffectEvent(() => {
    const fix = store.get(locationFixAtom);
    if (fix && isRecentFix(fix)) {
      setIsLocating(false);
      onFix(fix);
    }
  });

  const handleTimeout = useEffectEvent(() => {
    setIsLocating(false);
    onFailure('noFix');
  });

  useEffect(() => {
    if (!isLocating) {
      return;
    }
    const timer = setTimeout(() => handleTimeout(), FIX_TIMEOUT_MS);
    const unsubscribe = store.sub(locationFixAtom, () => checkFix());
    checkFix();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isLocating, store]);

  async function locateUser() {
    const isGranted = store.get(locationPermissionAtom) === 'granted';
    const permission = isGranted ? 'granted' : await requestLocation();
    if (allowsBrowsing(permission)) {
      setIsLocating(true);
    } else {
      onFailure('noPermission');
    }
  }

  return {isLocating, locateUser};
}
