import {getDistanceM, toLatLon} from '@evenway/contract';

import {expect, test} from './support';
import {getButton} from './support/controls';
import {getRow} from './support/search';
import {openRouteSetup, startTrip} from './support/trip';

const STATION = 'Willow Bay Station';
const MUSEUM = 'Maritime Museum';
const LIBRARY = 'Central Library';
const YELLOW = 'rgb(255, 229, 0)';

const getInstruction = page => page.getByRole('heading');
const getRepeatButton = page => page.getByRole('button', {name: /^Repeat/});

function expectOutput(simulator, kind, pattern) {
  return expect
    .poll(() => simulator.getOutput(kind))
    .toContainEqual(expect.stringMatching(pattern));
}

test('acceptance 5: a steps warning appears before Start', async ({
  page,
  app,
}) => {
  await app.launch({fixedBackend: {hasStepsWarning: true}});
  await openRouteSetup(page, 'City Museum');

  await page.getByRole('radio', {name: 'Wheelchair'}).click();

  await expect(
    page.getByRole('radio', {name: /^Route 1.*, Steps,/}),
  ).toBeChecked();
  await expect(page.getByText('12 steps up').first()).toBeInViewport();
  await getButton(page, 'Start').click();
  await expect(page.getByRole('dialog')).toContainText('12 steps up');
});

test('acceptance 6: play speaks the instruction in the high-contrast layout, and pause stops it', async ({
  page,
  app,
  simulator,
  findPlace,
}) => {
  await app.launch({position: await findPlace(STATION)});
  await startTrip(page, MUSEUM);
  expect(await simulator.getOutput('speech')).toEqual([]);

  await getButton(page, 'Play voice guidance').click();

  await expectOutput(
    simulator,
    'speech',
    await getInstruction(page).innerText(),
  );
  await expect(getInstruction(page)).toHaveCSS('font-size', '32px');
  await expect(getRepeatButton(page)).toHaveCSS('background-color', YELLOW);

  await getButton(page, 'Pause voice guidance').click();
  const textsAtPause = await simulator.getOutput('speech');
  await simulator.walkRoute(100);

  await expect(getRepeatButton(page)).toBeHidden();
  expect(await simulator.getOutput('speech')).toEqual(textsAtPause);
});

test('acceptance 7: visually impaired mode speaks without a press on play', async ({
  page,
  app,
  simulator,
}) => {
  await app.launch();

  await startTrip(page, STATION, 'Visually impaired');

  await expect(getButton(page, 'Pause voice guidance')).toBeVisible();
  await expectOutput(simulator, 'speech', /Head \S+ along/);
});

test('acceptance 8: driving ends at the accessible parking, and says so', async ({
  page,
  app,
  map,
  simulator,
  findPlace,
}) => {
  const museum = await findPlace(MUSEUM);
  await app.launch({position: await findPlace(STATION)});

  await startTrip(page, MUSEUM, 'Driving');

  const notice = /^This route ends at accessible parking, 200 metres/;
  await expect(page.getByText(notice)).toBeVisible();
  await expectOutput(simulator, 'announcement', notice);
  await getButton(page, 'Play voice guidance').click();
  await expectOutput(simulator, 'speech', notice);

  const {markers, routeLines} = await map.getState();
  const parking = markers.find(({image}) => image === 'accessible_parking');
  expect(getDistanceM(parking, museum)).toBeCloseTo(200, -1);
  expect(
    getDistanceM(toLatLon(routeLines[0].geometry.at(-1)), parking),
  ).toBeLessThan(30);
});

test('acceptance 11: without location, the origin is picked by hand', async ({
  page,
  app,
}) => {
  await app.launch({settings: {permission: 'denied'}});

  await openRouteSetup(page, MUSEUM);

  await expect(page.getByText('Live guidance needs location')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();

  await getButton(page, 'Choose a starting point').click();
  await page.getByRole('searchbox').fill(STATION);
  await getRow(page, STATION).first().click();
  await getButton(page, 'Start').click();
  await getButton(page, 'Next').click();

  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
  await expect(page.getByText('Live guidance needs location')).toBeVisible();
});

test('a drive is followed by the wheelchair route from the parking', async ({
  page,
  app,
  simulator,
  findPlace,
}) => {
  await app.launch({position: await findPlace(LIBRARY)});
  await startTrip(page, MUSEUM, 'Driving');
  await simulator.walkRoute();

  await getButton(page, 'Continue by wheelchair').click();

  await expect(getButton(page, 'From: Accessible parking')).toBeVisible();
  await expect(getButton(page, `To: ${MUSEUM}`)).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Wheelchair'})).toBeChecked();
  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('a user who strays is rerouted to the destination', async ({
  page,
  app,
  simulator,
}) => {
  await app.launch();
  await startTrip(page, STATION, 'Visually impaired');

  await simulator.strayFromRoute();
  await expectOutput(simulator, 'speech', /^New route/);
  await simulator.walkRoute();

  await expectOutput(simulator, 'speech', /^You have arrived/);
});

test('Way blocked turns the user back onto another route', async ({
  page,
  app,
  simulator,
  findPlace,
}) => {
  await app.launch({position: await findPlace(STATION)});
  await startTrip(page, MUSEUM);
  await simulator.walkRoute(150);

  await getButton(page, 'Way blocked').click();
  await getButton(page, 'Find another way').click();

  await expect(getInstruction(page)).toHaveText(/^Turn around/);
});

test('a trip resumes offline after the app is killed', async ({
  page,
  app,
  simulator,
}) => {
  await app.launch();
  await startTrip(page, STATION, 'Visually impaired');
  await simulator.walkRoute(250);
  await simulator.updateSettings({hasNetwork: false});

  await app.restart();
  await getButton(page, 'Resume').click();
  await simulator.walkRoute();

  await expectOutput(simulator, 'speech', /^You have arrived/);
});
