import {expect, type Page} from '@playwright/test';

import {getVisibleText} from './places';

export async function openRoutePlanner(page: Page) {
  await page.getByRole('button', {name: 'Plan a route'}).click();
}

/** Opens the planner from the map, with the first search result for name as its destination. */
export async function planRouteTo(page: Page, name: string) {
  await openRoutePlanner(page);
  await page.getByRole('button', {name: 'Choose a destination'}).click();
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', {name: `${name}, `})
    .first()
    .click();
}

export async function waitForRoute(page: Page) {
  await expect(
    getVisibleText(page, 'Most slopes are not checked'),
  ).toBeVisible();
}
