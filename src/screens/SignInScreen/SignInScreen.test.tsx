import {act, screen} from '@testing-library/react-native';

import {
  listRequestBodies,
  openSignIn,
  submitSignInForm,
} from '@test/accountSteps';
import {FakeApiError} from '@test/fakeApi/handler';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const {email} = fixtureAccounts.contributor;

async function renderSignIn() {
  const services = await renderApp();
  await openSignIn();
  return services;
}

it('signs in with an address that has outer spaces', async () => {
  const {tokenStore} = await renderSignIn();

  await submitSignInForm(` ${email} `);

  expect(
    await screen.findByRole('button', {name: `Account, ${email}`}),
  ).toBeVisible();
  expect(tokenStore.tokens).not.toBeNull();
});

it('validates both fields before it sends a request', async () => {
  const services = await renderSignIn();

  await submitSignInForm('contributor', '');

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(listRequestBodies(services, 'POST /auth/login')).toEqual([]);
});

it('shows invalid_credentials and keeps the typed values', async () => {
  await renderSignIn();

  await submitSignInForm(email, 'wrong password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'wrong password',
  );
});

it.each([
  [
    'A moderator has suspended this account.',
    new FakeApiError(403, 'account_suspended'),
  ],
  [
    'Too many tries. Try again in 3 minutes.',
    new FakeApiError(429, 'rate_limited', {'retry-after': '130'}),
  ],
])('shows "%s"', async (message, error) => {
  const {fakeApi} = await renderSignIn();
  fakeApi.failRequests('POST', '/auth/login', error);

  await submitSignInForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('can be submitted again after a network error', async () => {
  const {network} = await renderSignIn();
  await act(() => network.setConnectivity('offline'));
  await submitSignInForm();
  await screen.findByText(/^We can’t reach Rolvia/);

  await act(() => network.setConnectivity('online'));
  await pressButton('Sign in');

  expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
});

it('hides the password until Show password is pressed', async () => {
  await renderSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('explains that the device has no passkey', async () => {
  const {passkeys} = await renderSignIn();
  passkeys.getCredential.mockResolvedValue({status: 'noCredentials'});

  await pressButton('Use a passkey');

  expect(await screen.findByRole('alert')).toHaveTextContent(/has no passkey/);
});

it('shows unknown_passkey', async () => {
  await renderSignIn();

  await pressButton('Use a passkey');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /no longer belongs/,
  );
});

it('offers no passkey on a device without support', async () => {
  const services = createOnboardedServices();
  services.passkeys.isSupported.mockReturnValue(false);
  await renderApp(services);

  await openSignIn();

  expect(screen.queryByText('Use a passkey')).toBeNull();
});

it('prefills the address of an expired session', async () => {
  const services = await storeSession(createOnboardedServices());
  services.fakeApi.database.accountsByAccessToken.clear();
  services.fakeApi.database.accountsByRefreshToken.clear();
  await renderApp(services);

  await pressButton('Profile');
  await pressButton(/^Sign in again/);

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
});
