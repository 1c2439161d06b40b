import {expect, type Locator, type Page} from '@playwright/test';

/** Locates the markers whose image name starts with imageNamePrefix. */
export function locateMarkers(page: Page, imageNamePrefix = ''): Locator {
  const condition = imageNamePrefix && `^="${imageNamePrefix}"`;
  return page.locator(`[data-marker-image${condition}]`);
}

export async function waitForMarkers(page: Page): Promise<void> {
  await expect(locateMarkers(page).first()).toBeVisible();
  await expect(page.getByText('Loading places')).toBeHidden();
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('button', {name: 'Search for a place'}).click();
  await page.getByRole('searchbox').fill(text);
}
