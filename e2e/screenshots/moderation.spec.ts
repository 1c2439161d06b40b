import {randomUUID} from 'node:crypto';

import type {PlaceDetail} from '@/api/generated';

import {captureState, expect, failRequests, test} from '../support';
import {
  createAccount,
  logInModerator,
  openAppAs,
  requestAs,
} from '../support/accounts';
import {openModerationQueue, reportAsNewAccount} from '../support/moderation';
import {uploadThreePhotos} from '../support/photos';
import {createPlaceAs} from '../support/places';

test.beforeEach(async ({page}) => openAppAs(page, await logInModerator(page)));

test('moderation-default and moderation-report', async ({page}) => {
  const author = await createAccount(page);
  const placeId = await createPlaceAs(page, author, 'Café Myrtille');
  await requestAs(page, author, 'POST', '/measurements', {
    data: {id: randomUUID(), placeId, doorWidthCm: 120, stepHeightCm: 0},
  });
  await uploadThreePhotos(page, author, placeId);
  const {thumbnailPhotoId}: PlaceDetail = await (
    await page.request.get(`/api/places/${placeId}`)
  ).json();
  await reportAsNewAccount(page, {
    placeId,
    reason: 'wrong_measurement',
    note: 'There is a high step at the door.',
  });
  await reportAsNewAccount(page, {
    placeId,
    reason: 'inappropriate_photo',
    photoId: thumbnailPhotoId,
    note: 'This is the shop next door.',
  });
  await reportAsNewAccount(page, {
    placeId: await createPlaceAs(page, author, 'Bar Églantine'),
    reason: 'closed',
  });

  await openModerationQueue(page);
  const row = page.getByRole('button', {name: 'Café Myrtille'});
  await expect(row).toBeVisible();
  await captureState(page, 'moderation-default');

  await row.click();
  await expect(
    page.getByRole('img', {name: 'Photo by'}).first(),
  ).toBeAttached();
  await captureState(page, 'moderation-report');
  await page
    .getByRole('button', {name: 'Remove, Door'})
    .scrollIntoViewIfNeeded();
  await captureState(page, 'moderation-measurements');
});

test('moderation-empty', async ({page}) => {
  await page.route('/api/moderation/reports', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await openModerationQueue(page);
  await expect(page.getByText('All clear')).toBeVisible();
  await captureState(page, 'moderation-empty');
});

test('moderation-error', async ({page}) => {
  await failRequests(page, /^\/moderation\/reports$/);
  await openModerationQueue(page);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureState(page, 'moderation-error');
});
