import type {City, Coordinate, LatLon} from '@evenway/contract';
import {createStore} from 'jotai';
import {atomWithStorage} from 'jotai/utils';

import {
  DEFAULT_SETTINGS,
  type SimulatorSettings,
  STORAGE_KEYS,
} from './settings';

interface SimulatedPosition extends LatLon {
  heading: number | null;
}

export type OutputKind =
  'speech' | 'vibration' | 'share' | 'announcement' | 'system';

interface OutputEntry {
  id: number;
  kind: OutputKind;
  text: string;
}

const MAX_OUTPUT_COUNT = 500;

/** Separate from the app's store, which knows nothing of the simulator. */
export const simulatorStore = createStore();

/**
 * Creates an atom in `localStorage`, which keeps it across reloads and syncs it
 * between the simulator's window and the app's frame.
 */
function createSharedAtom<Value>(key: string, initialValue: Value) {
  const sharedAtom = atomWithStorage(key, initialValue, undefined, {
    getOnInit: true,
  });
  // Only a mounted atom listens for other windows' writes.
  simulatorStore.sub(sharedAtom, () => {});
  return sharedAtom;
}

export const settingsAtom = createSharedAtom(
  STORAGE_KEYS.settings,
  DEFAULT_SETTINGS,
);
export const positionAtom = createSharedAtom<SimulatedPosition | null>(
  STORAGE_KEYS.position,
  null,
);
export const cityAtom = createSharedAtom<City | null>(STORAGE_KEYS.city, null);
export const routeAtom = createSharedAtom<Coordinate[] | null>(
  STORAGE_KEYS.route,
  null,
);
export const outputAtom = createSharedAtom<OutputEntry[]>(
  STORAGE_KEYS.output,
  [],
);

export function getSettings(): SimulatorSettings {
  return simulatorStore.get(settingsAtom);
}

export function updateSettings(changes: Partial<SimulatorSettings>): void {
  simulatorStore.set(settingsAtom, settings => ({...settings, ...changes}));
}

export function recordOutput(kind: OutputKind, text: string): void {
  simulatorStore.set(outputAtom, entries => {
    const id = (entries.at(-1)?.id ?? 0) + 1;
    return [...entries, {id, kind, text}].slice(-MAX_OUTPUT_COUNT);
  });
}

/** Sets the route to walk. An equal `geometry` does not disturb a walk. */
export function recordRoute(geometry: Coordinate[]): void {
  const currentGeometry = simulatorStore.get(routeAtom);
  if (JSON.stringify(geometry) !== JSON.stringify(currentGeometry)) {
    simulatorStore.set(routeAtom, geometry);
  }
}
