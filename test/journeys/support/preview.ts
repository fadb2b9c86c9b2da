import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, mergeConfig, preview} from 'vite';

import {registerMapRoutes} from '../../../dev/server/mapRoutes';
import {
  createHttpOptions,
  createViteConfig,
  PREVIEW_PAGE,
} from '../../../dev/server/viteConfig';
import {parseConfig} from '../../../server/src/config';
import type {Database} from '../../../server/src/db';
import {createTestDatabase} from '../../../server/src/db/__tests__/testDatabase';
import {startServer} from '../../../server/src/http/startServer';
import {FIXED_BACKEND_PAGE} from './fixedBackendPage';

export const BUILD_DIRECTORY = path.join(
  tmpdir(),
  `evenway-build-${process.env.JOURNEY_RUN_ID}`,
);

/** Makes a production build of both entry points. */
export async function buildPreview(): Promise<void> {
  await build(
    mergeConfig(createViteConfig(), {
      logLevel: 'error',
      build: {
        outDir: BUILD_DIRECTORY,
        reportCompressedSize: false,
        rolldownOptions: {input: [PREVIEW_PAGE, FIXED_BACKEND_PAGE]},
      },
    }),
  );
}

/**
 * Serves the build and the real server on free ports, from a throw-away
 * database that `loadCity` fills.
 */
export async function startPreview(
  loadCity: (database: Database, mediaDirectory: string) => Promise<unknown>,
) {
  const cleanups: (() => Promise<void>)[] = [];
  async function close() {
    for (const cleanUp of cleanups.toReversed()) {
      await cleanUp();
    }
  }

  try {
    const {url: databaseUrl, database, drop} = await createTestDatabase();
    cleanups.push(drop);
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'evenway-media-'));
    cleanups.push(() => rm(mediaDirectory, {recursive: true}));
    await loadCity(database, mediaDirectory);

    const config = parseConfig({
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '0',
      LOG_LEVEL: 'error',
    });
    const server = await startServer(config, {
      registerRoutes: registerMapRoutes,
    });
    cleanups.push(server.close);

    const previewServer = await preview({
      ...createViteConfig(),
      build: {outDir: BUILD_DIRECTORY},
      preview: createHttpOptions(0, server.url),
    });
    cleanups.push(previewServer.close);
    return {url: previewServer.resolvedUrls?.local[0], close};
  } catch (error) {
    await close();
    throw error;
  }
}
