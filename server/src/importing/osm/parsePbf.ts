import {finished} from 'node:stream/promises';
import {inflateSync} from 'node:zlib';
import {OSMTransform} from 'osm-pbf-parser-node';

import {decodePbfBlock, NANODEGREES_PER_DEGREE} from './decodePbfBlock';
import type {OsmSink} from './sink';

interface PbfHeader {
  bbox: Record<'left' | 'bottom' | 'right' | 'top', number> | null;
  /** Seconds since the epoch, or 0 if absent. */
  osmosis_replication_timestamp: number;
}

function emitHeader(header: PbfHeader, sink: OsmSink): void {
  sink.handleTimestamp(header.osmosis_replication_timestamp * 1000);
  if (header.bbox) {
    sink.handleBounds({
      west: header.bbox.left / NANODEGREES_PER_DEGREE,
      south: header.bbox.bottom / NANODEGREES_PER_DEGREE,
      east: header.bbox.right / NANODEGREES_PER_DEGREE,
      north: header.bbox.top / NANODEGREES_PER_DEGREE,
    });
  }
}

export async function parsePbf(
  chunks: AsyncIterable<Buffer>,
  sink: OsmSink,
): Promise<void> {
  // OSMTransform throws on bad input. Inside pipe(), that would be an uncaught exception.
  const splitter = new OSMTransform({writeRaw: true});
  let hasHeaderDate = false;
  for await (const chunk of chunks) {
    splitter.write(chunk);
    let block: Uint8Array | [PbfHeader] | null;
    while ((block = splitter.read())) {
      if (Array.isArray(block)) {
        emitHeader(block[0], sink);
        hasHeaderDate = block[0].osmosis_replication_timestamp > 0;
      } else {
        decodePbfBlock(inflateSync(block), sink, !hasHeaderDate);
      }
    }
  }
  await finished(splitter.end().resume());
}
