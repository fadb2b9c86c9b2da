import Geolocation from '@react-native-community/geolocation';
import {Linking} from 'react-native';
import * as Permissions from 'react-native-permissions';

import {createLocationService} from '../location';
import {advanceTime, describeOn, setAppState} from './platforms';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

/** Returns the service and the list of permissions that it has published. */
async function startService() {
  const location = createLocationService();
  const history = [];
  location.watchPermission(permission => history.push(permission));
  await advanceTime();
  return {location, history};
}

describeOn(['android'], () => {
  const toStatuses = ([fine, coarse]) => ({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });

  function setStatuses({checked, requested = checked}) {
    Permissions.checkMultiple.mockResolvedValue(toStatuses(checked));
    Permissions.requestMultiple.mockResolvedValue(toStatuses(requested));
  }

  async function startBlockedService() {
    setStatuses({
      checked: ['denied', 'denied'],
      requested: ['blocked', 'blocked'],
    });
    const service = await startService();
    await service.location.requestPermission();
    return service;
  }

  function emitProviderError() {
    const [, onError] = Geolocation.watchPosition.mock.lastCall;
    onError({code: 2, message: 'No location provider available.'});
  }

  async function startServiceWithProviderDisabled() {
    setStatuses({checked: ['granted', 'granted']});
    const service = await startService();
    service.location.watchPosition(jest.fn(), {inBackground: false});
    emitProviderError();
    return service;
  }

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
  ])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
    setStatuses({checked: [fine, coarse]});
    expect((await startService()).history).toEqual([expected]);
  });

  test('requests fine and coarse together', async () => {
    await startBlockedService();
    expect(Permissions.requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  test('stays blocked although later checks say denied', async () => {
    const {history} = await startBlockedService();
    await setAppState('active');
    expect(history).toEqual(['denied', 'blocked']);
  });

  test('detects a permission granted in the settings', async () => {
    const {history} = await startBlockedService();
    setStatuses({checked: ['granted', 'granted']});
    await setAppState('active');
    expect(history.at(-1)).toBe('granted');
  });

  test('allows another prompt after a visit to the settings', async () => {
    const {location, history} = await startBlockedService();
    await location.openSettings();
    await setAppState('active');
    expect(history.at(-1)).toBe('denied');
  });

  test('opens the settings once the precise upgrade is known to be blocked', async () => {
    setStatuses({
      checked: ['denied', 'granted'],
      requested: ['blocked', 'granted'],
    });
    const {location} = await startService();
    await location.requestPermission();
    expect(Permissions.openSettings).not.toHaveBeenCalled();
    await location.requestPermission();
    expect(Permissions.openSettings).toHaveBeenCalled();
  });

  test('is unavailable while location is switched off', async () => {
    const {history} = await startServiceWithProviderDisabled();
    expect(history).toEqual(['granted', 'unavailable']);
  });

  test("opens the device's location switch while it is off", async () => {
    const {location} = await startServiceWithProviderDisabled();
    await location.openSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  test('recovers in the foreground once location is switched on', async () => {
    const {history} = await startServiceWithProviderDisabled();
    await setAppState('active');
    await advanceTime(1000);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
    expect(history).toEqual(['granted', 'unavailable', 'granted']);
  });

  test('stays unavailable in the foreground if location is still off', async () => {
    const {history} = await startServiceWithProviderDisabled();
    await setAppState('active');
    emitProviderError();
    await advanceTime(1000);
    expect(history).toEqual(['granted', 'unavailable']);
  });
});

describeOn(['ios'], () => {
  function setStatus(status, accuracy) {
    Permissions.check.mockResolvedValue(status);
    Permissions.checkLocationAccuracy.mockResolvedValue(accuracy);
  }

  test.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['denied', undefined, 'denied'],
    ['blocked', undefined, 'blocked'],
    ['unavailable', undefined, 'unavailable'],
  ])(
    'maps status %s and accuracy %s to %s',
    async (status, accuracy, expected) => {
      setStatus(status, accuracy);
      expect((await startService()).history).toEqual([expected]);
    },
  );

  test('requests the when-in-use permission', async () => {
    setStatus('denied');
    await (await startService()).location.requestPermission();
    expect(Permissions.request).toHaveBeenCalledWith(
      'ios.permission.LOCATION_WHEN_IN_USE',
    );
  });

  test('upgrades an approximate permission', async () => {
    setStatus('granted', 'reduced');
    Permissions.requestLocationAccuracy.mockImplementationOnce(async () =>
      setStatus('granted', 'full'),
    );
    const {location} = await startService();
    expect(await location.requestPermission()).toBe('granted');
  });

  test('stays approximate if iOS declines to prompt', async () => {
    setStatus('granted', 'reduced');
    Permissions.requestLocationAccuracy.mockRejectedValueOnce({code: '18'});
    const {location} = await startService();
    expect(await location.requestPermission()).toBe('approximate');
  });

  test('detects a permission revoked in the settings', async () => {
    setStatus('granted', 'full');
    const {history} = await startService();
    setStatus('blocked');
    await setAppState('active');
    expect(history).toEqual(['granted', 'blocked']);
  });

  test('gives a late subscriber the current permission', async () => {
    setStatus('granted', 'full');
    const listener = jest.fn();
    (await startService()).location.watchPermission(listener);
    expect(listener.mock.calls).toEqual([['granted']]);
  });
});
