import {
  getDistanceM,
  type Language,
  type LatLon,
  type Route,
  type RouteRequest,
  toLatLon,
  type Warning,
} from '@evenway/contract';

import type {RoutingContext} from '../context';
import {createHazard, type Hazard} from '../costs/hazards';
import {PARKING_RADIUS_M, type Target} from '../facilities/targets';
import {findCues} from '../maneuvers/cues';
import {findFeatures} from '../maneuvers/features';
import {createRouteLine} from '../maneuvers/routeLine';
import type {Plan, Trip} from '../planning/trip';
import {CHINESE} from './chinese';
import {ENGLISH} from './english';
import type {Narration} from './instructions';
import type {Phrasebook} from './phrasebook';
import {createSteps} from './steps';
import {sumTotals} from './totals';
import {createWarning, findStretches, type Stretch} from './warnings';

const PHRASEBOOKS: Record<Language, Phrasebook> = {zh: CHINESE, en: ENGLISH};

/** One end of a route's line. */
interface LineEnd {
  position: LatLon;
  distanceAlongM: number;
  gapM: number;
}

function createLineEnd(
  position: LatLon,
  distanceAlongM: number,
  goal: LatLon,
): LineEnd {
  return {
    position,
    distanceAlongM,
    gapM: Math.round(getDistanceM(position, goal)),
  };
}

function getRouteId({mode}: RouteRequest, {spans}: Plan): string {
  let hash = 0;
  for (const {arc, startM, endM} of spans) {
    hash = (Math.imul(hash, 31) + arc + Math.floor(endM - startM + 0.5)) | 0;
  }
  return `${mode}-${(hash >>> 0).toString(36)}`;
}

function getEndStretches(
  end: LineEnd,
  isDetached: boolean,
  hazards: Hazard[],
): Stretch[] {
  const gaps = isDetached ? [createHazard('unmapped_gap', 0, 0, end.gapM)] : [];
  return [...gaps, ...hazards].map(hazard => ({
    ...hazard,
    startM: end.distanceAlongM,
    endM: end.distanceAlongM,
    position: end.position,
  }));
}

function createWarnings(
  trip: Trip,
  {rules, legs, phrasebook}: Narration,
  plan: Plan,
  start: LineEnd,
  end: LineEnd,
): Warning[] {
  if (rules.traveller === 'driving') {
    return [];
  }
  const stretches = findStretches(trip, legs);
  // A door on the path has been reported already, as the last node.
  const isDoorReported = stretches.some(
    ({startM}) => startM === end.distanceAlongM,
  );
  const doorHazards = plan.target.hazards.filter(
    ({kind}) => !isDoorReported || kind === 'closed_entrance',
  );
  return [
    ...getEndStretches(start, plan.isOriginDetached, []),
    ...stretches,
    ...getEndStretches(end, plan.isTargetDetached, doorHazards),
  ].map(stretch => createWarning(phrasebook, stretch));
}

function getParkingNotice(
  phrasebook: Phrasebook,
  {destination}: RouteRequest,
  target: Target,
): string {
  return target.kind === 'parking'
    ? phrasebook.describeParking(
        Math.round(getDistanceM(target.position, destination)),
      )
    : phrasebook.describeMissingParking(PARKING_RADIUS_M);
}

export function describeRoute(
  trip: Trip,
  plan: Plan,
  language: Language,
  context: RoutingContext,
): Route {
  const {request, rules} = trip;
  const {target} = plan;
  const line = createRouteLine(rules.streets, plan.spans);
  const {legs, geometry, lengthM} = line;
  const phrasebook = PHRASEBOOKS[language];
  const narration = {rules, legs, language, phrasebook};
  const features = lengthM > 0 ? findFeatures(rules, legs) : [];
  const cues = findCues(rules, legs, features);
  const start = createLineEnd(toLatLon(geometry[0]), 0, request.origin);
  const end = createLineEnd(
    toLatLon(geometry[geometry.length - 1]),
    lengthM,
    target.position,
  );
  const totals = sumTotals(rules, legs, features);
  return {
    id: getRouteId(request, plan),
    mode: request.mode,
    geometry,
    distanceM: Math.round(lengthM),
    durationS: Math.round(totals.durationS),
    steps: createSteps(narration, line, cues, {
      target,
      heading: request.origin.heading,
      context,
    }),
    warnings: createWarnings(trip, narration, plan, start, end),
    unknownSlopeM: Math.round(totals.unknownSlopeM),
    unknownSurfaceM: Math.round(totals.unknownSurfaceM),
    unknownKerbCount: totals.unknownKerbCount,
    endsAt: target.kind,
    originGapM: start.gapM,
    destinationGapM: end.gapM,
    target: target.position,
    notice:
      rules.traveller === 'driving'
        ? getParkingNotice(phrasebook, request, target)
        : null,
  };
}
