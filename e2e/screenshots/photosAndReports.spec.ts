import {randomUUID} from 'node:crypto';

import {captureState, expect, findSeedPlace} from '../support';
import {createAccount, openAppAs, requestAs} from '../support/accounts';
import {contributorTest as test} from '../support/contributorTest';
import {
  chooseThreePhotos,
  interruptUpload,
  uploadThreePhotos,
} from '../support/photos';
import {
  createPlaceAs,
  getVisibleText,
  openPlaceDetail,
} from '../support/places';

test('add-photos-empty, camera-denied, tagging and uploading', async ({
  page,
  session,
}) => {
  await openAppAs(page, session, {isCameraBlocked: true});
  await openPlaceDetail(page, 'Maison Orla');
  await page.getByRole('button', {name: 'Add photos'}).click();
  await expect(page.getByText('Show the way in')).toBeVisible();
  await captureState(page, 'add-photos-empty');

  await page.getByRole('button', {name: 'Take photo'}).click();
  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  await captureState(page, 'add-photos-camera-denied');

  await chooseThreePhotos(page);
  await captureState(page, 'add-photos-tagging');

  await interruptUpload(page, 2, 'stall');
  await page.getByRole('button', {name: 'Upload 3 photos'}).click();
  await expect(
    page.getByRole('progressbar', {name: 'Upload of photo 2'}),
  ).toBeVisible();
  await captureState(page, 'add-photos-uploading');
});

test('add-photos-failed', async ({page, session}) => {
  await openAppAs(page, session);
  await openPlaceDetail(page, 'Maison Orla');
  await page.getByRole('button', {name: 'Add photos'}).click();
  await chooseThreePhotos(page);
  await interruptUpload(page, 3, 'abort');
  await page.getByRole('button', {name: 'Upload 3 photos'}).click();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await captureState(page, 'add-photos-failed');
});

test('place-detail-photos, photo-viewer-default and place-sheet-photos', async ({
  page,
  session,
}) => {
  const place = await findSeedPlace(page, 'Maison Orla');
  await uploadThreePhotos(page, session, place.id);
  await openAppAs(page, await createAccount(page));
  await openPlaceDetail(page, place.name);
  const thumbnail = page.getByRole('button', {name: 'Interior, photo 2 of 3'});
  await expect(thumbnail.locator('img')).toBeVisible();
  await captureState(page, 'place-detail-photos');

  await thumbnail.click();
  await expect(
    page.getByRole('img', {name: 'Interior, photo 2 of 3'}),
  ).toBeInViewport();
  await page.getByRole('button', {name: 'Previous photo'}).click();
  await expect(
    page.getByRole('img', {name: 'Entrance, photo 1 of 3'}),
  ).toBeInViewport();
  await captureState(page, 'photo-viewer-default');

  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('button', {name: 'Show on map'}).click();
  await expect(page.getByRole('button', {name: 'Details'})).toBeVisible();
  await captureState(page, 'place-sheet-photos');
});

test('report-issue-default and sent', async ({page, session}) => {
  await openAppAs(page, session);
  await openPlaceDetail(page, 'Maison Orla');
  await page.getByRole('button', {name: 'Report issue'}).click();
  await page.getByRole('radio', {name: 'Wrong measurement'}).click();
  await captureState(page, 'report-issue-default');

  await page.getByRole('button', {name: 'Send report'}).click();
  await expect(page.getByRole('heading', {name: 'Report sent'})).toBeVisible();
  await captureState(page, 'report-issue-sent');
});

test('place-detail-owner', async ({page, session}) => {
  await createPlaceAs(page, session, 'Café Hirondelle');
  await openAppAs(page, session);
  await openPlaceDetail(page, 'Café Hirondelle');
  await expect(page.getByRole('button', {name: 'Show on map'})).toBeVisible();
  await page
    .getByRole('button', {name: 'Delete place'})
    .scrollIntoViewIfNeeded();
  await captureState(page, 'place-detail-owner');
});

test('place-detail-disputed', async ({page, session}) => {
  const place = await findSeedPlace(page, 'Toy Harbour');
  const reporters = [
    session,
    await createAccount(page),
    await createAccount(page),
  ];
  const reports = reporters.map(reporter => ({reporter, id: randomUUID()}));
  for (const {reporter, id} of reports) {
    await requestAs(page, reporter, 'POST', '/reports', {
      data: {id, placeId: place.id, reason: 'wrong_measurement'},
    });
  }
  await openAppAs(page, session);
  await openPlaceDetail(page, place.name);
  await expect(getVisibleText(page, 'Several people reported')).toBeVisible();
  await captureState(page, 'place-detail-disputed');

  for (const {reporter, id} of reports) {
    await requestAs(page, reporter, 'DELETE', `/reports/${id}`);
  }
});
