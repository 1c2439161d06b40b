import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {
  addVirtualAuthenticator,
  expect,
  openApp,
  test,
  TEST_PASSWORD,
} from './support';
import {
  createAccount,
  createUniqueEmail,
  openAccountScreen,
  openAppAs,
  openSignInScreen,
  requestAs,
  submitSignInForm,
} from './support/accounts';
import {clickButton} from './support/buttons';
import {waitForResetCode} from './support/mail';

function expectSignedIn(page: Page, email: string) {
  return expect(
    page.getByRole('button', {name: `Account, ${email}`}),
  ).toBeVisible();
}

test('sign-up, sign-out and a sign-in that survives a restart', async ({
  page,
}) => {
  const email = createUniqueEmail();
  await openApp(page);
  await openSignInScreen(page);
  await clickButton(page, 'Create an account');
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(TEST_PASSWORD);
  await clickButton(page, 'Create account');
  await expectSignedIn(page, email);

  await clickButton(page, 'Sign out');
  await openSignInScreen(page);
  await submitSignInForm(page, `${email.toUpperCase()} `);
  await expectSignedIn(page, email);

  await page.reload();
  await openAccountScreen(page);
  await expect(
    page.getByRole('switch', {name: 'Keep my profile'}),
  ).not.toBeChecked();
});

test('password reset with the mailed code', async ({page, servers}) => {
  const {email} = (await createAccount(page)).user;
  const newPassword = 'three brand-new words';
  await openApp(page);
  await openSignInScreen(page);
  await clickButton(page, 'Forgot password?');
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await clickButton(page, 'Send code');
  await page
    .getByLabel('8-digit code')
    .fill(await waitForResetCode(servers, email));
  await page.getByLabel('New password').fill(newPassword);
  await clickButton(page, 'Save and sign in');
  await expectSignedIn(page, email);

  await clickButton(page, 'Sign out');
  await openSignInScreen(page);
  await submitSignInForm(page, email);
  await expect(page.getByText('password don’t match')).toBeVisible();
  await submitSignInForm(page, email, newPassword);
  await expectSignedIn(page, email);
});

test('a passkey signs in until it is removed', async ({page}) => {
  const session = await createAccount(page);
  await addVirtualAuthenticator(page);
  await openAppAs(page, session);
  await openAccountScreen(page);
  await clickButton(page, 'Add a passkey');
  await expect(page.getByText('Not used yet')).toBeVisible();

  await clickButton(page, 'Sign out');
  await openSignInScreen(page);
  await clickButton(page, 'Use a passkey');
  await expectSignedIn(page, session.user.email);

  await openAccountScreen(page);
  await expect(page.getByText('Last used')).toBeVisible();
  await clickButton(page, /^Remove passkey/);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Remove', exact: true})
    .click();
  await clickButton(page, 'Sign out');
  await openSignInScreen(page);
  await clickButton(page, 'Use a passkey');
  await expect(page.getByText('no longer belongs to an account')).toBeVisible();
});

test('a profile changed offline is restored on a new device', async ({
  page,
  context,
}) => {
  const session = await createAccount(page);
  const widthInput = page.getByLabel('Chair width in centimetres');
  await openAppAs(page, session);
  await openAccountScreen(page);
  await page.getByRole('switch', {name: 'Keep my profile'}).click();
  await expect(page.getByText('Your profile is kept')).toBeVisible();
  await clickButton(page, 'Back');

  await context.setOffline(true);
  await widthInput.fill('84');
  await context.setOffline(false);
  await expect
    .poll(async () => (await requestAs(page, session, 'GET', '/me')).json())
    .toMatchObject({chairWidthCm: 84});

  await page.evaluate(() => localStorage.clear());
  await openApp(page);
  await openSignInScreen(page);
  await submitSignInForm(page, session.user.email);
  await expect(widthInput).toHaveValue('84');
});

test('the data export downloads the profile', async ({page}) => {
  const session = await createAccount(page);
  await openAppAs(page, session);
  await openAccountScreen(page);

  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, /^Export my data/);

  const content = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(JSON.parse(content)).toMatchObject({
    profile: session.user,
    measurements: [],
  });
});

test('a deleted account cannot sign in', async ({page}) => {
  const session = await createAccount(page);
  await openAppAs(page, session);
  await openAccountScreen(page);

  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete account');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await openSignInScreen(page);
  await submitSignInForm(page, session.user.email);
  await expect(page.getByText('password don’t match')).toBeVisible();
});
