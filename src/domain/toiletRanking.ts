import type {PlaceSummary} from '@/api/generated';

import {getCategoryId} from './categories';
import {calculateAccessFit, calculateToiletFit} from './fit';
import {calculateOpeningStatus} from './openingHours';
import type {Profile} from './profile';
import {sortByKeys} from './sortByKeys';

// A toilet ranks as if it were this much farther away.
const NON_PUBLIC_PENALTY_M = 400;
const UNKNOWN_HOURS_PENALTY_M = 200;

const PUBLIC_ACCESS_VALUES = ['yes', 'public', 'permissive'];
const FORBIDDEN_ACCESS_VALUES = ['no', 'private'];

type OpenState = 'open' | 'unknown' | 'closed';
type OpenStateLookup = (openingHours: string | null) => OpenState;

/** `fitsInside`: the toilet fits, and the fit of the entrance before it is unknown. */
type ToiletKind = 'fits' | 'fitsInside' | 'listed' | 'unmeasured';

export type RankedToilet = {
  place: PlaceSummary;
  distanceM: number;
  kind: ToiletKind;
  openState: OpenState;
};

/** Parsing opening hours is slow, so the returned function caches its results. */
export function createOpenStateLookup(now: Date): OpenStateLookup {
  const statesByText = new Map<string | null, OpenState>();
  return text => {
    let state = statesByText.get(text);
    if (!state) {
      const kind = calculateOpeningStatus(text, now)?.kind ?? 'unknown';
      state = kind === 'alwaysOpen' ? 'open' : kind;
      statesByText.set(text, state);
    }
    return state;
  };
}

export function isUrinal({details}: PlaceSummary): boolean {
  return details['toilets:position'] === 'urinal';
}

export function isStandaloneToilet({categoryId}: PlaceSummary): boolean {
  return categoryId === getCategoryId('toilet');
}

/** Returns the OSM access value. On another category, `access` describes the place itself. */
export function getToiletAccess(place: PlaceSummary): string | undefined {
  const {details} = place;
  return (
    details['toilets:access'] ??
    (isStandaloneToilet(place) ? (details.access ?? 'yes') : undefined)
  );
}

export function isPublicToilet(place: PlaceSummary): boolean {
  return PUBLIC_ACCESS_VALUES.includes(getToiletAccess(place) ?? '');
}

/** Returns null for a place without a toilet to suggest. */
function classifyToilet(
  place: PlaceSummary,
  profile: Profile,
): ToiletKind | null {
  const {currentMeasurement, osmWheelchairTag} = place;
  const {toiletAccessible} = currentMeasurement;
  const entranceStatus = calculateAccessFit(place, profile).status;
  const toiletStatus = calculateToiletFit(currentMeasurement, profile).status;
  const isTagDisproved = entranceStatus === 'accessible' && toiletAccessible;
  if (
    place.isDisputed ||
    isUrinal(place) ||
    FORBIDDEN_ACCESS_VALUES.includes(getToiletAccess(place) ?? '') ||
    entranceStatus === 'notAccessible' ||
    toiletStatus === 'notAccessible' ||
    (osmWheelchairTag === 'no' && !isTagDisproved)
  ) {
    return null;
  }
  if (toiletStatus === 'accessible') {
    return entranceStatus === 'accessible' ? 'fits' : 'fitsInside';
  }
  if (
    toiletAccessible ||
    (isStandaloneToilet(place) && osmWheelchairTag === 'yes')
  ) {
    return 'listed';
  }
  return isPublicToilet(place) ? 'unmeasured' : null;
}

export function rankToilets(
  nearbyPlaces: readonly Pick<RankedToilet, 'place' | 'distanceM'>[],
  profile: Profile,
  getOpenState: OpenStateLookup,
): RankedToilet[] {
  const toilets = nearbyPlaces.flatMap(({place, distanceM}) => {
    const kind = classifyToilet(place, profile);
    return kind
      ? [{place, distanceM, kind, openState: getOpenState(place.openingHours)}]
      : [];
  });
  return sortByKeys(toilets, ({place, distanceM, kind, openState}) => [
    kind === 'unmeasured',
    openState === 'closed',
    distanceM +
      (isPublicToilet(place) ? 0 : NON_PUBLIC_PENALTY_M) +
      (openState === 'unknown' ? UNKNOWN_HOURS_PENALTY_M : 0),
  ]);
}

/**
 * Returns the nearest toilet that fits and is not known to be closed. Unless
 * that one is public, the best-ranked listed toilet follows if it ranks higher.
 */
export function selectVisitToilets(
  rankedToilets: readonly RankedToilet[],
): RankedToilet[] {
  const toilets = rankedToilets.filter(
    ({kind, openState}) => kind !== 'unmeasured' && openState !== 'closed',
  );
  const [fittingToilet] = sortByKeys(
    toilets.filter(({kind}) => kind !== 'listed'),
    ({distanceM}) => [distanceM],
  );
  if (!fittingToilet) {
    return toilets.slice(0, 1);
  }
  const [firstToilet] = toilets;
  return firstToilet?.kind === 'listed' && !isPublicToilet(fittingToilet.place)
    ? [fittingToilet, firstToilet]
    : [fittingToilet];
}
