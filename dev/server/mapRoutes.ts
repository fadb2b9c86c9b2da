import type {FastifyInstance} from 'fastify';
import type {Geometry} from 'geojson';
import {z} from 'zod';

import type {Database} from '../../server/src/db';
import {MAX_TILE_ZOOM, SEA_PATH, TILES_PATH} from '../map/tileSchema';
import {getSea} from './sea';
import {getTile} from './tiles';

const tileIndexSchema = z.coerce.number().int().nonnegative();
const tileAddressSchema = z
  .object({
    z: tileIndexSchema.max(MAX_TILE_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine(address => Math.max(address.x, address.y) < 2 ** address.z);

/** One pan requests many tiles, and they are no part of the API. */
const ROUTE_OPTIONS = {
  config: {rateLimit: false},
  schema: {hide: true},
} as const;

/** Adds the routes that the preview's map draws from. */
export function registerMapRoutes(app: FastifyInstance, database: Database) {
  let cachedSea: {revision?: string; geometry: Geometry} | undefined;

  app.get(`${TILES_PATH}/:z/:x/:y`, ROUTE_OPTIONS, async (request, reply) => {
    const address = tileAddressSchema.safeParse(request.params);
    if (!address.success) {
      return reply.callNotFound();
    }
    const tile = await getTile(database, address.data);
    return reply.type('application/vnd.mapbox-vector-tile').send(tile);
  });

  app.get(SEA_PATH, ROUTE_OPTIONS, async () => {
    const city = await database
      .selectFrom('revisions')
      .select('revision')
      .where('dataset', '=', 'city')
      .executeTakeFirst();
    if (!cachedSea || cachedSea.revision !== city?.revision) {
      cachedSea = {revision: city?.revision, geometry: await getSea(database)};
    }
    return cachedSea.geometry;
  });
}
