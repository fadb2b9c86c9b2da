import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {CHECK_NEVER} from '../costs/checkLevels';
import {findHazards} from '../costs/hazards';
import {getSpanCost, getTurnCost} from '../costs/spanCosts';
import {TripWeights} from '../costs/TripWeights';
import {findFacilitySites} from '../facilities/facilitySites';
import {FacilityStates} from '../facilities/FacilityStates';
import {getEdge, getFullSpan} from '../graph/streetGraph';
import {buildNetwork} from '../network/network';
import {createProfile} from '../profile';
import {BidirectionalSearch} from '../search/BidirectionalSearch';
import {isLighter} from '../search/searchProblem';
import {SearchSpace} from '../search/SearchSpace';
import {buildGraph, MAP_ORIGIN} from './drawMap';
import {generateCity} from './generateCity';

/** Cuts each of `edges` a metre from its start. */
function createCuts(edges) {
  return {
    nodes: new Set(),
    offsetsByEdge: new Map(edges.map(edge => [edge, [1]])),
    changedEdges: edges,
  };
}

function getZones({edgeZones, stateArcs}, terminals) {
  return terminals.map(({state}) => edgeZones[getEdge(stateArcs[state])]);
}

/** Plain Dijkstra, without shortcuts, landmarks, check levels or precomputed costs. */
function runDijkstra(network, {weights, sources, targets}, rules) {
  const labels = new Map();
  const open = [...sources];
  while (open.length > 0) {
    open.sort((first, second) => (isLighter(first, second) ? 1 : -1));
    const label = open.pop();
    if (labels.has(label.state) || label.severity === Infinity) {
      continue;
    }
    labels.set(label.state, label);
    const arrivalArc = network.stateArcs[label.state];
    const offsets = network.stateLinkOffsets;
    for (
      let link = offsets[label.state];
      link < offsets[label.state + 1];
      link++
    ) {
      const span = getFullSpan(rules.streets, network.linkArcs[link]);
      if (weights.canPassNode(arrivalArc, span.arc)) {
        open.push({
          state: network.linkTargets[link],
          severity: label.severity + weights.getSpanSeverity(span),
          cost:
            label.cost +
            getSpanCost(rules, span) +
            getTurnCost(rules, arrivalArc, span.arc),
        });
      }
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

/** A trip may end in any state of a node, as in `createTargets`. */
function expandToNode({nodeStateOffsets}, terminal) {
  const node = nodeStateOffsets.findLastIndex(
    offset => offset <= terminal.state,
  );
  return Array.from(
    {length: nodeStateOffsets[node + 1] - nodeStateOffsets[node]},
    (_, index) => ({...terminal, state: nodeStateOffsets[node] + index}),
  );
}

function sampleTrips(network, facilities) {
  const {stateArcs} = network;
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
    targets: terminals.map(targets =>
      targets.flatMap(target => expandToNode(network, target)),
    ),
    limits: fc.record({
      maxSlopePercent: fc.constantFrom(5, 8, 12),
      maxKerbCm: fc.constantFrom(0, 3, 15),
      minWidthCm: fc.constantFrom(60, 80),
    }),
    cutEdges: fc.subarray(Array.from(stateArcs, getEdge), {maxLength: 1}),
    closedIds: fc.subarray(
      facilities.map(({id}) => id),
      {maxLength: 2},
    ),
  });
  return fc.sample(trip, {seed: 1, numRuns: 150, unbiased: true});
}

/** Removes every fifth way, which leaves long chains, dead ends and islands. */
function generateSparseCity(seed) {
  const city = generateCity(seed);
  return {...city, ways: city.ways.filter((_, index) => index % 5 > 0)};
}

/** Stretches the city to about 100 km, where the landmarks need a coarser unit. */
function generateWideCity(seed) {
  const city = generateCity(seed);
  const nodes = city.nodes.map(node => ({
    ...node,
    lon: MAP_ORIGIN.lon + 200 * (node.lon - MAP_ORIGIN.lon),
  }));
  return {...city, nodes};
}

describe.each([
  ['dense city 1', generateCity(1)],
  ['dense city 2', generateCity(2)],
  ['dense city 3', generateCity(3)],
  ['sparse city 4', generateSparseCity(4)],
  ['sparse city 5', generateSparseCity(5)],
  ['sparse city 6', generateSparseCity(6)],
  ['wide city 7', generateWideCity(7)],
])('in %s', async (_name, city) => {
  // The graph is built without the facilities, as if a later survey had added them.
  const graph = await buildGraph(city);
  const {streets} = graph.edgeIndex;
  const sites = findFacilitySites(graph.edgeIndex, city.facilities);

  test.each(['wheelchair', 'visually_impaired', 'driving'])(
    'the %s search costs the same as plain Dijkstra',
    traveller => {
      const profile = createProfile(graph, traveller, sites);
      const {transport, edgeZones} = profile.network;
      const network = buildNetwork(streets, transport, edgeZones);
      const space = new SearchSpace(profile.graph.stateVertices.length);
      for (const {limits, closedIds, cutEdges, ...terminals} of sampleTrips(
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
          weights: new TripWeights(profile, rules, createCuts(cutEdges), {
            originZones: getZones(profile.network, terminals.sources),
            destinationZones: getZones(profile.network, terminals.targets),
          }),
        };
        const search = new BidirectionalSearch(problem, space);
        search.run();

        const expected = runDijkstra(network, problem, rules);
        expect(search.best?.severity).toBe(expected?.severity);
        expect(search.best?.cost ?? 0).toBeCloseTo(expected?.cost ?? 0, 1);
      }
    },
  );

  test.each(['wheelchair', 'visually_impaired'])(
    'an edge that %s requests never check has no hazard under the strictest request',
    traveller => {
      const {network, edgeLevels} = createProfile(graph, traveller, sites);
      const rules = {
        streets,
        traveller,
        limits: {maxSlopePercent: 0, maxKerbCm: 0, minWidthCm: 500},
        facilities: new FacilityStates(sites, [...sites.facilitiesById.keys()]),
      };
      const uncheckedArcs = [...network.linkArcs].filter(
        arc => edgeLevels[getEdge(arc)] === CHECK_NEVER,
      );

      expect(uncheckedArcs.length).toBeGreaterThan(0);
      expect(
        uncheckedArcs.flatMap(arc =>
          findHazards(rules, getFullSpan(streets, arc)),
        ),
      ).toEqual([]);
    },
  );
});
