import type {i18n as I18n} from 'i18next';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {profileAtom} from '@/atoms/profile';
import {AppText} from '@/components/AppText';
import {getCategory} from '@/domain/categories';
import {
  calculateDoorStatus,
  calculateSizeStatus,
  calculateStepStatus,
  calculateToiletFit,
  type FitInput,
  type FitStatus,
} from '@/domain/fit';
import type {Profile} from '@/domain/profile';
import {getWidthTextKey} from '@/i18n/fitText';
import {joinLabels} from '@/i18n/joinLabels';
import {
  formatCentimetres,
  formatStepValue,
  formatToiletValue,
} from '@/i18n/measurementText';

import {FitIcon} from './FitIcon';

type Tile = {label: string; value: string | null; status: FitStatus};

function listTiles(place: FitInput, profile: Profile, i18n: I18n): Tile[] {
  const {t} = i18n;
  const measurement = place.currentMeasurement;
  const {doorWidthCm, bayWidthCm, bayLengthCm} = measurement;
  const {isParking, hasEntrance} = getCategory(place.categoryId);
  if (isParking) {
    return [
      {
        label: t('fit:bay.widthLabel'),
        value: formatCentimetres(bayWidthCm, i18n),
        status: calculateSizeStatus(bayWidthCm, profile.parkWidthCm),
      },
      {
        label: t('fit:bay.lengthLabel'),
        value: formatCentimetres(bayLengthCm, i18n),
        status: calculateSizeStatus(bayLengthCm, profile.parkLengthCm),
      },
    ];
  }
  const doorTile = {
    label: t(`fit:${getWidthTextKey(place)}.label`),
    value: formatCentimetres(doorWidthCm, i18n),
    status: calculateDoorStatus(doorWidthCm, profile),
  };
  const stepTile = {
    label: t('fit:step.label'),
    value: formatStepValue(measurement, i18n),
    status: calculateStepStatus(measurement, profile),
  };
  const toiletTile = {
    label: t('fit:toilet.label'),
    value: formatToiletValue(measurement, i18n),
    status: calculateToiletFit(measurement, profile).status,
  };
  return hasEntrance ? [doorTile, stepTile, toiletTile] : [doorTile, stepTile];
}

/** Each value with its own fit. Renders nothing when no value is known. */
export function MeasurementTiles({place}: {place: FitInput}) {
  const {t, i18n} = useTranslation('fit');
  const tiles = listTiles(place, useAtomValue(profileAtom), i18n);
  const isObstacle = getCategory(place.categoryId).key === 'obstacle';
  if (tiles.every(tile => tile.value === null)) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({label, value, status}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={joinLabels(
            label,
            value ?? t('value.unknown'),
            value && t(`status.${status}`),
          )}
          className="min-w-[29%] max-w-full grow gap-0.5 rounded-tile border border-divider px-3 py-2">
          <View className="flex-row items-center justify-between gap-2">
            <AppText size="caption" color="textSecondary" className="shrink">
              {label}
            </AppText>
            {!(isObstacle && status === 'accessible') && (
              <FitIcon status={status} size={18} />
            )}
          </View>
          <AppText weight="bold">{value ?? t('value.unknown')}</AppText>
        </View>
      ))}
    </View>
  );
}
