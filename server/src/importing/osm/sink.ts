import type {Bounds} from '@evenway/contract';

import type {OsmHandler, OsmTags} from './elements';

/** Shared by all untagged elements, so that an identity check detects them. */
export const NO_TAGS: OsmTags = Object.freeze({});

/** Receives everything that a parser reads, untagged elements included. */
export interface OsmSink extends OsmHandler {
  handleBounds(bounds: Bounds): void;
  handleTimestamp(epochMs: number): void;
}
