import {getSlopeSections} from '../graph/slopeEstimates';
import {
  getEdgeWay,
  getForwardArc,
  getFullSpan,
  getNodeAttributes,
  getEdge,
  type StreetGraph,
} from '../graph/streetGraph';
import type {Pavement, RoadClass} from '../tags/roads';
import {
  isStairway,
  type WayAttributes,
  type WayKind,
} from '../tags/wayAttributes';
import {getTrafficHazard} from './hazards';
import type {CostModel} from './tripRules';

type KindFactors = ReadonlyMap<WayKind, number>;

const ROAD_FACTORS: Record<Pavement, Record<RoadClass, number>> = {
  yes: {service: 1.03, minor: 1.03, medium: 1.05, main: 1.08},
  unknown: {service: 1.12, minor: 1.12, medium: 1.2, main: 1.35},
  no: {service: 1.15, minor: 1.3, medium: 2, main: 10},
  separate: {service: 1.6, minor: 1.6, medium: 2, main: 3},
};
const TRAFFIC_HAZARD_FACTOR = 10;
/** A road this fast seldom has a pavement that the map omits. */
const FAST_ROAD_KMH = 50;
const FAST_ROAD_FACTOR = 2;

const LIFT_COST_M = 60;

function getTrafficFactor(way: WayAttributes): number {
  if (way.roadClass === null) {
    return 1;
  }
  if (getTrafficHazard(way)) {
    return TRAFFIC_HAZARD_FACTOR;
  }
  return way.pavement === 'unknown' && way.speedKmh >= FAST_ROAD_KMH
    ? FAST_ROAD_FACTOR
    : ROAD_FACTORS[way.pavement][way.roadClass];
}

function getLiftCost(streets: StreetGraph, edge: number, node: number): number {
  const isLift =
    getEdgeWay(streets, edge).kind === 'lift' ||
    getNodeAttributes(streets, node).kind === 'lift';
  return isLift ? LIFT_COST_M : 0;
}

const WHEELCHAIR_KIND_FACTORS: KindFactors = new Map([
  ['cycleway', 1.15],
  ['moving_walkway', 4],
]);
const UNEVEN_SURFACE_FACTOR = 1.15;
const LIMITED_ACCESS_FACTOR = 1.5;
/** Hazards are ranked apart from costs. This only keeps the landmarks from pointing at them. */
const BARRED_EDGE_COST_M = 1000;
const EASY_SLOPE_PERCENT = 5;
const MAX_SLOPE_PERCENT = 15;
/** A slope this far above the easy one doubles the cost. */
const DOUBLING_SLOPE_EXCESS = 6;

function getSlopeSurcharge(percent: number): number {
  const excess = Math.min(percent, MAX_SLOPE_PERCENT) - EASY_SLOPE_PERCENT;
  return excess > 0 ? (excess / DOUBLING_SLOPE_EXCESS) ** 2 : 0;
}

function getSlopeFactor(streets: StreetGraph, edge: number): number {
  const {slopePercent} = getEdgeWay(streets, edge);
  if (slopePercent !== null || !streets.slopeEstimates) {
    return 1 + getSlopeSurcharge(slopePercent ?? 0);
  }
  const span = getFullSpan(streets, getForwardArc(edge));
  return getSlopeSections(streets, streets.slopeEstimates, span).reduce(
    (factor, {startM, endM, percent}) =>
      factor + (getSlopeSurcharge(percent) * (endM - startM)) / span.endM,
    1,
  );
}

export const WHEELCHAIR_COSTS: CostModel = {
  getCostPerMetre({streets}, edge) {
    const way = getEdgeWay(streets, edge);
    if ((isStairway(way) && !way.hasRamp) || way.wheelchair === 'no') {
      return 1 + BARRED_EDGE_COST_M / streets.edgeLengthsM[edge];
    }
    const mayBeUneven =
      way.surface === 'uneven' ||
      (way.surface === 'unknown' && way.kind === 'trail');
    return (
      getTrafficFactor(way) *
      getSlopeFactor(streets, edge) *
      (WHEELCHAIR_KIND_FACTORS.get(way.kind) ?? 1) *
      (mayBeUneven ? UNEVEN_SURFACE_FACTOR : 1) *
      (way.wheelchair === 'limited' ? LIMITED_ACCESS_FACTOR : 1)
    );
  },
  getNodeCost: ({streets}, edge, node) => getLiftCost(streets, edge, node),
};

const VISUALLY_IMPAIRED_KIND_FACTORS: KindFactors = new Map([
  ['square', 1.1],
  ['trail', 1.1],
  ['cycleway', 1.3],
  ['platform', 1.5],
  ['steps', 2],
  ['escalator', 2],
]);
/** Just over 1.25, so that a detour of exactly 25 % for tactile paving is taken. */
const NO_TACTILE_PAVING_FACTOR = 1.255;
const SILENT_CROSSING_DETOUR_M = 101;
const UNPAVED_CROSSING_DETOUR_M = 10;
/** For a flight of steps, a stile or the like. */
const OBSTACLE_COST_M = 30;

function carriesTraffic({kind, roadClass}: WayAttributes): boolean {
  return kind === 'street' && roadClass !== 'service';
}

/** Returns whether a street other than that of `edge` passes through `node`, or joins it there. */
function crossesTraffic(
  streets: StreetGraph,
  edge: number,
  node: number,
): boolean {
  const {nodeArcOffsets, nodeArcs} = streets;
  let streetCount = 0;
  for (let i = nodeArcOffsets[node]; i < nodeArcOffsets[node + 1]; i++) {
    const other = getEdge(nodeArcs[i]);
    streetCount += Number(
      other !== edge && carriesTraffic(getEdgeWay(streets, other)),
    );
  }
  return streetCount >= 2;
}

export const VISUALLY_IMPAIRED_COSTS: CostModel = {
  getCostPerMetre({streets, facilities}, edge) {
    const way = getEdgeWay(streets, edge);
    const isPaved =
      facilities.getEdgeState(edge, 'tactile_paving') === 'available';
    return (
      getTrafficFactor(way) *
      (VISUALLY_IMPAIRED_KIND_FACTORS.get(way.kind) ?? 1) *
      (isPaved ? 1 : NO_TACTILE_PAVING_FACTOR)
    );
  },
  getNodeCost({streets, facilities}, edge, node) {
    const cost =
      getLiftCost(streets, edge, node) +
      (getNodeAttributes(streets, node).obstacle ||
      isStairway(getEdgeWay(streets, edge))
        ? OBSTACLE_COST_M
        : 0);
    if (!crossesTraffic(streets, edge, node)) {
      return cost;
    }
    const isAudible =
      facilities.getNodeState(node, 'audible_signal') === 'available';
    const isPaved =
      facilities.getNodeState(node, 'tactile_paving') === 'available' ||
      facilities.getEdgeState(edge, 'tactile_paving') === 'available';
    const detourM =
      (isAudible ? 0 : SILENT_CROSSING_DETOUR_M) +
      (isPaved ? 0 : UNPAVED_CROSSING_DETOUR_M);
    // The detour is priced as metres of the way that leads to the crossing.
    const detourFactor = Math.min(
      getTrafficFactor(getEdgeWay(streets, edge)),
      ROAD_FACTORS.unknown.main,
    );
    return cost + detourM * detourFactor * NO_TACTILE_PAVING_FACTOR;
  },
};
