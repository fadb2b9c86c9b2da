import {
  getEdge,
  getEndNode,
  getForwardArc,
  getFullSpan,
  type Span,
} from '../graph/streetGraph';
import {DRIVING_COSTS, getDrivingTurnCost} from './drivingCosts';
import type {CostModel, Traveller, TripRules} from './tripRules';
import {VISUALLY_IMPAIRED_COSTS, WHEELCHAIR_COSTS} from './walkingCosts';

const COST_MODELS: Record<Traveller, CostModel> = {
  wheelchair: WHEELCHAIR_COSTS,
  visually_impaired: VISUALLY_IMPAIRED_COSTS,
  driving: DRIVING_COSTS,
};

export function getSpanCost(
  rules: TripRules,
  {arc, startM, endM}: Span,
): number {
  if (startM === endM) {
    return 0;
  }
  const {streets} = rules;
  const model = COST_MODELS[rules.traveller];
  const edge = getEdge(arc);
  let cost = model.getCostPerMetre(rules, edge) * (endM - startM);
  if (startM === 0) {
    cost += model.getNodeCost(rules, edge, streets.arcStartNodes[arc]) / 2;
  }
  if (endM === streets.edgeLengthsM[edge]) {
    cost += model.getNodeCost(rules, edge, getEndNode(streets, arc)) / 2;
  }
  return cost;
}

/** An edge costs the same in both directions. */
export function getEdgeCost(rules: TripRules, edge: number): number {
  return getSpanCost(rules, getFullSpan(rules.streets, getForwardArc(edge)));
}

export function getTurnCost(
  {streets, traveller}: TripRules,
  fromArc: number,
  toArc: number,
): number {
  return traveller === 'driving'
    ? getDrivingTurnCost(streets, fromArc, toArc)
    : 0;
}
