import type {ListContributionsResponse} from '@/api/generated';

import {expect} from './support';
import {openAppAs, requestAs} from './support/accounts';
import {contributorTest as test} from './support/contributorTest';
import {fillMeasureForm, openMeasure, saveMeasurement} from './support/measure';
import {fetchOsmTags, openOsmLinkScreen, submitOsmConsent} from './support/osm';
import {openPlaceDetail} from './support/places';

test('acceptance check 10: without a link, a measurement is saved unsynced and prompts to link', async ({
  page,
  session,
}) => {
  await openAppAs(page, session);
  await openPlaceDetail(page, 'Salon Mirabelle');
  await openMeasure(page);

  await saveMeasurement(page, {'Door width': 82});

  await expect(page.getByText('Published for everyone')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Link OpenStreetMap/}),
  ).toBeInViewport();
  const response = await requestAs(page, session, 'GET', '/contributions');
  const {items}: ListContributionsResponse = await response.json();
  expect(items).toMatchObject([
    {record: {doorWidthCm: 82, syncedToOsm: false}},
  ]);
});

test('links an account, measures a place and changes its tags in OSM', async ({
  page,
  session,
}) => {
  await openAppAs(page, session);
  await openOsmLinkScreen(page);
  const {appPage, osmOrigin} = await submitOsmConsent(page, 'Authorize');
  const previousTags = await fetchOsmTags(page, osmOrigin, 'Taverna Kyma');
  // The URL still holds the consumed code, so the app must open on the map.
  await appPage.reload();

  await openPlaceDetail(appPage, 'Taverna Kyma');
  await openMeasure(appPage);
  await fillMeasureForm(appPage, {'Door width': 83, 'Step height': 2});
  await appPage.getByRole('switch', {name: /^Also save to/}).click();
  await saveMeasurement(appPage, {});

  await expect
    .poll(() => fetchOsmTags(page, osmOrigin, 'Taverna Kyma'))
    .toEqual({
      ...previousTags,
      'entrance:width': '0.83',
      'entrance:kerb:height': '0.02',
    });
  await appPage.reload();
  await appPage.getByRole('tab', {name: 'Contribute'}).click();
  await expect(
    appPage.getByText('Published, also on OpenStreetMap'),
  ).toBeVisible();
});
