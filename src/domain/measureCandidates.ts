import type {PlaceSummary} from '@/api/generated';

import {type CategoryKey, getCategory} from './categories';
import {MEASUREMENT_GROUPS} from './measurementGroups';
import {sortByKeys} from './sortByKeys';
import {isUrinal} from './toiletRanking';

export const MEASURE_RADIUS_M = 300;

const DAY_MS = 86_400_000;
const MAX_MEASUREMENT_AGE_MS = 2 * 365 * DAY_MS;

// A place ranks as if it were this much farther away.
const DEFAULT_PENALTY_M = 150;
const PENALTIES_M: Partial<Record<CategoryKey, number>> = {
  toilet: 0,
  pharmacy: 0,
  parking: 0,
  hospital: 50,
  healthcare: 50,
  station: 50,
  company: 300,
  park: 300,
  viewpoint: 300,
  bench: 500,
};

type MeasureReason =
  'disputed' | 'questioned' | 'unmeasured' | 'incomplete' | 'outdated';

export type MeasureCandidate = {
  place: PlaceSummary;
  distanceM: number;
  reason: MeasureReason;
};

/** Returns the values that decide the fit of the place's category. */
function listRequiredValues({categoryId, currentMeasurement}: PlaceSummary) {
  const {doorWidthCm, stepHeightCm, toiletAccessible, toiletDoorCm} =
    currentMeasurement;
  switch (getCategory(categoryId).key) {
    case 'parking':
      return [currentMeasurement.bayWidthCm, currentMeasurement.bayLengthCm];
    case 'toilet':
      return [
        doorWidthCm,
        stepHeightCm,
        toiletAccessible ? toiletDoorCm : toiletAccessible,
      ];
    default:
      return [doorWidthCm, stepHeightCm];
  }
}

function findMeasureReason(
  place: PlaceSummary,
  nowMs: number,
): MeasureReason | null {
  const measurement = place.currentMeasurement;
  // Otherwise a partly measured or disputed place would be offered again right after its measurement.
  const isRecentlyMeasured = MEASUREMENT_GROUPS.some(group => {
    const provenance = measurement[group];
    return (
      provenance?.source === 'contributor' &&
      nowMs - Date.parse(provenance.measuredAt) < DAY_MS
    );
  });
  if (isRecentlyMeasured || isUrinal(place)) {
    return null;
  }
  if (place.isDisputed || place.isMeasurementQuestioned) {
    return place.isDisputed ? 'disputed' : 'questioned';
  }
  const values = listRequiredValues(place);
  if (values.includes(null)) {
    return values.every(value => value === null) ? 'unmeasured' : 'incomplete';
  }
  const provenance = getCategory(place.categoryId).isParking
    ? measurement.bay
    : measurement.entrance;
  return provenance &&
    nowMs - Date.parse(provenance.measuredAt) >= MAX_MEASUREMENT_AGE_MS
    ? 'outdated'
    : null;
}

/** Returns the places that need a measurement, the most useful first. */
export function rankMeasureCandidates(
  nearbyPlaces: readonly Omit<MeasureCandidate, 'reason'>[],
  nowMs: number,
): MeasureCandidate[] {
  const candidates = nearbyPlaces.flatMap(({place, distanceM}) => {
    const reason = findMeasureReason(place, nowMs);
    return reason ? [{place, distanceM, reason}] : [];
  });
  return sortByKeys(candidates, ({place, distanceM}) => [
    distanceM +
      (PENALTIES_M[getCategory(place.categoryId).key] ?? DEFAULT_PENALTY_M),
  ]);
}
