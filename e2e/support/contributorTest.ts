import type {ListContributionsResponse, TokenResponse} from '@/api/generated';

import {createAccount, requestAs} from './accounts';
import {test} from './fixtures';

/** Provides a new contributor, whose contributions are deleted after the test: a worker's tests share one database. */
export const contributorTest = test.extend<{session: TokenResponse}>({
  session: async ({page}, provideFixture) => {
    const session = await createAccount(page);
    await provideFixture(session);

    const response = await requestAs(page, session, 'GET', '/contributions');
    const {items}: ListContributionsResponse = await response.json();
    for (const {kind, id} of items) {
      await requestAs(page, session, 'DELETE', `/${kind}s/${id}`);
    }
  },
});
