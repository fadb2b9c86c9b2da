import {useStore} from 'jotai';
import {useEffect, useRef} from 'react';

import {lastPlaceAtom, searchCentreAtom} from '@/atoms/anchor';
import {useCity} from '@/hooks/useCity';

/**
 * Reopens the last place if the launch's first request fails or stalls, since
 * its surroundings are cached. An online launch starts at the user instead.
 */
export function useOfflineRestore(): void {
  const store = useStore();
  const {error, isSlow, isFetching} = useCity();
  const isUnreachable = error !== null || isSlow;
  const isDecidedRef = useRef(false);

  useEffect(() => {
    if (isDecidedRef.current) {
      return;
    }
    isDecidedRef.current = isUnreachable || !isFetching;
    const lastPlace = store.get(lastPlaceAtom);
    if (isUnreachable && lastPlace && !store.get(searchCentreAtom)) {
      store.set(searchCentreAtom, lastPlace);
    }
  }, [isUnreachable, isFetching, store]);
}
