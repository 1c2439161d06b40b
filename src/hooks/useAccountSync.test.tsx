import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {Provider as StoreProvider} from 'jotai';

import {profileAtom} from '@/atoms/profile';
import {queryClientAtom} from '@/atoms/queryClient';
import {createAppStore} from '@/atoms/services';
import {accountAtom, endSessionAtom, startSessionAtom} from '@/atoms/session';
import {currentToastAtom} from '@/atoms/toast';
import {DEFAULT_PROFILE, type Profile} from '@/domain/profile';
import {listRequestBodies} from '@test/accountSteps';
import {FakeApiError} from '@test/fakeApi/handler';
import {issueTokens} from '@test/fakeApi/tokenHandlers';
import type {FakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createOnboardedServices} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

import {useAccountSync} from './useAccountSync';

const {contributor, otherContributor} = fixtureAccounts;
const SYNCED_PROFILE = {...DEFAULT_PROFILE, chairWidthCm: 82, maxStepCm: 5};

let services: FakeServices;

/** Sends a request as contributor from another device. */
async function sendRequest(method: string, path: string, body?: Profile) {
  const {accessToken} = issueTokens(services.fakeApi.database, contributor);
  const url = new URL(path, services.api.baseUrl);
  return (
    await services.fakeApi.handleRequest({method, url, body, accessToken})
  ).body;
}

async function runAndAdvanceTimers(action: () => unknown, durationMs = 2000) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp() {
  const store = createAppStore(services);
  const {unmount} = await renderHook(useAccountSync, {
    wrapper: ({children}) => (
      <StoreProvider store={store}>
        <QueryClientProvider client={store.get(queryClientAtom)}>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  const changeProfile = (changes: Partial<Profile>) =>
    runAndAdvanceTimers(() => store.set(profileAtom, changes));
  const signIn = () =>
    runAndAdvanceTimers(() =>
      store.set(
        startSessionAtom,
        issueTokens(services.fakeApi.database, contributor),
      ),
    );
  return {store, unmount, changeProfile, signIn};
}

beforeEach(async () => {
  services = await storeSession(createOnboardedServices());
  await sendRequest('PUT', '/me/profile', SYNCED_PROFILE);
});

it('refreshes the role', async () => {
  const accounts = services.fakeApi.database.accountsByAccessToken;
  accounts.forEach((account, token) =>
    accounts.set(token, {...account, role: 'moderator'}),
  );

  const {store} = await launchApp();

  expect(store.get(accountAtom)?.role).toBe('moderator');
});

it('restores the profile without sending it back', async () => {
  const {store, changeProfile} = await launchApp();

  await changeProfile({});

  expect(store.get(profileAtom)).toEqual(SYNCED_PROFILE);
  expect(listRequestBodies(services, 'PATCH /me/profile')).toEqual([]);
});

it('uploads the previous profile when the restore is undone', async () => {
  const {store} = await launchApp();

  await runAndAdvanceTimers(() =>
    store.get(currentToastAtom)?.action?.onPress(),
  );

  expect(await sendRequest('GET', '/me')).toMatchObject(DEFAULT_PROFILE);
});

it('offers no undo when the restore replaced a default profile', async () => {
  services.storage.removeItem('profile');

  const {store} = await launchApp();

  expect(store.get(currentToastAtom)).toMatchObject({
    title: 'Profile restored from your account',
    action: undefined,
  });
});

it('sends no request for a visitor', async () => {
  services = createOnboardedServices();
  const {changeProfile} = await launchApp();

  await changeProfile({chairWidthCm: 90});

  expect(services.fakeApi.requests).toEqual([]);
});

it('sends no value after another device disabled sync', async () => {
  const {changeProfile} = await launchApp();
  await sendRequest('DELETE', '/me/profile');

  await changeProfile({chairWidthCm: 90});

  expect(listRequestBodies(services, 'PATCH /me/profile')).toEqual([]);
});

it('merges an offline change with a change from another device after a restart', async () => {
  services.network.setConnectivity('offline');
  const offlineApp = await launchApp();
  await offlineApp.changeProfile({chairWidthCm: 90});
  await offlineApp.unmount();
  await sendRequest('PUT', '/me/profile', {...SYNCED_PROFILE, maxStepCm: 1});
  services.network.setConnectivity('online');

  const {store} = await launchApp();

  const expected = {chairWidthCm: 90, maxStepCm: 1};
  expect(store.get(profileAtom)).toMatchObject(expected);
  expect(await sendRequest('GET', '/me')).toMatchObject(expected);
});

it('keeps a change made while a request is in flight', async () => {
  const {store, changeProfile} = await launchApp();
  services.fakeApi.interceptRequest = ({method}) => {
    if (method === 'PATCH') {
      services.fakeApi.interceptRequest = null;
      store.set(profileAtom, {chairWidthCm: 91});
    }
  };

  await changeProfile({chairWidthCm: 90});

  expect(await sendRequest('GET', '/me')).toMatchObject({chairWidthCm: 91});
});

it('retries a failed upload after a minute', async () => {
  const {changeProfile} = await launchApp();
  services.fakeApi.failRequests(
    'PATCH',
    '/me/profile',
    new FakeApiError(500, 'internal_error'),
  );
  await changeProfile({chairWidthCm: 90});

  await runAndAdvanceTimers(() => {
    services.fakeApi.interceptRequest = null;
  }, 60_000);

  expect(await sendRequest('GET', '/me')).toMatchObject({chairWidthCm: 90});
});

it('uploads a change made between a sign-out and the next sign-in', async () => {
  const {store, changeProfile, signIn} = await launchApp();
  await act(() => store.set(endSessionAtom));
  await changeProfile({chairWidthCm: 90});

  await signIn();

  expect(await sendRequest('GET', '/me')).toMatchObject({chairWidthCm: 90});
});

it('does not upload a change made under another account', async () => {
  await storeSession(services, otherContributor);
  const {store, changeProfile, signIn} = await launchApp();
  await act(() => store.set(endSessionAtom));
  await changeProfile({chairWidthCm: 90});

  await signIn();

  expect(store.get(profileAtom)).toEqual(SYNCED_PROFILE);
  expect(listRequestBodies(services, 'PATCH /me/profile')).toEqual([]);
});
