import {expect, type Locator, type Page} from '@playwright/test';
import sharp from 'sharp';

import {getButton} from './controls';

/** Answers the picker that `openPicker` opens with one JPEG. */
export async function choosePhoto(page: Page, openPicker: () => Promise<void>) {
  const buffer = await sharp({
    create: {width: 320, height: 240, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles({name: 'ramp.jpg', mimeType: 'image/jpeg', buffer});
}

export async function expectImageLoaded(image: Locator) {
  await expect(image).toHaveJSProperty('naturalWidth', 320);
}

/** Reports "Garden ramp" at the user's position, and ends on its detail. */
export async function reportRamp(page: Page) {
  await getButton(page, 'Report a facility').click();
  await page.getByRole('radio', {name: 'Ramp'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Garden ramp');
  await getButton(page, 'Use my location').click();
  await page.getByRole('textbox', {name: 'Slope'}).fill('6,5%');
  await page.getByRole('textbox', {name: 'Note'}).fill('No handrail');
  await choosePhoto(page, () => getButton(page, 'Choose photo').click());
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getButton(page, 'Save report').click();
  await expect(page.getByRole('heading', {name: 'Your report'})).toBeVisible();
}

/** Counts the files in the browser's stand-in for app storage. */
export function countStoredPhotos(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>(resolve => {
        const openRequest = indexedDB.open('evenway');
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction('photos');
          const countRequest = transaction.objectStore('photos').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}
