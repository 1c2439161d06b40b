import {
  queryOptions,
  useQueries,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useCallback, useEffect, useMemo, useState} from 'react';

import type {ApiClient} from '@/api/apiClient';
import {
  type CategoryId,
  listPlaces,
  type PlaceList,
  type PlaceSummary,
} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {CATEGORIES} from '@/domain/categories';
import {
  type BoundingBox,
  containsPoint,
  getBboxCenter,
  serializeBbox,
} from '@/domain/geometry';
import {filterByCategory} from '@/domain/placeFilter';
import {isTileable, listTiles} from '@/domain/tiles';

import {useApiClient} from './useApiClient';

/** The prefix of every tile's and overview's query key. */
export const PLACES_QUERY_KEY = ['places'] as const;

// An overview holds up to 2,000 places and its bbox is rarely requested twice.
const OVERVIEW_GC_TIME_MS = 10_000;

export type PlacesInBbox = {
  /** Includes places outside bbox, up to the edges of its tiles. */
  places: PlaceSummary[];
  /** True while part of bbox has no response yet. The previous places stay meanwhile. */
  isLoading: boolean;
  isTruncated: boolean;
  /** False only when the server reports no place near the centre of bbox. */
  isCovered: boolean;
  error: Error | null;
  retry: () => void;
};

async function fetchPlaces(
  client: ApiClient,
  signal: AbortSignal,
  bbox: BoundingBox,
  categoryId?: CategoryId[],
): Promise<PlaceList> {
  const query = {bbox: serializeBbox(bbox), categoryId};
  return (await listPlaces({client, query, signal})).data;
}

/** A tile holds every category, so a filter change needs no request. */
function getTileOptions(client: ApiClient, tile: BoundingBox) {
  return queryOptions({
    queryKey: [...PLACES_QUERY_KEY, 'tile', tile] as unknown[],
    queryFn: ({signal}) => fetchPlaces(client, signal, tile),
  });
}

/** The server filters an overview, because it truncates the list. */
function getOverviewOptions(
  client: ApiClient,
  bbox: BoundingBox,
  categoryIds: readonly CategoryId[],
) {
  const categoryId =
    categoryIds.length < CATEGORIES.length ? [...categoryIds] : undefined;
  return queryOptions({
    queryKey: [...PLACES_QUERY_KEY, 'overview', bbox, categoryId] as unknown[],
    queryFn: ({signal}) => fetchPlaces(client, signal, bbox, categoryId),
    gcTime: OVERVIEW_GC_TIME_MS,
  });
}

function combineResults(results: UseQueryResult<PlaceList>[]) {
  const places = results.flatMap(({data}) => data?.items ?? []);
  return {
    // A place on the edge between two tiles is in both responses.
    placesById: new Map(places.map(place => [place.id, place])),
    coverageFlags: results.map(({data}) => data?.isCovered),
    isLoading: results.some(({isPending}) => isPending),
    isTruncated: results.some(({data}) => data?.isTruncated),
    error: results.find(({error}) => error)?.error ?? null,
  };
}

/** Loads a small bbox as tiles and a large one as one overview. categoryIds must be memoised. */
export function usePlacesInBbox(
  bbox: BoundingBox | null,
  categoryIds: readonly CategoryId[],
): PlacesInBbox {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isOffline = useAtomValue(isOfflineAtom);

  const isOverview = bbox !== null && !isTileable(bbox);
  const tiles = bbox === null || isOverview ? [] : listTiles(bbox);
  const {placesById, coverageFlags, ...status} = useQueries({
    queries: isOverview
      ? [getOverviewOptions(client, bbox, categoryIds)]
      : tiles.map(tile => getTileOptions(client, tile)),
    combine: combineResults,
  });
  const centerIndex = isOverview
    ? 0
    : tiles.findIndex(tile => bbox && containsPoint(tile, getBboxCenter(bbox)));

  // The last complete result fills the gaps of a pending or failed one.
  const [completePlacesById, setCompletePlacesById] = useState(placesById);
  if (!status.isLoading && !status.error && completePlacesById !== placesById) {
    setCompletePlacesById(placesById);
  }
  const places = useMemo(() => {
    const mergedPlacesById = new Map([...completePlacesById, ...placesById]);
    return filterByCategory([...mergedPlacesById.values()], categoryIds);
  }, [completePlacesById, placesById, categoryIds]);

  const retry = useCallback(() => {
    queryClient.refetchQueries({
      queryKey: PLACES_QUERY_KEY,
      type: 'active',
      predicate: ({state}) => state.status === 'error',
    });
  }, [queryClient]);

  useEffect(() => {
    if (!isOffline) {
      retry();
    }
  }, [isOffline, retry]);

  return {
    places,
    isCovered: coverageFlags[centerIndex] ?? true,
    retry,
    ...status,
  };
}
