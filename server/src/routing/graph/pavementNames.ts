import {getTurnAngle} from '@evenway/contract';

import type {WayKind} from '../tags/wayAttributes';
import {getBearingOnArc, getPositionOnArc} from './edgeGeometry';
import {type EdgeIndex, sortByDistance} from './EdgeIndex';
import {getEdgeWay, getForwardArc} from './streetGraph';

/** Many pavements are tagged as plain footways, which must lie closer to count as one. */
const MAX_STREET_DISTANCES_M = new Map<WayKind, number>([
  ['pavement', 30],
  ['footway', 15],
  ['cycleway', 15],
]);

const MAX_PARALLEL_ANGLE = 25;

function isParallel(firstBearing: number, secondBearing: number): boolean {
  const angle = Math.abs(getTurnAngle(firstBearing, secondBearing));
  return Math.min(angle, 180 - angle) <= MAX_PARALLEL_ANGLE;
}

function findParallelStreet(
  edgeIndex: EdgeIndex,
  edge: number,
  radiusM: number,
): number | undefined {
  const {streets} = edgeIndex;
  const {structure, level} = getEdgeWay(streets, edge);
  const arc = getForwardArc(edge);
  const middleM = streets.edgeLengthsM[edge] / 2;
  const candidates = edgeIndex.findWithin(
    getPositionOnArc(streets, arc, middleM),
    radiusM,
    streetEdge => {
      const street = getEdgeWay(streets, streetEdge);
      return (
        street.kind === 'street' &&
        street.structure === structure &&
        (street.level ?? 0) === (level ?? 0) &&
        streets.edgeNameIndexes[streetEdge] >= 0
      );
    },
  );
  return sortByDistance(candidates).find(candidate =>
    isParallel(
      getBearingOnArc(streets, arc, middleM),
      getBearingOnArc(
        streets,
        getForwardArc(candidate.edge),
        candidate.offsetM,
      ),
    ),
  )?.edge;
}

/** Gives each unnamed pavement the name of the street that it runs beside. */
export function namePavements(edgeIndex: EdgeIndex): void {
  const {streets} = edgeIndex;
  const {edgeNameIndexes} = streets;
  for (let edge = 0; edge < edgeNameIndexes.length; edge++) {
    const radiusM = MAX_STREET_DISTANCES_M.get(getEdgeWay(streets, edge).kind);
    if (radiusM === undefined || edgeNameIndexes[edge] >= 0) {
      continue;
    }
    const streetEdge = findParallelStreet(edgeIndex, edge, radiusM);
    if (streetEdge !== undefined) {
      edgeNameIndexes[edge] = edgeNameIndexes[streetEdge];
    }
  }
}
