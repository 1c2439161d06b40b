import {atom} from 'jotai';
import {z} from 'zod';

import {createAuthenticatedClient} from '@/api/authenticatedClient';
import {type Account, logOut, type TokenResponse} from '@/api/generated';
import {zAccount} from '@/api/generated/zod.gen';
import {ActionQueue} from '@/offline/queue/ActionQueue';

import {apiClientAtom} from './apiClient';
import {createPersistedAtom} from './createPersistedAtom';
import {deleteOwnDraftsAtom, selectDraftOwnerAtom} from './drafts';
import {i18nAtom} from './i18n';
import {queryClientAtom} from './queryClient';
import {servicesAtom, storeAtom} from './services';
import {showToastAtom} from './toast';

/** The first element of the key of every query that is sent with a token. */
export const ACCOUNT_QUERY_KEY = 'account';

export const EXPORT_FILE_NAME = 'rolvia-export.json';

const sessionAtom = createPersistedAtom(
  {
    key: 'session',
    version: 1,
    schema: z.object({account: zAccount, isExpired: z.boolean()}).nullable(),
  },
  null,
);

/** The signed-in account. Writing replaces its details, such as the role. */
export const accountAtom = atom(
  get => {
    const session = get(sessionAtom);
    return session && !session.isExpired ? session.account : null;
  },
  (get, set, account: Account) => {
    const session = get(sessionAtom);
    if (session?.account.id === account.id) {
      set(sessionAtom, {...session, account});
    }
  },
);

/** The account whose tokens the server rejected. Its queue waits for a sign-in. */
export const expiredAccountAtom = atom(get => {
  const session = get(sessionAtom);
  return session?.isExpired ? session.account : null;
});

export const accountIdAtom = atom(get => get(accountAtom)?.id ?? null);

/** The account that owns the unsent profile changes. A sign-out keeps it. */
export const lastAccountIdAtom = createPersistedAtom(
  {key: 'lastAccountId', version: 1, schema: z.string().nullable()},
  null,
);

const expireSessionAtom = atom(null, (get, set) => {
  const account = get(accountAtom);
  set(sessionAtom, account && {account, isExpired: true});
});

const clearSessionAtom = atom(null, (get, set) => {
  set(sessionAtom, null);
  get(queryClientAtom).removeQueries({queryKey: [ACCOUNT_QUERY_KEY]});
  get(servicesAtom).sharing.deleteSharedFile(EXPORT_FILE_NAME);
});

export const startSessionAtom = atom(
  null,
  async (get, set, {user, ...tokens}: TokenResponse) => {
    set(clearSessionAtom);
    set(selectDraftOwnerAtom, user.id, get(lastAccountIdAtom));
    await get(servicesAtom).tokenStore.writeTokens(tokens);
    set(sessionAtom, {account: user, isExpired: false});
  },
);

/** The account's queue and drafts stay in storage, and continue at its next sign-in. */
export const endSessionAtom = atom(null, async (get, set) => {
  const {tokenStore} = get(servicesAtom);
  set(clearSessionAtom);
  const tokens = await tokenStore.readTokens();
  await tokenStore.deleteTokens();
  if (tokens) {
    const body = {refreshToken: tokens.refreshToken};
    // Not awaited, so that signing out works offline.
    logOut({client: get(apiClientAtom), body, throwOnError: false});
  }
});

/** Ends the session and deletes the queue and drafts of an account that the server has deleted. */
export const removeDeletedAccountAtom = atom(null, async (get, set) => {
  const session = get(sessionAtom);
  if (session === null) {
    return;
  }
  await set(endSessionAtom);
  new ActionQueue(get(servicesAtom), session.account.id).removeAllActions();
  set(deleteOwnDraftsAtom);
  const title = get(i18nAtom).t('account:deletion.done');
  set(showToastAtom, {kind: 'success', title});
});

/** Its requests fail with a 401 while nobody is signed in. */
export const authenticatedClientAtom = atom(get => {
  const accountId = get(accountIdAtom);
  const store = get(storeAtom);
  const {api, tokenStore} = get(servicesAtom);
  return createAuthenticatedClient({
    api,
    tokenStore,
    isSessionActive: () =>
      accountId !== null && store.get(accountIdAtom) === accountId,
    onSessionExpired: () => store.set(expireSessionAtom),
    onAccountDeleted: () => store.set(removeDeletedAccountAtom),
  });
});
