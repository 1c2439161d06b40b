import {useNavigation} from '@react-navigation/native';

import type {LatLng} from '@/domain/geometry';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

/** Returns a function that opens AddPlace at a position, after a sign-in if one is needed. */
export function useAddPlaceAt({lat, lng}: LatLng): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return () =>
    requireSignIn('addPlace', () =>
      navigation.navigate('AddPlace', {initialPosition: {lat, lng}}),
    );
}
