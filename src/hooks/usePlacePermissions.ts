import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {getPlacePermissions, type PlacePermissions} from '@/api/generated';
import {parseRequestFailure} from '@/api/requestFailure';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {queuedPhotoIdsAtom} from '@/atoms/photos';
import {ACCOUNT_QUERY_KEY, accountIdAtom} from '@/atoms/session';

import {useAuthenticatedClient} from './useAuthenticatedClient';

/** Permits nothing until the server has answered, except on records that are still queued. */
export function usePlacePermissions(placeId: string): PlacePermissions {
  const client = useAuthenticatedClient();
  const accountId = useAtomValue(accountIdAtom);
  const queuedPhotoIds = useAtomValue(queuedPhotoIdsAtom);
  const placeActions = useAtomValue(queuedActionsAtom).filter(
    ({payload}) => payload.id === placeId,
  );
  const isQueued = placeActions.some(({type}) => type === 'place.create');
  const hasForbiddenAction = placeActions.some(
    ({lastError}) => lastError?.status === 403,
  );

  const {data, error} = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'placePermissions', accountId, placeId],
    queryFn: async ({signal}) => {
      const response = await getPlacePermissions({
        client,
        path: {id: placeId},
        signal,
      });
      return response.data;
    },
    enabled: accountId !== null && !isQueued,
    staleTime: 0,
  });
  const isForbidden =
    hasForbiddenAction || parseRequestFailure(error).status === 403;

  return {
    canEdit: !isForbidden && (isQueued || data?.canEdit === true),
    canDelete: !isForbidden && (isQueued || data?.canDelete === true),
    ownPhotoIds: [...queuedPhotoIds, ...(data?.ownPhotoIds ?? [])],
  };
}
