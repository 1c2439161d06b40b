import {expect, type Page} from '@playwright/test';

/** Opens Add place from a tab, and confirms the position that openApp was given. */
export async function openPlaceForm(page: Page) {
  await page.getByRole('button', {name: 'Add a place'}).click();
  const locateButton = page.getByRole('button', {name: 'I am here'});
  await locateButton.click();
  await expect(locateButton).toBeEnabled();
  await page.getByRole('button', {name: 'Use this spot'}).click();
}

export async function fillPlaceForm(
  page: Page,
  category: string,
  name: string,
) {
  await page.getByRole('button', {name: /^Category/}).click();
  await page.getByRole('radio', {name: category, exact: true}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
}

/** Ends on the first question of Measure. */
export async function addPlace(page: Page, category: string, name: string) {
  await openPlaceForm(page);
  await fillPlaceForm(page, category, name);
  await page.getByRole('button', {name: 'Save and measure'}).click();
}
