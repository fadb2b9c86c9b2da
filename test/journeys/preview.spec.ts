import {expect, test} from './support';
import {getButton} from './support/controls';
import {getRow} from './support/search';
import {startTrip} from './support/trip';

const OFFLINE_MESSAGE = 'No connection, showing saved data';

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test.beforeEach(async ({page}) => {
    await page.goto('/');
    await expect(
      getAppFrame(page).getByText(/facilities within 500 m of you/),
    ).toBeVisible();
  });

  const getAppFrame = page => page.getByTitle('Evenway').contentFrame();

  test('a switch reaches the app in its frame, and survives a reload', async ({
    page,
  }) => {
    await page.getByRole('switch', {name: 'Network'}).uncheck();
    await expect(getAppFrame(page).getByText(OFFLINE_MESSAGE)).toBeVisible();

    await page.reload();

    await expect(page.getByRole('switch', {name: 'Network'})).not.toBeChecked();
    await expect(getAppFrame(page).getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test('the panel walks the user along the route and shows what was spoken', async ({
    page,
  }) => {
    const app = getAppFrame(page);
    await page.getByLabel('Place name').fill('Morning Congee');
    await page.getByRole('button', {name: 'Place user'}).click();
    await expect(page.getByText('Moved to Morning Congee.')).toBeVisible();
    await startTrip(app, 'Willow Bay Station', 'Visually impaired');

    await page.getByLabel('Speed').selectOption('20× walking');
    await page.getByRole('button', {name: 'Walk the route'}).click();

    await expect(page.getByRole('list', {name: 'Output'})).toContainText(
      'Spoken You have arrived',
      {timeout: 60_000},
    );
  });
});

test('in a phone-sized window the simulator is folded until its button is pressed', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('tab', {name: 'Map'})).toBeVisible();
  await expect(page.getByRole('switch', {name: 'Network'})).toBeHidden();

  await page.getByRole('button', {name: 'Simulator'}).click();

  await expect(page.getByRole('switch', {name: 'Network'})).toBeChecked();
});

test('the map adds no keyboard stop', async ({page, app, map}) => {
  await app.launch();
  await map.getState();

  await expect(page.locator('.maplibregl-map [tabindex="0"]')).toHaveCount(0);
});

test('the street map returns on retry after its tiles have failed', async ({
  page,
  app,
  simulator,
  map,
}) => {
  await app.launch({settings: {hasMapTiles: false}});
  const retryButton = page.getByRole('button', {name: 'Retry loading the map'});
  await expect(retryButton).toBeVisible();

  await simulator.updateSettings({hasMapTiles: true});
  await retryButton.click();

  await expect
    .poll(map.getMarkers)
    .toContainEqual(expect.objectContaining({isRendered: true}));
});

test('the browser going offline counts as no network', async ({
  page,
  context,
  app,
  map,
}) => {
  await app.launch();
  await expect.poll(map.getMarkers).not.toEqual([]);

  await context.setOffline(true);

  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('dictation hears the simulator’s text', async ({page, app}) => {
  await app.launch({settings: {dictationText: 'museum'}});

  await getButton(page, 'Search by voice').click();

  await expect(getRow(page, 'Maritime Museum').first()).toBeVisible();
});

test('switching the GPS off loses the location during a trip', async ({
  page,
  app,
  simulator,
}) => {
  await app.launch();
  await startTrip(page, 'Willow Bay Station', 'Visually impaired');

  await simulator.updateSettings({hasGps: false});

  await expect
    .poll(() => simulator.getOutput('speech'), {timeout: 30_000})
    .toContain('Location lost');
});

test('the fixed backend can be told to recover from a failure', async ({
  page,
  app,
}) => {
  await app.launch({fixedBackend: {failure: 'connection'}});
  const retryButton = getButton(page, 'Retry').first();
  await expect(retryButton).toBeVisible();

  await app.updateFixedBackend({failure: undefined});
  await retryButton.click();

  await expect(page.getByText(/facilities within 500 m/)).toBeVisible();
});

test.describe('on a Chinese device', () => {
  test.use({language: 'zh'});

  test('the document takes the language of the app', async ({page, app}) => {
    await app.launch();

    await expect(page.locator('html')).toHaveAttribute('lang', 'zh');
  });
});
