import type {LocationPermission} from '@/services/location';

export interface SimulatorSettings {
  hasGps: boolean;
  accuracyM: number;
  permission: LocationPermission;
  /** The user's answer when the app shows the system's permission prompt. */
  acceptsPermissionPrompt: boolean;
  hasNetwork: boolean;
  hasSpeech: boolean;
  hasDictation: boolean;
  /** What the microphone hears. Empty is silence. */
  dictationText: string;
  hasMapTiles: boolean;
  /** Multiple of the walking speed. Speech is shortened by the same factor. */
  speedFactor: number;
}

export const DEFAULT_SETTINGS: SimulatorSettings = {
  hasGps: true,
  accuracyM: 5,
  permission: 'granted',
  acceptsPermissionPrompt: false,
  hasNetwork: true,
  hasSpeech: true,
  hasDictation: true,
  dictationText: '',
  hasMapTiles: true,
  speedFactor: 1,
};

/** Where `localStorage` holds the simulator's state. */
export const STORAGE_KEYS = {
  settings: 'simulator:settings',
  position: 'simulator:position',
  city: 'simulator:city',
  route: 'simulator:route',
  output: 'simulator:output',
};
