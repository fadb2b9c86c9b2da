import {atom} from 'jotai';

import {
  type Backend,
  ConnectionError,
  type RequestOptions,
} from '@/services/backend';
import type {ConnectivityService} from '@/services/device';

import {recordCity} from '../simulator/movement';
import {recordRoute, settingsAtom, simulatorStore} from '../simulator/state';
import {watchAtom} from './watchAtom';

const isBrowserOnlineAtom = atom(navigator.onLine);
for (const eventName of ['online', 'offline']) {
  window.addEventListener(eventName, () =>
    simulatorStore.set(isBrowserOnlineAtom, navigator.onLine),
  );
}

export const isOnlineAtom = atom(
  get => get(isBrowserOnlineAtom) && get(settingsAtom).hasNetwork,
);

export const connectivity: ConnectivityService = {
  watchOnline: listener => watchAtom(isOnlineAtom, listener),
};

function wrapOperation<Params, Result>(
  operation: (params: Params, options: RequestOptions) => Promise<Result>,
  onResult?: (result: Result) => void,
): typeof operation {
  return async (params, options) => {
    if (!simulatorStore.get(isOnlineAtom)) {
      throw new ConnectionError('The simulated device is offline.');
    }
    const result = await operation(params, options);
    onResult?.(result);
    return result;
  };
}

/**
 * Returns `backend` behind the simulator's network switch. The simulator also
 * learns the city and the best route from the responses.
 */
export function applySimulatedNetwork(backend: Backend): Backend {
  return {
    baseUrl: backend.baseUrl,
    getCity: wrapOperation(backend.getCity, recordCity),
    searchPlaces: wrapOperation(backend.searchPlaces),
    getFacilities: wrapOperation(backend.getFacilities),
    getFacility: wrapOperation(backend.getFacility),
    getNearbyPlaces: wrapOperation(backend.getNearbyPlaces),
    getPlace: wrapOperation(backend.getPlace),
    getPanorama: wrapOperation(backend.getPanorama),
    findRoutes: wrapOperation(backend.findRoutes, routes => {
      if (routes.length > 0) {
        recordRoute(routes[0].geometry);
      }
    }),
  };
}
