import {
  getDistanceM,
  type Language,
  type LatLon,
  nearbyQuerySchema,
  type Place,
  placeSchema,
  positionQuerySchema,
  searchQuerySchema,
} from '@evenway/contract';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import type {PlaceMatch} from '../../catalogue';
import type {Snapshot} from '../../snapshot/loadSnapshot';
import {ERROR_REPLIES, HttpError} from '../httpError';
import {getLanguage} from '../language';
import type {RouteContext} from '../routeContext';
import {createResponseSchemas, idParamsSchema} from './schemas';

function localizePlace(
  {record, distanceM}: PlaceMatch,
  language: Language,
): Place {
  return {
    id: record.id,
    name: record.name[language],
    lat: record.lat,
    lon: record.lon,
    address: record.address[language],
    serviceType: record.serviceType,
    access: record.access,
    distanceM: Math.round(distanceM * 100) / 100,
    lastVerified: record.lastVerified,
  };
}

/** Returns the position in the query, or the city centre if it has none. */
function getAnchor({lat, lon}: Partial<LatLon>, snapshot: Snapshot): LatLon {
  if (lat === undefined && lon === undefined) {
    return snapshot.storedCity.city.centre;
  }
  if (lat === undefined || lon === undefined) {
    throw new HttpError(ERROR_REPLIES.incomplete_position);
  }
  return {lat, lon};
}

const SEARCH_SCHEMA = {
  summary: 'Search places by name or address',
  querystring: searchQuerySchema,
  response: createResponseSchemas(placeSchema.array()),
};

const NEARBY_SCHEMA = {
  summary: 'List service places within a radius',
  querystring: nearbyQuerySchema,
  response: createResponseSchemas(placeSchema.array()),
};

const PLACE_SCHEMA = {
  summary: 'Get one place',
  params: idParamsSchema,
  querystring: positionQuerySchema.partial(),
  response: createResponseSchemas(placeSchema),
};

export const placeRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  {requireSnapshot},
) => {
  app.get('/search', {schema: SEARCH_SCHEMA}, request => {
    const snapshot = requireSnapshot();
    const language = getLanguage(request);
    return snapshot.catalogue
      .searchPlaces(request.query.q, getAnchor(request.query, snapshot))
      .map(match => localizePlace(match, language));
  });

  app.get('/nearby', {schema: NEARBY_SCHEMA}, request => {
    const {catalogue} = requireSnapshot();
    const language = getLanguage(request);
    return catalogue
      .findNearbyPlaces(request.query)
      .map(match => localizePlace(match, language));
  });

  app.get('/places/:id', {schema: PLACE_SCHEMA}, request => {
    const snapshot = requireSnapshot();
    const record = snapshot.catalogue.getPlace(request.params.id);
    if (!record) {
      throw new HttpError(ERROR_REPLIES.place_not_found);
    }
    const distanceM = getDistanceM(getAnchor(request.query, snapshot), record);
    return localizePlace({record, distanceM}, getLanguage(request));
  });
};
