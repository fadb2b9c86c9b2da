import {act} from '@testing-library/react-native';

import {createTrip} from '@/models/trip';

import fixture from '../../../../test/fixtures/backend.json';
import {toPoint} from '../../../../test/support/createRoute';
import {createMemoryStorage} from '../../../../test/support/fakeServices';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {encodeStoredValue} from '../../../../test/support/userData';

/** Stores a trip along the fixture's route: 120 m north, 150 m east, 100 m north. */
export function createStorageWithTrip({
  mode = 'wheelchair',
  ...overrides
} = {}) {
  const trip = createTrip(
    {...fixture.route, mode, warnings: []},
    fixture.places[1],
  );
  return createMemoryStorage({
    trip: encodeStoredValue({...trip, ...overrides}),
  });
}

/** Opens Navigation by accepting the offer to resume a stored trip. */
export async function resumeTrip({trip = {}, ...overrides} = {}) {
  const services = await renderApp({
    storage: createStorageWithTrip(trip),
    ...overrides,
  });
  await pressControl('button', 'Resume');

  return {
    ...services,
    /** Sends enough fixes at `[east, north]` to confirm a jump. */
    moveUser: position =>
      act(async () => {
        for (let count = 0; count < 3; count++) {
          services.location.emitFix(toPoint(position));
        }
      }),
  };
}
