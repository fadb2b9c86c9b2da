import {Linking} from 'react-native';
import {openSettings as openAppSettings} from 'react-native-permissions';

import type {LocationPermission, LocationService} from '@/services/location';

import {watchForeground} from '../watchForeground';
import {getPlatformPermissions} from './permissions';
import {createSharedWatch} from './sharedWatch';

export function createLocationService(): LocationService {
  const {checkPermission, showPrompt} = getPlatformPermissions();
  const listeners = new Set<(permission: LocationPermission) => void>();
  let permission: LocationPermission | null = null;
  let isPromptBlocked = false;
  /** Android only: location is switched off for the whole device. */
  let isProviderDisabled = false;

  const sharedWatch = createSharedWatch(() => {
    isProviderDisabled = true;
    publishPermission('unavailable');
  });

  function publishPermission(nextPermission: LocationPermission) {
    if (nextPermission !== permission) {
      permission = nextPermission;
      sharedWatch.setPermission(nextPermission);
      listeners.forEach(listener => listener(nextPermission));
    }
    return nextPermission;
  }

  async function refreshPermission() {
    const status = await checkPermission();
    // Only a new watch can tell whether the provider is still disabled.
    isProviderDisabled = false;
    return publishPermission(
      status === 'denied' && isPromptBlocked ? 'blocked' : status,
    );
  }

  function openSettings() {
    // The user can re-enable the prompt there, and only a request would show it.
    isPromptBlocked = false;
    return isProviderDisabled
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openAppSettings();
  }

  refreshPermission();
  watchForeground(refreshPermission);

  return {
    async requestPermission() {
      if (permission === 'approximate' && isPromptBlocked) {
        await openSettings();
      } else {
        isPromptBlocked = (await showPrompt()).isBlocked;
      }
      return refreshPermission();
    },
    watchPermission(listener) {
      listeners.add(listener);
      if (permission) {
        listener(permission);
      }
      return () => listeners.delete(listener);
    },
    watchPosition: sharedWatch.watchPosition,
    openSettings,
  };
}
