import {BRUSSELS_CENTER} from '@/domain/geometry';

import {expect, findSeedPlace, openApp, test} from './support';
import {locateMarkers, searchFor, waitForMarkers} from './support/map';
import {getVisibleText, openPlaceDetail} from './support/places';

test('acceptance check 4: an unmeasured place is amber and "Unknown"', async ({
  page,
}) => {
  await openApp(page);

  await openPlaceDetail(page, 'Linden Pharmacy');

  await expect(
    page.getByRole('heading', {name: 'Linden Pharmacy'}),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Unknown')).toHaveCSS(
    'color',
    'rgb(113, 70, 0)',
  );
});

test('acceptance check 6: the toilet filter survives a restart', async ({
  page,
}) => {
  await openApp(page, {position: BRUSSELS_CENTER});
  await page.getByRole('button', {name: 'All categories'}).click();
  await page.getByRole('button', {name: 'Clear'}).click();
  await page.getByRole('checkbox', {name: 'Toilet'}).click();

  await page.reload();

  await expect(page.getByRole('button', {name: 'Toilet only'})).toBeVisible();
  await waitForMarkers(page);
  await expect(locateMarkers(page, 'toilet_')).toHaveCount(
    await locateMarkers(page).count(),
  );
});

test('a postal code recentres the map', async ({page}) => {
  await openApp(page, {position: {lat: 50, lng: 5.7}});
  await expect(page.getByText('Area not yet covered')).toBeVisible();

  await searchFor(page, '1000');
  await page.keyboard.press('Enter');

  await waitForMarkers(page);
  await expect(page.getByText('Area not yet covered')).toBeHidden();
});

test('a drag pans the map below its controls', async ({page}) => {
  await openApp(page, {position: await findSeedPlace(page, 'Maison Orla')});
  const marker = page.getByRole('button', {name: /^Maison Orla/});
  await marker.hover();

  await page.mouse.move(30, 300);
  await page.mouse.down();
  await page.mouse.move(380, 300, {steps: 5});
  await page.mouse.up();

  await expect(marker).not.toBeInViewport();
});
