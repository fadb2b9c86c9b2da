import {readFileSync} from 'node:fs';
import path from 'node:path';
import {beforeAll, describe, expect, test} from 'vitest';

import {createRoute, toPoint} from '../support/createRoute';
import {countEntries, replayWalk} from './replayWalk';

const {REAL_DATA_DIR} = process.env;
const TRACE_NAMES = [
  'short-walk',
  'long-loop',
  'loop-ending-near-its-start',
  'stops-and-a-jump',
];
const SMOOTHING_RADIUS_S = 5;
const MIN_VERTEX_SPACING_M = 10;

function readSamples(name) {
  const text = readFileSync(
    path.join(REAL_DATA_DIR, 'traces', `${name}.csv`),
    'utf8',
  );
  return text
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(',').map(Number))
    .map(([seconds, eastM, northM, accuracyM]) => ({
      seconds,
      position: [eastM, northM],
      accuracyM,
    }));
}

const getSeparationM = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Returns a moving average of the positions, thinned to the spacing of a mapped way. */
function smoothSamples(samples) {
  const averages = samples.map(({seconds}) => {
    const neighbours = samples.filter(
      other => Math.abs(other.seconds - seconds) <= SMOOTHING_RADIUS_S,
    );
    return [0, 1].map(
      axis =>
        neighbours.reduce((sum, {position}) => sum + position[axis], 0) /
        neighbours.length,
    );
  });
  const vertices = [averages[0]];
  for (const average of averages) {
    if (getSeparationM(average, vertices.at(-1)) >= MIN_VERTEX_SPACING_M) {
      vertices.push(average);
    }
  }
  return [...vertices.slice(0, -1), averages.at(-1)];
}

describe.skipIf(!REAL_DATA_DIR).each(TRACE_NAMES)(
  'the recorded trace %s',
  name => {
    let samples, route, events, utterances;

    beforeAll(async () => {
      samples = readSamples(name);
      route = createRoute(smoothSamples(samples), {mode: 'visually_impaired'});
      const fixes = samples.map(({seconds, position, accuracyM}) => ({
        ...toPoint(position),
        accuracyM,
        heading: null,
        time: seconds * 1000,
      }));
      ({events, utterances} = await replayWalk(route, fixes));
    });

    test('never leaves the route', () => {
      expect(countEntries(events, 'left_route')).toBe(0);
    });

    test('speaks the final cue of every turn once', () => {
      const counts = route.steps
        .map((_, index) => countEntries(utterances, 'final_cue', index))
        .slice(1, -1);

      expect(counts).toEqual(counts.map(() => 1));
    });

    test('arrives once, when the rest of the trace stays near the end', () => {
      const arrivals = events.filter(({type}) => type === 'arrived');
      const remainingDistancesM = samples
        .filter(({seconds}) => seconds * 1000 >= arrivals[0].fix.time)
        .map(({position}) => getSeparationM(position, samples.at(-1).position));

      expect(arrivals).toHaveLength(1);
      expect(Math.max(...remainingDistancesM)).toBeLessThan(20);
    });
  },
);
