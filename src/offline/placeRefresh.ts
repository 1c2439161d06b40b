import {getDetailOptions, type PlaceContext} from './placeQueries';
import {
  getDetailQueryKey,
  LISTS_QUERY_KEY,
  PLACES_QUERY_KEY,
  SEARCH_QUERY_KEY,
  type PlaceStore,
} from './PlaceStore';
import {applyActionsToPlace, createPendingPlace} from './queue/applyActions';
import type {PendingAction} from './queue/pendingAction';

const BATCH_DELAY_MS = 400;
/** For more changes than this, refetching the visible tiles takes fewer requests. */
const MAX_DETAIL_REQUEST_COUNT = 10;

export type PlaceIdBatcher = {
  addPlaceId(placeId: string): void;
  cancelBatch(): void;
};

/** Calls onBatch BATCH_DELAY_MS after the first id, with every id added since. */
export function createPlaceIdBatcher(
  onBatch: (placeIds: string[]) => void,
): PlaceIdBatcher {
  const placeIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    addPlaceId(placeId) {
      if (placeIds.size === 0) {
        timer = setTimeout(() => {
          onBatch([...placeIds]);
          placeIds.clear();
        }, BATCH_DELAY_MS);
      }
      placeIds.add(placeId);
    },
    cancelBatch: () => clearTimeout(timer),
  };
}

/** A response that is under way may predate the changes to placeIds, and would undo them. */
function restartRequests(
  {queryClient}: PlaceStore,
  placeIds: readonly string[],
): void {
  const queries = [
    LISTS_QUERY_KEY,
    SEARCH_QUERY_KEY,
    ...placeIds.map(getDetailQueryKey),
  ].flatMap(queryKey =>
    queryClient.getQueryCache().findAll({queryKey, fetchStatus: 'fetching'}),
  );
  for (const {queryKey} of queries) {
    queryClient.cancelQueries({queryKey, exact: true});
    queryClient.refetchQueries({queryKey, exact: true});
  }
}

/** Refetches places that changed on the server. Each detail then updates the lists. */
export function refreshPlaces(
  context: PlaceContext,
  placeIds: readonly string[],
): void {
  const {queryClient} = context.placeStore;
  restartRequests(context.placeStore, placeIds);
  if (placeIds.length > MAX_DETAIL_REQUEST_COUNT) {
    queryClient.invalidateQueries({queryKey: PLACES_QUERY_KEY});
    return;
  }
  queryClient.invalidateQueries({queryKey: SEARCH_QUERY_KEY});
  for (const placeId of placeIds) {
    queryClient.prefetchQuery({
      ...getDetailOptions(context, placeId),
      staleTime: 0,
    });
  }
}

/** Stores the effect of action, so that it stays visible once the action leaves the queue. */
export function storeSentAction(
  placeStore: PlaceStore,
  action: PendingAction,
): void {
  const placeId = action.place.id;
  const detail =
    action.type === 'place.create'
      ? {place: createPendingPlace(action), fetchedAt: Date.now()}
      : placeStore.getDetail(placeId);
  const summary =
    detail?.place?.status === 'active'
      ? detail.place
      : placeStore.findSummary(placeId);

  restartRequests(placeStore, [placeId]);
  if (summary) {
    placeStore.updateLists(placeId, applyActionsToPlace(summary, [action]));
  }
  if (detail?.place) {
    placeStore.setDetail(placeId, {
      ...detail,
      place: applyActionsToPlace(detail.place, [action]),
    });
  }
}
