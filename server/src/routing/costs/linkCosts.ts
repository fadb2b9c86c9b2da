import {
  getEdge,
  getEndNode,
  getForwardArc,
  getFullSpan,
  type Span,
} from '../graph/streetGraph';
import {hasEdge, type Network} from '../network/network';
import {DRIVING_COSTS, getTurnCost} from './drivingCosts';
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

export function getLinkTurnCost(
  {streets}: TripRules,
  {transport, stateArcs, linkSources, linkArcs}: Network,
  link: number,
): number {
  return transport === 'car'
    ? getTurnCost(streets, stateArcs[linkSources[link]], linkArcs[link])
    : 0;
}

export function computeLinkCosts(
  rules: TripRules,
  network: Network,
): Float32Array {
  const {streets} = rules;
  const {linkArcs} = network;
  // An edge costs the same in both directions.
  const edgeCosts = new Float64Array(streets.edgeLengthsM.length);
  for (let edge = 0; edge < edgeCosts.length; edge++) {
    if (hasEdge(network, edge)) {
      edgeCosts[edge] = getSpanCost(
        rules,
        getFullSpan(streets, getForwardArc(edge)),
      );
    }
  }
  const linkCosts = new Float32Array(linkArcs.length);
  for (let link = 0; link < linkCosts.length; link++) {
    linkCosts[link] =
      edgeCosts[getEdge(linkArcs[link])] +
      getLinkTurnCost(rules, network, link);
  }
  return linkCosts;
}
