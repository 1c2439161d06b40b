import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {FitSummary} from '@/components/place/FitSummary';
import {MeasurementTiles} from '@/components/place/MeasurementTiles';
import {ProfilePrompt} from '@/components/place/ProfilePrompt';
import {calculatePlaceFit} from '@/domain/fit';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {formatFitTitle} from '@/i18n/fitText';
import {applyMeasurement} from '@/offline/queue/applyMeasurement';

import type {SavedMeasurement} from '../useSaveMeasurement';

type Props = {place: PlaceSummary; measurement: SavedMeasurement};

export function NewFitSection({place, measurement}: Props) {
  const {i18n} = useTranslation();
  // place lacks the measurement between its delivery and the refetch.
  const measuredPlace = {
    ...place,
    currentMeasurement: applyMeasurement(
      place.currentMeasurement,
      measurement.measuredAt,
      measurement,
    ),
  };
  const {reason} = calculatePlaceFit(measuredPlace, useAtomValue(profileAtom));
  useAnnouncement(formatFitTitle(reason, i18n));

  return (
    <View className="gap-2">
      <FitSummary place={measuredPlace} />
      <MeasurementTiles place={measuredPlace} />
      <ProfilePrompt place={measuredPlace} />
    </View>
  );
}
