import {StackActions, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {Card} from '@/components/Card';
import {SectionHeading} from '@/components/SectionHeading';
import {MeasureCandidateRow} from '@/components/visit/MeasureCandidateRow';
import {useMeasureCandidates} from '@/hooks/useMeasureCandidates';
import {getPlaceSummaryOptions} from '@/hooks/usePlaceQuery';

/** Offers the most useful place around measuredPlace. Renders nothing when there is none. */
export function NextPlaceSection({
  measuredPlace,
}: {
  measuredPlace: PlaceSummary;
}) {
  const {t} = useTranslation('visit');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {items, isLoading} = useMeasureCandidates(measuredPlace);
  const candidate = items.find(({place}) => place.id !== measuredPlace.id);
  if (isLoading || !candidate) {
    return null;
  }

  // Replacing the screen keeps the finished measurements out of the back stack.
  function measurePlace(place: PlaceSummary) {
    queryClient.setQueryData(getPlaceSummaryOptions(place.id).queryKey, place);
    navigation.dispatch(StackActions.replace('Measure', {placeId: place.id}));
  }

  return (
    <View>
      <SectionHeading title={t('measureNearby.next')} />
      <Card tone="outlined" padding="rows">
        <MeasureCandidateRow
          candidate={candidate}
          onPress={() => measurePlace(candidate.place)}
        />
      </Card>
    </View>
  );
}
