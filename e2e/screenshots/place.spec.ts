import {BRUSSELS_CENTER} from '@/domain/geometry';

import {
  captureState,
  expect,
  failRequests,
  openApp,
  stallRequests,
  test,
} from '../support';
import {
  getVisibleText,
  openPlaceDetail,
  openPlaceSheet,
} from '../support/places';

const DETAIL_PATH = /^\/places\/[^/]+$/;
const PARKING_PROFILE = {parkWidthCm: 350, parkLengthCm: 500};

for (const [state, name, expectedText] of [
  ['accessible', 'Maison Orla', 'Door 78 cm, your chair 70 cm'],
  ['unknown', 'Linden Pharmacy', 'Call ahead'],
  ['partly-measured', 'Atelier Nova', 'Door 90 cm, step not measured'],
  ['not-accessible', 'De Kelder', 'Step 14 cm, your limit 3 cm'],
] as const) {
  test(`place-sheet-${state}`, async ({page}) => {
    await openApp(page, {position: BRUSSELS_CENTER});
    await openPlaceSheet(page, name);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureState(page, `place-sheet-${state}`);
  });
}

for (const [state, name, expectedText, profile] of [
  ['place-detail-accessible', 'Maison Orla', 'Accessible for you', {}],
  ['place-detail-unknown', 'Linden Pharmacy', 'Nobody has measured', {}],
  ['place-detail-not-accessible', 'De Kelder', 'Step 14 cm', {}],
  ['place-detail-narrow-door', 'The Narrow Page', 'Door 66 cm', {}],
  [
    'parking-detail-suitable',
    "Bay Rue de l'Exemple",
    'Suitable for you',
    PARKING_PROFILE,
  ],
  [
    'parking-detail-not-suitable',
    'Bay Avenue des Tilleuls',
    'Bay 330 cm wide, you need 350 cm',
    PARKING_PROFILE,
  ],
  [
    'parking-detail-no-profile',
    'Bay Avenue des Tilleuls',
    'Set your parking space',
    {},
  ],
] as const) {
  test(state, async ({page}) => {
    await openApp(page, {profile});
    await openPlaceDetail(page, name);
    await expect(getVisibleText(page, 'Show on map')).toBeVisible();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureState(page, state);
  });
}

for (const [name, storedValues] of [
  ['place-detail-high-contrast', {isHighContrast: true}],
  ['place-detail-large-text', {textScale: 2}],
] as const) {
  test(name, async ({page}) => {
    await openApp(page, {storedValues});
    await openPlaceDetail(page, 'Maison Orla');
    await expect(getVisibleText(page, 'Show on map')).toBeVisible();
    await captureState(page, name);
  });
}

test('place-detail-scrolled', async ({page}) => {
  await openApp(page, {position: BRUSSELS_CENTER});
  await openPlaceDetail(page, 'Maison Orla');
  await page.getByRole('link', {name: 'Website'}).scrollIntoViewIfNeeded();
  await captureState(page, 'place-detail-scrolled');
});

test('place-detail-loading', async ({page}) => {
  await openApp(page);
  await stallRequests(page, DETAIL_PATH);
  await openPlaceDetail(page, 'Jardin des Plumes');
  await page
    .getByRole('progressbar', {name: 'Loading this place'})
    .scrollIntoViewIfNeeded();
  await captureState(page, 'place-detail-loading');
});

test('place-detail-error', async ({page}) => {
  await openApp(page);
  await failRequests(page, DETAIL_PATH);
  await openPlaceDetail(page, 'Maison Orla');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureState(page, 'place-detail-error');
});

test('place-detail-not-found', async ({page}) => {
  await openApp(page);
  await failRequests(page, DETAIL_PATH, {status: 404, code: 'place_not_found'});
  await openPlaceDetail(page, 'Maison Orla');
  await expect(
    page.getByRole('button', {name: 'Back to the map'}),
  ).toBeVisible();
  await captureState(page, 'place-detail-not-found');
});
