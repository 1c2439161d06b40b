import type {CurrentMeasurement, MeasurementUpdate} from '@/api/generated';
import {FIELDS_BY_GROUP, MEASUREMENT_GROUPS} from '@/domain/measurementGroups';

export const EMPTY_MEASUREMENT: CurrentMeasurement = {
  doorWidthCm: null,
  stepHeightCm: null,
  hasRamp: null,
  hasPortableRamp: false,
  entranceNote: null,
  toiletAccessible: null,
  toiletDoorCm: null,
  bayWidthCm: null,
  bayLengthCm: null,
  entrance: null,
  toilet: null,
  bay: null,
};

/**
 * Returns current as it is once the measurement taken at measuredAt has values.
 * A group that this measurement supplied and no longer holds becomes unknown,
 * because only the server knows the measurement before it.
 */
export function applyMeasurement(
  current: CurrentMeasurement,
  measuredAt: string,
  values: MeasurementUpdate,
): CurrentMeasurement {
  const result = {
    ...current,
    entranceNote: values.entranceNote ?? current.entranceNote,
  };
  for (const group of MEASUREMENT_GROUPS) {
    const entries = FIELDS_BY_GROUP[group].map(field => [
      field,
      values[field] ?? null,
    ]);
    const hasValue = entries.some(([_field, value]) => value !== null);
    const provenance = current[group];
    const offsetMs = provenance
      ? Date.parse(measuredAt) - Date.parse(provenance.measuredAt)
      : Infinity;
    if (offsetMs === 0 || (hasValue && offsetMs > 0)) {
      Object.assign(result, Object.fromEntries(entries));
      result[group] = hasValue ? {source: 'contributor', measuredAt} : null;
      if (group === 'entrance') {
        result.hasPortableRamp = values.hasPortableRamp ?? false;
        result.entranceNote = values.entranceNote ?? null;
      }
    }
  }
  return result;
}
