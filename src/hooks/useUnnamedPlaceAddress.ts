import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {formatStreetAddress} from '@/i18n/placeText';

import {usePlaceDetailQuery} from './usePlaceQuery';

/**
 * Returns the address that tells an unnamed place from the others in a list. Only the
 * detail has it, so it is null until that has loaded. A named place requests nothing.
 */
export function useUnnamedPlaceAddress(place: PlaceSummary): string | null {
  const {i18n} = useTranslation();
  const isUnnamed = place.name === '';
  const {detail} = usePlaceDetailQuery(place.id, {isEnabled: isUnnamed});
  return isUnnamed && detail ? formatStreetAddress(detail, i18n) : null;
}
