import type {Page} from '@playwright/test';

import {APP_ONLY_QUERY} from '../../../dev/previewUrls';
import type {FixedBackendOptions} from '../../support/fixedBackend';
import {FIXED_BACKEND_PAGE} from './fixedBackendPage';
import {type InitialDevice, presetDevice} from './simulator';

interface LaunchOptions extends InitialDevice {
  /** Hands the app the fixed-JSON backend in place of the real server. */
  fixedBackend?: FixedBackendOptions;
}

/** Stores the setting before the first page load. */
export async function presetLargeText(page: Page) {
  await page.addInitScript(() =>
    localStorage.setItem(
      'storage:settings/largeText',
      JSON.stringify({version: 1, data: true}),
    ),
  );
}

export function createAppDriver(page: Page) {
  const waitForRender = () =>
    page.locator('#root > *').first().waitFor({state: 'attached'});

  return {
    /** Starts the app as a fresh install. Call it once a test. */
    async launch({fixedBackend, ...device}: LaunchOptions = {}) {
      await presetDevice(page, device);
      if (fixedBackend) {
        await page.addInitScript(options => {
          window.fixedBackendOptions = options;
        }, fixedBackend);
      }
      await page.goto(
        `/${fixedBackend ? FIXED_BACKEND_PAGE : ''}${APP_ONLY_QUERY}`,
      );
      await waitForRender();
    },

    /** Kills and reopens the app. Stored data and the simulator's state remain. */
    async restart() {
      await page.reload();
      await waitForRender();
    },

    /** Makes each write of the user's data throw, until the next restart. */
    failStorageWrites: () =>
      page.evaluate(() => {
        const {setItem} = Storage.prototype;
        Storage.prototype.setItem = function (key, value) {
          if (key.startsWith('storage:')) {
            throw new Error('The storage is full');
          }
          setItem.call(this, key, value);
        };
      }),

    /** Changes the fixed backend's options until the next restart. */
    updateFixedBackend: (changes: FixedBackendOptions) =>
      page.evaluate(options => {
        Object.assign(window.fixedBackendOptions, options);
      }, changes),
  };
}
