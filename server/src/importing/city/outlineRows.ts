import type {LatLon} from '@evenway/contract';

import {isInsideRings, type Ring} from '../../catalogue/polygons';
import type {OutlineRow} from '../../catalogue/tables';
import type {OsmGeometry} from '../osm/elements';
import {readLines, type Shape} from '../osm/shapes';
import type {Outline} from './collector';

/** The byte order (little-endian) and the 32-bit type of each geometry, in hexadecimal. */
const WKB_HEADER = {
  lineString: '0102000000',
  polygon: '0103000000',
  multiLineString: '0105000000',
  multiPolygon: '0106000000',
};

function encodePoints(points: readonly LatLon[]): string {
  const buffer = Buffer.allocUnsafe(4 + 16 * points.length);
  let offset = buffer.writeUInt32LE(points.length);
  for (const {lat, lon} of points) {
    offset = buffer.writeDoubleLE(lon, offset);
    offset = buffer.writeDoubleLE(lat, offset);
  }
  return buffer.toString('hex');
}

function encodeLine(line: readonly LatLon[]): string {
  return WKB_HEADER.lineString + encodePoints(line);
}

function encodeParts(header: string, parts: readonly string[]): string {
  const count = Buffer.allocUnsafe(4);
  count.writeUInt32LE(parts.length);
  return header + count.toString('hex') + parts.join('');
}

function encodePolygon(rings: readonly Ring[]): string {
  return encodeParts(WKB_HEADER.polygon, rings.map(encodePoints));
}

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

/** Returns hexadecimal WKB, which is several times faster to write and parse than WKT. */
function encodeShape({type, lines}: Pick<Shape, 'type' | 'lines'>): string {
  const isArea = type === 'area';
  const parts = isArea
    ? groupRings(lines).map(encodePolygon)
    : lines.map(encodeLine);
  if (parts.length === 1) {
    return parts[0];
  }
  return encodeParts(
    isArea ? WKB_HEADER.multiPolygon : WKB_HEADER.multiLineString,
    parts,
  );
}

export function* createOutlineRows(
  outlines: readonly Outline[],
  geometry: OsmGeometry,
): Generator<OutlineRow> {
  for (const {kind, subkind, name, wayIds, canBeArea} of outlines) {
    const shape = readLines(wayIds, canBeArea, geometry);
    // An area whose rings the extract cuts open cannot be drawn.
    if (shape.lines.length > 0 && (shape.type === 'area' || !canBeArea)) {
      yield {
        kind,
        subkind,
        name_zh: name?.display.zh ?? null,
        name_en: name?.display.en ?? null,
        geometry: encodeShape(shape),
      };
    }
  }
}
