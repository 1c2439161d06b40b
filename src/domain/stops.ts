import type {PlaceSummary} from '@/api/generated';

import {getCategoryId} from './categories';

const MAX_STOP_COUNT = 10;

export const STOP_CATEGORY_IDS = [
  getCategoryId('transit_stop'),
  getCategoryId('station'),
];

/** Keeps the nearest platform of each stop. nearbyStops must be sorted by distance. */
export function listDistinctStops<Stop extends {place: PlaceSummary}>(
  nearbyStops: readonly Stop[],
): Stop[] {
  const stopsByKey = new Map<string, Stop>();
  for (const stop of nearbyStops) {
    const {id, name, functionType, isDisputed} = stop.place;
    const key = `${name || id}/${functionType}`;
    if (!isDisputed && !stopsByKey.has(key)) {
      stopsByKey.set(key, stop);
    }
  }
  return [...stopsByKey.values()].slice(0, MAX_STOP_COUNT);
}
