import {useAtomValue} from 'jotai';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {Button} from '@/components/Button';
import {calculatePlaceFit} from '@/domain/fit';
import {useOpenMeasure} from '@/hooks/useOpenMeasure';

/** Has the accent colour when a measurement would decide the fit. */
export function MeasureButton({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('measure');
  const openMeasure = useOpenMeasure();
  const {status, reason} = calculatePlaceFit(place, useAtomValue(profileAtom));
  const needsMeasurement =
    status === 'unknown' &&
    reason.kind !== 'parkingProfileMissing' &&
    reason.kind !== 'obstaclePassable';
  return (
    <Button
      variant={needsMeasurement ? 'accent' : 'neutral'}
      size="small"
      icon={Ruler}
      label={t(needsMeasurement ? 'action.measureIt' : 'action.measure')}
      onPress={() => openMeasure(place)}
    />
  );
}
