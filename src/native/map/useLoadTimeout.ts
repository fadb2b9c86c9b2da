import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const LOAD_TIMEOUT_MS = 10_000;

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Calls `onTimeout` unless the returned function is called in time: the map has
 * no event for missing tiles or Play services. A hidden map loads nothing, so
 * the timer runs only while the screen is visible.
 */
export function useLoadTimeout(onTimeout: () => void): () => void {
  const [isLoaded, setIsLoaded] = useState(false);
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const handleTimeout = useEffectEvent(onTimeout);
  const isWaiting = !isLoaded && isFocused && isAppActive;

  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isWaiting]);

  return () => setIsLoaded(true);
}
