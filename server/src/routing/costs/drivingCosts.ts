import {
  getArcTurnAngle,
  getArcWay,
  getEdgeWay,
  getNodeAttributes,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import type {CostModel} from './tripRules';

export const DRIVING_COST_PER_SECOND = 10;
export const U_TURN_COST = 60 * DRIVING_COST_PER_SECOND;
const SHARP_TURN_COST = 25 * DRIVING_COST_PER_SECOND;
const TURN_COST = 7 * DRIVING_COST_PER_SECOND;
const SIGNAL_COST = 12 * DRIVING_COST_PER_SECOND;
const CROSSING_COST = 2 * DRIVING_COST_PER_SECOND;

const MIN_TURN_ANGLE = 45;
const MIN_SHARP_TURN_ANGLE = 135;
const KMH_PER_METRE_PER_SECOND = 3.6;

export const DRIVING_COSTS: CostModel = {
  getCostPerMetre: ({streets}, edge) =>
    (DRIVING_COST_PER_SECOND * KMH_PER_METRE_PER_SECOND) /
    getEdgeWay(streets, edge).speedKmh,
  getNodeCost({streets}, _edge, node) {
    const {kind, control} = getNodeAttributes(streets, node);
    if (kind !== null) {
      return CROSSING_COST;
    }
    return control === 'signals' ? SIGNAL_COST : 0;
  },
};

export function getDrivingTurnCost(
  streets: StreetGraph,
  fromArc: number,
  toArc: number,
): number {
  if (toArc === reverseArc(fromArc)) {
    return U_TURN_COST;
  }
  const angle = Math.abs(getArcTurnAngle(streets, fromArc, toArc));
  if (angle < MIN_TURN_ANGLE || getArcWay(streets, fromArc).isRoundabout) {
    return 0;
  }
  return angle < MIN_SHARP_TURN_ANGLE ? TURN_COST : SHARP_TURN_COST;
}
