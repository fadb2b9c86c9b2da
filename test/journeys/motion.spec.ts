import {expect, test} from './support';
import {getButton} from './support/controls';
import {openRouteSetup} from './support/trip';

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.use({reducedMotion});

    test(`a sheet opens ${isAnimated ? 'with' : 'without'} an animation`, async ({
      page,
      app,
    }) => {
      await app.launch();
      await openRouteSetup(page, 'Maritime Museum');
      await page.evaluate(() => {
        window.hasAnimated = false;
        addEventListener('animationstart', () => (window.hasAnimated = true), {
          capture: true,
        });
      });

      await getButton(page, 'Directions').click();
      await getButton(page, 'Close').click({trial: true});

      expect(await page.evaluate(() => window.hasAnimated)).toBe(isAnimated);
    });
  });
}
