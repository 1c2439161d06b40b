import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {PlaceSummary} from '@/api/generated';

import {getPlaceSummaryOptions} from './usePlaceQuery';

/** Returns a function that opens PlaceDetail, which shows place while the detail loads. */
export function useOpenPlaceDetail(): (place: PlaceSummary) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    place => {
      queryClient.setQueryData(
        getPlaceSummaryOptions(place.id).queryKey,
        place,
      );
      navigation.navigate('PlaceDetail', {placeId: place.id});
    },
    [navigation, queryClient],
  );
}
