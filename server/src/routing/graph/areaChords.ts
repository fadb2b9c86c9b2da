import {getDistanceM, interpolatePoint, type LatLon} from '@evenway/contract';

import {isInsideRings} from '../../catalogue/polygons';
import type {OsmGeometry} from '../../importing/osm/elements';
import {sortByDistance} from './EdgeIndex';

/** Bounds the number of chords, which would grow with the square of the entries. */
const MAX_CHORDS_PER_ENTRY = 10;

interface Vertex extends LatLon {
  nodeIndex: number;
}

function getSide(start: LatLon, end: LatLon, point: LatLon): number {
  return Math.sign(
    (end.lon - start.lon) * (point.lat - start.lat) -
      (end.lat - start.lat) * (point.lon - start.lon),
  );
}

/** Returns whether the chord crosses a side of `ring`, or is one of its sides. */
function meetsRing(from: Vertex, to: Vertex, ring: Vertex[]): boolean {
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    const isSide =
      (start.nodeIndex === from.nodeIndex && end.nodeIndex === to.nodeIndex) ||
      (start.nodeIndex === to.nodeIndex && end.nodeIndex === from.nodeIndex);
    if (
      isSide ||
      (getSide(from, to, start) * getSide(from, to, end) < 0 &&
        getSide(start, end, from) * getSide(start, end, to) < 0)
    ) {
      return true;
    }
  }
  return false;
}

function isChordInside(from: Vertex, to: Vertex, rings: Vertex[][]): boolean {
  return (
    !rings.some(ring => meetsRing(from, to, ring)) &&
    isInsideRings(interpolatePoint(from, to, 0.5), rings)
  );
}

function sortByDistanceFrom(origin: Vertex, vertices: Vertex[]): Vertex[] {
  const measured = vertices
    .filter(vertex => vertex.nodeIndex !== origin.nodeIndex)
    .map(vertex => ({vertex, distanceM: getDistanceM(origin, vertex)}));
  return sortByDistance(measured).map(({vertex}) => vertex);
}

/** Returns the leftmost and the rightmost vertex of `ring`, as seen from `from`. */
function findTangentVertices(from: Vertex, ring: Vertex[]): Vertex[] {
  return [1, -1].map(side =>
    ring.reduce((tangent, vertex) =>
      getSide(from, tangent, vertex) === side ? vertex : tangent,
    ),
  );
}

/** Returns `to` if it is visible, or else the corners of each hole that obstructs it. */
function findChordEnds(from: Vertex, to: Vertex, rings: Vertex[][]): Vertex[] {
  if (isChordInside(from, to, rings)) {
    return [to];
  }
  return rings
    .filter(ring => !ring.includes(from) && meetsRing(from, to, ring))
    .flatMap(ring => findTangentVertices(from, ring))
    .filter(vertex => isChordInside(from, vertex, rings));
}

/**
 * Returns straight lines across an area, as pairs of node indexes. They join
 * the entries, where other ways touch the area, and join each hole's entries
 * to the other rings.
 */
export function findAreaChords(
  nodeRings: number[][],
  isEntry: (nodeIndex: number) => boolean,
  {lats, lons}: OsmGeometry,
): number[][] {
  const rings = nodeRings.map(ring =>
    ring.map(nodeIndex => ({
      lat: lats[nodeIndex],
      lon: lons[nodeIndex],
      nodeIndex,
    })),
  );
  const ringEntries = rings.map(ring =>
    ring.slice(1).filter(vertex => isEntry(vertex.nodeIndex)),
  );
  const entries = ringEntries.flat();
  const chords = entries.flatMap(from =>
    sortByDistanceFrom(from, entries)
      .slice(0, MAX_CHORDS_PER_ENTRY)
      .flatMap(to => findChordEnds(from, to, rings))
      .map(to => [from.nodeIndex, to.nodeIndex]),
  );
  ringEntries.forEach(([from], ringIndex) => {
    const otherRings = from ? rings.toSpliced(ringIndex, 1) : [];
    for (const ring of otherRings) {
      const to = sortByDistanceFrom(from, ring)
        .slice(0, MAX_CHORDS_PER_ENTRY)
        .find(vertex => isChordInside(from, vertex, rings));
      if (to) {
        chords.push([from.nodeIndex, to.nodeIndex]);
      }
    }
  });
  const chordsByKey = new Map(
    chords.map(chord => [chord.toSorted().join(), chord]),
  );
  return [...chordsByKey.values()];
}
