import {onlineManager} from '@tanstack/react-query';
import {createStore} from 'jotai';

import {i18n} from '@/i18n';
import type {Services} from '@/services';
import {allowsBrowsing} from '@/services/location';
import type {Unsubscribe} from '@/services/subscription';

import {isOnlineAtom} from './connectivity';
import {locationFixAtom, locationPermissionAtom} from './location';
import {servicesAtom} from './services';
import {languageAtom} from './settings';

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);

  const applyLanguage = () => i18n.changeLanguage(store.get(languageAtom));
  applyLanguage();
  store.sub(languageAtom, applyLanguage);
  return store;
}

function subscribeToLocation(store: AppStore): Unsubscribe {
  const {location} = store.get(servicesAtom);
  let unsubscribePosition: Unsubscribe | undefined;

  const unsubscribePermission = location.watchPermission(permission => {
    store.set(locationPermissionAtom, permission);
    if (allowsBrowsing(permission)) {
      unsubscribePosition ??= location.watchPosition(
        fix => store.set(locationFixAtom, fix),
        {inBackground: false},
      );
    } else {
      unsubscribePosition?.();
      unsubscribePosition = undefined;
      store.set(locationFixAtom, null);
    }
  });

  return () => {
    unsubscribePermission();
    unsubscribePosition?.();
  };
}

/** Mirrors connectivity, location permission and position into their atoms. */
export function subscribeToServices(store: AppStore): Unsubscribe {
  const unsubscribeLocation = subscribeToLocation(store);
  const unsubscribeOnline = store
    .get(servicesAtom)
    .connectivity.watchOnline(isOnline => {
      store.set(isOnlineAtom, isOnline);
      onlineManager.setOnline(isOnline);
    });

  return () => {
    unsubscribeLocation();
    unsubscribeOnline();
  };
}
