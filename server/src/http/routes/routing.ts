import {
  isInsideBounds,
  routeRequestSchema,
  routeSchema,
} from '@evenway/contract';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import {ERROR_REPLIES, HttpError} from '../httpError';
import {getLanguage} from '../language';
import type {RouteContext} from '../routeContext';
import {createResponseSchemas} from './schemas';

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
        response: createResponseSchemas(routeSchema.array()),
      },
    },
    request => {
      const {storedCity, router} = requireSnapshot();
      const {bounds} = storedCity.city;
      if (!isInsideBounds(request.body.origin, bounds)) {
        throw new HttpError(ERROR_REPLIES.origin_outside_city);
      }
      if (!isInsideBounds(request.body.destination, bounds)) {
        throw new HttpError(ERROR_REPLIES.destination_outside_city);
      }
      return router.findRoutesAsync(request.body, getLanguage(request));
    },
  );
};
