import type {FastifyInstance} from 'fastify';

import type {Config} from '../config';
import {type Database, openDatabase} from '../db';
import {getErrorCode, getErrorMessage, OperatorError} from '../errors';
import {createSnapshotWatcher} from '../snapshot/watchSnapshot';
import {buildApp} from './buildApp';
import {enableGracefulShutdown} from './gracefulShutdown';

const LISTEN_BACKLOG = 4096;

/** Together these replace a connection whose peer vanished without a reset. */
const POOL_OPTIONS = {query_timeout: 30_000, maxLifetimeSeconds: 30};

interface ServerOptions {
  registerRoutes?(app: FastifyInstance, database: Database): unknown;
}

export interface RunningServer {
  url: string;
  /** Stops listening, finishes in-flight requests and disconnects. */
  close(): Promise<void>;
}

async function bindPort(app: FastifyInstance, {host, port}: Config) {
  await app.ready();
  try {
    return await app.listen({host, port, backlog: LISTEN_BACKLOG});
  } catch (error) {
    throw new OperatorError(
      getErrorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use: stop the process that uses it, or set PORT to a free port.`
        : `Cannot listen on ${host}:${port} (${getErrorMessage(error)}): check HOST and PORT.`,
      {cause: error},
    );
  }
}

/** Migrates the database, loads the stored city if there is one, and listens. */
export async function startServer(
  config: Config,
  {registerRoutes}: ServerOptions = {},
): Promise<RunningServer> {
  const database = await openDatabase(config.databaseUrl, POOL_OPTIONS);
  const watcher = createSnapshotWatcher(database);
  const app = await buildApp(config, watcher);
  const closeApp = enableGracefulShutdown(app);

  async function close() {
    watcher.stop();
    await closeApp();
    await database.destroy();
  }

  try {
    await registerRoutes?.(app, database);
    await watcher.start(app.log);
    return {url: await bindPort(app, config), close};
  } catch (error) {
    await close();
    throw error;
  }
}
