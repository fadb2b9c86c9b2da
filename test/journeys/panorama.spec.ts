import {PANORAMA_VIEWER_PATH} from '@evenway/contract';

import {API_PATH} from '../../dev/previewUrls';
import {expect, test} from './support';
import {getButton} from './support/controls';
import {startTrip} from './support/trip';

/** On Harbour Avenue's east pavement, where the sample city has a panorama. */
const PANORAMA_POSITION = {lat: 22.30003, lon: 160.0001};

const getArrow = page => page.frameLocator('iframe').locator('.arrow');

/** Returns how many px the arrow lies to the right of the view's centre. */
async function getArrowOffset(page) {
  const centreX = await getArrow(page).evaluate(element => {
    const {x, width} = element.getBoundingClientRect();
    return x + width / 2;
  });
  return centreX - page.viewportSize().width / 2;
}

test('acceptance 9: without imagery, the map shows with a notice', async ({
  page,
  app,
  map,
}) => {
  await app.launch({fixedBackend: {hasPanorama: false}});

  await startTrip(page, 'City Museum', 'Panorama');

  await expect(page.getByText('No panorama here')).toBeVisible();
  expect((await map.getState()).routeLines).toHaveLength(1);
});

test('a failed image shows the map with a notice', async ({page, app}) => {
  await page.route('**/media/panoramas/*', route => route.abort());
  await app.launch({position: PANORAMA_POSITION});

  await startTrip(page, 'Ferry Pier', 'Panorama');

  await expect(page.getByText('No panorama here')).toBeVisible();
});

test('the viewer refuses an image outside the media path', async ({page}) => {
  await page.goto(API_PATH + PANORAMA_VIEWER_PATH);

  const event = await page.evaluate(
    () =>
      new Promise(resolve => {
        window.ReactNativeWebView = {postMessage: resolve};
        window.postMessage(
          JSON.stringify({
            type: 'show',
            imageUrl: 'arrow.svg',
            arrow: {yaw: 0, pitch: 0, rotation: 0},
          }),
        );
      }),
  );

  expect(JSON.parse(event)).toEqual({type: 'failed', imageUrl: 'arrow.svg'});
});

test.describe('the arrow stays fixed in the scene', () => {
  test.beforeEach(async ({page, app}) => {
    await app.launch({position: PANORAMA_POSITION});
    await startTrip(page, 'Ferry Pier', 'Panorama');
    await expect(getArrow(page)).toBeVisible();
    await expect(getButton(page, 'Look right')).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
  });

  test('when buttons turn the view and turn it back', async ({page}) => {
    await getButton(page, 'Look right').click();
    await expect.poll(() => getArrowOffset(page)).toBeLessThan(-100);

    await getButton(page, 'Face the way ahead').click();

    await expect.poll(() => getArrowOffset(page)).toBeCloseTo(0, -1);
  });

  test('when the view is dragged', async ({page}) => {
    await page.mouse.move(100, 400);
    await page.mouse.down();
    await page.mouse.move(200, 400, {steps: 5});

    await expect.poll(() => getArrowOffset(page)).toBeGreaterThan(50);
  });

  test('when the phone turns right', async ({page}) => {
    await page.getByRole('switch', {name: 'Turn with the phone'}).click();
    let alpha = 180;

    await expect
      .poll(async () => {
        alpha -= 10;
        await getArrow(page).dispatchEvent('deviceorientation', {
          alpha,
          beta: 70,
          gamma: 0,
        });
        return getArrowOffset(page);
      })
      .toBeLessThan(-30);
  });
});
