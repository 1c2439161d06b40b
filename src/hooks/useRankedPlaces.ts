import {useDeferredValue} from 'react';

import type {CategoryId} from '@/api/generated';
import type {LatLng} from '@/domain/geometry';

import {type NearbyPlace, useNearbyPlaces} from './useNearbyPlaces';

export const FALLBACK_RADIUS_M = 2000;

export type RankedList<Item> = {
  items: Item[];
  isLoading: boolean;
  /** items then holds what the cache knows. */
  error: Error | null;
  retry: () => void;
};

type Options<Item> = {
  radiusM: number;
  categoryIds?: readonly CategoryId[];
  rankPlaces: (nearbyPlaces: NearbyPlace[]) => Item[];
};

/** Ranks the places within radiusM, or within FALLBACK_RADIUS_M when that gives no item. */
export function useRankedPlaces<Item>(
  center: LatLng,
  {radiusM, categoryIds, rankPlaces}: Options<Item>,
): RankedList<Item> {
  // Cached tiles are parsed synchronously, which must not delay the screen's first frame.
  const hasRendered = useDeferredValue(true, false);
  const nearResult = useNearbyPlaces(
    hasRendered ? center : null,
    radiusM,
    categoryIds,
  );
  const nearItems = rankPlaces(nearResult.nearbyPlaces);

  const needsFallback =
    hasRendered && !nearResult.isLoading && nearItems.length === 0;
  const farResult = useNearbyPlaces(
    needsFallback ? center : null,
    FALLBACK_RADIUS_M,
    categoryIds,
  );

  const {isLoading, error, retry} = needsFallback ? farResult : nearResult;
  return {
    items: needsFallback ? rankPlaces(farResult.nearbyPlaces) : nearItems,
    isLoading: isLoading || !hasRendered,
    error,
    retry,
  };
}
