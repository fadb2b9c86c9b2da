import type {ErrorResponse} from '@evenway/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {RoutingError} from '../routing';
import {ERROR_REPLIES, type ErrorReply, HttpError} from './httpError';
import {getLanguage} from './language';

/** Maps the status of an error from Fastify or a plugin. */
function getReplyForStatus(statusCode = 500): ErrorReply {
  switch (statusCode) {
    case 403:
    case 404:
      return ERROR_REPLIES.path_not_found;
    case 413:
      return ERROR_REPLIES.body_too_large;
    case 414:
      return ERROR_REPLIES.id_too_long;
    case 415:
      return ERROR_REPLIES.unsupported_content_type;
    case 429:
      return ERROR_REPLIES.rate_limited;
    default:
      return statusCode < 500
        ? {...ERROR_REPLIES.malformed_request, statusCode}
        : ERROR_REPLIES.internal_error;
  }
}

function getErrorReply(error: FastifyError): ErrorReply {
  if (error instanceof HttpError) {
    return error.errorReply;
  }
  if (error instanceof RoutingError) {
    return ERROR_REPLIES[error.code];
  }
  return getReplyForStatus(error.statusCode);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const errorReply = getErrorReply(error);
  if (errorReply === ERROR_REPLIES.internal_error) {
    // The message is omitted, since it may quote a position or search text.
    const stack = error.stack?.replace(error.message, '');
    request.log.error({code: error.code, stack}, 'Unhandled error');
  }
  const body: ErrorResponse = {message: errorReply[getLanguage(request)]};
  reply.code(errorReply.statusCode).send(body);
}
