import type {PlaceDetail} from '@/api/generated';

import {expect} from './support';
import {createAccount, openAppAs, requestAs} from './support/accounts';
import {contributorTest as test} from './support/contributorTest';
import {chooseThreePhotos, interruptUpload} from './support/photos';
import {createPlaceAs, openPlaceDetail} from './support/places';

test('acceptance check 7: an interrupted upload fails alone, and Retry sends it', async ({
  page,
  session,
}) => {
  const placeId = await createPlaceAs(page, session, 'Café Objectif');
  async function listPhotos() {
    const place: PlaceDetail = await (
      await page.request.get(`/api/places/${placeId}`)
    ).json();
    return place.photos.map(({tag, width}) => `${tag} ${width} px`).sort();
  }
  await openAppAs(page, session);
  await openPlaceDetail(page, 'Café Objectif');
  await page.getByRole('button', {name: 'Add photos'}).click();
  await chooseThreePhotos(page);
  await interruptUpload(page, 3, 'abort');

  await page.getByRole('button', {name: 'Upload 3 photos'}).click();

  await expect(page.getByText('Upload failed')).toBeVisible();
  expect(await listPhotos()).toEqual(['entrance 1600 px', 'interior 1600 px']);

  await page.context().setOffline(false);
  await page.getByRole('button', {name: 'Retry photo 3'}).click();

  await expect(
    page.getByRole('heading', {name: '3 of 3 photos uploaded'}),
  ).toBeVisible();
  expect(await listPhotos()).toContain('toilet 1600 px');
});

test("acceptance check 8: a contributor cannot delete another user's place", async ({
  page,
  session,
}) => {
  const placeId = await createPlaceAs(page, session, 'Café Voisin');
  const otherSession = await createAccount(page);
  await openAppAs(page, otherSession);
  const permissionsResponse = page.waitForResponse(
    `/api/places/${placeId}/permissions`,
  );

  await openPlaceDetail(page, 'Café Voisin');

  expect(await (await permissionsResponse).json()).toMatchObject({
    canDelete: false,
  });
  await expect(page.getByRole('button', {name: 'Report issue'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Delete place'})).toBeHidden();
  const response = await requestAs(
    page,
    otherSession,
    'DELETE',
    `/places/${placeId}`,
    {failOnStatusCode: false},
  );
  expect(response.status()).toBe(403);
});
