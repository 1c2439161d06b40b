import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {DEFAULT_PROFILE} from '@/domain/profile';
import {listRequestBodies} from '@test/accountSteps';
import {readStoredQueue} from '@test/contribute';
import {FakeApiError} from '@test/fakeApi/handler';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createPlaceInput} from '@test/fixtures/actions';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const SERVER_ERROR = new FakeApiError(500, 'internal_error');

async function renderAccount(services = createOnboardedServices()) {
  await renderApp(await storeSession(services));
  await pressButton('Profile');
  await pressButton(/^Account/);
  return services;
}

function renderAccountWithUnsentAction() {
  const services = createOnboardedServices();
  readStoredQueue(services).enqueueAction(createPlaceInput());
  services.fakeApi.failRequests('POST', '/places', SERVER_ERROR);
  return renderAccount(services);
}

function findSyncSwitch() {
  return screen.findByRole('switch', {name: /^Keep my profile/});
}

describe('profile sync', () => {
  it('uploads the profile when it is enabled', async () => {
    const services = await renderAccount();

    await fireEvent.press(await findSyncSwitch());

    await screen.findByText('Your profile is kept in your account');
    expect(listRequestBodies(services, 'PUT /me/profile')).toEqual([
      DEFAULT_PROFILE,
    ]);
    expect(await findSyncSwitch()).toBeChecked();
  });

  it('uploads a default profile only after the user has confirmed it', async () => {
    const services = createOnboardedServices();
    services.storage.removeItem('profile');
    await renderAccount(services);

    await fireEvent.press(await findSyncSwitch());
    await screen.findByText('Are these your sizes?');
    await fireEvent.changeText(
      screen.getByLabelText('Chair width in centimetres'),
      '82',
    );
    await pressButton('Confirm');

    await screen.findByText('Your profile is kept in your account');
    expect(listRequestBodies(services, 'PUT /me/profile')).toEqual([
      {...DEFAULT_PROFILE, chairWidthCm: 82},
    ]);
  });

  it('stays disabled when the request fails', async () => {
    const {fakeApi} = await renderAccount();
    fakeApi.failRequests('PUT', '/me/profile', SERVER_ERROR);

    await fireEvent.press(await findSyncSwitch());

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /having trouble/,
    );
    expect(await findSyncSwitch()).not.toBeChecked();
  });

  it('loads on reconnection after an offline launch', async () => {
    const services = createOnboardedServices();
    services.network.setConnectivity('offline');
    await renderAccount(services);
    await screen.findByText('Your account settings didn’t load');

    await act(() => services.network.setConnectivity('online'));

    expect(await findSyncSwitch()).toBeVisible();
  });
});

describe('passkeys', () => {
  it('lists an added passkey until it is removed', async () => {
    await renderAccount();
    await pressButton('Add a passkey');

    await pressButton(/^Remove passkey: Added today/);
    await pressButton('Remove');

    await screen.findByText('Passkey removed');
    await waitFor(() => expect(screen.queryByText('Not used yet')).toBeNull());
  });

  it('explains that the device already has one', async () => {
    const {passkeys} = await renderAccount();
    passkeys.createCredential.mockResolvedValue({status: 'alreadyRegistered'});

    await pressButton('Add a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /already has a passkey/,
    );
  });

  it('shows passkeys_unavailable', async () => {
    const error = new FakeApiError(404, 'passkeys_unavailable');
    const {fakeApi} = await renderAccount();
    fakeApi.failRequests('POST', '/me/passkeys/options', error);

    await pressButton('Add a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /aren’t available/,
    );
  });
});

it('passes the export to the share sheet', async () => {
  const {sharing} = await renderAccount();

  await pressButton(/^Export my data/);

  await waitFor(() =>
    expect(sharing.shareJsonFile.mock.calls).toMatchObject([
      ['rolvia-export.json', {profile: fixtureAccounts.contributor}],
    ]),
  );
});

it('offers export and deletion, but no passkeys, to a suspended user', async () => {
  const services = createOnboardedServices();
  services.fakeApi.failRequests(
    'GET',
    '/me',
    new FakeApiError(403, 'account_suspended'),
  );

  await renderAccount(services);

  expect(await screen.findByText('Your account is suspended')).toBeVisible();
  expect(screen.getByText('Export my data')).toBeVisible();
  expect(screen.getByText('Delete my account')).toBeVisible();
  expect(screen.queryByText('Passkeys')).toBeNull();
});

describe('sign-out', () => {
  it('needs no confirmation when the queue is empty', async () => {
    const {tokenStore} = await renderAccount();

    await pressButton('Sign out');

    expect(
      await screen.findByText('Sign in or create an account'),
    ).toBeVisible();
    expect(tokenStore.tokens).toBeNull();
  });

  it('needs confirmation when an action is unsent', async () => {
    await renderAccountWithUnsentAction();

    await pressButton('Sign out');
    await screen.findByText(/^1 contribution hasn’t been sent/);
    await pressButton('Sign out now');

    expect(await screen.findByText('You’re signed out')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it("removes the account's local data", async () => {
    const services = await renderAccountWithUnsentAction();

    await pressButton('Delete my account');
    await pressButton('Delete account');

    await screen.findByText('Your account is deleted');
    expect(services.tokenStore.tokens).toBeNull();
    expect(readStoredQueue(services).listActions()).toEqual([]);
  });

  it('removes the queue when an earlier request already deleted the account', async () => {
    const services = await renderAccountWithUnsentAction();
    await pressButton('Delete my account');
    services.fakeApi.database.accountsByAccessToken.clear();
    services.fakeApi.failRequests(
      'POST',
      '/auth/refresh',
      new FakeApiError(401, 'account_deleted'),
    );

    await pressButton('Delete account');

    await screen.findByText('Your account is deleted');
    expect(readStoredQueue(services).listActions()).toEqual([]);
  });

  it('keeps the local data when the request fails', async () => {
    const services = await renderAccountWithUnsentAction();
    await act(() => services.network.setConnectivity('offline'));

    await pressButton('Delete my account');
    await pressButton('Delete account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach/);
    expect(services.tokenStore.tokens).not.toBeNull();
    expect(readStoredQueue(services).listActions()).toHaveLength(1);
  });
});
