import type {LatLon} from '@evenway/contract';
import type {Page} from '@playwright/test';

import {
  DEFAULT_SETTINGS,
  type SimulatorSettings,
  STORAGE_KEYS,
} from '../../../dev/simulator/settings';
import type {OutputKind} from '../../../dev/simulator/state';

/** 500 m takes about 13 s. */
const JOURNEY_SPEED_FACTOR = 30;

export interface InitialDevice {
  settings?: Partial<SimulatorSettings>;
  /** Defaults to the city centre. */
  position?: LatLon;
}

/** Stores the simulator's state before the first page load. */
export async function presetDevice(
  page: Page,
  {settings, position}: InitialDevice,
) {
  const valuesByKey = {
    [STORAGE_KEYS.settings]: {
      ...DEFAULT_SETTINGS,
      speedFactor: JOURNEY_SPEED_FACTOR,
      ...settings,
    },
    [STORAGE_KEYS.position]: position
      ? {lat: position.lat, lon: position.lon, heading: null}
      : null,
  };
  await page.addInitScript(entries => {
    for (const [key, value] of entries) {
      if (window === window.top && localStorage.getItem(key) === null) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    }
  }, Object.entries(valuesByKey));
}

/** Calls the page's `window.simulator`. Movements resolve when they end. */
export function createSimulatorDriver(page: Page) {
  return {
    updateSettings: (changes: Partial<SimulatorSettings>) =>
      page.evaluate(value => window.simulator.updateSettings(value), changes),
    placeUser: (position: LatLon) =>
      page.evaluate(value => window.simulator.placeUser(value), position),
    walkRoute: (distanceM?: number) =>
      page.evaluate(value => window.simulator.walkRoute(value), distanceM),
    strayFromRoute: (distanceM?: number) =>
      page.evaluate(value => window.simulator.strayFromRoute(value), distanceM),
    getOutput: (kind: OutputKind) =>
      page.evaluate(value => window.simulator.getOutput(value), kind),
  };
}
