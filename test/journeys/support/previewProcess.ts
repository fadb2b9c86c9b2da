/**
 * The child process of `startPreview`. It sends its address to its parent, and
 * deletes all that it created when the parent disconnects, even by crashing.
 */
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, preview} from 'vite';

import {loadSampleCity} from '../../../dev/sampleCity/loadSampleCity';
import {registerMapRoutes} from '../../../dev/server/mapRoutes';
import {
  createHttpOptions,
  createViteConfig,
  PREVIEW_PAGE,
} from '../../../dev/server/viteConfig';
import {runCommand} from '../../../server/src/cli/runCommand';
import {parseConfig} from '../../../server/src/config';
import {createTestDatabase} from '../../../server/src/db/__tests__/testDatabase';
import {startServer} from '../../../server/src/http/startServer';
import {importCity} from '../../../server/src/importing/city/importCity';
import {FIXED_BACKEND_PAGE} from './fixedBackendPage';

const BUILD_DIRECTORY = path.join(
  tmpdir(),
  `evenway-build-${process.env.JOURNEY_RUN_ID}`,
);

const cleanups: (() => Promise<void>)[] = [];

/** Makes a production build of both entry points, once a run. */
async function buildPages(): Promise<void> {
  if (existsSync(BUILD_DIRECTORY)) {
    return;
  }
  cleanups.push(() => rm(BUILD_DIRECTORY, {recursive: true, force: true}));
  await build({
    ...createViteConfig(),
    logLevel: 'error',
    build: {
      outDir: BUILD_DIRECTORY,
      reportCompressedSize: false,
      rolldownOptions: {input: [PREVIEW_PAGE, FIXED_BACKEND_PAGE]},
    },
  });
}

async function serveCity(cityFilePath?: string): Promise<string> {
  const {url: databaseUrl, database, drop} = await createTestDatabase();
  cleanups.push(drop);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'evenway-media-'));
  cleanups.push(() => rm(mediaDirectory, {recursive: true}));
  await (cityFilePath
    ? importCity(database, cityFilePath)
    : loadSampleCity(database, mediaDirectory));

  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDirectory,
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '0',
    LOG_LEVEL: 'error',
  });
  const server = await startServer(config, {registerRoutes: registerMapRoutes});
  cleanups.push(server.close);
  return server.url;
}

await runCommand(async () => {
  const disconnection = once(process, 'disconnect');
  try {
    const serverUrl = await serveCity(process.argv[2]);
    await buildPages();
    const previewServer = await preview({
      ...createViteConfig(),
      build: {outDir: BUILD_DIRECTORY},
      preview: createHttpOptions(0, serverUrl),
    });
    cleanups.push(previewServer.close);
    if (process.connected) {
      process.send?.(previewServer.resolvedUrls?.local[0]);
      await disconnection;
    }
  } finally {
    for (const cleanUp of cleanups.toReversed()) {
      await cleanUp();
    }
  }
});
// After a failure, the channel to the parent would keep this process alive.
process.exit();
