import {expect, test} from './support';
import {getButton, getTab} from './support/controls';
import {
  countStoredPhotos,
  expectImageLoaded,
  reportRamp,
} from './support/reports';
import {getRow, searchPlace} from './support/search';

async function swipeLeft(page, row, distancePx) {
  const {x, y, width, height} = await row.boundingBox();
  const startX = x + width - 40;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distancePx, y + height / 2, {steps: 10});
  await page.mouse.up();
}

for (const [condition, hasNetwork] of [
  ['online', true],
  ['offline', false],
]) {
  test(`acceptance 1: Saved is empty on a fresh install, ${condition}`, async ({
    page,
    app,
  }) => {
    await app.launch({settings: {hasNetwork}});

    await getTab(page, 'Saved').click();

    await expect(getTab(page, 'Favourites (0)')).toBeVisible();
    await expect(page.getByText('Tap the star on a place')).toBeVisible();
    await getTab(page, 'My Reports (0)').click();
    await expect(page.getByText('No reports yet')).toBeVisible();
  });
}

test('a starred place opens from Saved after an offline restart', async ({
  page,
  app,
  simulator,
}) => {
  await app.launch();
  await searchPlace(page, 'Central Library');
  await getButton(page, 'Save').click();
  await simulator.updateSettings({hasNetwork: false});
  await app.restart();

  await getTab(page, 'Saved').click();
  await getRow(page, 'Central Library').click();

  await expect(
    page.getByRole('heading', {name: 'Central Library'}),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Accessibility'}),
  ).toBeVisible();
});

test.describe('with one report', () => {
  test.beforeEach(async ({page, app}) => {
    await app.launch();
    await getTab(page, 'Saved').click();
    await reportRamp(page);
    await getButton(page, 'Back').click();
  });

  test('a swipe deletes a report, and undo restores it with its photo', async ({
    page,
    app,
  }) => {
    await swipeLeft(page, getButton(page, /^Garden ramp/), 160);
    await expect(page.getByText('No reports yet')).toBeVisible();
    await getButton(page, 'Undo').click();

    await app.restart();
    await getTab(page, 'Saved').click();
    await getButton(page, /^Garden ramp/).click();
    await expectImageLoaded(page.getByAltText('Photo 1 of 1'));
  });

  test('no photo remains if the app is killed while it offers an undo', async ({
    page,
    app,
  }) => {
    await getButton(page, 'Delete Garden ramp').click();
    expect(await countStoredPhotos(page)).toBe(1);

    await app.restart();

    await expect.poll(() => countStoredPhotos(page)).toBe(0);
  });
});
