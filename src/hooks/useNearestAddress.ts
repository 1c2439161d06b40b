import {useQuery} from '@tanstack/react-query';

import {getNearestAddress, type SearchResult} from '@/api/generated';
import type {LatLng} from '@/domain/geometry';

import {useApiClient} from './useApiClient';

/** Returns undefined while loading, offline, and where no address is near. */
export function useNearestAddress({
  lat,
  lng,
}: LatLng): SearchResult | undefined {
  const client = useApiClient();
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return useQuery({
    queryKey: ['nearestAddress', point],
    queryFn: async ({signal}) =>
      (await getNearestAddress({client, query: {point}, signal})).data,
  }).data;
}
