import {useInfiniteQuery, useQuery} from '@tanstack/react-query';

import type {ApiClient} from '@/api/apiClient';
import {
  getModerationPhotoThumbnail,
  getPlaceEvidence,
  listModerationActions,
  listOpenReports,
} from '@/api/generated';
import {ACCOUNT_QUERY_KEY} from '@/atoms/session';

import {useAuthenticatedClient} from './useAuthenticatedClient';

export const MODERATION_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'moderation'];

type FetchPage<Item> = (options: {
  client: ApiClient;
  query: {cursor?: string};
}) => Promise<{data: {items: Item[]; nextCursor: string | null}}>;

function usePagedQuery<Item>(name: string, fetchPage: FetchPage<Item>) {
  const client = useAuthenticatedClient();
  return useInfiniteQuery({
    queryKey: [...MODERATION_QUERY_KEY, name],
    queryFn: async ({pageParam: cursor}) =>
      (await fetchPage({client, query: {cursor}})).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
    // Other moderators work on the same queue.
    staleTime: 0,
  });
}

export function useOpenReportsQuery() {
  return usePagedQuery('reports', listOpenReports<true>);
}

export function useModerationActionsQuery() {
  return usePagedQuery('actions', listModerationActions<true>);
}

export function usePlaceEvidenceQuery(placeId: string) {
  const client = useAuthenticatedClient();
  return useQuery({
    queryKey: [...MODERATION_QUERY_KEY, 'place', placeId],
    queryFn: async () =>
      (await getPlaceEvidence({client, path: {id: placeId}})).data,
    staleTime: 0,
  });
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns a data URL, because a hidden photo can only be requested with a token. */
export function useModerationPhotoQuery(photoId: string) {
  const client = useAuthenticatedClient();
  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'moderationPhoto', photoId],
    queryFn: async () =>
      readAsDataUrl(
        (await getModerationPhotoThumbnail({client, path: {id: photoId}})).data,
      ),
    staleTime: 'static',
  });
}
