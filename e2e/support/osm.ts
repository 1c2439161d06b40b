import {expect, type Page} from '@playwright/test';

import type {PlaceDetail} from '@/api/generated';

import {findSeedPlace} from './api';

const FAKE_OSM_REQUEST = {
  headers: {'User-Agent': 'Rolvia/e2e'},
  failOnStatusCode: true,
};

export async function openOsmLinkScreen(page: Page) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: /^OpenStreetMap/}).click();
}

/**
 * Starts linking from the open link screen and answers the fake's consent page.
 * That opens in a new tab, where the redirect then starts the app.
 */
export async function submitOsmConsent(
  page: Page,
  decision: 'Authorize' | 'Deny',
) {
  const [appPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', {name: /^Link (my account|again)$/}).click(),
  ]);
  await appPage.waitForURL(/\/oauth2\/authorize/);
  const osmOrigin = new URL(appPage.url()).origin;
  await appPage.getByRole('button', {name: decision}).click();
  await expect(
    appPage
      .getByText(
        decision === 'Deny'
          ? 'Your account wasn’t linked'
          : 'Linked as TestMapper',
      )
      .first(),
  ).toBeVisible();
  return {appPage, osmOrigin};
}

/** Returns the tags that the fake at osmOrigin holds for a seed place. */
export async function fetchOsmTags(
  page: Page,
  osmOrigin: string,
  placeName: string,
): Promise<Record<string, string>> {
  const {id} = await findSeedPlace(page, placeName);
  const placeResponse = await page.request.get(`/api/places/${id}`);
  const {osmId}: PlaceDetail = await placeResponse.json();
  const response = await page.request.get(
    `${osmOrigin}/api/0.6/${osmId}.json`,
    FAKE_OSM_REQUEST,
  );
  return (await response.json()).elements[0].tags;
}

export async function revokeOsmAccess(page: Page, osmOrigin: string) {
  await page.request.delete(
    `${osmOrigin}/oauth2/authorized_applications/TestMapper`,
    FAKE_OSM_REQUEST,
  );
}
