import type {Page} from '@playwright/test';

import {BRUSSELS_CENTER} from '@/domain/geometry';

import {captureState, expect, openApp, test} from '../support';
import {clickButton} from '../support/buttons';
import {openAppWithPlace} from '../support/measure';
import {getVisibleText, openPlaceDetail} from '../support/places';

const PARKING_PROFILE = {parkWidthCm: 350, parkLengthCm: 500};
const UNCOVERED_POSITION = {lat: 50.2, lng: 5.5};

async function captureText(page: Page, state: string, text: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureState(page, state);
}

async function captureVisit(page: Page, state: string) {
  const heading = page.getByRole('heading', {name: 'Your whole visit'});
  await expect(getVisibleText(page, 'About this place')).toBeVisible();
  await expect(page.getByText('Checking…')).toHaveCount(0);
  await heading.evaluate(element => element.scrollIntoView());
  await captureState(page, state);
}

test('visit: by car', async ({page}) => {
  await openApp(page, {profile: PARKING_PROFILE});
  await openPlaceDetail(page, 'Maison Orla');
  await captureVisit(page, 'place-detail-visit');

  await clickButton(page, 'Parking nearby');
  await captureText(page, 'parking-list-default', 'places to park near');
});

test('visit: blocked at the entrance', async ({page}) => {
  await openApp(page);
  await openPlaceDetail(page, 'De Kelder');
  await captureVisit(page, 'place-detail-visit-blocked');

  await clickButton(page, /^Entrance, .*Does not fit$/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'place-detail-visit-entrance');
});

test('visit: large text', async ({page}) => {
  await openApp(page, {profile: PARKING_PROFILE, storedValues: {textScale: 2}});
  await openPlaceDetail(page, 'Linden Pharmacy');
  await captureVisit(page, 'place-detail-visit-large-text');
});

test('parking-list-empty', async ({page}) => {
  await openAppWithPlace(page, 'Sorrel Gallery', 'museum');
  await openPlaceDetail(page, 'Sorrel Gallery');
  await clickButton(page, 'Parking nearby');
  await captureText(page, 'parking-list-empty', 'No bays nearby');
});

test('profile-parking-guide', async ({page}) => {
  await openApp(page, {profile: PARKING_PROFILE});
  await page.getByRole('tab', {name: 'Profile'}).click();
  await clickButton(page, 'How to measure your space');
  await captureText(page, 'profile-parking-guide', 'With a rear lift or ramp');
});

for (const [state, position, toiletText, measureText] of [
  ['default', BRUSSELS_CENTER, 'open ones come first', 'Tap one to measure it'],
  ['empty', UNCOVERED_POSITION, 'No toilets found', 'Nothing to measure here'],
] as const) {
  test(`toilet-list-${state}`, async ({page}) => {
    await openApp(page, {position});
    await clickButton(page, 'Search for a place or address');
    await clickButton(page, 'Nearest toilet');
    await captureText(page, `toilet-list-${state}`, toiletText);
  });

  test(`measure-nearby-${state}`, async ({page}) => {
    await openApp(page, {position});
    await page.getByRole('tab', {name: 'Contribute'}).click();
    await clickButton(page, 'Measure nearby');
    await captureText(page, `measure-nearby-${state}`, measureText);
  });
}
