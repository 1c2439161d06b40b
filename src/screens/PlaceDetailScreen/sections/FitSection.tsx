import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AccessNotes} from '@/components/place/AccessNotes';
import {ContactButtons} from '@/components/place/ContactButtons';
import {PlaceWarnings} from '@/components/place/PlaceWarnings';
import {ProfilePrompt} from '@/components/place/ProfilePrompt';
import {calculatePlaceFit} from '@/domain/fit';

import {FitCard} from '../components/FitCard';

type Props = {place: PlaceSummary; detail: PlaceDetail | undefined};

export function FitSection({place, detail}: Props) {
  const {status} = calculatePlaceFit(place, useAtomValue(profileAtom));
  return (
    <View className="gap-3">
      <PlaceWarnings place={detail ?? place} />
      <FitCard place={place} contributorCount={detail?.contributorCount ?? 0} />
      <AccessNotes place={place} />
      {status === 'unknown' && detail && <ContactButtons place={detail} />}
      <ProfilePrompt place={place} />
    </View>
  );
}
