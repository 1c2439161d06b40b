import type {CategoryId, PlaceSummary} from '@/api/generated';

import {getCategoryId} from './categories';
import {calculatePlaceFit, type FitStatus} from './fit';
import {calculateDistanceM, type LatLng} from './geometry';
import type {Profile} from './profile';

export type RatedPlace = {place: PlaceSummary; fitStatus: FitStatus};

export type FitFilter = 'all' | 'accessible' | 'accessibleOrListed';

export const SORT_ORDERS = ['distance', 'fit'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** The order of an `unknown` place is that of its osmWheelchairTag. */
const FIT_SORT_KEYS = {
  accessible: 0,
  yes: 1,
  limited: 2,
  untagged: 3,
  no: 4,
  notAccessible: 5,
};

export function ratePlace(place: PlaceSummary, profile: Profile): RatedPlace {
  return {place, fitStatus: calculatePlaceFit(place, profile).status};
}

/** True when OSM lists the place as accessible and no measurement decides. */
export function isListedAsAccessible({place, fitStatus}: RatedPlace): boolean {
  return (
    fitStatus === 'unknown' &&
    place.osmWheelchairTag === 'yes' &&
    place.categoryId !== getCategoryId('obstacle')
  );
}

export function filterByCategory(
  places: readonly PlaceSummary[],
  categoryIds: readonly CategoryId[],
): PlaceSummary[] {
  const includedIds = new Set(categoryIds);
  return places.filter(({categoryId}) => includedIds.has(categoryId));
}

export function filterByFit(
  ratedPlaces: readonly RatedPlace[],
  fitFilter: FitFilter,
): RatedPlace[] {
  return ratedPlaces.filter(
    ratedPlace =>
      fitFilter === 'all' ||
      ratedPlace.fitStatus === 'accessible' ||
      (fitFilter === 'accessibleOrListed' && isListedAsAccessible(ratedPlace)),
  );
}

function getFitSortKey({place, fitStatus}: RatedPlace): number {
  return FIT_SORT_KEYS[
    fitStatus === 'unknown' ? (place.osmWheelchairTag ?? 'untagged') : fitStatus
  ];
}

/** The `fit` order sorts by fit, then by osmWheelchairTag, then by distance from origin. */
export function sortPlaces(
  ratedPlaces: readonly RatedPlace[],
  order: SortOrder,
  origin: LatLng,
): RatedPlace[] {
  return ratedPlaces
    .map(ratedPlace => ({
      ratedPlace,
      fitKey: order === 'fit' ? getFitSortKey(ratedPlace) : 0,
      distanceM: calculateDistanceM(origin, ratedPlace.place),
    }))
    .sort((a, b) => a.fitKey - b.fitKey || a.distanceM - b.distanceM)
    .map(({ratedPlace}) => ratedPlace);
}
