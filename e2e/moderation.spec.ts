import {expect, test} from './support';
import {createAccount, logInModerator, openAppAs} from './support/accounts';
import {openModerationQueue, reportAsNewAccount} from './support/moderation';
import {createPlaceAs, getVisibleText, openPlaceDetail} from './support/places';

test('acceptance check 11: three reports dispute a place and reach the queue', async ({
  page,
}) => {
  const placeId = await createPlaceAs(
    page,
    await createAccount(page),
    'Café Sorbier',
  );
  for (const reason of ['closed', 'wrong_location', 'other'] as const) {
    await reportAsNewAccount(page, {placeId, reason});
  }
  await openAppAs(page, await logInModerator(page));

  await openPlaceDetail(page, 'Café Sorbier');
  await expect(getVisibleText(page, 'Disputed')).toBeVisible();

  await page.reload();
  await openModerationQueue(page);
  await expect(
    page.getByRole('button', {name: '3 open reports, Disputed, Café Sorbier'}),
  ).toBeVisible();
});

test('a moderator undoes a hide from the history', async ({page}) => {
  const placeId = await createPlaceAs(
    page,
    await createAccount(page),
    'Café Genêt',
  );
  await reportAsNewAccount(page, {placeId, reason: 'closed'});
  await openAppAs(page, await logInModerator(page));
  const getStatus = async () =>
    (await page.request.get(`/api/places/${placeId}`)).status();
  await openModerationQueue(page);
  await page.getByRole('button', {name: 'Café Genêt'}).click();
  await page.getByRole('button', {name: 'Hide place'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Hide place', exact: true})
    .click();
  await expect.poll(getStatus).toBe(404);

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('radio', {name: 'History'}).click();
  await page.getByRole('button', {name: 'Place hidden, Café Genêt'}).click();
  await page.getByRole('button', {name: 'Unhide place'}).click();

  await expect.poll(getStatus).toBe(200);
});
