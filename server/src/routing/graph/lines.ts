import type {OsmGeometry} from '../../importing/osm/elements';
import {joinRings} from '../../importing/osm/shapes';
import {findAreaChords} from './areaChords';
import type {ElementCollector, WayRecord} from './ElementCollector';
import {getSpatialOrder} from './spatialOrder';

/** An unbroken run of a way's nodes, or a chord across an area. */
export interface Line {
  way: WayRecord;
  nodeIndexes: Int32Array;
}

const CELL_DEGREES = 0.004;

/** Adds the runs of `wayId` between the nodes that the extract lacks. */
function addWayLines(
  lines: Line[],
  way: WayRecord,
  wayId: number,
  geometry: OsmGeometry,
): void {
  const nodeIndexes = geometry.getWayNodeIndexes(wayId) ?? new Int32Array();
  let start = 0;
  while (start < nodeIndexes.length) {
    const missingIndex = nodeIndexes.indexOf(-1, start);
    const end = missingIndex < 0 ? nodeIndexes.length : missingIndex;
    if (end - start >= 2) {
      lines.push({way, nodeIndexes: nodeIndexes.subarray(start, end)});
    }
    start = end + 1;
  }
}

/** Counts the visits of `lines` to each node. A closed line visits its first node once. */
export function countNodeVisits(
  lines: Line[],
  geometry: OsmGeometry,
): Uint8ClampedArray {
  const counts = new Uint8ClampedArray(geometry.lats.length);
  for (const {nodeIndexes} of lines) {
    const isClosed = nodeIndexes[0] === nodeIndexes[nodeIndexes.length - 1];
    for (let index = isClosed ? 1 : 0; index < nodeIndexes.length; index++) {
      counts[nodeIndexes[index]]++;
    }
  }
  return counts;
}

function sortByLocation(lines: Line[], {lats, lons}: OsmGeometry): Line[] {
  const order = getSpatialOrder(lines.length, CELL_DEGREES, index => {
    const nodeIndex = lines[index].nodeIndexes[0];
    return {lat: lats[nodeIndex], lon: lons[nodeIndex]};
  });
  return Array.from(order, index => lines[index]);
}

/** Returns the lines of every way, and the outline and the chords of every area. */
export function collectLines(
  {ways, areas}: ElementCollector,
  geometry: OsmGeometry,
): Line[] {
  const lines: Line[] = [];
  for (const way of ways) {
    addWayLines(lines, way, way.osmId, geometry);
  }
  for (const {way, wayIds} of areas) {
    wayIds.forEach(wayId => addWayLines(lines, way, wayId, geometry));
  }
  const visitCounts = countNodeVisits(lines, geometry);
  for (const {way, wayIds} of areas) {
    const members = wayIds
      .map(wayId => geometry.getWayNodeIndexes(wayId))
      .filter(member => member !== undefined);
    const rings = joinRings(members).filter(ring => !ring.includes(-1));
    const chords = findAreaChords(
      rings,
      nodeIndex => visitCounts[nodeIndex] > 1,
      geometry,
    );
    for (const chord of chords) {
      lines.push({way, nodeIndexes: Int32Array.from(chord)});
    }
  }
  return sortByLocation(lines, geometry);
}
