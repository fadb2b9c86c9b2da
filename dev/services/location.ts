import {atom} from 'jotai';

import type {LocationService} from '@/services/location';

import {
  getSettings,
  positionAtom,
  recordOutput,
  settingsAtom,
  simulatorStore,
  updateSettings,
} from '../simulator/state';
import {watchAtom} from './watchAtom';

/** Longer than a walking step, so that only a stationary user repeats a fix. */
const REPEAT_INTERVAL_MS = 1100;
const APPROXIMATE_ACCURACY_M = 2000;

const permissionAtom = atom(get => get(settingsAtom).permission);

/** Returns null while the device yields no fixes. */
function getAccuracyM(): number | null {
  const {hasGps, permission, accuracyM} = getSettings();
  if (hasGps && permission === 'granted') {
    return accuracyM;
  }
  return hasGps && permission === 'approximate' ? APPROXIMATE_ACCURACY_M : null;
}

export const location: LocationService = {
  async requestPermission() {
    const {permission, acceptsPermissionPrompt} = getSettings();
    if (permission === 'denied' || permission === 'approximate') {
      recordOutput('system', 'Location permission prompt shown');
      if (acceptsPermissionPrompt) {
        updateSettings({permission: 'granted'});
      }
    }
    return getSettings().permission;
  },

  watchPermission: listener => watchAtom(permissionAtom, listener),

  watchPosition(listener) {
    let timer = setTimeout(() => emitFix({isMoving: false}));

    function emitFix({isMoving}: {isMoving: boolean}) {
      clearTimeout(timer);
      timer = setTimeout(() => emitFix({isMoving: false}), REPEAT_INTERVAL_MS);
      const position = simulatorStore.get(positionAtom);
      const accuracyM = getAccuracyM();
      if (position && accuracyM !== null) {
        const heading = isMoving ? position.heading : null;
        listener({...position, heading, accuracyM, timestamp: Date.now()});
      }
    }

    const unsubscribe = simulatorStore.sub(positionAtom, () =>
      emitFix({isMoving: true}),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },

  async openSettings() {
    recordOutput('system', 'System settings opened');
  },
};
