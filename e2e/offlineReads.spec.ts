import {expect, findSeedPlace, openApp, test} from './support';
import {createAccount, openAppAs} from './support/accounts';
import {locateMarkers, waitForMarkers} from './support/map';
import {openMeasure, saveMeasurement} from './support/measure';
import {goOffline} from './support/offline';
import {createPlaceAs} from './support/places';

test('acceptance check 1: a fresh install opens offline on an empty map', async ({
  page,
}) => {
  await goOffline(page);

  await openApp(page, {isOnboarded: false});

  await expect(page.getByText('You’re offline').first()).toBeVisible();
  await expect(page.getByRole('region', {name: 'Map'})).toBeVisible();
  await expect(page.getByText('Loading places')).toBeHidden();
  await expect(locateMarkers(page)).toHaveCount(0);
});

test('the last area survives an offline restart', async ({page}) => {
  await openApp(page, {position: await findSeedPlace(page, 'Maison Orla')});
  await waitForMarkers(page);

  await goOffline(page);
  await page.reload();
  await page.getByRole('button', {name: /^Maison Orla/}).click();

  await expect(page.getByText('Showing places saved')).toBeVisible();
  await expect(page.getByText('Door 78 cm, your chair 70 cm')).toBeVisible();
});

test('a measurement in one browser recolours the marker in another', async ({
  page,
  browser,
}) => {
  const position = {lat: 51.2, lng: 3.2};
  const session = await createAccount(page);
  await createPlaceAs(page, session, 'Live Bakery', {
    categoryKey: 'food_shop',
    position,
  });
  await openApp(page, {position});
  await waitForMarkers(page);

  const contributorPage = await browser.newPage();
  await openAppAs(contributorPage, session, {position});
  await contributorPage
    .getByRole('button', {name: 'Live Bakery, Unknown'})
    .click();
  await openMeasure(contributorPage);
  await saveMeasurement(contributorPage, {'Door width': 60});

  await expect(
    page.getByRole('button', {name: 'Live Bakery, Not accessible'}),
  ).toBeVisible();
  await contributorPage.close();
});
