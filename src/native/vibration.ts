import {Platform, Vibration} from 'react-native';

import type {VibrationPattern, VibrationService} from '@/services/device';

/** iOS has only this pulse length, so patterns differ by pulse count. */
const PULSE_MS = 400;
const GAP_MS = 250;

const PULSE_COUNTS: Record<VibrationPattern, number> = {
  alert: 1,
  left: 2,
  right: 3,
  arrival: 4,
};

/** Android alternates delay and duration; on iOS every number is a delay. */
function getTimings(pulseCount: number): number[] {
  const laterPulses = Array.from({length: pulseCount - 1});
  return Platform.OS === 'android'
    ? [0, PULSE_MS, ...laterPulses.flatMap(() => [GAP_MS, PULSE_MS])]
    : [0, ...laterPulses.map(() => PULSE_MS + GAP_MS)];
}

export const vibration: VibrationService = {
  vibrate(pattern) {
    // iOS ignores a new pattern while another is running.
    Vibration.cancel();
    Vibration.vibrate(getTimings(PULSE_COUNTS[pattern]));
  },
};
