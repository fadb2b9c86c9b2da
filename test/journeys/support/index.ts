import {type Language, type Place, placeSchema} from '@evenway/contract';
import {test as baseTest, expect} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createRequire} from 'node:module';

import {API_PATH} from '../../../dev/previewUrls';
import {createAppDriver, presetLargeText} from './app';
import {createMapDriver} from './map';
import {createSimulatorDriver} from './simulator';

interface JourneyFixtures {
  /** The device's language. Choose it with `test.use({language: 'zh'})`. */
  language: Language;
  /** Starts the app with its large-text setting on. */
  hasLargeText: boolean;
  /** The app's messages in `language`. */
  t: TFunction;
  app: ReturnType<typeof createAppDriver>;
  simulator: ReturnType<typeof createSimulatorDriver>;
  map: ReturnType<typeof createMapDriver>;
  /** Asks the real server for the place whose name is exactly `name`. */
  findPlace: (name: string) => Promise<Place>;
}

// Playwright compiles src/ to CommonJS, whose exports an ES module cannot name.
const {i18n} = createRequire(import.meta.url)('../../../src/i18n');

const LOCALES: Record<Language, string> = {en: 'en-GB', zh: 'zh-CN'};

export const test = baseTest.extend<JourneyFixtures>({
  language: ['en', {option: true}],
  hasLargeText: [false, {option: true}],
  locale: ({language}, use) => use(LOCALES[language]),
  t: ({language}, use) => use(i18n.getFixedT(language)),

  // An uncaught error, or a request to another host, fails the journey.
  page: async ({page, baseURL}, use) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.stack ?? error.message));
    page.on('request', request => {
      const {protocol, host} = new URL(request.url());
      if (protocol.startsWith('http') && host !== new URL(baseURL!).host) {
        faults.push(`Request to another host: ${request.url()}`);
      }
    });
    // With PREVIEW_URL, saving a file would otherwise reload the page mid-journey.
    await page.routeWebSocket(/./, () => {});
    await use(page);
    expect(faults).toEqual([]);
  },

  app: async ({page, hasLargeText}, use) => {
    if (hasLargeText) {
      await presetLargeText(page);
    }
    await use(createAppDriver(page));
  },
  simulator: ({page}, use) => use(createSimulatorDriver(page)),
  map: ({page}, use) => use(createMapDriver(page)),

  findPlace: ({request, language}, use) =>
    use(async name => {
      const response = await request.get(`${API_PATH}/search`, {
        params: {q: name},
        headers: {'Accept-Language': language},
      });
      const places = placeSchema.array().parse(await response.json());
      expect(places.map(place => place.name)).toContain(name);
      return places.find(place => place.name === name)!;
    }),
});

export {expect};
