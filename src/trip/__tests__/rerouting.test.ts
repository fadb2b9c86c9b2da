import {getDistanceM} from '@evenway/contract';

import {ConnectionError, RequestRejectedError} from '@/services/backend';

import {createRoute, toPoint} from '../../../test/support/createRoute';
import {startTestTrip} from './startTestTrip';

const OFF_ROUTE_POSITION = [-50, 0];
const DETOUR = createRoute([OFF_ROUTE_POSITION, [-50, 200], [100, 100]], {
  id: 'detour',
  warnings: [
    {
      type: 'no_kerb_cut',
      ...toPoint([-50, 150]),
      distanceAlongM: 150,
      detail: 'A high kerb',
    },
  ],
});

async function startTripWithDetour(options = {}) {
  const findRoutes = jest.fn(async () => [DETOUR]);
  const trip = await startTestTrip({backend: {findRoutes}, ...options});
  return {
    ...trip,
    findRoutes,
    getLastRequest: () => findRoutes.mock.lastCall[0],
  };
}

test("requests a route from the user's position and heading", async () => {
  const trip = await startTripWithDetour();

  await trip.standAt(OFF_ROUTE_POSITION);

  expect(trip.getLastRequest()).toMatchObject({
    origin: {...toPoint(OFF_ROUTE_POSITION), heading: 90},
    destinationId: 'museum',
    mode: 'visually_impaired',
    limits: {maxSlopePercent: 8},
  });
});

test("speaks the new route's first step and its warnings", async () => {
  const trip = await startTripWithDetour();

  await trip.standAt(OFF_ROUTE_POSITION);

  expect(trip.getSpokenTexts().slice(1)).toEqual([
    'You are off the route',
    'New route. Head along the path',
    'The new route has 1 warning',
    'Caution in 150 metres: A high kerb',
  ]);
});

test('reroutes once for a user who sits 50 m from any path', async () => {
  const trip = await startTripWithDetour();
  trip.findRoutes.mockResolvedValue([
    {...trip.getState().route, originGapM: 50},
  ]);

  await trip.standAt(OFF_ROUTE_POSITION, 120);

  expect(trip.findRoutes).toHaveBeenCalledTimes(1);
});

describe('when a reroute fails', () => {
  let trip;
  beforeEach(async () => {
    trip = await startTripWithDetour();
    trip.findRoutes.mockRejectedValue(new ConnectionError('Offline'));
    await trip.standAt(OFF_ROUTE_POSITION, 30);
  });

  test('keeps the old route', () => {
    expect(trip.getState().route.id).toBe('route');
  });

  test('says so once, with the way back', () => {
    expect(trip.getSpokenTexts().slice(2)).toEqual([
      'No connection. Keeping the current route and trying again.',
      'The route is 50 metres to the east',
    ]);
  });

  test('retries until it succeeds', async () => {
    trip.findRoutes.mockResolvedValue([DETOUR]);

    await trip.standAt(OFF_ROUTE_POSITION, 6);

    expect(trip.getState().route.id).toBe('detour');
  });

  test('stops retrying once the user is back on the route', async () => {
    await trip.standAt([0, 0]);
    trip.findRoutes.mockClear();

    await trip.standAt([0, 0], 30);

    expect(trip.findRoutes).not.toHaveBeenCalled();
  });
});

describe('Way blocked', () => {
  test('avoids the stretch just ahead', async () => {
    const trip = await startTripWithDetour();
    await trip.standAt([0, 40]);

    trip.controller.reportBlockage();

    const [blockedPoint] = trip.getLastRequest().avoid;
    expect(getDistanceM(blockedPoint, toPoint([0, 48]))).toBeLessThan(0.1);
  });

  test('still avoids it in a later reroute', async () => {
    const trip = await startTripWithDetour();
    trip.controller.reportBlockage();
    const {avoid} = trip.getLastRequest();

    await trip.standAt([300, 0], 4);

    expect(trip.findRoutes).toHaveBeenCalledTimes(2);
    expect(trip.getLastRequest().avoid).toEqual(avoid);
  });

  test('says so when there is no other way', async () => {
    const trip = await startTripWithDetour();
    trip.findRoutes.mockRejectedValue(
      new RequestRejectedError(422, 'No route.'),
    );

    trip.controller.reportBlockage();
    await trip.standAt([0, 0]);

    expect(trip.getSpokenTexts().at(-1)).toBe(
      'No other route was found. Keeping the current one.',
    );
  });

  test('reroutes a resumed trip whose route is still blocked', async () => {
    const trip = await startTripWithDetour({
      tripOptions: {blockedPoints: [toPoint([0, 8])]},
    });

    expect(trip.getState().route.id).toBe('detour');
  });
});

test('ignores a route that comes after the trip has ended', async () => {
  const trip = await startTripWithDetour();
  trip.controller.reportBlockage();

  trip.controller.end();
  await jest.advanceTimersByTimeAsync(0);

  expect(trip.getState().route.id).toBe('route');
});
