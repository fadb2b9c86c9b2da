import type {FastifyBaseLogger} from 'fastify';
import {isDeepStrictEqual} from 'node:util';

import type {Database} from '../db';
import {loadRevisions} from '../db/imports';
import {getErrorCode, getErrorMessage} from '../errors';
import {loadSnapshot, type Snapshot} from './loadSnapshot';

const POLL_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 2000;

export interface SnapshotSource {
  /** Returns null until a city is loaded. */
  getSnapshot(): Snapshot | null;
  /** Returns whether the last poll succeeded. */
  isDatabaseAvailable(): boolean;
}

interface SnapshotWatcher extends SnapshotSource {
  /** Resolves after the first load, and keeps polling until `stop`. */
  start(logger: FastifyBaseLogger): Promise<void>;
  stop(): void;
}

/**
 * Follows imports by polling their revisions. Unlike LISTEN, polling misses
 * nothing during an outage and works through a connection pooler.
 */
export function createSnapshotWatcher(database: Database): SnapshotWatcher {
  let snapshot: Snapshot | null = null;
  let isAvailable = true;
  let isStopped = false;
  let pollTimer: NodeJS.Timeout | undefined;

  async function refreshSnapshot(logger: FastifyBaseLogger) {
    const revisions = await loadRevisions(database);
    if (revisions.city && !isDeepStrictEqual(revisions, snapshot?.revisions)) {
      snapshot = await loadSnapshot(database, snapshot);
      logger.info({revisions}, 'City loaded');
    }
  }

  async function pollDatabase(logger: FastifyBaseLogger) {
    try {
      await refreshSnapshot(logger);
      if (!isAvailable) {
        logger.info('Following imports again');
      }
      isAvailable = true;
    } catch (error) {
      if (isAvailable && !isStopped) {
        logger.error(
          {code: getErrorCode(error), reason: getErrorMessage(error)},
          'Cannot follow imports; serving the loaded city and retrying',
        );
      }
      isAvailable = false;
    }
    schedulePoll(logger);
  }

  function schedulePoll(logger: FastifyBaseLogger) {
    if (!isStopped) {
      const delayMs = isAvailable ? POLL_INTERVAL_MS : RETRY_INTERVAL_MS;
      pollTimer = setTimeout(() => pollDatabase(logger), delayMs);
    }
  }

  return {
    getSnapshot: () => snapshot,
    isDatabaseAvailable: () => isAvailable,
    async start(logger) {
      await refreshSnapshot(logger);
      schedulePoll(logger);
    },
    stop() {
      isStopped = true;
      clearTimeout(pollTimer);
    },
  };
}
