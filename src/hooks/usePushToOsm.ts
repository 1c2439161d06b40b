import {useAtomValue} from 'jotai';

import type {MeasurementCreate} from '@/api/generated';
import {isOsmPushEnabledAtom} from '@/atoms/osmLink';
import type {Category} from '@/domain/categories';
import {canPushCategory} from '@/domain/osmLink';

import {useOsmLink} from './useOsmLink';

/** Returns the `pushToOsm` to queue. */
export function usePushToOsm(
  category: Category,
  editedMeasurement: MeasurementCreate | undefined,
): boolean {
  // Fetches the link while the questions are answered, ahead of the review.
  useOsmLink();
  const isPushEnabled = useAtomValue(isOsmPushEnabledAtom);
  return editedMeasurement
    ? (editedMeasurement.pushToOsm ?? false)
    : isPushEnabled && canPushCategory(category);
}
