import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page, test} from '@playwright/test';
import path from 'node:path';

import {
  findOverflowingTexts,
  findOverlappingControls,
  findSmallTargets,
  findSplitWords,
} from './layoutChecks';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];
const CONTROL_SELECTOR =
  ':is(button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]):visible';
const MIN_TARGET_PX = 48;
export const MIN_VOICE_MODE_TARGET_PX = 72;

/** An enum value, a message key, a placeholder or a missing value. */
const IDENTIFIER_PATTERN = /[a-z]_[a-z]|[a-z]{2}\.[a-z]{2}|{{|undefined|NaN/;

/** Returns the open sheet, or else the page. */
async function getActiveLayer(page: Page) {
  const sheet = page.getByRole('dialog');
  return (await sheet.isVisible()) ? sheet : page.locator('body');
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(WCAG_22_AA_TAGS)
    // All frames share an origin, so axe needs no second page to merge results.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

/**
 * Checks the current screen or sheet against WCAG 2.2 AA, and for small or
 * overlapping targets, clipped text and untranslated identifiers. With
 * `SCREENSHOT_DIR` set, it also saves a screenshot there.
 */
export async function auditScreen(
  page: Page,
  screenName: string,
  minTargetPx = MIN_TARGET_PX,
) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const layer = await getActiveLayer(page);
  // react-native-web gives every Text a `dir` attribute.
  const texts = layer.locator('[dir]:visible');
  const controls = layer.locator(CONTROL_SELECTOR);

  const defectsByCheck = {
    axe: await findAxeViolations(page),
    'small target': await controls.evaluateAll(findSmallTargets, minTargetPx),
    overlap: await controls.evaluateAll(findOverlappingControls),
    overflow: await texts.evaluateAll(findOverflowingTexts),
    'split word': await texts.evaluateAll(findSplitWords),
    identifier: (await layer.ariaSnapshot())
      .split('\n')
      .filter(line => IDENTIFIER_PATTERN.test(line)),
  };
  const defects = Object.entries(defectsByCheck).flatMap(([check, details]) =>
    details.map(detail => `${check}: ${detail}`),
  );
  expect.soft(defects, screenName).toEqual([]);

  if (process.env.SCREENSHOT_DIR) {
    const [, suiteTitle] = test.info().titlePath;
    await page.screenshot({
      path: path.join(
        process.env.SCREENSHOT_DIR,
        suiteTitle,
        `${screenName}.png`,
      ),
    });
  }
}
