import {
  isInsideBounds,
  routeRequestSchema,
  routeSchema,
} from '@evenway/contract';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import {serializeRoutes} from '../../routing';
import {ERROR_REPLIES, HttpError} from '../httpError';
import {getLanguage} from '../language';
import {JSON_CONTENT_TYPE} from '../listSerializer';
import type {RouteContext} from '../routeContext';
import {createListResponseSchemas} from './schemas';

export const routingRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  {requireSnapshot},
) => {
  app.post(
    '/route',
    {
      schema: {
        summary: 'Find a route and its alternatives',
        body: routeRequestSchema,
        response: createListResponseSchemas(routeSchema),
      },
    },
    async (request, reply) => {
      const {storedCity, router} = requireSnapshot();
      const {bounds} = storedCity.city;
      if (!isInsideBounds(request.body.origin, bounds)) {
        throw new HttpError(ERROR_REPLIES.origin_outside_city);
      }
      if (!isInsideBounds(request.body.destination, bounds)) {
        throw new HttpError(ERROR_REPLIES.destination_outside_city);
      }
      const routes = await router.findRoutesAsync(
        request.body,
        getLanguage(request),
      );
      reply.type(JSON_CONTENT_TYPE);
      return serializeRoutes(routes);
    },
  );
};
