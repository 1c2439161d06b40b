import {queryOptions, skipToken, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {placeContextAtom} from '@/atoms/placeContext';
import {getDetailOptions} from '@/offline/placeQueries';
import {
  applyActionsToPlace,
  createPendingPlace,
} from '@/offline/queue/applyActions';

/** detail and summary have the pending actions applied. */
export type PlaceQuery = {
  detail: PlaceDetail | undefined;
  /** What the screen that opened the place already had, or else a cached tile. */
  summary: PlaceSummary | undefined;
  /** When detail was fetched, or null when it never was. */
  fetchedAt: number | null;
  /** detail then holds the cached copy, if there is one. */
  error: Error | null;
  isNotFound: boolean;
  refetch: () => void;
};

/** This query is never fetched: useOpenPlaceDetail sets its data. */
export function getPlaceSummaryOptions(placeId: string) {
  return queryOptions<PlaceSummary>({
    queryKey: ['placeSummary', placeId],
    queryFn: skipToken,
  });
}

/** Reads no cached tile. With isEnabled false, it requests nothing. */
export function usePlaceDetailQuery(
  placeId: string,
  {isEnabled = true} = {},
): Omit<PlaceQuery, 'summary'> {
  const context = useAtomValue(placeContextAtom);
  const actions = useAtomValue(queuedActionsAtom);
  // A failed action counts too, so that a form that is open on the place stays open.
  const createAction = actions
    .filter(action => action.type === 'place.create')
    .find(({payload}) => payload.id === placeId);

  const {data, error, refetch} = useQuery({
    ...getDetailOptions(context, placeId),
    enabled: isEnabled && !createAction,
  });
  const serverPlace = data?.place;
  const detail = useMemo(() => {
    const place = createAction ? createPendingPlace(createAction) : serverPlace;
    return place && applyActionsToPlace(place, actions);
  }, [createAction, serverPlace, actions]);

  return {
    detail: detail ?? undefined,
    fetchedAt: data?.fetchedAt ?? null,
    error,
    isNotFound: detail === null,
    refetch: () => refetch(),
  };
}

export function usePlaceQuery(placeId: string): PlaceQuery {
  const {placeStore} = useAtomValue(placeContextAtom);
  const actions = useAtomValue(queuedActionsAtom);
  const detailQuery = usePlaceDetailQuery(placeId);

  const {data: passedSummary} = useQuery(getPlaceSummaryOptions(placeId));
  const {data: cachedSummary} = useQuery({
    queryKey: ['cachedPlaceSummary', placeId],
    // listCachedPlaces parses the whole cache, so the lists in memory go first.
    queryFn: () =>
      placeStore.findSummary(placeId) ??
      placeStore.listCachedPlaces().find(({id}) => id === placeId) ??
      null,
    enabled: !detailQuery.detail && !detailQuery.isNotFound && !passedSummary,
    gcTime: 0,
  });
  const storedSummary = passedSummary ?? cachedSummary ?? undefined;
  const summary = useMemo(
    () => storedSummary && applyActionsToPlace(storedSummary, actions),
    [storedSummary, actions],
  );

  return {
    ...detailQuery,
    summary: summary ?? undefined,
    isNotFound: detailQuery.isNotFound || summary === null,
  };
}
