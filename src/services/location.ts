import type {LatLon} from '@evenway/contract';

import type {Unsubscribe} from './subscription';

/**
 * - `approximate`: enough for browsing, but not for live guidance.
 * - `denied`: not granted; `requestPermission` can show the system prompt.
 * - `blocked`: only the system settings can grant it.
 * - `unavailable`: the device has no location service, or it is switched off.
 */
export type LocationPermission =
  'granted' | 'approximate' | 'denied' | 'blocked' | 'unavailable';

export function allowsBrowsing(permission: LocationPermission | null): boolean {
  return permission === 'granted' || permission === 'approximate';
}

export interface LocationFix extends LatLon {
  accuracyM: number;
  /** Direction of travel in degrees; null when unknown or nearly stationary. */
  heading: number | null;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface WatchOptions {
  /** Keeps fixes coming while the screen is locked. */
  inBackground: boolean;
}

export interface LocationService {
  /** Shows the system prompt where it can; also asks to upgrade `approximate`. */
  requestPermission(): Promise<LocationPermission>;
  /** Calls `listener` with the current permission, then on every change. */
  watchPermission(
    listener: (permission: LocationPermission) => void,
  ): Unsubscribe;
  /** Emits about one fix a second, and nothing while there is no signal. */
  watchPosition(
    listener: (fix: LocationFix) => void,
    options: WatchOptions,
  ): Unsubscribe;
  openSettings(): Promise<void>;
}
