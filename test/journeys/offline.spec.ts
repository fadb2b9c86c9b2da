import {offsetPoint} from '@evenway/contract';

import {expect, test} from './support';
import {getVisibleText} from './support/controls';
import {
  getFacilityPins,
  getPlaceSheet,
  getRow,
  searchPlace,
  searchText,
} from './support/search';

const STATION = 'Willow Bay Station';
const LIFT = 'East footbridge lift';
const OFFLINE_MESSAGE = 'No connection, showing saved data';
const API_PATTERN = '**/api/**';

async function countRenderedPins(map) {
  const pins = getFacilityPins(await map.getMarkers());
  return pins.filter(({isRendered}) => isRendered).length;
}

async function openFacilityList(page) {
  await page.getByRole('button', {name: 'Show list'}).click();
  await expect(page.getByText(/within 500 m of you/)).toBeVisible();
}

/** Launches at the station and lists its lifts, which fills the cache. */
async function launchWithLiftList({page, app, findPlace}) {
  await app.launch({position: await findPlace(STATION)});
  await page.getByRole('checkbox', {name: 'Lift'}).click();
  await openFacilityList(page);
}

test('acceptance 12: an offline restart shows cached pins and favourites, and search says "No connection"', async ({
  page,
  app,
  map,
  simulator,
}) => {
  await app.launch();
  await searchPlace(page, STATION);
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  const counts = page.getByRole('group', {
    name: 'Facilities around this place',
  });
  const expectedCounts = await counts.textContent();

  await simulator.updateSettings({hasNetwork: false});
  await app.restart();

  await expect(getPlaceSheet(page, STATION)).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getVisibleText(page, /^Saved .+ ago$/)).toBeVisible();
  await expect(counts).toHaveText(expectedCounts);
  await expect.poll(() => countRenderedPins(map)).toBeGreaterThan(1);

  await page.getByRole('tab', {name: 'Saved'}).click();
  await expect(getRow(page, STATION)).toBeVisible();

  await page.getByRole('tab', {name: 'Map'}).click();
  await searchText(page, 'aquarium');
  await expect(getVisibleText(page, /^No connection$/)).toBeVisible();
});

test('cached facilities get new distances after the user has moved', async ({
  page,
  app,
  simulator,
  findPlace,
}) => {
  await launchWithLiftList({page, app, findPlace});
  const initialLabel = await getRow(page, LIFT).getAttribute('aria-label');

  await simulator.updateSettings({hasNetwork: false});
  await simulator.placeUser(offsetPoint(await findPlace(STATION), 0, -150));
  await app.restart();
  await openFacilityList(page);

  await expect(getRow(page, LIFT)).toBeVisible();
  await expect(getRow(page, LIFT)).not.toHaveAccessibleName(initialLabel);
});

test('a first launch without a network recovers when it returns', async ({
  page,
  app,
  simulator,
}) => {
  await app.launch({settings: {hasNetwork: false}});
  await expect(page.getByText('Nothing saved for this area')).toBeVisible();

  await simulator.updateSettings({hasNetwork: true});

  await expect(page.getByText(/facilities within 500 m/)).toBeVisible();
  await expect(page.getByText('No connection')).toBeHidden();
});

test('a cold start shows saved data while the server stalls', async ({
  page,
  app,
  findPlace,
}) => {
  await launchWithLiftList({page, app, findPlace});
  await page.route(API_PATTERN, () => {});

  await app.restart();

  await expect(
    page.getByText('Still connecting, showing saved data'),
  ).toBeVisible();
  await expect(page.getByText(/facilities within 500 m of you/)).toBeVisible();
});

const FAILURES = {
  'a timeout': {handleRoute: () => {}, message: OFFLINE_MESSAGE},
  'a 5xx response': {
    handleRoute: route =>
      route.fulfill({status: 503, json: {message: 'Try again shortly.'}}),
    message: OFFLINE_MESSAGE,
  },
  'a 4xx response': {
    handleRoute: route =>
      route.fulfill({status: 429, json: {message: 'Too many requests.'}}),
    message: 'Too many requests.',
  },
  'a Wi-Fi login page': {
    handleRoute: route =>
      route.fulfill({contentType: 'text/html', body: '<h1>Sign in</h1>'}),
    message: OFFLINE_MESSAGE,
  },
};

for (const [name, {handleRoute, message}] of Object.entries(FAILURES)) {
  test(`${name} keeps the list and offers a retry`, async ({
    page,
    app,
    findPlace,
  }) => {
    await launchWithLiftList({page, app, findPlace});
    await page.route(API_PATTERN, handleRoute);

    await page.getByRole('radio', {name: '1 km'}).click();

    await expect(page.getByText(message)).toBeVisible({timeout: 30_000});
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await expect(getRow(page, LIFT)).toBeVisible();
  });
}

test('a Wi-Fi login page does not replace the cached data', async ({
  page,
  app,
  simulator,
  findPlace,
}) => {
  await launchWithLiftList({page, app, findPlace});
  await page.route(API_PATTERN, FAILURES['a Wi-Fi login page'].handleRoute);
  await app.restart();
  await page.getByText(OFFLINE_MESSAGE).waitFor();

  await simulator.updateSettings({hasNetwork: false});
  await app.restart();
  await openFacilityList(page);

  await expect(getRow(page, LIFT)).toBeVisible();
});

test('a failed search keeps the previous results until a retry succeeds', async ({
  page,
  app,
}) => {
  await app.launch();
  await searchText(page, 'Maritime Museum');
  await getRow(page, 'Maritime Museum').waitFor();
  await page.route(API_PATTERN, FAILURES['a 4xx response'].handleRoute);

  await page.getByRole('searchbox').fill('Ferry Pier');
  await expect(getVisibleText(page, 'Too many requests.')).toBeVisible();
  await expect(getRow(page, 'Maritime Museum')).toBeVisible();

  await page.unroute(API_PATTERN);
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(getRow(page, 'Ferry Pier').first()).toBeVisible();
});

test('the app recovers by itself when the server returns', async ({
  page,
  app,
}) => {
  await page.route(API_PATTERN, FAILURES['a 5xx response'].handleRoute);
  await app.launch();
  await page.getByText('No connection').waitFor();

  await page.unroute(API_PATTERN);

  await expect(page.getByText(/facilities within 500 m/)).toBeVisible();
  await expect(page.getByText('No connection')).toBeHidden();
});
