import {useAtomValue} from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {MeasureButton} from '@/components/measure/MeasureButton';
import {calculatePlaceFit} from '@/domain/fit';
import {usePlaceContacts} from '@/hooks/usePlaceContacts';

type Props = PropsWithChildren<{
  place: PlaceSummary;
  detail: PlaceDetail | undefined;
}>;

/** Measure, and for an unknown fit the ways to ask the place itself. */
export function FitActions({place, detail, children}: Props) {
  const {t} = useTranslation('place');
  const {status} = calculatePlaceFit(place, useAtomValue(profileAtom));
  const {phone, website} = usePlaceContacts(
    status === 'unknown' && detail?.status === 'active' ? detail : undefined,
  );
  return (
    <ButtonRow>
      {detail?.status !== 'closed' && <MeasureButton place={place} />}
      {phone && (
        <Button
          variant="neutral"
          size="small"
          icon={Phone}
          label={t('action.call')}
          onPress={phone.open}
        />
      )}
      {website && (
        <Button
          variant="neutral"
          size="small"
          icon={Globe}
          label={t('action.website')}
          onPress={website.open}
        />
      )}
      {children}
    </ButtonRow>
  );
}
