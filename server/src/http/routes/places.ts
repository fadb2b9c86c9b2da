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
import type {FastifyReply} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import type {PlaceMatch} from '../../catalogue';
import type {PlaceRecord} from '../../catalogue/records';
import type {Snapshot} from '../../snapshot/loadSnapshot';
import {ERROR_REPLIES, HttpError} from '../httpError';
import {getLanguage} from '../language';
import {createListSerializer, JSON_CONTENT_TYPE} from '../listSerializer';
import type {RouteContext} from '../routeContext';
import {
  createListResponseSchemas,
  createResponseSchemas,
  idParamsSchema,
} from './schemas';

function localizePlace(
  record: PlaceRecord,
  language: Language,
): Omit<Place, 'distanceM'> {
  const name = record.name[language];
  const alternateName = record.name[language === 'en' ? 'zh' : 'en'];
  return {
    id: record.id,
    name,
    alternateName: alternateName === name ? undefined : alternateName,
    lat: record.lat,
    lon: record.lon,
    address: record.address[language],
    serviceType: record.serviceType,
    access: record.access,
    lastVerified: record.lastVerified,
  };
}

function roundToCentimetres(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}

const serializePlaces = createListSerializer(localizePlace, 'distanceM');

function sendMatches(reply: FastifyReply, matches: PlaceMatch[]): void {
  const json = serializePlaces(
    matches.map(match => [match.record, roundToCentimetres(match.distanceM)]),
    getLanguage(reply.request),
  );
  reply.type(JSON_CONTENT_TYPE).send(json);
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
  response: createListResponseSchemas(placeSchema),
};

const NEARBY_SCHEMA = {
  summary: 'List service places within a radius',
  querystring: nearbyQuerySchema,
  response: createListResponseSchemas(placeSchema),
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
  app.get('/search', {schema: SEARCH_SCHEMA}, ({query}, reply) => {
    const snapshot = requireSnapshot();
    const anchor = getAnchor(query, snapshot);
    sendMatches(reply, snapshot.catalogue.searchPlaces(query.q, anchor));
  });

  app.get('/nearby', {schema: NEARBY_SCHEMA}, ({query}, reply) => {
    sendMatches(reply, requireSnapshot().catalogue.findNearbyPlaces(query));
  });

  app.get('/places/:id', {schema: PLACE_SCHEMA}, request => {
    const snapshot = requireSnapshot();
    const record = snapshot.catalogue.getPlace(request.params.id);
    if (!record) {
      throw new HttpError(ERROR_REPLIES.place_not_found);
    }
    const distanceM = getDistanceM(getAnchor(request.query, snapshot), record);
    return {
      ...localizePlace(record, getLanguage(request)),
      distanceM: roundToCentimetres(distanceM),
    };
  });
};
