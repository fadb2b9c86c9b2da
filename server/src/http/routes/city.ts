import {citySchema} from '@evenway/contract';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import {getLanguage} from '../language';
import type {RouteContext} from '../routeContext';
import {createResponseSchemas} from './schemas';

export const cityRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  {requireSnapshot},
) => {
  app.get(
    '/city',
    {
      schema: {
        summary: 'Get the loaded city',
        response: createResponseSchemas(citySchema),
      },
    },
    request => {
      const {city} = requireSnapshot().storedCity;
      return {...city, name: city.name[getLanguage(request)]};
    },
  );
};
