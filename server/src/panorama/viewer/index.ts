import {PANORAMA_VIEWER_PATH} from '@evenway/contract';
import fastifyStatic from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';
import {createRequire} from 'node:module';
import path from 'node:path';

import {SERVER_DIRECTORY} from '../../serverDirectory';

const PAGE_DIRECTORY = path.join(SERVER_DIRECTORY, 'src/panorama/viewer/page');
const PANNELLUM_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pannellum'),
);

/** Pannellum decodes a panorama from a blob, and its stylesheet embeds icons. */
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; img-src 'self' blob: data:; base-uri 'none'; frame-ancestors 'self'";

/** Serves the page that the app's web view loads to show a panorama. */
export const panoramaViewerRoutes: FastifyPluginAsync = async app => {
  await app.register(fastifyStatic, {
    root: PAGE_DIRECTORY,
    prefix: PANORAMA_VIEWER_PATH,
    setHeaders: response =>
      response.setHeader('content-security-policy', CONTENT_SECURITY_POLICY),
  });

  // Pannellum's stand-alone page is left out, because it loads any URL.
  for (const fileName of ['pannellum.js', 'pannellum.css']) {
    app.get(
      PANORAMA_VIEWER_PATH + fileName,
      {schema: {hide: true}},
      (_request, reply) => reply.sendFile(fileName, PANNELLUM_DIRECTORY),
    );
  }
};
