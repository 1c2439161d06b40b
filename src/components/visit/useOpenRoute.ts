import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {createPlaceEndpoint} from '@/components/route/createPlaceEndpoint';

export function useOpenRoute(): (
  origin: PlaceSummary,
  destination: PlaceSummary,
) => void {
  const {i18n} = useTranslation();
  const navigation = useNavigation();
  return (origin, destination) =>
    navigation.navigate('RoutePlanner', {
      origin: createPlaceEndpoint(origin, i18n),
      destination: createPlaceEndpoint(destination, i18n),
    });
}
