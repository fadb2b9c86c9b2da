import {DEFAULT_RADIUS_M, getDistanceM} from '@evenway/contract';

import {
  type Backend,
  ConnectionError,
  RequestRejectedError,
} from '@/services/backend';

import fixture from '../fixtures/backend.json';

export interface FixedBackendOptions {
  hasStepsWarning?: boolean;
  hasPanorama?: boolean;
  /** Makes every call fail. Read on each call, so a test can change it midway. */
  failure?: 'connection' | 'rejection';
}

export const REJECTION_MESSAGE = 'That request cannot be served.';

const matchesText = (item, q = '') =>
  item.name.toLowerCase().includes(q.toLowerCase());

const isWithinRadius = (item, query) =>
  getDistanceM(query, item) <= (query.radius ?? DEFAULT_RADIUS_M);

function findById(items, id) {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new RequestRejectedError(404, 'Not found.');
  }
  return item;
}

/** A backend that answers from `fixtures/backend.json`. */
export function createFixedBackend(options: FixedBackendOptions = {}): Backend {
  const createMethod = getResult => async params => {
    if (options.failure === 'connection') {
      throw new ConnectionError('The fixed backend was told to fail');
    }
    if (options.failure === 'rejection') {
      throw new RequestRejectedError(422, REJECTION_MESSAGE);
    }
    return getResult(params);
  };
  const {hasPanorama = true, hasStepsWarning = false} = options;

  return {
    baseUrl: '/api',
    getCity: createMethod(() => fixture.city),
    searchPlaces: createMethod(({q}) =>
      fixture.places.filter(place => matchesText(place, q)),
    ),
    getFacilities: createMethod(query =>
      fixture.facilities
        .filter(facility =>
          query.q
            ? matchesText(facility, query.q)
            : isWithinRadius(facility, query),
        )
        .filter(
          ({category}) =>
            !query.categories?.length || query.categories.includes(category),
        ),
    ),
    getFacility: createMethod(({id}) => findById(fixture.facilities, id)),
    getNearbyPlaces: createMethod(query =>
      fixture.places
        .filter(place => isWithinRadius(place, query))
        .filter(
          ({serviceType}) =>
            !query.types?.length || query.types.includes(serviceType),
        ),
    ),
    getPlace: createMethod(({id}) => findById(fixture.places, id)),
    findRoutes: createMethod(({mode}) => [
      {
        ...fixture.route,
        mode,
        steps: fixture.route.steps.map(step => ({
          ...step,
          panoramaAvailable: hasPanorama,
        })),
        warnings: hasStepsWarning ? [fixture.stepsWarning] : [],
      },
    ]),
    getPanorama: createMethod(() => (hasPanorama ? fixture.panorama : null)),
  };
}
