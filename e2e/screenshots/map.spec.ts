import type {Page} from '@playwright/test';

import {BRUSSELS_CENTER} from '@/domain/geometry';

import {
  captureState,
  expect,
  failRequests,
  openApp,
  stallRequests,
  test,
} from '../support';
import {waitForMarkers} from '../support/map';

const UNCOVERED_POSITION = {lat: 50, lng: 5.7};

async function openMap(page: Page, storedValues = {}) {
  await openApp(page, {position: BRUSSELS_CENTER, storedValues});
  await waitForMarkers(page);
}

for (const [name, storedValues] of [
  ['map-default', {}],
  ['map-high-contrast', {isHighContrast: true}],
  ['map-large-text', {textScale: 2}],
] as const) {
  test(name, async ({page}) => {
    await openMap(page, storedValues);
    await captureState(page, name);
  });
}

test('map-loading', async ({page}) => {
  await stallRequests(page, /^\/places$/);
  await openApp(page, {position: BRUSSELS_CENTER});
  await expect(page.getByText('Loading places')).toBeVisible();
  await captureState(page, 'map-loading');
});

test('map-error', async ({page}) => {
  await failRequests(page, /^\/places$/);
  await openApp(page, {position: BRUSSELS_CENTER});
  await expect(page.getByText('Places didn’t load')).toBeVisible();
  await captureState(page, 'map-error');
});

for (const [name, buttonName, pressCount] of [
  ['map-zoomed-out', 'Zoom out', 3],
  ['map-zoomed-in', 'Zoom in', 1],
] as const) {
  test(name, async ({page}) => {
    await openMap(page);
    for (let index = 0; index < pressCount; index++) {
      await page.getByRole('button', {name: buttonName}).click();
    }
    await waitForMarkers(page);
    await captureState(page, name);
  });
}

for (const [name, chipName] of [
  ['map-only-accessible', 'Only accessible'],
  ['map-parking', 'Parking'],
] as const) {
  test(name, async ({page}) => {
    await openMap(page);
    await page.getByRole('switch', {name: chipName}).check();
    await captureState(page, name);
  });
}

test('map-not-covered', async ({page}) => {
  await openApp(page, {position: UNCOVERED_POSITION});
  await expect(page.getByText('Area not yet covered')).toBeVisible();
  await captureState(page, 'map-not-covered');
});

test('map-location-denied', async ({page}) => {
  await openApp(page);
  await waitForMarkers(page);
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureState(page, 'map-location-denied');
});

test('map-default-profile', async ({page}) => {
  await openApp(page, {position: BRUSSELS_CENTER, storedValues: {profile: {}}});
  await waitForMarkers(page);
  await expect(page.getByText('aren’t your own yet')).toBeVisible();
  await captureState(page, 'map-default-profile');
});

test('place-list-default', async ({page}) => {
  await openMap(page);
  await page.getByRole('button', {name: /^List/}).click();
  await expect(page.getByRole('heading', {name: 'in view'})).toBeVisible();
  await captureState(page, 'place-list-default');
});

test('place-list-empty', async ({page}) => {
  await openMap(page);
  await page.getByRole('button', {name: /^List/}).click();
  await page.getByRole('switch', {name: 'Parking'}).check();
  await page.getByRole('switch', {name: 'Only accessible'}).check();
  await expect(page.getByText('No places match')).toBeVisible();
  await captureState(page, 'place-list-empty');
});

test('category-filter-default', async ({page}) => {
  await openApp(page);
  await page.getByRole('button', {name: 'All categories'}).click();
  await expect(page.getByText('24 of 24 selected')).toBeVisible();
  await captureState(page, 'category-filter-default');
});

test('category-filter-cleared', async ({page}) => {
  await openApp(page);
  await page.getByRole('button', {name: 'All categories'}).click();
  await page.getByRole('button', {name: 'Clear'}).click();
  await expect(page.getByText('0 of 24 selected')).toBeVisible();
  await captureState(page, 'category-filter-cleared');
});
