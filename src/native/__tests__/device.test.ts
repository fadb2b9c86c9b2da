import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AccessibilityInfo, Share, Vibration} from 'react-native';
import Config from 'react-native-config';
import {findBestLanguageTag} from 'react-native-localize';
import {createMMKV} from 'react-native-mmkv';

import {getApiUrl} from '../config';
import {createConnectivityService} from '../connectivity';
import {keepAwake} from '../keepAwake';
import {locale} from '../locale';
import {screenReader} from '../screenReader';
import {sharing} from '../sharing';
import {createStorage} from '../storage';
import {vibration} from '../vibration';
import {describeOn, PLATFORMS, setAppState} from './platforms';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
  refresh: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));
jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn()}));

describeOn(PLATFORMS, os => {
  describe('config', () => {
    test('returns API_URL', () => {
      Config.API_URL = 'https://api.example.org';
      expect(getApiUrl()).toBe('https://api.example.org');
    });

    test.each([undefined, '', 'api.example.org'])(
      'rejects API_URL %j',
      value => {
        Config.API_URL = value;
        expect(getApiUrl).toThrow('API_URL must be an http(s) URL');
      },
    );
  });

  describe('connectivity', () => {
    test('disables the reachability request to Google', () => {
      createConnectivityService();
      expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
        false,
      );
    });

    test.each([
      [true, true],
      [false, false],
      [null, true],
    ])('maps isConnected %s to %s', (isConnected, expected) => {
      const listener = jest.fn();
      createConnectivityService().watchOnline(listener);
      NetInfo.addEventListener.mock.lastCall[0]({
        isConnected,
        isInternetReachable: false,
      });
      expect(listener).toHaveBeenCalledWith(expected);
    });

    test('refreshes in the foreground until unsubscribed', async () => {
      const unsubscribe = createConnectivityService().watchOnline(jest.fn());
      await setAppState('active');
      unsubscribe();
      await setAppState('active');
      expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
    });
  });

  describe('keepAwake', () => {
    test.each([
      [true, activateKeepAwake],
      [false, deactivateKeepAwake],
    ])('forwards isEnabled %s', (isEnabled, expectedCall) => {
      keepAwake.setKeepAwake(isEnabled);
      expect(expectedCall).toHaveBeenCalledTimes(1);
    });
  });

  describe('locale', () => {
    test('returns the best supported language', () => {
      findBestLanguageTag.mockReturnValue({languageTag: 'zh', isRTL: false});
      expect(locale.getDeviceLanguage()).toBe('zh');
    });

    test('falls back on English', () => {
      findBestLanguageTag.mockReturnValue(undefined);
      expect(locale.getDeviceLanguage()).toBe('en');
    });
  });

  describe('screenReader', () => {
    test('queues an announcement', () => {
      screenReader.announce('Saved');
      expect(
        AccessibilityInfo.announceForAccessibilityWithOptions,
      ).toHaveBeenCalledWith('Saved', {queue: true});
    });

    test('moves the focus', () => {
      const element = {};
      screenReader.moveFocus(element);
      expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
        element,
        'focus',
      );
    });
  });

  describe('sharing', () => {
    test('sends the title as the subject too', async () => {
      jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});
      const content = {title: 'Lift', message: 'Lift at exit A'};
      await sharing.shareText(content);
      expect(Share.share).toHaveBeenCalledWith(content, {subject: 'Lift'});
    });
  });

  describe('storage', () => {
    beforeEach(() => {
      const values = new Map();
      createMMKV.mockReturnValue({
        getString: key => values.get(key),
        set: (key, value) => values.set(key, value),
        remove: key => values.delete(key),
        getAllKeys: () => [...values.keys()],
      });
    });

    test('opens the instance with the given id', () => {
      createStorage('cache');
      expect(createMMKV).toHaveBeenCalledWith({id: 'cache'});
    });

    test('reads a written value', () => {
      const storage = createStorage('user');
      storage.setString('language', 'zh');
      expect(storage.getString('language')).toBe('zh');
    });

    test('removes only the given key', () => {
      const storage = createStorage('user');
      storage.setString('language', 'zh');
      storage.setString('history', '[]');
      storage.removeKey('history');
      expect(storage.getAllKeys()).toEqual(['language']);
    });
  });

  describe('vibration', () => {
    test.each([
      ['alert', {android: [0, 400], ios: [0]}],
      ['left', {android: [0, 400, 250, 400], ios: [0, 650]}],
      ['right', {android: [0, 400, 250, 400, 250, 400], ios: [0, 650, 650]}],
    ])('encodes the %s pattern', (pattern, expected) => {
      vibration.vibrate(pattern);
      expect(Vibration.vibrate).toHaveBeenCalledWith(expected[os]);
    });

    test('cancels a running pattern first', () => {
      vibration.vibrate('arrival');
      expect(Vibration.cancel.mock.invocationCallOrder[0]).toBeLessThan(
        Vibration.vibrate.mock.invocationCallOrder[0],
      );
    });
  });
});
