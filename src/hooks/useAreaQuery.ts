import type {LatLon} from '@evenway/contract';

import {getLoadState} from '@/models/areaResults';

import {useBackendQuery} from './useBackendQuery';
import {useCity} from './useCity';

/**
 * Requests everything within `radiusM` of `anchor`. Filters run on the phone,
 * so that they respond at once and work offline.
 */
export function useAreaQuery<Name extends 'getFacilities' | 'getNearbyPlaces'>(
  name: Name,
  anchor: LatLon | undefined,
  radiusM: number,
) {
  const cityQuery = useCity();
  const areaQuery = useBackendQuery(
    name,
    anchor && {lat: anchor.lat, lon: anchor.lon, radius: radiusM},
    {keepsPreviousData: true},
  );

  const query = {
    ...areaQuery,
    // Without the user's position, the anchor depends on the city.
    error: anchor ? areaQuery.error : cityQuery.error,
    retry() {
      areaQuery.retry();
      if (cityQuery.error) {
        cityQuery.retry();
      }
    },
  };
  return {query, loadState: getLoadState(query)};
}
