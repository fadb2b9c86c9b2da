import {runCommand} from './cli/runCommand';
import {waitForShutdownSignal} from './cli/waitForShutdownSignal';
import {loadConfig} from './config';
import {startServer} from './http/startServer';

runCommand(async () => {
  const server = await startServer(loadConfig());
  await waitForShutdownSignal();
  await server.close();
});
