import {storedTripAtom} from '@/atoms/trip';

import {createFakeLocation} from '../../../test/support/fakeServices';
import {startTestTrip} from './startTestTrip';

/** The app's own watch, for the map, outlives a trip. */
const APP_WATCH_COUNT = 1;

function expectServicesReleased({location, background, keepAwake}) {
  expect(location.getWatchCount()).toBe(APP_WATCH_COUNT);
  expect(background.stop).toHaveBeenCalledTimes(1);
  expect(keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
}

test('keeps location and timers running with the screen locked', async () => {
  const {services} = await startTestTrip();

  expect(services.background.start).toHaveBeenCalledTimes(1);
  expect(services.location.watchPosition).toHaveBeenLastCalledWith(
    expect.any(Function),
    {inBackground: true},
  );
});

test('guides on if the background service is refused', async () => {
  const background = {
    start: () => Promise.reject(new Error('Refused')),
    stop: async () => {},
  };
  const trip = await startTestTrip({background});

  await trip.walkToEnd();

  expect(trip.getState().guidance.hasArrived).toBe(true);
});

test('ending releases location, speech and the background service', async () => {
  const {controller, services} = await startTestTrip();

  controller.end();

  expectServicesReleased(services);
  expect(services.speech.stop).toHaveBeenCalled();
});

test('arriving releases the services only after the arrival is spoken', async () => {
  const {services, standAt} = await startTestTrip();
  await standAt([80, 100]);
  services.speech.speak.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 5000)),
  );

  await standAt([95, 100]);
  expect(services.background.stop).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(5000);

  expectServicesReleased(services);
});

test('does not start the background service without location', async () => {
  const {services} = await startTestTrip({
    location: createFakeLocation('denied'),
  });

  expect(services.background.start).not.toHaveBeenCalled();
});

test('goes live when location is granted during the trip', async () => {
  const trip = await startTestTrip({location: createFakeLocation('denied')});
  await jest.advanceTimersByTimeAsync(60_000);
  trip.services.speech.speak.mockClear();

  trip.services.location.setPermission('granted');
  await jest.advanceTimersByTimeAsync(2000);
  await trip.standAt([0, 50]);

  expect(trip.getSpokenTexts()).toEqual(['In 50 metres, turn right']);
});

test('says so when location is revoked during the trip', async () => {
  const trip = await startTestTrip();

  trip.services.location.setPermission('blocked');

  expect(trip.getSpokenTexts().at(-1)).toBe('Live guidance needs location');
});

test('stores the progress at each step', async () => {
  const trip = await startTestTrip();

  await trip.standAt([20, 100]);

  expect(trip.store.get(storedTripAtom).alongM).toBeCloseTo(120, 0);
});

test('discards the stored trip on arrival', async () => {
  const trip = await startTestTrip();

  await trip.walkToEnd();

  expect(trip.store.get(storedTripAtom)).toBeNull();
});

test('discards the stored trip when it is ended', async () => {
  const trip = await startTestTrip();

  trip.controller.end();

  expect(trip.store.get(storedTripAtom)).toBeNull();
});
