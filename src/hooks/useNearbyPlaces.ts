import type {CategoryId, PlaceSummary} from '@/api/generated';
import {ALL_CATEGORY_IDS} from '@/atoms/mapFilter';
import {
  calculateDistanceM,
  createBboxAround,
  type LatLng,
} from '@/domain/geometry';

import {type PlacesInBbox, usePlacesInBbox} from './usePlacesInBbox';

export type NearbyPlace = {place: PlaceSummary; distanceM: number};

export type NearbyPlaces = Omit<PlacesInBbox, 'places'> & {
  /** Nearest first. */
  nearbyPlaces: NearbyPlace[];
};

/** Returns the places within radiusM of center, from the cache when the server fails. */
export function useNearbyPlaces(
  center: LatLng | null,
  radiusM: number,
  categoryIds: readonly CategoryId[] = ALL_CATEGORY_IDS,
): NearbyPlaces {
  const {places, ...status} = usePlacesInBbox(
    center && createBboxAround(center, radiusM),
    categoryIds,
  );
  const nearbyPlaces = center
    ? places
        .map(place => ({place, distanceM: calculateDistanceM(center, place)}))
        .filter(({distanceM}) => distanceM <= radiusM)
        .sort((a, b) => a.distanceM - b.distanceM)
    : [];
  return {nearbyPlaces, ...status};
}
