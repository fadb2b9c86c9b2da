import type {Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function getTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', {name, exact: true});
}

/** Covered screens stay in the page, and `getByText` alone would match them. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}
