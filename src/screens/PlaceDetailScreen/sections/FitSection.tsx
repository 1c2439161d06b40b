import {View} from 'react-native';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {AccessNotes} from '@/components/place/AccessNotes';
import {FitActions} from '@/components/place/FitActions';
import {PlaceWarnings} from '@/components/place/PlaceWarnings';
import {ProfilePrompt} from '@/components/place/ProfilePrompt';

import {FitCard} from '../components/FitCard';

type Props = {place: PlaceSummary; detail: PlaceDetail | undefined};

export function FitSection({place, detail}: Props) {
  return (
    <View className="gap-3">
      <PlaceWarnings place={detail ?? place} />
      <FitCard place={place} contributorCount={detail?.contributorCount ?? 0} />
      <AccessNotes place={place} />
      <ProfilePrompt place={place} />
      <FitActions place={place} detail={detail} />
    </View>
  );
}
