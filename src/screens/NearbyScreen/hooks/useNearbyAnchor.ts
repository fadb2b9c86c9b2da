import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {nearbyDestinationAtom} from '@/atoms/anchor';
import {useAnchor, useDefaultAnchor} from '@/hooks/useAnchor';
import type {Anchor} from '@/models/anchor';

/** Returns the picked destination, else the map's anchor. */
export function useNearbyAnchor(): Anchor | undefined {
  const destination = useAtomValue(nearbyDestinationAtom);
  const mapAnchor = useAnchor();
  const defaultAnchor = useDefaultAnchor();

  const pickedAnchor = useMemo(
    (): Anchor | undefined =>
      destination && destination !== 'my_location'
        ? {...destination, kind: destination.id ? 'place' : 'area'}
        : undefined,
    [destination],
  );
  return destination === 'my_location'
    ? defaultAnchor
    : (pickedAnchor ?? mapAnchor);
}
