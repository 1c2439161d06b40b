import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';

import type {PlaceSummary} from '@/api/generated';
import type {Question} from '@/domain/measurementAnswers';

import {getPlaceSummaryOptions} from './usePlaceQuery';
import {useRequireSignIn} from './useRequireSignIn';

/** Returns a function that opens Measure for place, after a sign-in if one is needed. */
export function useOpenMeasure(): (
  place: PlaceSummary,
  initialQuestion?: Question,
) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  return (place, initialQuestion) =>
    requireSignIn('measure', () => {
      // The summary is all that the form needs, so it opens offline too.
      queryClient.setQueryData(
        getPlaceSummaryOptions(place.id).queryKey,
        place,
      );
      navigation.navigate('Measure', {placeId: place.id, initialQuestion});
    });
}
