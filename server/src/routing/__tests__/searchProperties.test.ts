import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {getLinkTurnCost, getSpanCost} from '../costs/linkCosts';
import {TripWeights} from '../costs/TripWeights';
import {findFacilitySites} from '../facilities/facilitySites';
import {FacilityStates} from '../facilities/FacilityStates';
import {getFullSpan} from '../graph/streetGraph';
import {createProfile} from '../profile';
import {BidirectionalSearch} from '../search/BidirectionalSearch';
import {isLighter} from '../search/searchProblem';
import {SearchSpace} from '../search/SearchSpace';
import {buildGraph} from './drawMap';
import {generateCity} from './generateCity';

const NO_CUTS = {nodes: new Set(), offsetsByEdge: new Map(), changedEdges: []};
const NO_ZONES = {originZones: [], destinationZones: []};

/** Plain Dijkstra, without landmarks, link flags or precomputed costs. */
function runDijkstra({network, weights, sources, targets}, rules) {
  const labels = new Map();
  const open = [...sources];
  while (open.length > 0) {
    open.sort((first, second) => (isLighter(first, second) ? 1 : -1));
    const label = open.pop();
    if (labels.has(label.state) || label.severity === Infinity) {
      continue;
    }
    labels.set(label.state, label);
    const {offsets, links, neighbours} = network.outgoing;
    for (let i = offsets[label.state]; i < offsets[label.state + 1]; i++) {
      const span = getFullSpan(rules.streets, network.linkArcs[links[i]]);
      open.push({
        state: neighbours[i],
        severity: label.severity + weights.getLinkSeverity(links[i]),
        cost:
          label.cost +
          getSpanCost(rules, span) +
          getLinkTurnCost(rules, network, links[i]),
      });
    }
  }
  return targets
    .filter(({state}) => labels.has(state))
    .map(({state, cost}) => ({
      severity: labels.get(state).severity,
      cost: labels.get(state).cost + cost,
    }))
    .reduce(
      (best, weight) => (best && isLighter(best, weight) ? best : weight),
      null,
    );
}

function sampleTrips(seed, {stateArcs}, facilities) {
  const terminals = fc.array(
    fc.record({
      state: fc.nat(stateArcs.length - 1),
      severity: fc.constant(0),
      cost: fc.nat(200),
    }),
    {minLength: 1, maxLength: 3},
  );
  const trip = fc.record({
    sources: terminals,
    targets: terminals,
    limits: fc.record({
      maxSlopePercent: fc.constantFrom(5, 8, 12),
      maxKerbCm: fc.constantFrom(0, 3, 15),
      minWidthCm: fc.constantFrom(60, 80),
    }),
    closedIds: fc.subarray(
      facilities.map(({id}) => id),
      {maxLength: 2},
    ),
  });
  return fc.sample(trip, {seed, numRuns: 150, unbiased: true});
}

describe.each([1, 2, 3])('in generated city %d', async seed => {
  const city = generateCity(seed);
  // The graph is built without the facilities, as if a later survey had added them.
  const graph = await buildGraph(city);
  const {streets} = graph.edgeIndex;
  const sites = findFacilitySites(graph.edgeIndex, city.facilities);

  test.each(['wheelchair', 'visually_impaired', 'driving'])(
    'the %s search costs the same as plain Dijkstra',
    traveller => {
      const profile = createProfile(graph, traveller, sites);
      const space = new SearchSpace([profile.network]);
      for (const {limits, closedIds, ...terminals} of sampleTrips(
        seed,
        profile.network,
        city.facilities,
      )) {
        const rules = {
          streets,
          traveller,
          limits,
          facilities: new FacilityStates(sites, closedIds),
        };
        const problem = {
          ...profile,
          ...terminals,
          weights: new TripWeights(profile, rules, NO_CUTS, NO_ZONES),
        };
        const search = new BidirectionalSearch(streets, problem, space);
        search.run();

        const expected = runDijkstra(problem, rules);
        expect(search.best?.severity).toBe(expected?.severity);
        expect(search.best?.cost ?? 0).toBeCloseTo(expected?.cost ?? 0, 1);
      }
    },
  );
});
