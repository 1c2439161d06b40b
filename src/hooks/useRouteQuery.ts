import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {getRoute, type Route} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import type {LatLng} from '@/domain/geometry';
import type {RouteRequest} from '@/domain/route';
import {PLACES_QUERY_KEY} from '@/offline/PlaceStore';

import {useApiClient} from './useApiClient';

// About 10 cm.
const COORDINATE_DECIMAL_COUNT = 6;

function serializePoint({lat, lng}: LatLng): string {
  return [lat, lng]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(',');
}

/** Fetches the route for the profile's limits, without a token. A null request fetches nothing. */
export function useRouteQuery(
  request: RouteRequest | null,
): UseQueryResult<Route> {
  const client = useApiClient();
  const {chairWidthCm, maxStepCm} = useAtomValue(profileAtom);
  const query = request && {
    mode: request.mode,
    from: serializePoint(request.origin),
    to: serializePoint(request.destination),
    chairWidthCm,
    maxStepCm,
  };
  return useQuery({
    // Obstacles are places, so a route is refetched with them after a reconnect.
    queryKey: [...PLACES_QUERY_KEY, 'route', query],
    queryFn: query
      ? async ({signal}) => (await getRoute({client, query, signal})).data
      : skipToken,
    staleTime: 0,
  });
}
