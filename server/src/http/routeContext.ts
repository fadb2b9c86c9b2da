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
  /** `mediaPath` is relative to `MEDIA_DIR`. */
  getMediaUrl(request: FastifyRequest, mediaPath: string): string;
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
    getMediaUrl({protocol, host}, mediaPath) {
      const baseUrl = publicUrl ?? `${protocol}://${host}`;
      return baseUrl + MEDIA_URL_PREFIX + mediaPath;
    },
  };
}
