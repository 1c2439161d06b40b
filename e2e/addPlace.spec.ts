import type {Page} from '@playwright/test';

import type {ContributionList} from '@/api/generated';

import {expect, findSeedPlace} from './support';
import {openAppAs, requestAs} from './support/accounts';
import {addPlace} from './support/addPlace';
import {locateButton} from './support/buttons';
import {contributorTest as test} from './support/contributorTest';
import {saveMeasurement} from './support/measure';
import {goOffline} from './support/offline';
import {chooseThreePhotos} from './support/photos';
import {getVisibleText, openPlaceDetail} from './support/places';

const POSITION_WITHOUT_PLACES = {lat: 50.865, lng: 4.38};

function clickFirstButton(page: Page, name: string | RegExp) {
  return locateButton(page, name).first().click();
}

async function runRowAction(page: Page, rowName: RegExp, actionName: string) {
  await page.getByRole('tab', {name: 'Contribute'}).click();
  await clickFirstButton(page, rowName);
  await clickFirstButton(page, actionName);
}

test('acceptance checks 2 and 3: a measured new place is green, and red after a 6 cm step', async ({
  page,
  session,
}) => {
  const marker = page.locator('[data-marker-image][aria-label^="Chez Vesper"]');
  await openAppAs(page, session, {position: POSITION_WITHOUT_PLACES});

  await test.step('check 2', async () => {
    await addPlace(page, 'Restaurant', 'Chez Vesper');
    await saveMeasurement(page, {'Door width': 78, 'Step height': 2});
    await clickFirstButton(page, 'Done');

    await expect(marker).toHaveAttribute(
      'data-marker-image',
      'restaurant_accessible',
    );
    await marker.click();
    await expect(
      getVisibleText(page, 'Door 78 cm, your chair 70 cm'),
    ).toBeVisible();
    await clickFirstButton(page, /^Close/);
  });

  await test.step('check 3', async () => {
    await runRowAction(page, /Door 78 cm, step 2 cm.*Published/, 'Edit');
    await saveMeasurement(page, {'Step height': 6, Ramp: 'No'});
    await clickFirstButton(page, 'Done');
    await expect(
      page.getByRole('button', {name: /step 6 cm.*Published/}),
    ).toBeVisible();
    await page.getByRole('tab', {name: 'Map'}).click();

    await expect(marker).toHaveAttribute(
      'data-marker-image',
      'restaurant_not_accessible',
    );
  });
});

test('sends offline contributions once and in order after a restart', async ({
  page,
  session,
}) => {
  test.slow();
  const writes: string[] = [];
  page.on('response', response => {
    const method = response.request().method();
    const {pathname} = new URL(response.url());
    if (
      method !== 'GET' &&
      /^\/api\/(places|measurements|photos|reports)/.test(pathname)
    ) {
      writes.push(`${method} ${pathname}`);
    }
  });
  await openAppAs(page, session, {
    position: await findSeedPlace(page, 'Maison Orla'),
  });
  await expect(page.getByRole('button', {name: /^Maison Orla/})).toBeVisible();
  await goOffline(page);

  await addPlace(page, 'Museum', 'Tram Museum');
  await saveMeasurement(page, {'Door width': 90});
  await clickFirstButton(page, 'Done');
  await runRowAction(page, /New place/, 'View place');
  await clickFirstButton(page, 'Add photos');
  await chooseThreePhotos(page);
  await clickFirstButton(page, 'Upload 3 photos');
  await clickFirstButton(page, 'Done');
  await clickFirstButton(page, /^Edit place/);
  await page.getByRole('textbox', {name: 'Name'}).fill('Tramway Museum');
  await clickFirstButton(page, 'Save changes');
  await clickFirstButton(page, 'Back');
  await page.getByRole('tab', {name: 'Map'}).click();
  await openPlaceDetail(page, 'Maison Orla');
  await clickFirstButton(page, /^Report issue/);
  await page.getByRole('radio', {name: 'Wrong location'}).click();
  await clickFirstButton(page, 'Send report');
  await clickFirstButton(page, 'Done');

  await page.reload();
  await page.getByRole('tab', {name: 'Contribute'}).click();
  await expect(page.getByText('Waiting for a connection')).toHaveCount(6);
  await page.context().setOffline(false);
  await expect(page.getByText('With a moderator')).toBeVisible();

  expect(writes).toEqual(
    ['places', 'measurements', 'photos', 'photos', 'photos', 'reports'].map(
      path => `POST /api/${path}`,
    ),
  );
  const response = await requestAs(page, session, 'GET', '/contributions');
  const {items}: ContributionList = await response.json();
  expect(items.map(({kind, place}) => `${kind} of ${place.name}`)).toEqual([
    'report of Maison Orla',
    ...Array(3).fill('photo of Tramway Museum'),
    'measurement of Tramway Museum',
    'place of Tramway Museum',
  ]);
});
