import type {EventEmitter} from 'node:events';

/**
 * A lost connection rejects its query. It also emits 'error', which would
 * terminate the process without a listener.
 */
export function ignoreErrorEvents(emitter: EventEmitter): void {
  emitter.on('error', () => {});
}
