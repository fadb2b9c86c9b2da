import {runCommand} from './cli/runCommand';
import {waitForShutdownSignal} from './cli/waitForShutdownSignal';
import {loadConfig} from './config';
import {SHUTDOWN_TIMEOUT_MS} from './http/gracefulShutdown';
import {startServer} from './http/startServer';

/** By then every request has ended, and only a stalled database connection can remain. */
const EXIT_TIMEOUT_MS = SHUTDOWN_TIMEOUT_MS + 1000;

runCommand(async () => {
  const server = await startServer(loadConfig());
  await waitForShutdownSignal();
  setTimeout(() => process.exit(), EXIT_TIMEOUT_MS).unref();
  await server.close();
});
