import {MAX_ID_LENGTH} from '@evenway/contract';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {mkdir} from 'node:fs/promises';
import {constants as zlibConstants} from 'node:zlib';

import serverPackage from '../../package.json';
import type {Config} from '../config';
import {isMediaPath} from '../media/mediaPaths';
import {panoramaViewerRoutes} from '../panorama/viewer';
import type {SnapshotSource} from '../snapshot/watchSnapshot';
import {handleError} from './handleError';
import {ERROR_REPLIES, HttpError, MAX_BODY_KIB} from './httpError';
import {createLoggingOptions} from './logging';
import {createRouteContext, MEDIA_URL_PREFIX} from './routeContext';
import {apiRoutes} from './routes';
import {healthRoutes} from './routes/health';
import {compileValidator} from './validation';

const REQUEST_TIMEOUT_MS = 30_000;
/** A smaller reply fits in one TCP segment uncompressed. */
const COMPRESSION_THRESHOLD_BYTES = 1400;
/** Up to this size, compressing takes about as long as setting up a stream. */
const SYNC_COMPRESSION_LIMIT_BYTES = 256 * 1024;

async function registerPlugins(app: FastifyInstance, config: Config) {
  if (config.rateLimitPerMinute > 0) {
    await app.register(rateLimit, {
      max: config.rateLimitPerMinute,
      timeWindow: '1 minute',
    });
  }
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_LIMIT_BYTES,
    threshold: COMPRESSION_THRESHOLD_BYTES,
    zlibOptions: {level: zlibConstants.Z_BEST_SPEED},
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Evenway API', version: serverPackage.version},
    },
    transform: jsonSchemaTransform,
  });
}

export async function buildApp(
  config: Config,
  snapshots: SnapshotSource,
): Promise<FastifyInstance> {
  const app = Fastify({
    ...createLoggingOptions(config.logLevel),
    bodyLimit: MAX_BODY_KIB * 1024,
    frameworkErrors: handleError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: {maxParamLength: MAX_ID_LENGTH},
    trustProxy: config.trustProxy.length > 0 && config.trustProxy,
  });
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(compileValidator);
  // The compiler checks replies against their schemas, so zod need not.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(ERROR_REPLIES.path_not_found);
  });
  await registerPlugins(app, config);

  const context = createRouteContext(config, snapshots);
  await app.register(apiRoutes, context);
  await app.register(healthRoutes, context);
  await app.register(panoramaViewerRoutes);
  await mkdir(config.mediaDirectory, {recursive: true});
  await app.register(fastifyStatic, {
    root: config.mediaDirectory,
    prefix: MEDIA_URL_PREFIX,
    allowedPath: pathName => isMediaPath(pathName.slice(1)),
    decorateReply: false,
    immutable: true,
    maxAge: '1y',
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
  return app;
}
