import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {belgianTimeAtom} from '@/atoms/belgianTime';
import {profileAtom} from '@/atoms/profile';
import type {LatLng} from '@/domain/geometry';
import {
  createOpenStateLookup,
  type RankedToilet,
  rankToilets,
} from '@/domain/toiletRanking';

import {type RankedList, useRankedPlaces} from './useRankedPlaces';

const TOILET_RADIUS_M = 500;

/** The search widens when selectToilets returns none. */
export function useNearbyToilets(
  center: LatLng,
  excludedPlaceId?: string,
  selectToilets = (toilets: RankedToilet[]) => toilets,
): RankedList<RankedToilet> {
  const profile = useAtomValue(profileAtom);
  const now = useAtomValue(belgianTimeAtom);
  const getOpenState = useMemo(() => createOpenStateLookup(now), [now]);
  return useRankedPlaces(center, {
    radiusM: TOILET_RADIUS_M,
    rankPlaces: nearbyPlaces =>
      selectToilets(
        rankToilets(
          nearbyPlaces.filter(({place}) => place.id !== excludedPlaceId),
          profile,
          getOpenState,
        ),
      ),
  });
}
