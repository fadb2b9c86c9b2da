import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';

import type {RouteContext} from '../routeContext';
import {createResponseSchemas} from './schemas';

const healthSchema = z.object({
  status: z
    .enum(['ok', 'degraded'])
    .describe('degraded: serving the loaded city, but not following imports.'),
  revisions: z
    .object({city: z.string(), survey: z.string(), panoramas: z.string()})
    .partial()
    .describe('Equal on all processes that serve the same data.'),
});

export const healthRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  app,
  {requireSnapshot, isDatabaseAvailable},
) => {
  app.get(
    '/health',
    {
      config: {rateLimit: false},
      schema: {
        summary: 'Check that a city is loaded',
        response: createResponseSchemas(healthSchema),
      },
    },
    (): z.infer<typeof healthSchema> => ({
      status: isDatabaseAvailable() ? 'ok' : 'degraded',
      revisions: requireSnapshot().revisions,
    }),
  );
};
