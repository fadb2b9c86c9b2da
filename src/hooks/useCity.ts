import type {City} from '@evenway/contract';

import {type BackendQuery, useBackendQuery} from './useBackendQuery';

export function useCity(): BackendQuery<City> {
  return useBackendQuery('getCity', null);
}
