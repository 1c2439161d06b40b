import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {profileAtom} from '@/atoms/profile';
import {
  recordProfileChangesAtom,
  selectSyncAccountAtom,
} from '@/atoms/profileSync';
import {accountIdAtom} from '@/atoms/session';

import {useUserProfileQuery} from './useUserProfileQuery';

const PROFILE_CHANGE_DEBOUNCE_MS = 1000;

/** Syncs the account at launch, sign-in, reconnection, return to the foreground and profile change. */
export function useAccountSync(): void {
  const store = useStore();
  const accountId = useAtomValue(accountIdAtom);
  const {refetch} = useUserProfileQuery();

  useEffect(() => {
    if (accountId !== null) {
      store.set(selectSyncAccountAtom, accountId);
    }
  }, [accountId, store]);

  useEffect(() => {
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;

    function syncAccount() {
      if (store.get(accountIdAtom) !== null && !store.get(isOfflineAtom)) {
        refetch();
      }
    }

    function recordProfileChanges() {
      if (store.set(recordProfileChangesAtom)) {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(syncAccount, PROFILE_CHANGE_DEBOUNCE_MS);
      }
    }

    recordProfileChanges();
    const unsubscribeFromProfile = store.sub(profileAtom, recordProfileChanges);
    const unsubscribeFromNetwork = store.sub(isOfflineAtom, syncAccount);
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        syncAccount();
      }
    });
    return () => {
      clearTimeout(debounceTimer);
      unsubscribeFromProfile();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [refetch, store]);
}
