import {getBearing, getTurnAngle, type LatLon} from '@evenway/contract';

import type {Traveller} from '../costs/tripRules';
import {
  getBearingOnArc,
  getProjectedNode,
  type Projection,
} from '../graph/edgeGeometry';
import type {EdgeIndex} from '../graph/EdgeIndex';
import {
  canTravel,
  getEdgeArcs,
  getEdgeWay,
  getNodeDegree,
  orientOffsetM,
  type StreetGraph,
} from '../graph/streetGraph';
import {isOnGround, isStairway} from '../tags/wayAttributes';

export interface SnapQuery {
  position: LatLon;
  traveller: Traveller;
  isOrigin: boolean;
  heading: number | undefined;
}

interface Candidate {
  projection: Projection;
  /** For a way that the point is unlikely to be on. */
  penaltyM: number;
  /** The distance plus the penalty. */
  scoreM: number;
}

const MAX_SNAP_DISTANCE_M = 300;
const SEARCH_RADII_M = [25, 75, MAX_SNAP_DISTANCE_M];

/** A point this close to a way was taken from it, as a door or a lift is. */
const ON_WAY_DISTANCE_M = 0.02;
/** A door that is joined only to indoor ways is reached from a pavement this close. */
const DOORSTEP_M = 2;
const OTHER_LEVEL_PENALTY_M = 25;
const UNLIKELY_WAY_PENALTY_M = 10;
const MAX_HEADING_DEVIATION = 45;

/** A second way counts if it is on another side of the point, and nearly as close. */
const MIN_SIDE_ANGLE = 60;
const MAX_EXTRA_DISTANCE_M = 15;

function matchesHeading(
  streets: StreetGraph,
  {edge, offsetM}: Projection,
  heading: number,
): boolean {
  return getEdgeArcs(edge).some(arc => {
    const bearing = getBearingOnArc(
      streets,
      arc,
      orientOffsetM(streets, arc, offsetM),
    );
    return (
      canTravel(streets, arc, 'car') &&
      Math.abs(getTurnAngle(heading, bearing)) <= MAX_HEADING_DEVIATION
    );
  });
}

function getPenaltyM(
  streets: StreetGraph,
  projection: Projection,
  {traveller, isOrigin, heading}: SnapQuery,
): number {
  // A moving car is on the road that runs its way, even on a bridge.
  if (traveller === 'driving' && heading !== undefined) {
    return matchesHeading(streets, projection, heading)
      ? 0
      : OTHER_LEVEL_PENALTY_M;
  }
  const way = getEdgeWay(streets, projection.edge);
  if (projection.distanceM <= ON_WAY_DISTANCE_M) {
    return way.structure === 'indoor' && !way.level ? DOORSTEP_M : 0;
  }
  if (!isOnGround(way) || way.kind === 'lift' || way.kind === 'escalator') {
    return OTHER_LEVEL_PENALTY_M;
  }
  const isWheelchairOnSteps =
    isOrigin &&
    traveller === 'wheelchair' &&
    isStairway(way) &&
    getProjectedNode(streets, projection) === null;
  return isWheelchairOnSteps || way.foot !== 'yes' ? UNLIKELY_WAY_PENALTY_M : 0;
}

function getMaxScoreM({scoreM, projection}: Candidate): number {
  return scoreM + Math.min(projection.distanceM, MAX_EXTRA_DISTANCE_M);
}

/** Returns the nearby edges, best first, from the smallest radius that holds all rivals of the best. */
function findCandidates(
  edgeIndex: EdgeIndex,
  query: SnapQuery,
  acceptEdge: (edge: number) => boolean,
): Candidate[] {
  let candidates: Candidate[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    candidates = [];
    const projections = edgeIndex.findWithin(
      query.position,
      radiusM,
      acceptEdge,
    );
    for (const projection of projections) {
      const penaltyM = getPenaltyM(edgeIndex.streets, projection, query);
      const scoreM = projection.distanceM + penaltyM;
      candidates.push({projection, penaltyM, scoreM});
    }
    candidates.sort((first, second) => first.scoreM - second.scoreM);
    if (candidates.length > 0 && getMaxScoreM(candidates[0]) <= radiusM) {
      break;
    }
  }
  return candidates;
}

function isOnSameSide(
  position: LatLon,
  first: LatLon,
  second: LatLon,
): boolean {
  const angle = getTurnAngle(
    getBearing(position, first),
    getBearing(position, second),
  );
  return Math.abs(angle) < MIN_SIDE_ANGLE;
}

function isDeadEnd(streets: StreetGraph, projection: Projection): boolean {
  const node = getProjectedNode(streets, projection);
  return node !== null && getNodeDegree(streets, node) === 1;
}

/**
 * Returns the places where a route may join the network, best first, or none
 * if no accepted edge is within 300 m. Hazards play no part, and a way behind
 * a nearer one is left out, so a route cannot hide a hazard by stopping short.
 */
export function snapPoint(
  edgeIndex: EdgeIndex,
  query: SnapQuery,
  acceptEdge: (edge: number) => boolean,
): Projection[] {
  const {streets} = edgeIndex;
  const candidates = findCandidates(edgeIndex, query, acceptEdge);
  if (candidates.length === 0) {
    return [];
  }
  const best = candidates[0];
  // A path that ends beside the point was drawn to reach it.
  const maxScoreM = isDeadEnd(streets, best.projection)
    ? 0
    : getMaxScoreM(best);
  const snaps = [best.projection];
  for (const {projection, penaltyM, scoreM} of candidates.slice(1)) {
    const node = getProjectedNode(streets, projection);
    const sharesNode =
      node !== null &&
      snaps.some(snap => getProjectedNode(streets, snap) === node);
    const isRival =
      scoreM < maxScoreM &&
      penaltyM <= best.penaltyM &&
      !snaps.some(snap => isOnSameSide(query.position, snap, projection));
    if (sharesNode || isRival) {
      snaps.push(projection);
    }
  }
  return snaps;
}
