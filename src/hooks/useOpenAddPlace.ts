import {useNavigation} from '@react-navigation/native';

import {useRequireSignIn} from './useRequireSignIn';

/** Returns a function that opens AddPlace at the map's centre, after a sign-in if one is needed. */
export function useOpenAddPlace(): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn('addPlace', () => navigation.navigate('AddPlace'));
}
