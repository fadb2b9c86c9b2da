import {getDistanceM} from '@evenway/contract';

import {expect, test} from './support';
import {getButton, getTab} from './support/controls';
import {
  choosePhoto,
  countStoredPhotos,
  expectImageLoaded,
  reportRamp,
} from './support/reports';
import {getRow, searchPlace, searchText} from './support/search';

/** No catalogue facility is near enough to join the report's pin in a cluster. */
const ISOLATED_POSITION = {lat: 22.2985, lon: 160.0062};

const getVisibleText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true}).first();

const getMarkerTitles = async map =>
  (await map.getMarkers()).map(marker => marker.title).join('\n');

async function reportClosed(page, facilityName) {
  await searchText(page, facilityName);
  await getRow(page, facilityName).first().click();
  await getButton(page, 'Report problem').click();
  await page.getByRole('radio', {name: 'Closed'}).click();
  await getButton(page, 'Save report').click();
  await expect(getButton(page, 'Edit report')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(
    getButton(page, new RegExp(`^${facilityName}, .*Closed, User reported`)),
  ).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Returns the user's route, and the route for the same request with no reports. */
async function planRoutes(page, placeName) {
  await searchPlace(page, placeName);
  const [userResponse] = await Promise.all([
    page.waitForResponse('**/api/route'),
    getButton(page, 'Navigate').click(),
  ]);
  const defaultResponse = await page.request.post(userResponse.url(), {
    data: {...userResponse.request().postDataJSON(), closedFacilityIds: []},
  });
  const [userRoute] = await userResponse.json();
  const [defaultRoute] = await defaultResponse.json();
  return {userRoute, defaultRoute};
}

for (const [condition, hasNetwork] of [
  ['online', true],
  ['offline', false],
]) {
  test(`acceptance 10: a ramp report with a photo is created, edited and deleted ${condition}, across restarts`, async ({
    page,
    app,
    simulator,
    map,
  }) => {
    await app.launch({position: ISOLATED_POSITION});
    await map.getState();
    await simulator.updateSettings({hasNetwork});

    await reportRamp(page);
    await expect(getVisibleText(page, 'User reported')).toBeVisible();
    await expect(getVisibleText(page, '6.5%')).toBeVisible();

    await getButton(page, 'Edit report').click();
    await page
      .getByRole('textbox', {name: 'Note'})
      .fill('Handrail on the left');
    await getButton(page, 'Save report').click();
    await expect(getButton(page, 'Edit report')).toBeVisible();

    await app.restart();
    await expect.poll(() => getMarkerTitles(map)).toContain('Garden ramp');
    await getTab(page, 'Saved').click();
    await getButton(page, /^Garden ramp, Saved/).click();
    await expect(getVisibleText(page, 'Handrail on the left')).toBeVisible();
    await expectImageLoaded(page.getByAltText('Photo 1 of 1'));

    await getButton(page, 'Delete report').click();
    await getButton(page, 'Delete permanently').click();
    await expect(page.getByText('No reports yet')).toBeVisible();
    await expect.poll(() => countStoredPhotos(page)).toBe(0);
    await getTab(page, 'Map').click();
    await expect.poll(() => getMarkerTitles(map)).not.toContain('Garden ramp');

    await app.restart();
    await getTab(page, 'Saved').click();
    await expect(getTab(page, 'My Reports (0)')).toBeVisible();
  });
}

test('a report is saved on a phone that has never been online', async ({
  page,
  app,
}) => {
  await app.launch({
    position: ISOLATED_POSITION,
    settings: {hasNetwork: false},
  });
  await getTab(page, 'Saved').click();

  await reportRamp(page);

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Garden ramp, Saved/)).toBeVisible();
});

test('a draft and its photo survive the app being killed', async ({
  page,
  app,
}) => {
  await app.launch();
  await getButton(page, 'Report a facility').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Garden ra');
  await choosePhoto(page, () => getButton(page, 'Take photo').click());
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();

  await app.restart();

  await getTab(page, 'Saved').click();
  await getButton(page, /^Garden ra, Draft/).click();
  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue(
    'Garden ra',
  );
  await expectImageLoaded(page.getByAltText('Photo 1'));
});

test('dragging the pin moves the report', async ({page, app, map}) => {
  await app.launch({position: ISOLATED_POSITION});
  await getButton(page, 'Report a facility').click();
  await getButton(page, 'Use my location').click();
  await page.getByText('Drag the pin').scrollIntoViewIfNeeded();
  const {x, y} = (await map.getState()).draggablePin;

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 80, y, {steps: 5});
  await page.mouse.up();

  await expect(page.getByText(/^4\d m from you/)).toBeVisible();
});

test("a lift reported closed is left out of this user's route", async ({
  page,
  app,
}) => {
  const getManeuvers = route => route.steps.map(step => step.maneuver);
  await app.launch();

  await reportClosed(page, 'East footbridge lift');

  const {userRoute, defaultRoute} = await planRoutes(
    page,
    'North Sports Centre',
  );
  expect(getManeuvers(defaultRoute)).toContain('lift');
  expect(getManeuvers(userRoute)).not.toContain('lift');
});

test('parking reported closed is not driven to', async ({page, app}) => {
  await app.launch();
  await getTab(page, 'Me').click();
  await page.getByRole('radio', {name: 'Driving'}).click();
  await getTab(page, 'Map').click();

  await reportClosed(page, 'Accessible parking, Lantern Street car park');

  const {userRoute, defaultRoute} = await planRoutes(page, 'Maritime Museum');
  expect(defaultRoute.endsAt).toBe('parking');
  expect(getDistanceM(userRoute.target, defaultRoute.target)).toBeGreaterThan(
    100,
  );
});
