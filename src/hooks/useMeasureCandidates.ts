import type {LatLng} from '@/domain/geometry';
import {
  MEASURE_RADIUS_M,
  type MeasureCandidate,
  rankMeasureCandidates,
} from '@/domain/measureCandidates';

import {type RankedList, useRankedPlaces} from './useRankedPlaces';

export function useMeasureCandidates(
  center: LatLng,
): RankedList<MeasureCandidate> {
  return useRankedPlaces(center, {
    radiusM: MEASURE_RADIUS_M,
    rankPlaces: nearbyPlaces => rankMeasureCandidates(nearbyPlaces, Date.now()),
  });
}
