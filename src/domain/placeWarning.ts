import type {PlaceDetail, PlaceSummary} from '@/api/generated';

export type PlaceWarning = 'closed' | 'disputed' | 'questioned';

/** Returns the reasons to doubt a place's information, the most severe first. */
export function listPlaceWarnings(
  place: PlaceSummary | PlaceDetail,
): PlaceWarning[] {
  if ('status' in place && place.status === 'closed') {
    return ['closed'];
  }
  const warnings: PlaceWarning[] = [];
  if (place.isDisputed) {
    warnings.push('disputed');
  }
  if (place.isMeasurementQuestioned) {
    warnings.push('questioned');
  }
  return warnings;
}
