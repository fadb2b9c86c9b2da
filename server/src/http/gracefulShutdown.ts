import type {FastifyInstance} from 'fastify';
import timers from 'node:timers/promises';

const DRAIN_DELAY_MS = 250;
const IDLE_CHECK_INTERVAL_MS = 500;
export const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Returns a function that closes `app` after its in-flight requests finish. */
export function enableGracefulShutdown(
  app: FastifyInstance,
): () => Promise<void> {
  let isDraining = false;
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isDraining) {
      reply.header('connection', 'close');
    }
    done();
  });

  return async () => {
    // Node.js resets a connection whose request is still unread, as if it were
    // idle. Draining first lets it read those, and busy clients disconnect.
    isDraining = true;
    await timers.setTimeout(DRAIN_DELAY_MS);
    await timers.setImmediate();

    // A reply that began before draining leaves its connection open when it ends.
    const idleTimer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const shutdownTimer = setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await app.close();
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
  };
}
