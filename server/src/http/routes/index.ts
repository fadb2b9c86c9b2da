import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import {createRequestQueue} from '../requestQueue';
import type {RouteContext} from '../routeContext';
import {cityRoutes} from './city';
import {facilityRoutes} from './facilities';
import {panoramaRoutes} from './panorama';
import {placeRoutes} from './places';
import {routingRoutes} from './routing';

/** The endpoints that answer from the loaded city. */
export const apiRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  context,
) => {
  app.addHook('onRoute', route => {
    route.preHandler = createRequestQueue();
  });
  // A cached reply would hide a closed lift and store the user's position.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(cityRoutes, context);
  await app.register(placeRoutes, context);
  await app.register(facilityRoutes, context);
  await app.register(routingRoutes, context);
  await app.register(panoramaRoutes, context);
};
