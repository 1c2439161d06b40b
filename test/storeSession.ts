import type {Account} from '@/api/generated';
import {createAppStore} from '@/atoms/services';
import {startSessionAtom} from '@/atoms/session';

import {issueTokens} from './fakeApi/tokenHandlers';
import type {FakeServices} from './fakeServices';
import {fixtureAccounts} from './fixtures/accounts';

/** Stores a session in services, as a previous launch would have. Call it before renderApp. */
export async function storeSession(
  services: FakeServices,
  account: Account = fixtureAccounts.contributor,
): Promise<FakeServices> {
  await createAppStore(services).set(
    startSessionAtom,
    issueTokens(services.fakeApi.database, account),
  );
  return services;
}
