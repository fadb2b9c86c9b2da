import {useAtom, useAtomValue} from 'jotai';
import {useEffect} from 'react';
import {z} from 'zod';

import {locationPermissionAtom} from '@/atoms/location';
import {createStoredAtom} from '@/atoms/storedAtoms';
import {useServices} from '@/hooks/useServices';

const hasPromptedAtom = createStoredAtom(
  'location/hasPrompted',
  z.boolean(),
  () => false,
);

/** Shows the location prompt once. After that, only the user's actions show it. */
export function useInitialPermissionPrompt(): void {
  const {location} = useServices();
  const permission = useAtomValue(locationPermissionAtom);
  const [hasPrompted, setHasPrompted] = useAtom(hasPromptedAtom);

  useEffect(() => {
    if (permission === 'denied' && !hasPrompted) {
      setHasPrompted(true);
      location.requestPermission();
    }
  }, [permission, hasPrompted, setHasPrompted, location]);
}
