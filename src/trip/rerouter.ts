import {getBearing, type Route, type RouteRequest} from '@evenway/contract';

import {servicesAtom} from '@/atoms/services';
import {languageAtom} from '@/atoms/settings';
import type {AppStore} from '@/atoms/store';
import {routePreferencesAtom} from '@/atoms/trip';
import {getPointAt, getSegmentAt} from '@/guidance';
import {createRouteRequest} from '@/models/routeRequest';
import {RequestRejectedError} from '@/services/backend';
import {getItemAt} from '@/utils/getItemAt';

import {type TripState, tripStateAtom, updateTripState} from './tripState';

const RETRY_DELAYS_MS = {failed: 5_000, rejected: 20_000};

interface RerouteListeners {
  onRoute(route: Route): void;
  /** Called when the cause of failure changes, not on every retry. */
  onFailure(status: keyof typeof RETRY_DELAYS_MS): void;
}

/** On the route, a raw fix could lie on the far side of a blockage. */
function getOrigin({route, guidance}: TripState): RouteRequest['origin'] {
  const {isOffRoute, position, alongM} = guidance;
  if (isOffRoute && position) {
    return {...position, heading: position.heading ?? undefined};
  }
  const {start, end} = getSegmentAt(route, alongM);
  return {...getPointAt(route, alongM), heading: getBearing(start, end)};
}

/** Requests a new route, and retries until it has one or is cancelled. */
export function createRerouter(store: AppStore, listeners: RerouteListeners) {
  const {backend} = store.get(servicesAtom);
  let abortController: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function fetchRoutes(signal: AbortSignal): Promise<Route[]> {
    const state = store.get(tripStateAtom);
    const {destination, blockedPoints, route} = state;
    const request = createRouteRequest(
      {origin: getOrigin(state), destination, mode: route.mode, blockedPoints},
      store.get(routePreferencesAtom),
    );
    return backend.findRoutes(request, {
      language: store.get(languageAtom),
      signal,
    });
  }

  function handleFailure(error: unknown) {
    const status =
      error instanceof RequestRejectedError ? 'rejected' : 'failed';
    if (store.get(tripStateAtom).rerouteStatus !== status) {
      updateTripState(store, {rerouteStatus: status});
      listeners.onFailure(status);
    }
    retryTimer = setTimeout(sendRequest, RETRY_DELAYS_MS[status]);
  }

  async function sendRequest() {
    abortController = new AbortController();
    const {signal} = abortController;
    try {
      const routes = await fetchRoutes(signal);
      if (!signal.aborted) {
        updateTripState(store, {rerouteStatus: 'idle'});
        listeners.onRoute(getItemAt(routes, 0));
      }
    } catch (error) {
      if (!signal.aborted) {
        handleFailure(error);
      }
    }
  }

  function cancel() {
    abortController?.abort();
    if (retryTimer !== undefined) {
      clearTimeout(retryTimer);
    }
    updateTripState(store, {rerouteStatus: 'idle'});
  }

  return {
    start() {
      cancel();
      updateTripState(store, {rerouteStatus: 'pending'});
      sendRequest();
    },
    cancel,
  };
}
