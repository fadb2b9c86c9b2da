import {locationPermissionAtom} from '@/atoms/location';
import {servicesAtom} from '@/atoms/services';
import type {AppStore} from '@/atoms/store';
import {i18n} from '@/i18n';
import type {LocationFix} from '@/services/location';
import type {Unsubscribe} from '@/services/subscription';

import {tripStateAtom} from './tripState';

const TICK_INTERVAL_MS = 1000;

interface SessionListeners {
  onFix(fix: LocationFix): void;
  onTick(): void;
  /** Called when precise location is granted or revoked during the session. */
  onLiveChange(isLive: boolean): void;
}

export function hasPreciseLocation(store: AppStore): boolean {
  return store.get(locationPermissionAtom) === 'granted';
}

function startTracking(
  store: AppStore,
  {onFix, onTick}: SessionListeners,
): Unsubscribe {
  const {location, background} = store.get(servicesAtom);
  const {name} = store.get(tripStateAtom).destination;

  background
    .start({
      title: i18n.t('guidance.notification.title', {name}),
      text: i18n.t('guidance.notification.text'),
    })
    // If Android refuses the service, guidance still works with the screen on.
    .catch(() => {});
  const unsubscribePosition = location.watchPosition(onFix, {
    inBackground: true,
  });
  const tickTimer = setInterval(onTick, TICK_INTERVAL_MS);

  return () => {
    clearInterval(tickTimer);
    unsubscribePosition();
    background.stop();
  };
}

/**
 * Keeps the screen awake and, while precise location is granted, delivers fixes and
 * ticks, with the screen locked too. The result can be called more than once.
 */
export function startLocationSession(
  store: AppStore,
  listeners: SessionListeners,
): Unsubscribe {
  const {keepAwake} = store.get(servicesAtom);
  keepAwake.setKeepAwake(true);
  let stopTracking = hasPreciseLocation(store)
    ? startTracking(store, listeners)
    : null;

  const unsubscribePermission = store.sub(locationPermissionAtom, () => {
    const isLive = hasPreciseLocation(store);
    if (isLive !== (stopTracking !== null)) {
      listeners.onLiveChange(isLive);
      stopTracking?.();
      stopTracking = isLive ? startTracking(store, listeners) : null;
    }
  });

  return () => {
    unsubscribePermission();
    stopTracking?.();
    stopTracking = null;
    keepAwake.setKeepAwake(false);
  };
}
