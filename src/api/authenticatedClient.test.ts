import {createAppStore} from '@/atoms/services';
import {
  accountAtom,
  authenticatedClientAtom,
  endSessionAtom,
  expiredAccountAtom,
  startSessionAtom,
} from '@/atoms/session';
import {listRequestBodies} from '@test/accountSteps';
import {FakeApiError} from '@test/fakeApi/handler';
import {issueTokens} from '@test/fakeApi/tokenHandlers';
import {createFakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {storeSession} from '@test/storeSession';

import {getUserProfile} from './generated';
import {SignedOutError} from './requestFailure';

async function createSignedInClient() {
  const services = await storeSession(createFakeServices());
  const store = createAppStore(services);
  const client = store.get(authenticatedClientAtom);
  const sendRequest = () => getUserProfile({client});
  return {...services, store, sendRequest};
}

it('refreshes once for parallel 401 responses', async () => {
  const {sendRequest, ...services} = await createSignedInClient();
  services.fakeApi.database.accountsByAccessToken.clear();

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(listRequestBodies(services, 'POST /auth/refresh')).toHaveLength(1);
});

it('does not refresh again when the repeated request gets a 401', async () => {
  const {sendRequest, ...services} = await createSignedInClient();
  services.fakeApi.failRequests(
    'GET',
    '/me',
    new FakeApiError(401, 'invalid_token'),
  );

  await expect(sendRequest()).rejects.toThrow('401');

  expect(listRequestBodies(services, 'POST /auth/refresh')).toHaveLength(1);
});

it('does not refresh when the tokens were replaced during the request', async () => {
  const {sendRequest, ...services} = await createSignedInClient();
  const {fakeApi, tokenStore} = services;
  fakeApi.interceptRequest = () => {
    fakeApi.interceptRequest = null;
    tokenStore.tokens = issueTokens(
      fakeApi.database,
      fixtureAccounts.contributor,
    );
    throw new FakeApiError(401, 'invalid_token');
  };

  await sendRequest();

  expect(listRequestBodies(services, 'POST /auth/refresh')).toEqual([]);
});

it('discards refreshed tokens that arrive after a sign-out', async () => {
  const {fakeApi, store, tokenStore, sendRequest} =
    await createSignedInClient();
  fakeApi.database.accountsByAccessToken.clear();
  fakeApi.interceptRequest = ({url}) => {
    if (url.pathname === '/auth/refresh') {
      store.set(endSessionAtom);
    }
  };

  await expect(sendRequest()).rejects.toThrow(SignedOutError);

  expect(tokenStore.tokens).toBeNull();
});

it('expires the session when the refresh token is rejected', async () => {
  const {fakeApi, store, sendRequest} = await createSignedInClient();
  fakeApi.database.accountsByAccessToken.clear();
  fakeApi.database.accountsByRefreshToken.clear();

  await expect(sendRequest()).rejects.toThrow('401');

  expect(store.get(expiredAccountAtom)).toEqual(fixtureAccounts.contributor);
});

it('keeps the session when the refresh fails with 503', async () => {
  const {fakeApi, store, sendRequest} = await createSignedInClient();
  fakeApi.interceptRequest = ({url}) => {
    throw new FakeApiError(
      url.pathname === '/auth/refresh' ? 503 : 401,
      'error',
    );
  };

  await expect(sendRequest()).rejects.toThrow('503');

  expect(store.get(accountAtom)).toEqual(fixtureAccounts.contributor);
});

it('sends nothing after another account has signed in', async () => {
  const {fakeApi, store, sendRequest} = await createSignedInClient();

  await store.set(
    startSessionAtom,
    issueTokens(fakeApi.database, fixtureAccounts.moderator),
  );

  await expect(sendRequest()).rejects.toThrow(SignedOutError);
});
