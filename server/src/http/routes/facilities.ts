import {
  facilitiesQuerySchema,
  type Facility,
  facilitySchema,
  type Language,
} from '@evenway/contract';
import type {FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import type {FacilityRecord} from '../../catalogue/records';
import {ERROR_REPLIES, HttpError} from '../httpError';
import {getLanguage} from '../language';
import {createListSerializer, JSON_CONTENT_TYPE} from '../listSerializer';
import type {RouteContext} from '../routeContext';
import {
  createListResponseSchemas,
  createResponseSchemas,
  idParamsSchema,
} from './schemas';

const FACILITIES_SCHEMA = {
  summary: 'List facilities within a radius, or search them',
  querystring: facilitiesQuerySchema,
  response: createListResponseSchemas(facilitySchema),
};

const FACILITY_SCHEMA = {
  summary: 'Get one facility',
  params: idParamsSchema,
  response: createResponseSchemas(facilitySchema),
};

function localizeFacility(
  record: FacilityRecord,
  language: Language,
): Omit<Facility, 'photos'> {
  return {
    id: record.id,
    category: record.category,
    name: record.name[language],
    lat: record.lat,
    lon: record.lon,
    address: record.address[language],
    attributes: record.attributes,
    status: record.status,
    lastVerified: record.lastVerified,
    source: 'catalogue',
  };
}

const serializeFacilities = createListSerializer(localizeFacility, 'photos');

export const facilityRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  {requireSnapshot, getMediaUrl},
) => {
  function getPhotoUrls(request: FastifyRequest, record: FacilityRecord) {
    return record.photoPaths.map(photoPath => getMediaUrl(request, photoPath));
  }

  app.get('/facilities', {schema: FACILITIES_SCHEMA}, (request, reply) => {
    const records = requireSnapshot().catalogue.findFacilities(request.query);
    const json = serializeFacilities(
      records.map(record => [record, getPhotoUrls(request, record)]),
      getLanguage(request),
    );
    reply.type(JSON_CONTENT_TYPE).send(json);
  });

  app.get('/facilities/:id', {schema: FACILITY_SCHEMA}, request => {
    const record = requireSnapshot().catalogue.getFacility(request.params.id);
    if (!record) {
      throw new HttpError(ERROR_REPLIES.facility_not_found);
    }
    return {
      ...localizeFacility(record, getLanguage(request)),
      photos: getPhotoUrls(request, record),
    };
  });
};
