import {StackActions, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';

import type {PlaceSummary} from '@/api/generated';
import {getPlaceSummaryOptions} from '@/hooks/usePlaceQuery';

/** On PlaceDetail, useOpenPlaceDetail would replace the open place, and Back would skip it. */
export function usePushPlaceDetail(): (place: PlaceSummary) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return place => {
    queryClient.setQueryData(getPlaceSummaryOptions(place.id).queryKey, place);
    navigation.dispatch(StackActions.push('PlaceDetail', {placeId: place.id}));
  };
}
