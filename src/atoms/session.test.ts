import {ActionQueue} from '@/offline/queue/ActionQueue';
import {listRequestBodies} from '@test/accountSteps';
import {issueTokens} from '@test/fakeApi/tokenHandlers';
import {createFakeServices, type FakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createPlaceInput} from '@test/fixtures/actions';
import {storeSession} from '@test/storeSession';

import {enqueueActionAtom, queuedActionsAtom} from './actionQueue';
import {selectSyncAccountAtom} from './profileSync';
import {queryClientAtom} from './queryClient';
import {type AppStore, createAppStore} from './services';
import {
  ACCOUNT_QUERY_KEY,
  endSessionAtom,
  EXPORT_FILE_NAME,
  removeDeletedAccountAtom,
  startSessionAtom,
} from './session';

const {contributor, otherContributor} = fixtureAccounts;

let services: FakeServices;
let store: AppStore;

function readStorageText() {
  const {storage} = services;
  return storage
    .listKeys()
    .map(key => `${key}=${storage.getItem(key)}`)
    .join();
}

function listStoredActions() {
  return new ActionQueue(services, contributor.id).listActions();
}

beforeEach(async () => {
  services = await storeSession(createFakeServices(), contributor);
  store = createAppStore(services);
  store.set(selectSyncAccountAtom, contributor.id);
  store.set(enqueueActionAtom, createPlaceInput());
  services.sharing.deleteSharedFile.mockClear();
});

describe('startSessionAtom', () => {
  it.each(['accessToken', 'refreshToken'] as const)(
    'does not write %s to storage',
    async name => {
      const tokens = issueTokens(services.fakeApi.database, contributor);

      await store.set(startSessionAtom, tokens);

      expect(readStorageText()).not.toContain(tokens[name]);
    },
  );

  it('deletes the export file of a session that was not signed out', async () => {
    const tokens = issueTokens(services.fakeApi.database, otherContributor);

    await store.set(startSessionAtom, tokens);

    expect(services.sharing.deleteSharedFile).toHaveBeenCalledWith(
      EXPORT_FILE_NAME,
    );
  });
});

describe('endSessionAtom', () => {
  it('deletes the tokens while offline', async () => {
    services.network.setConnectivity('offline');

    await store.set(endSessionAtom);

    expect(services.tokenStore.tokens).toBeNull();
  });

  it('revokes the refresh token', async () => {
    const refreshToken = services.tokenStore.tokens?.refreshToken;

    await store.set(endSessionAtom);
    await jest.advanceTimersByTimeAsync(0);

    expect(listRequestBodies(services, 'POST /auth/logout')).toEqual([
      {refreshToken},
    ]);
  });

  it('removes the e-mail address from storage', async () => {
    await store.set(endSessionAtom);

    expect(readStorageText()).not.toContain(contributor.email);
  });

  it("removes the account's cached responses", async () => {
    const queryClient = store.get(queryClientAtom);
    const queryKey = [ACCOUNT_QUERY_KEY, 'passkeys'];
    queryClient.setQueryData(queryKey, []);

    await store.set(endSessionAtom);

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  it('deletes the export file', async () => {
    await store.set(endSessionAtom);

    expect(services.sharing.deleteSharedFile).toHaveBeenCalledWith(
      EXPORT_FILE_NAME,
    );
  });

  it('keeps the queue in storage', async () => {
    await store.set(endSessionAtom);

    expect(listStoredActions()).toHaveLength(1);
  });

  it('hides the queue from the visitor', async () => {
    await store.set(endSessionAtom);

    expect(store.get(queuedActionsAtom)).toEqual([]);
  });
});

describe('removeDeletedAccountAtom', () => {
  it('deletes the queue', async () => {
    await store.set(removeDeletedAccountAtom);

    expect(listStoredActions()).toEqual([]);
  });

  it('deletes the export file', async () => {
    await store.set(removeDeletedAccountAtom);

    expect(services.sharing.deleteSharedFile).toHaveBeenCalledWith(
      EXPORT_FILE_NAME,
    );
  });
});
