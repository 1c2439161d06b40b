import {randomUUID} from 'node:crypto';

import {captureState, expect, findSeedPlace} from '../support';
import {openAppAs, requestAs} from '../support/accounts';
import {contributorTest as test} from '../support/contributorTest';
import {
  fillMeasureForm,
  openMeasure,
  saveMeasurement,
} from '../support/measure';
import {
  openOsmLinkScreen,
  revokeOsmAccess,
  submitOsmConsent,
} from '../support/osm';
import {createPlaceAs, openPlaceDetail} from '../support/places';

const answers = {'Door width': 82, 'Step height': 2};

test('osm-link-prompt, -not-linked, -denied, -linked and -review', async ({
  page,
  session,
}) => {
  test.slow();
  await openAppAs(page, session);
  await openPlaceDetail(page, 'Salon Mirabelle');
  await openMeasure(page);
  await saveMeasurement(page, answers);
  const prompt = page.getByRole('button', {name: /^Link OpenStreetMap/});
  await expect(page.getByText('Published for everyone')).toBeVisible();
  await expect(prompt).toBeVisible();
  await captureState(page, 'osm-link-prompt');

  await prompt.click();
  await expect(page.getByText('Public, under your name')).toBeVisible();
  await captureState(page, 'osm-link-not-linked');

  const {appPage: deniedPage} = await submitOsmConsent(page, 'Deny');
  await captureState(deniedPage, 'osm-link-denied');
  await deniedPage.close();

  const {appPage} = await submitOsmConsent(page, 'Authorize');
  await captureState(appPage, 'osm-link-linked');

  await appPage.getByRole('button', {name: 'Back'}).click();
  await openPlaceDetail(appPage, 'Taverna Kyma');
  await openMeasure(appPage);
  await fillMeasureForm(appPage, answers);
  await appPage.getByRole('switch', {name: /^Also save to/}).click();
  await captureState(appPage, 'osm-link-review');
});

test('contributions-sync-failed and osm-link-revoked', async ({
  page,
  session,
}) => {
  const measurePlace = (placeId: string, doorWidthCm: number) =>
    requestAs(page, session, 'POST', '/measurements', {
      data: {id: randomUUID(), placeId, doorWidthCm, pushToOsm: true},
    });
  await openAppAs(page, session);
  await openOsmLinkScreen(page);
  const {appPage, osmOrigin} = await submitOsmConsent(page, 'Authorize');
  const openContributeTab = () =>
    appPage.getByRole('tab', {name: 'Contribute'}).click();
  await measurePlace(await createPlaceAs(page, session, 'Café Tilleul'), 76);
  await measurePlace((await findSeedPlace(page, 'Cedar & Mint')).id, 110);
  await appPage.getByRole('button', {name: 'Back'}).click();
  await openContributeTab();
  await expect(appPage.getByText('also on OpenStreetMap')).toBeVisible();

  await appPage.getByRole('tab', {name: 'Saved'}).click();
  await revokeOsmAccess(page, osmOrigin);
  await measurePlace((await findSeedPlace(page, 'Salon Mirabelle')).id, 82);
  await openContributeTab();
  const linkButton = appPage.getByRole('button', {name: /^Link again/});
  await expect(linkButton).toBeVisible();
  await captureState(appPage, 'contributions-sync-failed');

  await linkButton.click();
  await expect(
    appPage.getByText('Your link has stopped working'),
  ).toBeVisible();
  await captureState(appPage, 'osm-link-revoked');
});
