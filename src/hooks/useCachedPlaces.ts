import {useQueries, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import type {PlaceSummary} from '@/api/generated';
import {placeContextAtom} from '@/atoms/placeContext';
import {
  type BoundingBox,
  containsPoint,
  intersectsBbox,
} from '@/domain/geometry';
import type {CachedList} from '@/offline/PlaceCache';
import {getTileOptions} from '@/offline/placeQueries';
import {getListQueryKey} from '@/offline/PlaceStore';

const WORLD_BBOX = {minLng: -180, minLat: -90, maxLng: 180, maxLat: 90};

type CachedPlaces = {
  /** Can include places outside bbox. */
  places: PlaceSummary[];
  /** When the oldest part inside bbox was fetched, or null when there is none. */
  fetchedAt: number | null;
};

// A Set, because React Query would compare an array of lists in depth.
function combineLists(results: UseQueryResult<CachedList>[]) {
  return new Set(results.flatMap(({data}) => data ?? []));
}

/** Reads the cached tiles that intersect bbox and the last overview, and requests nothing. */
export function useCachedPlaces(bbox: BoundingBox | null): CachedPlaces {
  const context = useAtomValue(placeContextAtom);
  const isEnabled = bbox !== null;
  const tiles = isEnabled
    ? context.placeStore.cache
        .listTiles()
        .filter(tile => intersectsBbox(bbox, tile))
    : [];
  const tileLists = useQueries({
    queries: tiles.map(tile => ({
      ...getTileOptions(context, tile),
      enabled: false,
    })),
    combine: combineLists,
  });
  const {data: overview} = useQuery({
    // With isEnabled in the key, each use reads the cache again.
    queryKey: [...getListQueryKey('overview', WORLD_BBOX), {isEnabled}],
    queryFn: () => context.placeStore.readOverview() ?? null,
    enabled: isEnabled,
    gcTime: 0,
  });

  const places = useMemo(
    () => [...tileLists, overview].flatMap(list => list?.items ?? []),
    [tileLists, overview],
  );
  const fetchTimes = [...tileLists].map(({fetchedAt}) => fetchedAt);
  if (isEnabled && overview?.items.some(place => containsPoint(bbox, place))) {
    fetchTimes.push(overview.fetchedAt);
  }
  return {
    places,
    fetchedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : null,
  };
}
