import type {Route, TravelMode} from '@evenway/contract';
import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {routePreferencesAtom} from '@/atoms/trip';
import {useBackendQuery} from '@/hooks/useBackendQuery';
import {useLastDefined} from '@/hooks/useLastDefined';
import {createRouteRequest} from '@/models/routeRequest';

import type {Endpoints} from './useEndpoints';

export type RouteOptions = ReturnType<typeof useRouteOptions>;

/** Loads the alternatives. Earlier ones stay on show if new ones fail to load. */
export function useRouteOptions(
  {origin, destination}: Endpoints,
  mode: TravelMode,
) {
  const preferences = useAtomValue(routePreferencesAtom);
  const request =
    origin && destination
      ? createRouteRequest({origin, destination, mode}, preferences)
      : undefined;
  const query = useBackendQuery('findRoutes', request, {
    keepsPreviousData: true,
  });
  const [chosenRoute, selectRoute] = useState<Route>();
  const routes = query.data;

  return {
    query,
    routes,
    isLoading:
      query.isFetching && !query.error && (!routes || query.isPreviousData),
    /** The destination that `routes` lead to. */
    destination: useLastDefined(
      query.isPreviousData ? undefined : (destination ?? undefined),
    ),
    selectedRoute: routes?.find(route => route === chosenRoute) ?? routes?.[0],
    selectRoute,
  };
}
