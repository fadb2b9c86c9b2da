import {expect, type Page} from '@playwright/test';

import {getButton} from './controls';
import {searchPlace} from './search';

export async function openRouteSetup(page: Page, placeName: string) {
  await searchPlace(page, placeName);
  await getButton(page, 'Navigate').click();
}

/** Starts the first route to `placeName`, and waits for the Navigation screen. */
export async function startTrip(
  page: Page,
  placeName: string,
  modeLabel = 'Wheelchair',
) {
  await openRouteSetup(page, placeName);
  await page.getByRole('radio', {name: modeLabel, exact: true}).click();
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'End')).toBeVisible();
}
