import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {type ContributionKind, listContributions} from '@/api/generated';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {isOfflineAtom} from '@/atoms/connectivity';
import {sentActionsAtom} from '@/atoms/sentActions';
import {ACCOUNT_QUERY_KEY, accountIdAtom} from '@/atoms/session';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';

import {mergeContributions} from './contributionItems';

export type ContributionFilter = ContributionKind | 'all';
export type Contributions = ReturnType<typeof useContributions>;

/** Returns the server's pages merged with the queue. It refetches on focus and on reconnect. */
export function useContributions(filter: ContributionFilter) {
  const client = useAuthenticatedClient();
  const accountId = useAtomValue(accountIdAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const queuedActions = useAtomValue(queuedActionsAtom);
  const sentActions = useAtomValue(sentActionsAtom);
  const isFocused = useIsFocused();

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
