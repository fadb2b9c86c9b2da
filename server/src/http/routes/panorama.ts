import {panoramaSchema, positionQuerySchema} from '@evenway/contract';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import {ERROR_REPLIES, HttpError} from '../httpError';
import type {RouteContext} from '../routeContext';
import {createResponseSchemas} from './schemas';

export const panoramaRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  {requireSnapshot, getMediaUrl},
) => {
  app.get(
    '/panorama',
    {
      schema: {
        summary: 'Get the nearest panorama within 50 m',
        querystring: positionQuerySchema,
        response: createResponseSchemas(panoramaSchema),
      },
    },
    request => {
      const row = requireSnapshot().panoramas.findNearest(request.query);
      if (!row) {
        throw new HttpError(ERROR_REPLIES.panorama_not_found);
      }
      const {image_path: imagePath, ...panorama} = row;
      return {imageUrl: getMediaUrl(request, imagePath), ...panorama};
    },
  );
};
