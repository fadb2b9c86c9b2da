import {AppState, Platform} from 'react-native';

import type {Unsubscribe} from '@/services/subscription';

/** Calls `listener` whenever the user returns from another app or system UI. */
export function watchForeground(listener: () => void): Unsubscribe {
  // Android's quick settings panel takes the focus but leaves the state active.
  const subscription =
    Platform.OS === 'android'
      ? AppState.addEventListener('focus', listener)
      : AppState.addEventListener('change', state => {
          if (state === 'active') {
            listener();
          }
        });
  return () => subscription.remove();
}
