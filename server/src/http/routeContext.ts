import type {FastifyRequest} from 'fastify';

import type {Config} from '../config';
import type {Snapshot} from '../snapshot/loadSnapshot';
import type {SnapshotSource} from '../snapshot/watchSnapshot';
import {ERROR_REPLIES, HttpError} from './httpError';

export const MEDIA_URL_PREFIX = '/media/';

export interface RouteContext {
  /** Throws a 503 `HttpError` while no city is loaded. */
  requireSnapshot(): Snapshot;
  isDatabaseAvailable(): boolean;
  /** Returns the URL to which a path in `MEDIA_DIR` is appended. */
  getMediaBaseUrl(request: FastifyRequest): string;
}

export function createRouteContext(
  {publicUrl}: Config,
  {getSnapshot, isDatabaseAvailable}: SnapshotSource,
): RouteContext {
  return {
    isDatabaseAvailable,
    requireSnapshot() {
      const snapshot = getSnapshot();
      if (!snapshot) {
        throw new HttpError(
          isDatabaseAvailable()
            ? ERROR_REPLIES.no_city
            : ERROR_REPLIES.database_unavailable,
        );
      }
      return snapshot;
    },
    getMediaBaseUrl({protocol, host}) {
      return (publicUrl ?? `${protocol}://${host}`) + MEDIA_URL_PREFIX;
    },
  };
}
