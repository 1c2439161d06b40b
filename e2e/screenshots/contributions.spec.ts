import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {
  captureState,
  expect,
  failRequests,
  findSeedPlace,
  openApp,
  stallRequests,
} from '../support';
import {openAppAs, requestAs} from '../support/accounts';
import {addPlace} from '../support/addPlace';
import {contributorTest as test} from '../support/contributorTest';
import {saveMeasurement} from '../support/measure';
import {uploadThreePhotos} from '../support/photos';
import {createPlaceAs} from '../support/places';

const position = {lat: 50.862, lng: 4.385};

function openContributeTab(page: Page) {
  return page.getByRole('tab', {name: 'Contribute'}).click();
}

async function captureTab(page: Page, state: string, expectedText: string) {
  await openContributeTab(page);
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await captureState(page, `contributions-${state}`);
}

test('contributions-signed-out', async ({page}) => {
  await openApp(page);
  await captureTab(page, 'signed-out', 'Sign in to add places');
});

test('contributions-empty', async ({page, session}) => {
  await openAppAs(page, session);
  await captureTab(page, 'empty', 'will appear here');
});

test('contributions-loading', async ({page, session}) => {
  await stallRequests(page, /^\/contributions/);
  await openAppAs(page, session);
  await captureTab(page, 'loading', 'My contributions');
});

test('contributions-error', async ({page, session}) => {
  await failRequests(page, /^\/contributions/);
  await openAppAs(page, session);
  await captureTab(page, 'error', 'This didn’t load');
});

test('contributions-default', async ({page, session}) => {
  const placeId = await createPlaceAs(page, session, 'Café Lumen', {position});
  const reportedPlace = await findSeedPlace(page, 'De Kelder');
  const postRecord = (path: string, data: object) =>
    requestAs(page, session, 'POST', path, {data: {id: randomUUID(), ...data}});
  await uploadThreePhotos(page, session, placeId);
  await postRecord('/reports', {
    placeId: reportedPlace.id,
    reason: 'wrong_location',
  });
  await postRecord('/measurements', {
    placeId,
    doorWidthCm: 78,
    stepHeightCm: 2,
  });
  await openAppAs(page, session);
  await captureTab(page, 'default', 'Entrance photo');
});

test('contributions-pending and contributions-failed', async ({
  page,
  session,
}) => {
  await openAppAs(page, session, {position});
  await openContributeTab(page);
  await expect(page.getByText('will appear here')).toBeVisible();
  await page.context().setOffline(true);
  await addPlace(page, 'Bar or café', 'Café Lumen');
  await saveMeasurement(page, {'Door width': 78, 'Step height': 2});
  await page.getByRole('button', {name: 'Done'}).click();
  await captureTab(page, 'pending', 'Waiting for a connection');

  await failRequests(page, /^\/measurements/, {
    status: 404,
    code: 'place_not_found',
  });
  await page.context().setOffline(false);
  await captureTab(page, 'failed', 'This place is no longer on the map');
});
