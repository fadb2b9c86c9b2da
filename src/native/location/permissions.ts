import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type {LocationPermission} from '@/services/location';

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'LiveGuidance';

interface PlatformPermissions {
  checkPermission(): Promise<LocationPermission>;
  /** `isBlocked` means that the system will not show the prompt again. */
  showPrompt(): Promise<{isBlocked: boolean}>;
}

const androidPermissions: PlatformPermissions = {
  /** Never returns `blocked`, which only a request reveals. */
  async checkPermission() {
    const statuses = await checkMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
      return 'granted';
    }
    return statuses[ACCESS_COARSE_LOCATION] === 'granted'
      ? 'approximate'
      : 'denied';
  },

  async showPrompt() {
    // Android 12 ignores a request for the fine permission alone.
    const statuses = await requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    return {isBlocked: statuses[ACCESS_FINE_LOCATION] === 'blocked'};
  },
};

const iosPermissions: PlatformPermissions = {
  async checkPermission() {
    const status = await check(LOCATION_WHEN_IN_USE);
    if (status !== 'granted' && status !== 'limited') {
      return status;
    }
    return (await checkLocationAccuracy()) === 'full'
      ? 'granted'
      : 'approximate';
  },

  async showPrompt() {
    if ((await iosPermissions.checkPermission()) === 'approximate') {
      // Rejects if iOS declines to prompt, which leaves the accuracy unchanged.
      await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
      }).catch(() => {});
      return {isBlocked: false};
    }
    return {isBlocked: (await request(LOCATION_WHEN_IN_USE)) === 'blocked'};
  },
};

export function getPlatformPermissions(): PlatformPermissions {
  return Platform.OS === 'android' ? androidPermissions : iosPermissions;
}
