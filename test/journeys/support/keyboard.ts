import type {Locator} from '@playwright/test';

const MAX_TAB_PRESSES = 100;

/** Presses Tab until `control` has the focus. */
async function focusByKeyboard(control: Locator) {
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

export async function typeByKeyboard(field: Locator, text: string) {
  await focusByKeyboard(field);
  await field.page().keyboard.type(text);
}
