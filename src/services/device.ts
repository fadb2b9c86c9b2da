import type {Language} from '@evenway/contract';
import type {HostInstance} from 'react-native';

import type {Unsubscribe} from './subscription';

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on every change. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `alert` marks everything else: other manoeuvres, hazards and lost location. */
export type VibrationPattern = 'left' | 'right' | 'arrival' | 'alert';

export interface VibrationService {
  vibrate(pattern: VibrationPattern): void;
}

export interface SharingService {
  shareText(content: {title: string; message: string}): Promise<void>;
}

export interface LocaleService {
  /** Returns the supported language that best matches the device's settings. */
  getDeviceLanguage(): Language;
}

export interface KeepAwakeService {
  setKeepAwake(isEnabled: boolean): void;
}

/** Keeps JavaScript timers running while the screen is locked. */
export interface BackgroundService {
  /** Call only in the foreground, with the location permission granted. */
  start(notification: {title: string; text: string}): Promise<void>;
  stop(): Promise<void>;
}

export interface ScreenReaderService {
  /** Queues `text` for the screen reader, if one is running. */
  announce(text: string): void;
  moveFocus(element: HostInstance): void;
}
