import type {Locator, Page} from '@playwright/test';

/** A string must equal the button's whole name. */
export function locateButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function clickButton(page: Page, name: string | RegExp) {
  return locateButton(page, name).click();
}
