import {useNavigation} from '@react-navigation/native';

import type {LatLng} from '@/domain/geometry';

import {useRequireSignIn} from './useRequireSignIn';

/**
 * Returns a function that opens AddPlace at position, by default the map's
 * centre, after a sign-in if one is needed.
 */
export function useOpenAddPlace(position?: LatLng): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  // position can be a place, whose other fields must not reach the form.
  const initialPosition = position && {lat: position.lat, lng: position.lng};
  return () =>
    requireSignIn('addPlace', () =>
      navigation.navigate('AddPlace', {initialPosition}),
    );
}
