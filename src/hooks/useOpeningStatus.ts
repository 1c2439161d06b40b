import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {belgianTimeAtom} from '@/atoms/belgianTime';
import {calculateOpeningStatus} from '@/domain/openingHours';
import {formatOpeningStatus} from '@/i18n/openingHoursText';

/** Returns null when openingHours does not say whether the place is open now. */
export function useOpeningStatus(
  openingHours: string | null,
): {isOpen: boolean; text: string} | null {
  const {i18n} = useTranslation();
  const now = useAtomValue(belgianTimeAtom);
  const status = useMemo(
    () => calculateOpeningStatus(openingHours, now),
    [openingHours, now],
  );
  return (
    status && {
      isOpen: status.kind !== 'closed',
      text: formatOpeningStatus(status, now, i18n),
    }
  );
}
