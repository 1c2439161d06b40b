import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo, useState} from 'react';

import type {CategoryId, PlaceSummary} from '@/api/generated';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {isOfflineAtom} from '@/atoms/connectivity';
import {placeContextAtom} from '@/atoms/placeContext';
import {
  type BoundingBox,
  containsPoint,
  getBboxCenter,
} from '@/domain/geometry';
import {filterByCategory} from '@/domain/placeFilter';
import {isTileable, selectTiles} from '@/domain/tiles';
import type {CachedList} from '@/offline/PlaceCache';
import {getOverviewOptions, getTileOptions} from '@/offline/placeQueries';
import {LISTS_QUERY_KEY} from '@/offline/PlaceStore';
import {applyActionsToPlaces} from '@/offline/queue/applyActions';

import {useCachedPlaces} from './useCachedPlaces';
import {useDebouncedValue} from './useDebouncedValue';

const SLOW_RESPONSE_DELAY_MS = 500;

export type PlacesInBbox = {
  /** With pending actions applied. Can include places outside bbox. */
  places: PlaceSummary[];
  /** True while part of bbox has no data yet. The previous places stay meanwhile. */
  isLoading: boolean;
  /** True while data from the persistent cache awaits its first response. */
  isRefreshing: boolean;
  isTruncated: boolean;
  /** False only when the server reports no place near the centre of bbox. */
  isCovered: boolean;
  /** When the oldest part was fetched, or null without any data. */
  fetchedAt: number | null;
  /** places then holds what the cache has. */
  error: Error | null;
  retry: () => void;
};

type Options = {
  /** The part of bbox that must be loaded, by default all of it. */
  visibleBbox?: BoundingBox;
  /** An overview then replaces the one in the persistent cache. */
  persistsOverview?: boolean;
};

type PlacesById = ReadonlyMap<string, PlaceSummary>;

function hasSamePlaces(first: PlacesById, second: PlacesById): boolean {
  return (
    first === second ||
    (first.size === second.size &&
      [...first.values()].every(place => second.get(place.id) === place))
  );
}

function combineResults(results: UseQueryResult<CachedList>[]) {
  const lists = results.flatMap(({data}) => data ?? []);
  return {
    // A place on the edge between two tiles is in both responses.
    loadedPlacesById: new Map(
      lists.flatMap(({items}) => items).map(place => [place.id, place]),
    ),
    coverageFlags: results.map(({data}) => data?.isCovered),
    isComplete: lists.length === results.length,
    status: {
      isLoading: results.some(({isPending}) => isPending),
      isRefreshing: results.some(
        ({isRefetching, dataUpdatedAt}) => isRefetching && dataUpdatedAt === 0,
      ),
      isTruncated: lists.some(({isTruncated}) => isTruncated),
      fetchedAt:
        lists.length > 0
          ? Math.min(...lists.map(({fetchedAt}) => fetchedAt))
          : null,
      error: results.find(({error}) => error)?.error ?? null,
    },
  };
}

/** Loads a small bbox as tiles and a large one as one overview. categoryIds must be memoised. */
export function usePlacesInBbox(
  bbox: BoundingBox | null,
  categoryIds: readonly CategoryId[],
  {visibleBbox, persistsOverview = false}: Options = {},
): PlacesInBbox {
  const context = useAtomValue(placeContextAtom);
  const actions = useAtomValue(queuedActionsAtom);
  const isOffline = useAtomValue(isOfflineAtom);

  const isOverview = bbox !== null && !isTileable(bbox);
  const tiles =
    bbox === null || isOverview
      ? []
      : selectTiles(bbox, visibleBbox ?? bbox, tile =>
          context.placeStore.cache.hasTile(tile),
        );
  const {loadedPlacesById, coverageFlags, isComplete, status} = useQueries({
    queries: isOverview
      ? [
          getOverviewOptions(context, bbox, categoryIds, {
            isPersistent: persistsOverview,
          }),
        ]
      : tiles.map(tile => getTileOptions(context, tile)),
    combine: combineResults,
  });
  const isSlow = useDebouncedValue(status.isLoading, SLOW_RESPONSE_DELAY_MS);
  const needsFallback =
    !isComplete && (isOffline || isSlow || status.error !== null);
  const fallback = useCachedPlaces(needsFallback ? bbox : null);
  const centerIndex = isOverview
    ? 0
    : tiles.findIndex(tile => bbox && containsPoint(tile, getBboxCenter(bbox)));

  // The last complete result fills the gaps of one that is loading.
  const [completePlacesById, setCompletePlacesById] =
    useState(loadedPlacesById);
  // A refetch that changes no place must not rebuild the markers.
  const placesById = hasSamePlaces(loadedPlacesById, completePlacesById)
    ? completePlacesById
    : loadedPlacesById;
  if (isComplete && completePlacesById !== placesById) {
    setCompletePlacesById(placesById);
  }
  const previousPlacesById = status.isLoading ? completePlacesById : null;

  const places = useMemo(() => {
    const serverPlaces = [
      ...new Map([
        ...fallback.places.map(place => [place.id, place] as const),
        ...(previousPlacesById ?? []),
        ...placesById,
      ]).values(),
    ];
    return filterByCategory(
      applyActionsToPlaces(serverPlaces, actions),
      categoryIds,
    );
  }, [fallback.places, previousPlacesById, placesById, actions, categoryIds]);

  return {
    ...status,
    places,
    isRefreshing:
      status.isRefreshing || (status.isLoading && fallback.fetchedAt !== null),
    isCovered: coverageFlags[centerIndex] ?? true,
    fetchedAt: status.fetchedAt ?? fallback.fetchedAt,
    retry: () =>
      context.placeStore.queryClient.refetchQueries({
        queryKey: LISTS_QUERY_KEY,
        type: 'active',
        predicate: ({state}) => state.status === 'error',
      }),
  };
}
