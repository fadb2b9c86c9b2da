import type {LatLon} from '@evenway/contract';

import {isInsideRings, type Ring} from '../../catalogue/polygons';
import type {Shape} from '../osm/shapes';

const BIG_ENDIAN = 0;
const GEOMETRY_TYPES = {
  lineString: 2,
  polygon: 3,
  multiLineString: 5,
  multiPolygon: 6,
};
const HEADER_BYTE_COUNT = 5;
const COUNT_BYTE_COUNT = 4;
const POINT_BYTE_COUNT = 16;

/** Groups `rings` into polygons: each an outer ring followed by its holes. */
function groupRings(rings: Ring[]): Ring[][] {
  if (rings.length === 1) {
    return [rings];
  }
  const holes = rings.filter(ring =>
    isInsideRings(
      ring[0],
      rings.filter(other => other !== ring),
    ),
  );
  return rings
    .filter(ring => !holes.includes(ring))
    .map(outer => [
      outer,
      ...holes.filter(hole => isInsideRings(hole[0], [outer])),
    ]);
}

/** Writes shapes back to back as well-known binary, which is several times faster to write and parse than text. */
export class WkbWriter {
  byteCount = 0;
  private view = new DataView(new ArrayBuffer(0));

  getBytes(): Buffer {
    return Buffer.from(this.view.buffer, 0, this.byteCount);
  }

  writeShape({type, lines}: Pick<Shape, 'type' | 'lines'>): void {
    if (type === 'area') {
      this.writePolygons(groupRings(lines));
    } else {
      this.writeLines(lines);
    }
  }

  private writePolygons(polygons: Ring[][]): void {
    if (polygons.length !== 1) {
      this.writeHeader(GEOMETRY_TYPES.multiPolygon);
      this.writeCount(polygons.length);
    }
    for (const rings of polygons) {
      this.writeHeader(GEOMETRY_TYPES.polygon);
      this.writeCount(rings.length);
      for (const ring of rings) {
        this.writePoints(ring);
      }
    }
  }

  private writeLines(lines: LatLon[][]): void {
    if (lines.length !== 1) {
      this.writeHeader(GEOMETRY_TYPES.multiLineString);
      this.writeCount(lines.length);
    }
    for (const line of lines) {
      this.writeHeader(GEOMETRY_TYPES.lineString);
      this.writePoints(line);
    }
  }

  private writeHeader(geometryType: number): void {
    const offset = this.allocateBytes(HEADER_BYTE_COUNT);
    this.view.setUint8(offset, BIG_ENDIAN);
    this.view.setUint32(offset + 1, geometryType);
  }

  private writeCount(count: number): void {
    const offset = this.allocateBytes(COUNT_BYTE_COUNT);
    this.view.setUint32(offset, count);
  }

  private writePoints(points: LatLon[]): void {
    this.writeCount(points.length);
    let offset = this.allocateBytes(POINT_BYTE_COUNT * points.length);
    for (const {lat, lon} of points) {
      this.view.setFloat64(offset, lon);
      this.view.setFloat64(offset + POINT_BYTE_COUNT / 2, lat);
      offset += POINT_BYTE_COUNT;
    }
  }

  /** Returns the offset of `byteCount` new bytes. It may replace `view`. */
  private allocateBytes(byteCount: number): number {
    const offset = this.byteCount;
    if (offset + byteCount > this.view.byteLength) {
      const grown = new Uint8Array(2 * (offset + byteCount));
      grown.set(this.getBytes());
      this.view = new DataView(grown.buffer);
    }
    this.byteCount += byteCount;
    return offset;
  }
}
