import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import type {
  LocationFix,
  LocationPermission,
  LocationService,
  WatchOptions,
} from '@/services/location';

import {toLocationFix} from './toLocationFix';

/** Play services registers a watch asynchronously, and misses an earlier clear. */
const STOP_DELAY_MS = 2000;

/** The defaults are a 100 m distance filter and a 10 s interval. */
const WATCH_OPTIONS = {
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

/** Android's errors for location switched off share a code with a weak signal. */
const PROVIDER_DISABLED_MESSAGES = [
  'No location provider available.',
  'Location not available (FusedLocationProvider/settings).',
];

interface Subscriber extends WatchOptions {
  listener: (fix: LocationFix) => void;
}

interface WatchSettings extends WatchOptions {
  isPrecise: boolean;
}

interface SharedWatch extends Pick<LocationService, 'watchPosition'> {
  setPermission(permission: LocationPermission): void;
}

/**
 * Serves all subscribers from one native watch, because the library applies only
 * the first watch's options and reuses watch ids.
 */
export function createSharedWatch(onProviderDisabled: () => void): SharedWatch {
  const subscribers = new Set<Subscriber>();
  let permission: LocationPermission = 'denied';
  let nativeWatch: (WatchSettings & {id: number}) | null = null;
  let stopTimer = 0;

  function handlePosition(position: GeolocationResponse) {
    const fix = toLocationFix(position);
    if (fix) {
      subscribers.forEach(({listener}) => listener(fix));
    }
  }

  function handleError({message}: GeolocationError) {
    if (PROVIDER_DISABLED_MESSAGES.includes(message)) {
      onProviderDisabled();
    }
  }

  function stopNativeWatch() {
    if (nativeWatch) {
      Geolocation.clearWatch(nativeWatch.id);
      nativeWatch = null;
    }
  }

  function startNativeWatch(settings: WatchSettings) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      // Falls back on Android's own provider where Play services are absent.
      locationProvider: 'playServices',
      enableBackgroundLocationUpdates: settings.inBackground,
    });
    const id = Geolocation.watchPosition(handlePosition, handleError, {
      ...WATCH_OPTIONS,
      // Android's own provider fails if this exceeds the permission.
      enableHighAccuracy: settings.isPrecise,
    });
    nativeWatch = {...settings, id};
  }

  function syncNativeWatch() {
    clearTimeout(stopTimer);
    const isPrecise = permission === 'granted';
    // On Android the foreground service decides this, so no restart is needed.
    const inBackground =
      Platform.OS === 'ios' &&
      [...subscribers].some(subscriber => subscriber.inBackground);

    if (!isPrecise && permission !== 'approximate') {
      stopNativeWatch();
    } else if (subscribers.size === 0) {
      stopTimer = setTimeout(stopNativeWatch, STOP_DELAY_MS);
    } else if (
      nativeWatch?.isPrecise !== isPrecise ||
      nativeWatch.inBackground !== inBackground
    ) {
      stopNativeWatch();
      startNativeWatch({isPrecise, inBackground});
    }
  }

  return {
    setPermission(nextPermission) {
      permission = nextPermission;
      syncNativeWatch();
    },
    watchPosition(listener, options) {
      const subscriber = {...options, listener};
      subscribers.add(subscriber);
      syncNativeWatch();
      return () => {
        subscribers.delete(subscriber);
        syncNativeWatch();
      };
    },
  };
}
