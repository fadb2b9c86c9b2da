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
      const stateCount = profile.network.stateArcs.length;
      const space = new SearchSpace([profile.network]);
      const terminals = fc.array(
        fc.record({
          state: fc.nat(stateCount - 1),
          severity: fc.constant(0),
          cost: fc.nat(200),
        }),
        {minLength: 1, maxLength: 3},
      );
      const limits = fc.record({
        maxSlopePercent: fc.constantFrom(5, 8, 12),
        maxKerbCm: fc.constantFrom(0, 3, 15),
        minWidthCm: fc.constantFrom(60, 80),
      });
      const closedIds = fc.subarray(
        city.facilities.map(({id}) => id),
        {maxLength: 2},
      );

      fc.assert(
        fc.property(
          fc.record({
            sources: terminals,
            targets: terminals,
            limits,
            closedIds,
          }),
          trip => {
            const rules = {
              streets,
              traveller,
              limits: trip.limits,
              facilities: new FacilityStates(sites, trip.closedIds),
            };
            const problem = {
              ...profile,
              ...trip,
              weights: new TripWeights(profile, rules, NO_CUTS, NO_ZONES),
            };
            const search = new BidirectionalSearch(streets, problem, space);
            search.run();

            const expected = runDijkstra(problem, rules);
            expect(search.best?.severity).toBe(expected?.severity);
            expect(search.best?.cost ?? 0).toBeCloseTo(expected?.cost ?? 0, 1);
          },
        ),
        {seed, numRuns: 150, unbiased: true},
      );
    },
  );
});
