import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect, useRef} from 'react';

import {listParkingOptions, type PlaceSummary} from '@/api/generated';
import {queuedActionsAtom} from '@/atoms/actionQueue';
import {profileAtom} from '@/atoms/profile';
import {getCategoryId} from '@/domain/categories';
import {calculateDistanceM} from '@/domain/geometry';
import {
  PARKING_RADIUS_M,
  rankBays,
  type RankedBay,
} from '@/domain/parkingRanking';
import {PLACES_QUERY_KEY} from '@/offline/PlaceStore';
import {applyActionsToPlace} from '@/offline/queue/applyActions';

import {useApiClient} from './useApiClient';
import {useNearbyPlaces} from './useNearbyPlaces';
import type {RankedList} from './useRankedPlaces';

const PARKING_CATEGORY_IDS = [getCategoryId('parking')];

/** Returns the ranked bays around destination. When the request fails, they come from the cache, without routes. */
export function useNearbyBays(
  destination: PlaceSummary,
): RankedList<RankedBay> {
  const client = useApiClient();
  const profile = useAtomValue(profileAtom);
  const actions = useAtomValue(queuedActionsAtom);
  const path = {id: destination.id};
  const query = {
    chairWidthCm: profile.chairWidthCm,
    maxStepCm: profile.maxStepCm,
  };
  const {data, error, isPending, refetch} = useQuery({
    queryKey: [...PLACES_QUERY_KEY, 'parking', path, query],
    queryFn: async ({signal}) =>
      (await listParkingOptions({client, path, query, signal})).data,
    // A live update of a bay or an obstacle does not reach this query.
    staleTime: 0,
  });
  const cached = useNearbyPlaces(
    error && !data ? destination : null,
    PARKING_RADIUS_M,
    PARKING_CATEGORY_IDS,
  );

  // An action that leaves the queue is no longer applied below, and data predates it.
  const actionCountRef = useRef(actions.length);
  useEffect(() => {
    if (actions.length < actionCountRef.current) {
      refetch();
    }
    actionCountRef.current = actions.length;
  }, [actions.length, refetch]);

  const bays = data
    ? data.items.flatMap(({place: serverPlace, ...route}) => {
        const place = applyActionsToPlace(serverPlace, actions);
        return place
          ? [
              {
                place,
                route,
                straightDistanceM: calculateDistanceM(place, destination),
              },
            ]
          : [];
      })
    : cached.nearbyPlaces.map(({place, distanceM}) => ({
        place,
        route: null,
        straightDistanceM: distanceM,
      }));

  return {
    items: rankBays(bays, profile),
    isLoading: isPending || cached.isLoading,
    error,
    retry: () => refetch(),
  };
}
