import type {WheelchairLimits} from '@evenway/contract';

import type {Measurements} from '../facilities/measurements';
import {getSlopeSections} from '../graph/slopeEstimates';
import {
  getArcLengthM,
  getArcWay,
  getEdge,
  getEndNode,
  getNodeAttributes,
  getTotalLengthM,
  getWayEdges,
  hasNodeAttributes,
  isForwardArc,
  type Span,
  type StreetGraph,
} from '../graph/streetGraph';
import {isRoad, type WayAttributes} from '../tags/wayAttributes';
import type {TripRules} from './tripRules';

export type HazardKind =
  | 'escalator'
  | 'steps'
  | 'stile'
  | 'turnstile'
  | 'barrier'
  | 'no_wheelchair'
  | 'closed_entrance'
  | 'inaccessible_entrance'
  | 'narrow'
  | 'kerb'
  | 'slope'
  | 'estimated_slope'
  | 'rough'
  // The rest get a warning, but bar no way.
  | 'coarse_slope'
  | 'moving_walkway'
  | 'road_tunnel'
  | 'no_pavement'
  | 'unknown_surface'
  | 'unmapped_gap';

export interface Hazard {
  kind: HazardKind;
  /** The extent along the arc. Both ends are equal for a hazard at a node. */
  startM: number;
  endM: number;
  /** A number of steps, centimetres or percent, by `kind`. Null if unknown. */
  size: number | null;
  isUphill: boolean | null;
}

export function createHazard(
  kind: HazardKind,
  startM: number,
  endM: number,
  size: number | null = null,
  isUphill: boolean | null = null,
): Hazard {
  return {kind, startM, endM, size, isUphill};
}

export function getTrafficHazard(
  way: WayAttributes,
): 'road_tunnel' | 'no_pavement' | null {
  if (isRoad(way) && way.structure === 'tunnel' && way.pavement !== 'yes') {
    return 'road_tunnel';
  }
  return way.roadClass === 'main' && way.pavement === 'no'
    ? 'no_pavement'
    : null;
}

export function isArcUphill(streets: StreetGraph, arc: number): boolean | null {
  const {isUphill} = getArcWay(streets, arc);
  return isUphill === null ? null : isUphill === isForwardArc(arc);
}

/** Only a wheelchair user leaves a flight of steps for the ramp beside it. */
export function takesRamp(
  {streets, facilities, traveller}: TripRules,
  arc: number,
): boolean {
  return (
    traveller === 'wheelchair' &&
    getArcWay(streets, arc).hasRamp &&
    facilities.getEdgeState(getEdge(arc), 'ramp') !== 'closed'
  );
}

/** Returns the share of a flight's steps that `span` covers. */
export function getStepCount(streets: StreetGraph, span: Span): number | null {
  const {stepCount} = getArcWay(streets, span.arc);
  if (stepCount === null) {
    return null;
  }
  const flightM = getTotalLengthM(
    streets,
    getWayEdges(streets, getEdge(span.arc)),
  );
  return (stepCount * (span.endM - span.startM)) / flightM;
}

function addStairwayHazard(
  hazards: Hazard[],
  rules: TripRules,
  span: Span,
  {kind}: WayAttributes,
): void {
  const {streets} = rules;
  const {arc, startM, endM} = span;
  if (kind === 'escalator' || (kind === 'steps' && !takesRamp(rules, arc))) {
    hazards.push(
      createHazard(
        kind,
        startM,
        endM,
        getStepCount(streets, span),
        isArcUphill(streets, arc),
      ),
    );
  }
}

function addMeasuredHazards(
  hazards: Hazard[],
  limits: WheelchairLimits,
  {widthCm, slopePercent}: Measurements,
  {startM, endM}: Omit<Span, 'arc'>,
  isUphill: boolean | null,
): void {
  if (widthCm !== null && widthCm < limits.minWidthCm) {
    hazards.push(createHazard('narrow', startM, endM, widthCm));
  }
  if (slopePercent !== null && slopePercent > limits.maxSlopePercent) {
    const size = Number.isFinite(slopePercent) ? slopePercent : null;
    hazards.push(createHazard('slope', startM, endM, size, isUphill));
  }
}

function addWayHazards(
  hazards: Hazard[],
  {streets, limits, facilities}: TripRules,
  span: Span,
  way: WayAttributes,
): void {
  const {arc, startM, endM} = span;
  const trafficHazard = getTrafficHazard(way);
  if (trafficHazard) {
    hazards.push(createHazard(trafficHazard, startM, endM));
  }
  if (way.wheelchair === 'no') {
    hazards.push(createHazard('no_wheelchair', startM, endM));
  }
  if (way.kind === 'moving_walkway') {
    hazards.push(createHazard('moving_walkway', startM, endM));
  }
  const measurements = facilities.getEdgeMeasurements(getEdge(arc), way);
  addMeasuredHazards(
    hazards,
    limits,
    measurements,
    span,
    isArcUphill(streets, arc),
  );
  if (way.kerbCm !== null && way.kerbCm > limits.maxKerbCm) {
    hazards.push(createHazard('kerb', startM, endM, way.kerbCm));
  }
  if (way.surface === 'rough') {
    hazards.push(createHazard('rough', startM, endM));
  }
  if (way.surface === 'unknown' && way.kind === 'trail') {
    hazards.push(createHazard('unknown_surface', startM, endM));
  }
}

function addEstimatedSlopeHazards(
  hazards: Hazard[],
  {streets, limits}: TripRules,
  span: Span,
): void {
  const estimates = streets.slopeEstimates;
  if (estimates) {
    const kind = estimates.isCoarse ? 'coarse_slope' : 'estimated_slope';
    for (const {startM, endM, percent} of getSlopeSections(
      streets,
      estimates,
      span,
    )) {
      if (percent > limits.maxSlopePercent) {
        hazards.push(createHazard(kind, startM, endM, percent));
      }
    }
  }
}

function addNodeHazards(
  hazards: Hazard[],
  {streets, limits, facilities}: TripRules,
  node: number,
  atM: number,
  way: WayAttributes,
): void {
  if (
    !hasNodeAttributes(streets, node) &&
    !facilities.sites.facilitiesByNode.get(node)
  ) {
    return;
  }
  const attributes = getNodeAttributes(streets, node);
  const {kind, obstacle, stepCount, isWheelchairBarred, kerbCm} = attributes;
  const isOnRoad = isRoad(way);
  // The tags of a crossing concern those who cross, not those who follow the road.
  if (isOnRoad && kind === 'crossing') {
    return;
  }
  if (obstacle) {
    hazards.push(createHazard(obstacle, atM, atM, stepCount));
  }
  if (isWheelchairBarred) {
    hazards.push(createHazard('no_wheelchair', atM, atM));
  }
  const measurements = isOnRoad
    ? attributes
    : facilities.getNodeMeasurements(node, attributes);
  addMeasuredHazards(
    hazards,
    limits,
    measurements,
    {startM: atM, endM: atM},
    null,
  );
  const isKerbAlongside = isOnRoad && streets.nodePathCounts[node] > 0;
  if (kerbCm !== null && kerbCm > limits.maxKerbCm && !isKerbAlongside) {
    hazards.push(createHazard('kerb', atM, atM, kerbCm));
  }
}

/** The search and the warnings both call this, so a route cannot pass a hazard unannounced. */
export function findHazards(rules: TripRules, span: Span): Hazard[] {
  const hazards: Hazard[] = [];
  const {streets} = rules;
  const {arc, startM, endM} = span;
  if (startM === endM) {
    return hazards;
  }
  const way = getArcWay(streets, arc);
  if (startM === 0) {
    addNodeHazards(hazards, rules, streets.arcStartNodes[arc], 0, way);
  }
  addStairwayHazard(hazards, rules, span, way);
  addWayHazards(hazards, rules, span, way);
  addEstimatedSlopeHazards(hazards, rules, span);
  if (endM === getArcLengthM(streets, arc)) {
    addNodeHazards(hazards, rules, getEndNode(streets, arc), endM, way);
  }
  return hazards;
}
