import {createAppStore, subscribeToServices} from '@/atoms/store';
import {createTrip} from '@/models/trip';

import {createRoute, toPoint} from '../../../test/support/createRoute';
import {createFakeServices} from '../../../test/support/fakeServices';
import {SHAPES} from '../../guidance/__tests__/shapes';
import {TripController} from '../TripController';
import {tripStateAtom} from '../tripState';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Starts a trip that heads 100 m north on Station Road, then 100 m east. */
export async function startTestTrip({
  routeOptions = {},
  tripOptions = {},
  ...overrides
} = {}) {
  const services = createFakeServices(overrides);
  const store = createAppStore(services);
  subscribeToServices(store);
  const route = createRoute(SHAPES.rightTurn, {
    mode: 'visually_impaired',
    maneuvers: {
      0: {
        maneuver: 'depart',
        instruction: 'Head north',
        street: 'Station Road',
      },
    },
    ...routeOptions,
  });
  const controller = new TripController(store);
  const destination = {...route.target, name: 'City Museum', id: 'museum'};
  controller.start({...createTrip(route, destination), ...tripOptions});
  await jest.advanceTimersByTimeAsync(0);

  async function standAt(position, durationS = 3) {
    for (let second = 0; second < durationS; second++) {
      services.location.emitFix({...toPoint(position), heading: 90});
      await jest.advanceTimersByTimeAsync(1000);
    }
  }

  return {
    services,
    store,
    controller,
    standAt,
    async walkToEnd() {
      for (let alongM = 0; alongM <= 200; alongM += 2.5) {
        await standAt([Math.max(0, alongM - 100), Math.min(alongM, 100)], 1);
      }
    },
    getState: () => store.get(tripStateAtom),
    getSpokenTexts: () =>
      services.speech.speak.mock.calls.map(([text]) => text),
    getVibrations: () => services.vibration.vibrate.mock.calls.flat(),
  };
}
