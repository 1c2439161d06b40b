import type {Page} from '@playwright/test';

import {BRUSSELS_CENTER} from '@/domain/geometry';
import {createPlace} from '@test/fixtures/places';

import {captureState, expect, findSeedPlace, openApp, test} from '../support';
import {searchFor, waitForMarkers} from '../support/map';
import {goOffline} from '../support/offline';

async function restartOffline(page: Page) {
  await openApp(page, {position: BRUSSELS_CENTER});
  await waitForMarkers(page);
  await goOffline(page);
  await page.reload();
  await waitForMarkers(page);
}

test('map-offline', async ({page}) => {
  await restartOffline(page);
  await expect(page.getByText('Showing places saved')).toBeVisible();
  await captureState(page, 'map-offline');
});

test('map-offline-empty', async ({page}) => {
  await goOffline(page);
  await openApp(page, {isOnboarded: false});
  await expect(page.getByText('when you’re back online')).toBeVisible();
  await captureState(page, 'map-offline-empty');
});

test('search-offline', async ({page}) => {
  await restartOffline(page);
  await searchFor(page, 'restaurant');
  await expect(page.getByText('saved on this phone').first()).toBeVisible();
  await captureState(page, 'search-offline');
});

test('place-detail-offline', async ({page}) => {
  async function openDetail() {
    await searchFor(page, 'Maison Orla');
    await page.getByRole('button', {name: /Maison Orla.*Door/}).click();
    await expect(page.getByText('Belgian').first()).toBeVisible();
  }
  await openApp(page, {position: BRUSSELS_CENTER});
  await openDetail();
  await goOffline(page);
  await page.reload();
  await openDetail();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureState(page, 'place-detail-offline');
});

test('saved-default', async ({page}) => {
  const places = await Promise.all(
    ['Maison Orla', 'Linden Pharmacy', 'De Kelder'].map(name =>
      findSeedPlace(page, name),
    ),
  );
  const removedPlace = createPlace({name: 'The Old Bakery'});
  const savedPlaces = [...places, removedPlace].map(place => ({
    ...place,
    summary: place,
  }));
  await openApp(page, {position: BRUSSELS_CENTER, storedValues: {savedPlaces}});
  await page.getByRole('tab', {name: 'Saved'}).click();
  await expect(page.getByText('No longer on the map')).toBeVisible();
  await captureState(page, 'saved-default');
});

test('saved-empty', async ({page}) => {
  await openApp(page);
  await page.getByRole('tab', {name: 'Saved'}).click();
  await expect(
    page.getByRole('heading', {name: 'No saved places yet'}),
  ).toBeVisible();
  await captureState(page, 'saved-empty');
});
