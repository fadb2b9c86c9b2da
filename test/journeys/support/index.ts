import {type Language, type Place, placeSchema} from '@evenway/contract';
import {test as baseTest, expect} from '@playwright/test';

import {API_PATH} from '../../../dev/previewUrls';
import {createAppDriver} from './app';
import {createMapDriver} from './map';
import {createSimulatorDriver} from './simulator';

interface JourneyFixtures {
  /** The device's language. Choose it with `test.use({language: 'zh'})`. */
  language: Language;
  app: ReturnType<typeof createAppDriver>;
  simulator: ReturnType<typeof createSimulatorDriver>;
  map: ReturnType<typeof createMapDriver>;
  /** Asks the real server for the place whose name is exactly `name`. */
  findPlace: (name: string) => Promise<Place>;
}

const LOCALES: Record<Language, string> = {en: 'en-GB', zh: 'zh-CN'};

export const test = baseTest.extend<JourneyFixtures>({
  language: ['en', {option: true}],
  locale: ({language}, use) => use(LOCALES[language]),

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

  app: ({page}, use) => use(createAppDriver(page)),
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
