import {FACILITY_CATEGORIES} from '@evenway/contract';
import {expect, type Page} from '@playwright/test';

import type {MapState} from '../../../dev/simulator/mapState';

const SEARCH_LABEL = 'Search places and facilities';

/** Locates the list row of the place or facility called `name`. */
export function getRow(page: Page, name: string) {
  return page.getByRole('button', {name: new RegExp(`^${name}[,，]`)});
}

export function getPlaceSheet(page: Page, name: string) {
  return page.getByRole('region', {name, exact: true});
}

/** Opens Search from the Map tab and types `text`. */
export async function searchText(page: Page, text: string) {
  await page.getByRole('button', {name: SEARCH_LABEL}).click();
  await page.getByRole('searchbox', {name: SEARCH_LABEL}).fill(text);
}

/** Searches for the place called `name`, and waits for its sheet. */
export async function searchPlace(page: Page, name: string) {
  await searchText(page, name);
  await getRow(page, name).first().click();
  await expect(getPlaceSheet(page, name)).toBeVisible();
}

/** Returns the facility pins of `markers`, without count badges and the place's flag. */
export function getFacilityPins(markers: MapState['markers']) {
  return markers.filter(({image}) =>
    FACILITY_CATEGORIES.some(category => image.startsWith(category)),
  );
}
