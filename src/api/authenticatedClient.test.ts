import {createAppStore} from '@/atoms/services';
import {
  accountAtom,
  authenticatedClientAtom,
  endSessionAtom,
  expiredAccountAtom,
  startSessionAtom,
} from '@/atoms/session';
import {FakeApiError} from '@test/fakeApi/handler';
import {issueTokens} from '@test/fakeApi/tokenHandlers';
import {createFakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {fixturePlaces} from '@test/fixtures/places';
import {storeSession} from '@test/storeSession';

import {getPlacePermissions} from './generated';
import {SignedOutError} from './requestFailure';

async function createSignedInClient() {
  const services = await storeSession(createFakeServices());
  const store = createAppStore(services);
  const client = store.get(authenticatedClientAtom);
  const sendRequest = () =>
    getPlacePermissions({client, path: {id: fixturePlaces.unknown.id}});
  return {...services, store, sendRequest};
}

it('refreshes once for parallel 401 responses', async () => {
  const {fakeApi, sendRequest} = await createSignedInClient();
  fakeApi.database.accountsByAccessToken.clear();

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(
    fakeApi.requests.filter(({url}) => url.pathname === '/auth/refresh'),
  ).toHaveLength(1);
});

it('expires the session when the refresh token is refused', async () => {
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

it('deletes the tokens on an offline sign-out', async () => {
  const {network, store, tokenStore} = await createSignedInClient();
  network.setConnectivity('offline');

  await store.set(endSessionAtom);

  expect(tokenStore.tokens).toBeNull();
});
