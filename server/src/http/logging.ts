import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import type {Config} from '../config';

/** Replaces each Fastify log line that would contain the request URL. */
class RedactingLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {req: request, res: reply, responseTime: reply.elapsedTime},
      'Request completed',
    );
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({req: request}, 'Reply was already sent');
  }
}

/**
 * A request is logged by its route pattern only: its URL, body and client
 * address would reveal where a user is and what they look for.
 */
export function createLoggingOptions(
  level: Config['logLevel'],
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RedactingLogController(),
    logger: {
      level,
      serializers: {
        req: ({method, routeOptions}) => ({method, route: routeOptions.url}),
      },
    },
  };
}
