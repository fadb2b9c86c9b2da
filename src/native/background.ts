import {Platform} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';

import {PALETTES} from '@/constant/theme';
import type {BackgroundService} from '@/services/device';

import {withTimeout} from './withTimeout';

const START_TIMEOUT_MS = 10_000;

let lastOperation = Promise.resolve();

/**
 * Runs `operation` after all earlier ones, because Android kills an app that
 * stops a foreground service before it has started. iOS needs no service: its
 * background location watch keeps the process running.
 */
async function enqueueOnAndroid(operation: () => Promise<void>) {
  if (Platform.OS === 'android') {
    lastOperation = lastOperation.then(operation, operation);
    await lastOperation;
  }
}

/** Resolves when the service runs its task, which is after `startForeground`. */
function startService(title: string, text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    function runUntilStopped() {
      resolve();
      // The service stops, and JavaScript timers with it, if this resolves.
      return new Promise<void>(() => {});
    }
    BackgroundActions.start(runUntilStopped, {
      taskName: 'Guidance',
      taskTitle: title,
      taskDesc: text,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: PALETTES.light.brand,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
}

/** Android 13 drops a notification that was posted before the permission. */
async function revealNotification() {
  const {status} = await requestNotifications();
  if (status === 'granted' && BackgroundActions.isRunning()) {
    await BackgroundActions.updateNotification({});
  }
}

export const background: BackgroundService = {
  start: ({title, text}) =>
    enqueueOnAndroid(async () => {
      if (BackgroundActions.isRunning()) {
        return;
      }
      await withTimeout(startService(title, text), START_TIMEOUT_MS);
      // The service runs whatever the answer, so guidance does not wait for it.
      revealNotification().catch(console.warn);
    }),
  stop: () => enqueueOnAndroid(() => BackgroundActions.stop()),
};
