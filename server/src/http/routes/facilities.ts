import {
  facilitiesQuerySchema,
  type Facility,
  facilitySchema,
} from '@evenway/contract';
import type {FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import type {FacilityRecord} from '../../catalogue/records';
import {ERROR_REPLIES, HttpError} from '../httpError';
import {getLanguage} from '../language';
import type {RouteContext} from '../routeContext';
import {createResponseSchemas, idParamsSchema} from './schemas';

const FACILITIES_SCHEMA = {
  summary: 'List facilities within a radius, or search them',
  querystring: facilitiesQuerySchema,
  response: createResponseSchemas(facilitySchema.array()),
};

const FACILITY_SCHEMA = {
  summary: 'Get one facility',
  params: idParamsSchema,
  response: createResponseSchemas(facilitySchema),
};

export const facilityRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  {requireSnapshot, getMediaBaseUrl},
) => {
  function createLocalizer(request: FastifyRequest) {
    const language = getLanguage(request);
    const mediaBaseUrl = getMediaBaseUrl(request);
    return (record: FacilityRecord): Facility => ({
      id: record.id,
      category: record.category,
      name: record.name[language],
      lat: record.lat,
      lon: record.lon,
      address: record.address[language],
      attributes: record.attributes,
      status: record.status,
      photos: record.photoPaths.map(photoPath => mediaBaseUrl + photoPath),
      lastVerified: record.lastVerified,
      source: 'catalogue',
    });
  }

  app.get('/facilities', {schema: FACILITIES_SCHEMA}, request => {
    const records = requireSnapshot().catalogue.findFacilities(request.query);
    return records.map(createLocalizer(request));
  });

  app.get('/facilities/:id', {schema: FACILITY_SCHEMA}, request => {
    const record = requireSnapshot().catalogue.getFacility(request.params.id);
    if (!record) {
      throw new HttpError(ERROR_REPLIES.facility_not_found);
    }
    const localizeFacility = createLocalizer(request);
    return localizeFacility(record);
  });
};
