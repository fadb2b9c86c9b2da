import {
  getDistanceM,
  offsetPoint,
  routeSchema,
  toLatLon,
  TRAVEL_MODES,
} from '@evenway/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {createRouter, RoutingError} from '..';
import {buildGraph, MAP_ORIGIN} from './drawMap';
import {CITY_SIZE_M, generateCity} from './generateCity';

const TRIP_COUNT = 100;

const city = generateCity(4);
const graph = await buildGraph(city);
const router = createRouter(graph, {
  facilities: city.facilities,
  findEntrances: () => [],
  hasPanorama: () => false,
});

const position = fc
  .tuple(fc.nat(CITY_SIZE_M), fc.nat(CITY_SIZE_M))
  .map(([eastM, northM]) => offsetPoint(MAP_ORIGIN, eastM, northM));
const trips = fc.sample(fc.record({origin: position, destination: position}), {
  seed: 1,
  numRuns: TRIP_COUNT,
  unbiased: true,
});

function findRoutesOrNone(request, language) {
  try {
    return router.findRoutes(request, language);
  } catch (error) {
    if (error instanceof RoutingError) {
      return [];
    }
    throw error;
  }
}

function getSegments({geometry}) {
  const points = geometry.map(toLatLon);
  return points.slice(1).map((end, index) => [points[index], end]);
}

function findEdgesAt(point) {
  return graph.edgeIndex
    .findWithin(point, 0.05, () => true)
    .map(({edge}) => edge);
}

function sum(values) {
  return values.reduce((total, value) => total + value, 0);
}

describe.each(TRAVEL_MODES)('every %s route in a generated city', mode => {
  const routes = trips.flatMap((trip, index) =>
    findRoutesOrNone({...trip, mode}, index % 2 === 0 ? 'en' : 'zh'),
  );

  test('satisfies the contract', () => {
    expect(routeSchema.array().parse(routes).length).toBeGreaterThan(
      TRIP_COUNT / 3,
    );
  });

  test('has a continuous line, each segment of which lies on one edge', () => {
    for (const [start, end] of routes.flatMap(getSegments)) {
      const startEdges = findEdgesAt(start);
      expect(findEdgesAt(end).some(edge => startEdges.includes(edge))).toBe(
        true,
      );
    }
  });

  test('is as long as its line', () => {
    for (const route of routes) {
      const lineM = sum(getSegments(route).map(ends => getDistanceM(...ends)));
      expect(Math.abs(route.distanceM - lineM)).toBeLessThan(1);
    }
  });

  test('has steps that add up to its distance', () => {
    for (const {steps, distanceM} of routes) {
      expect(sum(steps.map(step => step.distanceM))).toBe(distanceM);
    }
  });

  test('has steps on its line, in order', () => {
    for (const {steps, geometry} of routes) {
      const indexes = steps.map(step => step.geometryIndex);
      expect(indexes).toEqual(
        indexes.toSorted((first, second) => first - second),
      );
      expect(steps.map(({lon, lat}) => [lon, lat])).toEqual(
        indexes.map(index => geometry[index]),
      );
    }
  });

  test('departs first and arrives last', () => {
    for (const {steps} of routes) {
      expect([steps[0].maneuver, steps.at(-1).maneuver]).toEqual([
        'depart',
        'arrive',
      ]);
    }
  });

  test('has no missing value in its texts', () => {
    const texts = routes.flatMap(({steps, warnings}) => [
      ...steps.map(step => step.instruction),
      ...warnings.map(warning => warning.detail),
    ]);
    expect(texts.join()).not.toMatch(/null|undefined|NaN|Infinity/);
  });
});
