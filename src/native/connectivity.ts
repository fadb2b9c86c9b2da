import NetInfo from '@react-native-community/netinfo';

import type {ConnectivityService} from '@/services/device';

import {watchForeground} from './watchForeground';

export function createConnectivityService(): ConnectivityService {
  // By default the library polls a Google host, which mainland China blocks.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    watchOnline(listener) {
      // `isConnected` is null while unknown; a request is then worth trying.
      const unsubscribe = NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      );
      // iOS does not report changes that happen while the app is suspended.
      const stopRefreshing = watchForeground(() => NetInfo.refresh());
      return () => {
        unsubscribe();
        stopRefreshing();
      };
    },
  };
}
