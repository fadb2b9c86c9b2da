import {isInsideBounds, type LatLon} from '@evenway/contract';
import {useAtomValue} from 'jotai';

import {coarsePositionAtom} from '@/atoms/location';

import {useCity} from './useCity';

/** Returns the user's coarse position, unless it is known to be outside the city. */
export function useUserInCity(): LatLon | null {
  const position = useAtomValue(coarsePositionAtom);
  const city = useCity().data;
  const isOutside = position && city && !isInsideBounds(position, city.bounds);
  return isOutside ? null : position;
}
