import Geolocation from '@react-native-community/geolocation';

import {createSharedWatch} from '../location/sharedWatch';
import {advanceTime, describeOn, PLATFORMS} from './platforms';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const onProviderDisabled = jest.fn();
let watch;

beforeEach(() => {
  watch = createSharedWatch(onProviderDisabled);
});

function addSubscriber({permission = 'granted', inBackground = false} = {}) {
  const listener = jest.fn();
  watch.setPermission(permission);
  const unsubscribe = watch.watchPosition(listener, {inBackground});
  return {listener, unsubscribe};
}

function emitPosition(coords = {}, timestamp = Date.now()) {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  const defaults = {
    latitude: 22.19,
    longitude: 113.54,
    accuracy: 6,
    heading: 90,
    speed: 1.1,
  };
  onPosition({coords: {...defaults, ...coords}, timestamp});
}

const getWatchOptions = () => Geolocation.watchPosition.mock.lastCall[2];
const getConfiguration = () => Geolocation.setRNConfiguration.mock.lastCall[0];

describeOn(PLATFORMS, os => {
  test('asks for a precise fix every second, with no distance filter', () => {
    addSubscriber();
    expect(getWatchOptions()).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 1000,
      maximumAge: 0,
    });
  });

  test('never lets the library prompt for permission', () => {
    addSubscriber();
    expect(getConfiguration().skipPermissionRequests).toBe(true);
  });

  test('converts a position to a fix', () => {
    const {listener} = addSubscriber();
    emitPosition();
    expect(listener).toHaveBeenCalledWith({
      lat: 22.19,
      lon: 113.54,
      accuracyM: 6,
      heading: 90,
      timestamp: Date.now(),
    });
  });

  test('serves two subscribers from one native watch', () => {
    const first = addSubscriber();
    const second = addSubscriber();
    emitPosition();
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
    expect(first.listener).toHaveBeenCalledTimes(1);
    expect(second.listener).toHaveBeenCalledTimes(1);
  });

  test('keeps the native watch while a subscriber remains', async () => {
    addSubscriber();
    addSubscriber().unsubscribe();
    await advanceTime(5000);
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('clears the native watch 2 s after the last unsubscribe', async () => {
    addSubscriber().unsubscribe();
    await advanceTime(1999);
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  test('cancels the delayed clear for a new subscriber', async () => {
    addSubscriber().unsubscribe();
    addSubscriber();
    await advanceTime(5000);
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('starts only once the permission is granted', () => {
    addSubscriber({permission: 'denied'});
    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
    watch.setPermission('granted');
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('uses high accuracy only with the precise permission', () => {
    addSubscriber({permission: 'approximate'});
    expect(getWatchOptions().enableHighAccuracy).toBe(false);
    watch.setPermission('granted');
    expect(getWatchOptions().enableHighAccuracy).toBe(true);
  });

  test.each([
    ['nearly stationary', {speed: 0.2}],
    ['unknown', {heading: os === 'android' ? 0 : -1}],
  ])('reports no heading when %s', (_condition, coords) => {
    const {listener} = addSubscriber();
    emitPosition(coords);
    expect(listener.mock.lastCall[0].heading).toBeNull();
  });
});

describeOn(['android'], () => {
  test('prefers the Play services provider', () => {
    addSubscriber();
    expect(getConfiguration().locationProvider).toBe('playServices');
  });

  test('does not restart the watch for a trip', () => {
    addSubscriber();
    addSubscriber({inBackground: true});
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('stamps a fix with the device clock when satellite time differs', () => {
    const {listener} = addSubscriber();
    emitPosition({}, Date.now() - 300_000);
    expect(listener.mock.lastCall[0].timestamp).toBe(Date.now());
  });

  test('does not treat a weak signal as a disabled provider', () => {
    addSubscriber();
    const [, onError] = Geolocation.watchPosition.mock.lastCall;
    onError({
      code: 2,
      message: 'Location not available (FusedLocationProvider).',
    });
    expect(onProviderDisabled).not.toHaveBeenCalled();
  });
});

describeOn(['ios'], () => {
  test('enables background updates only for the length of a trip', () => {
    addSubscriber();
    addSubscriber({inBackground: true}).unsubscribe();
    const backgroundFlags = Geolocation.setRNConfiguration.mock.calls.map(
      ([configuration]) => configuration.enableBackgroundLocationUpdates,
    );
    expect(backgroundFlags).toEqual([false, true, false]);
  });

  test('clears the native watch before starting a reconfigured one', () => {
    addSubscriber();
    addSubscriber({inBackground: true});
    expect(Geolocation.clearWatch.mock.invocationCallOrder[0]).toBeLessThan(
      Geolocation.watchPosition.mock.invocationCallOrder[1],
    );
  });

  test('drops a cached position', () => {
    const {listener} = addSubscriber();
    emitPosition({}, Date.now() - 60_000);
    expect(listener).not.toHaveBeenCalled();
  });

  test('drops a position with a negative accuracy', () => {
    const {listener} = addSubscriber();
    emitPosition({accuracy: -1});
    expect(listener).not.toHaveBeenCalled();
  });
});
