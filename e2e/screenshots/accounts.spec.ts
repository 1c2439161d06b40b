import {
  addVirtualAuthenticator,
  captureState,
  expect,
  openApp,
  test,
} from '../support';
import {
  createAccount,
  openAccountScreen,
  openAppAs,
  openSignInScreen,
  submitSignInForm,
} from '../support/accounts';

test('sign-in and password-reset', async ({page}) => {
  await openApp(page);
  await openSignInScreen(page);
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await captureState(page, 'sign-in-default');

  await submitSignInForm(page, 'visitor@rolvia.test');
  await expect(page.getByText('password don’t match')).toBeVisible();
  await captureState(page, 'sign-in-invalid-credentials');

  await page.getByRole('button', {name: 'Forgot password?'}).click();
  await expect(page.getByText('Forgot your password?')).toBeVisible();
  await captureState(page, 'password-reset-email');

  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByLabel('8-digit code').fill('48201937');
  await captureState(page, 'password-reset-code');
});

test('sign-up', async ({page}) => {
  await openApp(page);
  await openSignInScreen(page);
  await page.getByRole('button', {name: 'Create an account'}).click();
  await expect(page.getByText('Create your account')).toBeVisible();
  await captureState(page, 'sign-up-default');

  await page.getByRole('textbox', {name: 'E-mail address'}).fill('visitor@');
  await page.getByRole('textbox', {name: 'Password'}).fill('short');
  await page.getByRole('button', {name: 'Create account'}).click();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await captureState(page, 'sign-up-invalid');
});

test('account and the signed-in profile', async ({page}) => {
  await addVirtualAuthenticator(page);
  await openAppAs(page, await createAccount(page));
  await openAccountScreen(page);
  await expect(
    page.getByRole('switch', {name: 'Keep my profile'}),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureState(page, 'account-default');

  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByText('Delete your account?')).toBeVisible();
  await captureState(page, 'account-delete-confirmation');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Sign out'}).scrollIntoViewIfNeeded();
  await captureState(page, 'profile-signed-in');

  await openAccountScreen(page);
  await page.getByRole('button', {name: 'Add a passkey'}).click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await captureState(page, 'account-passkeys');
});
