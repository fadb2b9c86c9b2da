import {expect, type Page} from '@playwright/test';

import type {MapState} from '../../../dev/simulator/mapState';

export function createMapDriver(page: Page) {
  /** Waits until the visible map has loaded and stopped moving. */
  async function getState(): Promise<MapState> {
    const handle = await page.waitForFunction(
      () => window.simulator.getMapState(),
      null,
      {polling: 100},
    );
    return (await handle.jsonValue())!;
  }

  async function findMarker(title: string) {
    const {markers} = await getState();
    return markers.find(marker => marker.isRendered && marker.title === title);
  }

  return {
    getState,
    getMarkers: async () => (await getState()).markers,

    async pressMarker(title: string) {
      await expect
        .poll(() => findMarker(title), `marker "${title}"`)
        .toBeDefined();
      const {x, y} = (await findMarker(title))!;
      await page.mouse.click(x, y);
    },
  };
}
