import {Linking} from 'react-native';
import {openSettings as openAppSettings} from 'react-native-permissions';

import type {LocationPermission, LocationService} from '@/services/location';

import {watchForeground} from '../watchForeground';
import {getPlatformPermissions} from './permissions';
import {createSharedWatch} from './sharedWatch';

const PROVIDER_PROBE_MS = 1000;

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
    sharedWatch.setPermission(nextPermission);
    if (nextPermission !== permission) {
      permission = nextPermission;
      listeners.forEach(listener => listener(nextPermission));
    }
    return nextPermission;
  }

  /** Only a new watch reveals, by failing, that the provider is still disabled. */
  async function probeProvider(status: LocationPermission) {
    isProviderDisabled = false;
    sharedWatch.setPermission(status);
    const unsubscribe = sharedWatch.watchPosition(() => {}, {
      inBackground: false,
    });
    await new Promise<void>(resolve => setTimeout(resolve, PROVIDER_PROBE_MS));
    unsubscribe();
    return isProviderDisabled ? 'unavailable' : status;
  }

  async function refreshPermission() {
    let status = await checkPermission();
    if (isProviderDisabled) {
      status = await probeProvider(status);
    }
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
