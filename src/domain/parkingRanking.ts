import type {PlaceSummary} from '@/api/generated';

import {calculatePlaceFit, type Fit, type FitStatus} from './fit';
import type {Profile} from './profile';
import {calculateUncheckedDistanceM, type RouteSummary} from './route';
import {sortByKeys} from './sortByKeys';

/** The radius of GET /places/{id}/parking. */
export const PARKING_RADIUS_M = 600;

const FIT_ORDER: FitStatus[] = ['accessible', 'unknown', 'notAccessible'];
const GARAGE_TYPES = ['underground', 'multi-storey', 'rooftop'];

export type NearbyBay = {
  place: PlaceSummary;
  straightDistanceM: number;
  /** null when the server could not be asked. */
  route: RouteSummary | null;
};

export type RankedBay = NearbyBay & {fit: Fit};

export function isGarage({details}: PlaceSummary): boolean {
  return (
    GARAGE_TYPES.includes(details.parking ?? '') ||
    /^\d/.test(details.maxheight ?? '')
  );
}

function isRouteBlocked({route}: NearbyBay): boolean {
  return route?.isCompliant === false;
}

function calculateRouteLengthM({route}: NearbyBay): number {
  return route === null || route.distanceM === null
    ? Infinity
    : route.distanceM + calculateUncheckedDistanceM(route);
}

/** Sorts by fit, then by route length. Bays whose route breaks a limit follow, then disputed ones. */
export function rankBays(
  bays: readonly NearbyBay[],
  profile: Profile,
): RankedBay[] {
  return sortByKeys(
    bays.map(bay => ({...bay, fit: calculatePlaceFit(bay.place, profile)})),
    bay => [
      bay.place.isDisputed,
      isRouteBlocked(bay),
      FIT_ORDER.indexOf(bay.fit.status),
      calculateRouteLengthM(bay),
      bay.straightDistanceM,
    ],
  );
}

/** Prefers a usable street bay to a garage, because the vehicle's height is unknown. */
export function selectVisitBay(
  rankedBays: readonly RankedBay[],
): RankedBay | undefined {
  return sortByKeys(
    rankedBays.filter(({place}) => !place.isDisputed),
    bay => [
      isRouteBlocked(bay) || bay.fit.status === 'notAccessible',
      isGarage(bay.place),
    ],
  )[0];
}
