import {maneuverSchema, routeSchema, stepSchema} from '@evenway/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {serializeRoutes} from '..';

function createDegreesArbitrary(maxDegrees) {
  const maxUnits = maxDegrees * 1e7;
  return fc.integer({min: -maxUnits, max: maxUnits}).map(units => units / 1e7);
}

const lat = createDegreesArbitrary(90);
const lon = createDegreesArbitrary(180);
const count = fc.oneof(fc.nat(1100), fc.nat());
const text = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({
    unit: fc.constantFrom('"', '\\', '\n', '\0', '路', 'a'),
  }),
);

const step = fc.record({
  instruction: text,
  distanceM: count,
  lat,
  lon,
  maneuver: fc.constantFrom(...maneuverSchema.options),
  panoramaAvailable: fc.boolean(),
  geometryIndex: count,
  bearing: fc.nat(359),
  street: fc.option(text),
  turnSide: fc.constantFrom('left', 'right', undefined),
});

const route = fc.record({
  id: text,
  mode: fc.constant('wheelchair'),
  geometry: fc.array(fc.tuple(lon, lat), {minLength: 2}),
  distanceM: count,
  durationS: count,
  steps: fc.array(step, {minLength: 1}),
  warnings: fc.array(fc.record({lat, lon, detail: text})),
  unknownSlopeM: count,
  unknownSurfaceM: count,
  unknownKerbCount: count,
  endsAt: fc.constant('entrance'),
  originGapM: count,
  destinationGapM: count,
  target: fc.record({lat, lon}),
  notice: fc.option(text),
});

const [SAMPLE_ROUTE, OTHER_ROUTE] = fc.sample(route, {seed: 1, numRuns: 2});

function roundTripRoutes(routes) {
  return JSON.parse(serializeRoutes(routes).toString());
}

test('any routes parse back unchanged', () => {
  fc.assert(
    fc.property(fc.array(route, {minLength: 1, maxLength: 3}), routes => {
      expect(roundTripRoutes(routes)).toEqual(routes);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('every route field of the contract is written', () => {
  const [parsed] = roundTripRoutes([SAMPLE_ROUTE]);
  expect(Object.keys(parsed).sort()).toEqual(
    Object.keys(routeSchema.shape).sort(),
  );
});

test('every step field of the contract is written', () => {
  const steps = [{...SAMPLE_ROUTE.steps[0], turnSide: 'left'}];
  const [parsed] = roundTripRoutes([{...SAMPLE_ROUTE, steps}]);
  expect(Object.keys(parsed.steps[0])).toEqual(Object.keys(stepSchema.shape));
});

test('a reply larger than the buffer is complete', () => {
  const steps = [{...SAMPLE_ROUTE.steps[0], street: '路'.repeat(2_000_000)}];
  const routes = [OTHER_ROUTE, {...SAMPLE_ROUTE, steps}];
  expect(roundTripRoutes(routes)).toEqual(routes);
});

test('a later reply does not overwrite an earlier one', () => {
  const bytes = serializeRoutes([SAMPLE_ROUTE]);
  serializeRoutes([OTHER_ROUTE]);
  expect(JSON.parse(bytes.toString())).toEqual([SAMPLE_ROUTE]);
});
