import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {
  type ContributionKind,
  type ContributionList,
  listContributions,
} from '@/api/generated';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {isOfflineAtom} from '@/atoms/connectivity';
import {sentActionsAtom} from '@/atoms/sentActions';
import {ACCOUNT_QUERY_KEY, accountIdAtom} from '@/atoms/session';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useOsmLink} from '@/hooks/useOsmLink';

import {mergeContributions} from './contributionItems';

export type ContributionFilter = ContributionKind | 'all';
export type Contributions = ReturnType<typeof useContributions>;

const PUSH_POLL_INTERVAL_MS = 3000;
const DELAYED_PUSH_POLL_INTERVAL_MS = 30_000;

/** No live update announces the end of an OSM push. One with a reason is in backoff. */
function getPollIntervalMs(pages: ContributionList[] = []): number | false {
  const pendingReasons = pages
    .flatMap(page => page.items)
    .flatMap(item =>
      item.kind === 'measurement' && item.record.osmSyncState === 'pending'
        ? [item.record.osmSyncReason]
        : [],
    );
  if (pendingReasons.length === 0) {
    return false;
  }
  return pendingReasons.includes(null)
    ? PUSH_POLL_INTERVAL_MS
    : DELAYED_PUSH_POLL_INTERVAL_MS;
}

/** Returns the server's pages merged with the queue. It refetches on focus and on reconnect. */
export function useContributions(filter: ContributionFilter) {
  const client = useAuthenticatedClient();
  const accountId = useAtomValue(accountIdAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const queuedActions = useAtomValue(queuedActionsAtom);
  const sentActions = useAtomValue(sentActionsAtom);
  const isFocused = useIsFocused();
  // Refreshes osmLinkAtom once for all rows.
  useOsmLink();

  const query = useInfiniteQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'contributions', accountId, filter],
    async queryFn({pageParam: cursor, signal}) {
      const requestedAtMs = Date.now();
      const kind = filter === 'all' ? undefined : filter;
      const {data} = await listContributions({
        client,
        query: {kind, cursor},
        signal,
      });
      return {...data, requestedAtMs};
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({nextCursor}) => nextCursor,
    enabled: accountId !== null && isFocused && !isOffline,
    staleTime: 0,
    refetchInterval: ({state}) => getPollIntervalMs(state.data?.pages),
  });

  const pages = query.data?.pages;
  const items = useMemo(() => {
    const requestedAtMs = pages?.[0]?.requestedAtMs ?? 0;
    return mergeContributions(
      pages?.flatMap(page => page.items) ?? [],
      sentActions
        .filter(({sentAtMs}) => sentAtMs >= requestedAtMs)
        .map(({action}) => action),
      queuedActions,
    ).filter(({kind}) => filter === 'all' || kind === filter);
  }, [pages, sentActions, queuedActions, filter]);

  return {items, query, serverCounts: pages?.[0]?.counts};
}
