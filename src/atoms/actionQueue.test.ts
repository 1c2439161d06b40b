import type {Account} from '@/api/generated';
import {issueTokens} from '@test/fakeApi/tokenHandlers';
import {createFakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createPlaceInput} from '@test/fixtures/actions';

import {actionQueueAtom, enqueueActionAtom} from './actionQueue';
import {createAppStore} from './services';
import {endSessionAtom, startSessionAtom} from './session';

it.each([
  ['contributor', 1],
  ['otherContributor', 0],
] as const)(
  'gives %s %i of the actions that contributor queued before signing out',
  async (accountName, expectedCount) => {
    const services = createFakeServices();
    const store = createAppStore(services);
    const startSession = (account: Account) =>
      store.set(
        startSessionAtom,
        issueTokens(services.fakeApi.database, account),
      );
    await startSession(fixtureAccounts.contributor);
    store.set(enqueueActionAtom, createPlaceInput());
    await store.set(endSessionAtom);

    await startSession(fixtureAccounts[accountName]);

    expect(store.get(actionQueueAtom)?.listActions()).toHaveLength(
      expectedCount,
    );
  },
);
