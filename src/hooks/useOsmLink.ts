import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAtom, useAtomValue} from 'jotai';

import {getOsmLink} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {OSM_LINK_QUERY_KEY, osmLinkAtom} from '@/atoms/osmLink';
import {accountIdAtom} from '@/atoms/session';

import {useAuthenticatedClient} from './useAuthenticatedClient';

/** Returns the last known link, or null. It refetches on mount, on focus and on reconnect. */
export function useOsmLink() {
  const client = useAuthenticatedClient();
  const accountId = useAtomValue(accountIdAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const isFocused = useIsFocused();
  const [link, setLink] = useAtom(osmLinkAtom);

  const {error, refetch} = useQuery({
    queryKey: [...OSM_LINK_QUERY_KEY, accountId],
    async queryFn({signal}) {
      const {data} = await getOsmLink({client, signal});
      setLink(data);
      return data;
    },
    enabled: accountId !== null && isFocused && !isOffline,
    staleTime: 0,
  });
  return {link, error, refetch};
}
