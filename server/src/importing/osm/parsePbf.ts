import {finished} from 'node:stream/promises';
import {inflateSync} from 'node:zlib';
import {OSMTransform, parse} from 'osm-pbf-parser-node';

import type {OsmElementType, OsmTags} from './elements';
import {NO_TAGS, type OsmSink} from './sink';

const NANODEGREES_PER_DEGREE = 1e9;

interface PbfHeader {
  bbox: Record<'left' | 'bottom' | 'right' | 'top', number> | null;
  /** Seconds since the epoch, or 0 if absent. */
  osmosis_replication_timestamp: number;
}

type PbfElement = {id: number; tags?: OsmTags; info?: {timestamp?: number}} & (
  | {type: 'node'; lat: number; lon: number}
  | {type: 'way'; refs: number[]}
  | {
      type: 'relation';
      members: {type: OsmElementType; ref: number; role: string}[];
    }
);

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

function emitElement(element: PbfElement, sink: OsmSink): void {
  const {id, tags = NO_TAGS} = element;
  sink.handleTimestamp(element.info?.timestamp ?? 0);
  if (element.type === 'node') {
    sink.handleNode({id, lat: element.lat, lon: element.lon, tags});
  } else if (element.type === 'way') {
    sink.handleWay({id, nodeIds: element.refs, tags});
  } else {
    const members = element.members.map(({type, ref, role}) => ({
      type,
      id: ref,
      role,
    }));
    sink.handleRelation({id, members, tags});
  }
}

function parseBlock(block: Buffer, withInfo = false): PbfElement[] {
  return parse(block, {withInfo}) as PbfElement[];
}

/** Returns a `parseBlock` that also reads the timestamps of the blocks after the nodes. */
function createTimestampParser(): typeof parseBlock {
  let isPastNodes = false;
  return block => {
    if (!isPastNodes) {
      const elements = parseBlock(block);
      if (elements.some(element => element.type === 'node')) {
        return elements;
      }
      isPastNodes = true;
    }
    try {
      return parseBlock(block, true);
    } catch {
      // The library throws on the metadata of nodes if mapper names were removed.
      return parseBlock(block);
    }
  };
}

export async function parsePbf(
  chunks: AsyncIterable<Buffer>,
  sink: OsmSink,
): Promise<void> {
  // OSMTransform throws on bad input. Inside pipe(), that would be an uncaught exception.
  const splitter = new OSMTransform({writeRaw: true});
  let parseElements = parseBlock;
  for await (const chunk of chunks) {
    splitter.write(chunk);
    let block: Uint8Array | [PbfHeader] | null;
    while ((block = splitter.read())) {
      if (Array.isArray(block)) {
        emitHeader(block[0], sink);
        const isDated = block[0].osmosis_replication_timestamp > 0;
        parseElements = isDated ? parseBlock : createTimestampParser();
      } else {
        for (const element of parseElements(inflateSync(block))) {
          emitElement(element, sink);
        }
      }
    }
  }
  await finished(splitter.end().resume());
}
