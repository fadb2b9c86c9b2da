import {type Bounds, getBoundsOfPoints, type LatLon} from '@evenway/contract';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';

import {
  createFileError,
  getErrorCode,
  getErrorMessage,
  OperatorError,
} from '../../errors';
import type {OsmGeometry, OsmHandler} from './elements';
import {createGeometryStore} from './geometryStore';
import {parsePbf} from './parsePbf';
import {parseXml} from './parseXml';
import {NO_TAGS, type OsmSink} from './sink';

/** Tools that strip metadata write timestamps from before OpenStreetMap existed. */
const MIN_TIMESTAMP_MS = Date.UTC(2004, 0);

/** An orphan node has no tags and belongs to no way. */
const MAX_ORPHAN_NODE_COUNT = 5000;

export interface OsmExtract {
  geometry: OsmGeometry;
  headerBounds: Bounds | null;
  /** The ISO date in the header, or else that of the newest element. */
  dataDate: string | null;
}

function createExtractBuilder(
  handlers: readonly OsmHandler[],
): OsmSink & {build(): OsmExtract} {
  const store = createGeometryStore();
  const corners: LatLon[] = [];
  let taggedNodeCount = 0;
  let hasRelations = false;
  let newestMs = MIN_TIMESTAMP_MS;
  return {
    handleNode(node) {
      store.addNode(node.id, node.lat, node.lon);
      if (node.tags !== NO_TAGS) {
        taggedNodeCount++;
        handlers.forEach(handler => handler.handleNode(node));
      }
    },
    handleWay(way) {
      store.addWay(way.id, way.nodeIds);
      if (way.tags !== NO_TAGS) {
        handlers.forEach(handler => handler.handleWay(way));
      }
    },
    handleRelation(relation) {
      hasRelations = true;
      handlers.forEach(handler => handler.handleRelation(relation));
    },
    handleBounds({west, south, east, north}) {
      if (west < east && south < north) {
        corners.push({lat: south, lon: west}, {lat: north, lon: east});
      }
    },
    handleTimestamp(epochMs) {
      if (epochMs > newestMs) {
        newestMs = epochMs;
      }
    },
    build() {
      const geometry = store.build();
      // A PBF file has no end marker: one cut between two blocks still parses.
      const orphanCount = hasRelations
        ? 0
        : geometry.countUnreferencedNodes() - taggedNodeCount;
      if (orphanCount > MAX_ORPHAN_NODE_COUNT) {
        throw new Error(`the ways of ${orphanCount} nodes are missing`);
      }
      return {
        geometry,
        headerBounds: corners.length > 0 ? getBoundsOfPoints(corners) : null,
        dataDate:
          newestMs > MIN_TIMESTAMP_MS
            ? new Date(newestMs).toISOString().slice(0, 10)
            : null,
      };
    },
  };
}

/** Returns the size in bytes, or throws if the file is missing, empty or of another type. */
export async function getExtractSize(filePath: string): Promise<number> {
  const stats = await stat(filePath).catch(error => {
    throw createFileError(filePath, error);
  });
  if (!stats.isFile() || !/\.(?:pbf|osm|xml|gz)$/i.test(filePath)) {
    throw new OperatorError(
      `${filePath} is not an OpenStreetMap extract: give an .osm.pbf, .osm or .osm.gz file.`,
    );
  }
  if (stats.size === 0) {
    throw new OperatorError(`${filePath} is empty: download it again.`);
  }
  return stats.size;
}

/** Streams the tagged elements of an .osm.pbf, .osm or .osm.gz file to `handlers`. */
export async function readOsmFile(
  filePath: string,
  handlers: readonly OsmHandler[],
  onProgress?: (fraction: number) => void,
): Promise<OsmExtract> {
  const byteCount = await getExtractSize(filePath);
  const builder = createExtractBuilder(handlers);

  async function* readChunks(): AsyncGenerator<Buffer> {
    const stream = createReadStream(filePath);
    for await (const chunk of stream) {
      yield chunk;
      onProgress?.(stream.bytesRead / byteCount);
    }
  }

  try {
    if (/\.pbf$/i.test(filePath)) {
      await parsePbf(readChunks(), builder);
    } else if (/\.gz$/i.test(filePath)) {
      await pipeline(readChunks, createGunzip(), xml => parseXml(xml, builder));
    } else {
      await parseXml(readChunks(), builder);
    }
    return builder.build();
  } catch (cause) {
    if (getErrorCode(cause) === 'EACCES') {
      throw createFileError(filePath, cause);
    }
    throw new OperatorError(
      `${filePath} is truncated, damaged or not an OpenStreetMap extract (${getErrorMessage(cause)}): download it again.`,
      {cause},
    );
  }
}
