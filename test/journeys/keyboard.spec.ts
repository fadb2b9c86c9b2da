import {expect, test} from './support';
import {getButton, getTab} from './support/controls';
import {pressByKeyboard, typeByKeyboard} from './support/keyboard';
import {getFacilityPins, getPlaceSheet, getRow} from './support/search';
import {openRouteSetup} from './support/trip';

const STATION = 'Willow Bay Station';
const LIBRARY = 'Central Library';

test('a search leads to arrival by keyboard, with no map, and each stage is announced', async ({
  page,
  app,
  simulator,
}) => {
  const expectAnnouncement = pattern =>
    expect
      .poll(() => simulator.getOutput('announcement'))
      .toContainEqual(expect.stringMatching(pattern));
  await app.launch({settings: {hasMapTiles: false}});

  await pressByKeyboard(getButton(page, 'Search places and facilities'));
  await typeByKeyboard(page.getByRole('searchbox'), LIBRARY);
  await expectAnnouncement(/^\d+ results? for “Central Library”/);
  await pressByKeyboard(getRow(page, LIBRARY).first());
  await pressByKeyboard(getButton(page, 'Navigate'));
  await expectAnnouncement(/^\d+ routes? found/);
  await pressByKeyboard(getButton(page, 'Start'));

  await pressByKeyboard(getButton(page, 'Play voice guidance'));
  await expect(getButton(page, 'Pause voice guidance')).toBeFocused();
  await page.keyboard.press('Enter');
  await simulator.walkRoute();
  await expectAnnouncement(/^You have arrived/);
  await pressByKeyboard(getButton(page, 'Done'));
  await expect(getTab(page, 'Map')).toBeVisible();
});

test('a report goes from start to deletion by keyboard, with no map, drag or swipe', async ({
  page,
  app,
}) => {
  const getField = name => page.getByRole('textbox', {name});
  await app.launch({settings: {permission: 'blocked', hasMapTiles: false}});
  await pressByKeyboard(getTab(page, 'Saved'));
  await pressByKeyboard(getButton(page, 'Report a facility'));

  await pressByKeyboard(page.getByRole('radio', {name: 'Ramp'}));
  await pressByKeyboard(getButton(page, 'Save report'));
  await expect(getField('Name')).toBeFocused();
  await page.keyboard.type('Side ramp');
  await pressByKeyboard(getButton(page, 'Choose a place'));
  await typeByKeyboard(page.getByRole('searchbox'), 'library');
  await pressByKeyboard(getRow(page, 'Central Library').first());
  await typeByKeyboard(getField('Slope'), '6');
  await pressByKeyboard(getButton(page, 'Save report'));

  await pressByKeyboard(getButton(page, 'Edit report'));
  await typeByKeyboard(getField('Note'), 'Has a handrail');
  await pressByKeyboard(getButton(page, 'Save report'));
  await pressByKeyboard(getButton(page, 'Withdraw report'));
  await pressByKeyboard(getButton(page, 'Restore report'));
  await expect(page.getByText('Has a handrail')).toBeVisible();

  await pressByKeyboard(getButton(page, 'Back'));
  await pressByKeyboard(getButton(page, 'Delete Side ramp'));
  await expect(page.getByText('Deleted Side ramp')).toBeFocused();
  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('each travel mode has a name, a role and a state', async ({page, app}) => {
  await app.launch();
  await openRouteSetup(page, LIBRARY);

  await pressByKeyboard(page.getByRole('radio', {name: 'Driving'}));

  await expect(page.getByRole('radiogroup', {name: 'Travel mode'}))
    .toMatchAriaSnapshot(`
      - radio "Wheelchair" [checked=false]
      - radio "Visually impaired" [checked=false]
      - radio "Driving" [checked]
      - radio "Panorama" [checked=false]
    `);
});

test('every pin is also a list row', async ({page, app, map, findPlace}) => {
  await app.launch({position: await findPlace(STATION)});
  await pressByKeyboard(
    page.getByRole('checkbox', {name: 'Accessible toilet'}),
  );
  await getButton(page, 'Clear filters').waitFor();
  const pins = getFacilityPins(await map.getMarkers());

  await pressByKeyboard(getButton(page, 'Show list'));

  expect(pins.length).toBeGreaterThan(1);
  await expect(page.getByRole('heading')).toHaveText(/^7 facilities/);
  await expect(getButton(page, /, \d+ metres, /)).toHaveCount(7);
  for (const {title} of pins) {
    await expect(getRow(page, title).first()).toBeVisible();
  }
});

test('a sheet takes the focus, hides the screen behind it and returns the focus', async ({
  page,
  app,
}) => {
  const sheet = page.getByRole('dialog', {name: 'Directions'});
  await app.launch();
  await openRouteSetup(page, LIBRARY);
  await expect(getButton(page, 'Directions')).toBeEnabled();

  await pressByKeyboard(getButton(page, 'Directions'));
  await expect(sheet.getByRole('heading')).toBeFocused();
  await expect(sheet).toHaveAttribute('aria-modal', 'true');
  for (const key of ['Shift+Tab', 'Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Directions')).toBeFocused();
});

test('the keyboard opens the Place sheet, which takes and returns the focus', async ({
  page,
  app,
}) => {
  const searchButton = page.getByRole('button', {
    name: 'Search places and facilities',
  });
  await app.launch();

  await pressByKeyboard(searchButton);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.insertText(STATION);
  await pressByKeyboard(getRow(page, STATION));
  await expect(getPlaceSheet(page, STATION).getByRole('heading')).toBeFocused();

  await pressByKeyboard(page.getByRole('button', {name: 'Close this place'}));
  await expect(searchButton).toBeFocused();
});

test('the large-text switch follows the keyboard, its row and itself', async ({
  page,
  app,
}) => {
  const control = page.getByRole('switch', {name: 'Large text'});
  const label = page.getByText('Large text');
  await app.launch();
  await getTab(page, 'Me').click();

  await control.press('Space');
  await expect(label).toHaveCSS('font-size', '20px');
  await label.tap();
  await expect(control).not.toBeChecked();
  await control.tap();
  await expect(control).toBeChecked();
});
