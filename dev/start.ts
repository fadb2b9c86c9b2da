import {createServer, type ViteDevServer} from 'vite';
import {z} from 'zod';

import {runCommand} from '../server/src/cli/runCommand';
import {waitForShutdownSignal} from '../server/src/cli/waitForShutdownSignal';
import {type Config, loadConfig} from '../server/src/config';
import {openDatabase} from '../server/src/db';
import {getErrorMessage, OperatorError} from '../server/src/errors';
import {startServer} from '../server/src/http/startServer';
import {syncSampleCity} from './sampleCity';
import {registerMapRoutes} from './server/mapRoutes';
import {createHttpOptions, createViteConfig} from './server/viteConfig';

const DEFAULT_PREVIEW_PORT = 5173;
const portSchema = z.coerce.number().int().min(1).max(65535);

function getPreviewPort(): number {
  const port = portSchema.safeParse(
    process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT,
  );
  if (!port.success) {
    throw new OperatorError('Set PREVIEW_PORT to an integer from 1 to 65535.');
  }
  return port.data;
}

async function prepareDatabase(config: Config): Promise<void> {
  const database = await openDatabase(config.databaseUrl);
  try {
    await syncSampleCity(database, config.mediaDirectory);
  } finally {
    await database.destroy();
  }
}

async function startPreview(
  port: number,
  serverUrl: string,
): Promise<ViteDevServer> {
  const preview = await createServer({
    ...createViteConfig(),
    // One cache a port, so that two previews can run at once.
    cacheDir: `node_modules/.vite/preview-${port}`,
    server: {
      ...createHttpOptions(port, serverUrl),
      watch: {ignored: ['**/{android,ios}/**']},
    },
  });
  try {
    return await preview.listen();
  } catch (error) {
    await preview.close();
    throw new OperatorError(
      `${getErrorMessage(error)}: stop the process that uses it, or set PREVIEW_PORT to a free port.`,
      {cause: error},
    );
  }
}

await runCommand(async () => {
  const config = loadConfig();
  const previewPort = getPreviewPort();
  await prepareDatabase(config);

  const server = await startServer(
    {...config, logLevel: 'warn'},
    {registerRoutes: registerMapRoutes},
  );
  try {
    const preview = await startPreview(previewPort, server.url);
    console.log(`Preview: http://localhost:${previewPort}`);
    console.log(`Server:  ${server.url}`);
    console.log('Press Ctrl-C to stop.');
    await waitForShutdownSignal();
    await preview.close();
  } finally {
    await server.close();
  }
});
