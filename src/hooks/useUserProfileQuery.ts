import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';

import {syncAccountAtom} from '@/atoms/profileSync';
import {ACCOUNT_QUERY_KEY, accountIdAtom} from '@/atoms/session';

const RETRY_INTERVAL_MS = 60_000;

/** Each fetch runs syncAccountAtom, and aborts the previous one. */
export function useUserProfileQuery() {
  const accountId = useAtomValue(accountIdAtom);
  const syncAccount = useSetAtom(syncAccountAtom);
  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'userProfile', accountId],
    queryFn: ({signal}) => syncAccount(signal),
    enabled: accountId !== null,
    refetchInterval: ({state}) => (state.error ? RETRY_INTERVAL_MS : false),
  });
}
