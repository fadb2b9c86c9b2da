import {offsetPoint} from '@evenway/contract';
import {randomLcg} from 'd3-random';
import path from 'node:path';
import {beforeAll, describe, expect, test} from 'vitest';

import {measureRoute} from '@/guidance';
import {isHazard} from '@/models/routeWarnings';

import {readOsmFile} from '../../server/src/importing/osm/readOsmFile';
import {
  createGraphBuilder,
  createRouter,
  loadGraph,
} from '../../server/src/routing';
import {createNoisyWalk} from './createNoisyWalk';
import {countEntries, replayWalk} from './replayWalk';

const {REAL_DATA_DIR} = process.env;
const OLD_TOWN_CENTRE = {lat: 22.198, lon: 113.545};
const AREA_WIDTH_M = 1200;
const SEEDS = Array.from({length: 10}, (_, index) => index + 1);
/** The arrival radius, plus three standard deviations of the noise. */
const MAX_ARRIVAL_ERROR_M = 25;

async function createMacauRouter() {
  const builder = createGraphBuilder();
  const filePath = path.join(REAL_DATA_DIR, 'cities/macau.osm.pbf');
  const {geometry} = await readOsmFile(filePath, [builder]);
  const {buffers} = await builder.buildGraph(geometry, {});
  return createRouter(loadGraph(buffers), {
    facilities: [],
    findEntrances: () => [],
    hasPanorama: () => false,
  });
}

describe.skipIf(!REAL_DATA_DIR)('noisy walks in Macau', () => {
  let router;
  beforeAll(async () => {
    router = await createMacauRouter();
  });

  const cases = ['wheelchair', 'visually_impaired'].flatMap(mode =>
    SEEDS.map(seed => ({mode, seed})),
  );
  describe.each(cases)('$mode route, seed $seed', ({mode, seed}) => {
    let route, events, utterances;

    beforeAll(async () => {
      // Consecutive integer seeds would start this generator at nearly one value.
      const random = randomLcg(seed / (SEEDS.length + 1));
      const pickPoint = () =>
        offsetPoint(
          OLD_TOWN_CENTRE,
          (random() - 0.5) * AREA_WIDTH_M,
          (random() - 0.5) * AREA_WIDTH_M,
        );
      const request = {origin: pickPoint(), destination: pickPoint(), mode};
      route = measureRoute(router.findRoutes(request, 'en')[0]);
      ({events, utterances} = await replayWalk(
        route,
        createNoisyWalk(route, random),
      ));
    });

    test('never leaves the route', () => {
      expect(countEntries(events, 'left_route')).toBe(0);
    });

    test('speaks the final cue of every manoeuvre once', () => {
      const counts = route.steps
        .map((_, index) => countEntries(utterances, 'final_cue', index))
        .slice(1, -1);

      expect(counts).toEqual(counts.map(() => 1));
    });

    test('speaks the early cue once after every step of 50 m or more', () => {
      const counts = route.steps.flatMap((step, index) =>
        step.distanceM >= 50
          ? countEntries(utterances, 'early_cue', index + 1)
          : [],
      );

      expect(counts).toEqual(counts.map(() => 1));
    });

    test('speaks every hazard once', () => {
      const counts = route.warnings.flatMap((warning, index) =>
        isHazard(warning) ? countEntries(utterances, 'warning_cue', index) : [],
      );

      expect(counts).toEqual(counts.map(() => 1));
    });

    test('arrives once, at the end', () => {
      const arrivals = events.filter(({type}) => type === 'arrived');

      expect(arrivals).toHaveLength(1);
      expect(route.distanceM - arrivals[0].fix.trueAlongM).toBeLessThan(
        MAX_ARRIVAL_ERROR_M,
      );
    });
  });
});
