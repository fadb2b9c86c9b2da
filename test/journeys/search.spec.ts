import {getDistanceM} from '@evenway/contract';

import {expect, test} from './support';
import {
  getFacilityPins,
  getRow,
  searchPlace,
  searchText,
} from './support/search';

const STATION = 'Willow Bay Station';

async function getPinImages(map) {
  const pins = getFacilityPins(await map.getMarkers());
  return [...new Set(pins.map(({image}) => image))];
}

test('acceptance 2: a searched station centres the map, with every pin within 500 m', async ({
  page,
  app,
  map,
  findPlace,
}) => {
  const station = await findPlace(STATION);
  await app.launch({position: await findPlace('Ferry Pier')});

  await searchPlace(page, STATION);

  await expect(
    page.getByRole('checkbox', {name: /^\d+ lifts, Nearest/}),
  ).toBeVisible();
  await expect
    .poll(async () => getDistanceM((await map.getState()).centre, station))
    .toBeLessThan(5);
  const pins = getFacilityPins(await map.getMarkers());
  expect(pins.length).toBeGreaterThan(1);
  for (const pin of pins) {
    expect(getDistanceM(station, pin), pin.title).toBeLessThanOrEqual(500);
  }
});

test('acceptance 3: the toilet filter leaves only toilet pins, also after a restart', async ({
  page,
  app,
  map,
}) => {
  const toiletChip = page.getByRole('checkbox', {name: 'Accessible toilet'});
  await app.launch();
  await expect
    .poll(async () => (await getPinImages(map)).length)
    .toBeGreaterThan(1);

  await toiletChip.click();
  await expect.poll(() => getPinImages(map)).toEqual(['accessible_toilet']);

  await app.restart();
  await expect(toiletChip).toBeChecked();
  await expect.poll(() => getPinImages(map)).toEqual(['accessible_toilet']);
});

test('acceptance 4: Nearby lists culture within 1000 m, each with entrance, toilet and parking', async ({
  page,
  app,
  findPlace,
}) => {
  const station = await findPlace(STATION);
  await app.launch();
  await searchPlace(page, STATION);

  await page.getByRole('button', {name: 'Nearby services'}).click();
  await page.getByRole('radio', {name: '1 km'}).click();
  await page.getByRole('checkbox', {name: 'Culture'}).click();

  const rows = page.getByRole('button', {name: /metres?, Accessible entrance/});
  await expect(page.getByText('5 places within 1 km')).toBeVisible();
  await expect(rows).toHaveCount(5);
  for (const row of await rows.all()) {
    const [name] = (await row.getAttribute('aria-label')).split(', ');
    const place = await findPlace(name);
    expect(place.serviceType).toBe('culture');
    expect(getDistanceM(station, place)).toBeLessThanOrEqual(1000);
    for (const [feature, value] of Object.entries(place.access)) {
      await expect(row).toContainText(feature + value, {ignoreCase: true});
    }
  }
});

test('the nearest toilet is two taps from launch', async ({
  page,
  app,
  findPlace,
}) => {
  await app.launch({position: await findPlace(STATION)});

  await page.getByRole('checkbox', {name: 'Accessible toilet'}).click();
  await page.getByRole('button', {name: 'Show list'}).click();

  await expect(
    page.getByRole('button', {name: /metres?, /}).first(),
  ).toContainText(`Accessible toilet, ${STATION}`);
});

test('a pin opens Facility Detail while the Place sheet is open', async ({
  page,
  app,
  map,
}) => {
  await app.launch();
  await searchPlace(page, 'Lotus Park');
  await page.getByRole('checkbox', {name: /^\d+ toilets/}).click();
  await expect.poll(() => getPinImages(map)).toEqual(['accessible_toilet']);
  const markers = await map.getMarkers();
  const {title} = getFacilityPins(markers).find(
    pin => !markers.some(({id}) => id === `${pin.id}/count`),
  );

  await map.pressMarker(title);

  await expect(page.getByRole('heading', {name: title})).toBeVisible();
});

test('"Search this area" moves the ring to the panned map', async ({
  page,
  app,
  map,
}) => {
  await app.launch();
  await page.getByText(/within 500 m of you/).waitFor();
  const {ring: initialRing} = await map.getState();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(250, 400, {steps: 4});
  await page.mouse.up();

  await page.getByRole('button', {name: 'Search this area'}).click();

  const {ring} = await map.getState();
  expect(getDistanceM(ring.centre, initialRing.centre)).toBeGreaterThan(300);
});

test('a Chinese input method keeps its composition while results arrive', async ({
  page,
  app,
}) => {
  await app.launch();
  await searchText(page, '');
  const session = await page.context().newCDPSession(page);

  await session.send('Input.imeSetComposition', {
    text: 'ren min',
    selectionStart: 7,
    selectionEnd: 7,
  });
  await page.getByRole('heading', {name: /ren min|Best match/}).waitFor();
  await session.send('Input.insertText', {text: '人民'});

  await expect(page.getByRole('searchbox')).toHaveValue('人民');
  await expect(getRow(page, 'People’s Square').first()).toBeVisible();
});
