import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];
const MAX_TAB_PRESSES = 100;

export async function expectNoAxeViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  const failures = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
  expect(failures).toEqual([]);
}

/** Presses Tab until `control` has the focus. */
export async function focusByKeyboard(control: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESSES} presses of Tab did not reach ${control}`);
}

export async function pressByKeyboard(control: Locator) {
  await focusByKeyboard(control);
  await control.page().keyboard.press('Enter');
}
