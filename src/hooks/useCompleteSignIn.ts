import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useStore} from 'jotai';

import type {TokenResponse} from '@/api/generated';
import {startSessionAtom} from '@/atoms/session';
import {signInRequestAtom} from '@/atoms/signInRequest';
import {showToastAtom} from '@/atoms/toast';
import type {StackParamList} from '@/navigation/routeParams';

/**
 * Returns a function that starts the session, pops SignIn and the screens above
 * it, and calls the onSignedIn that was passed to useRequireSignIn.
 */
export function useCompleteSignIn() {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const store = useStore();

  return async (tokens: TokenResponse, toastTitle: string): Promise<void> => {
    await store.set(startSessionAtom, tokens);
    store.set(showToastAtom, {kind: 'success', title: toastTitle});

    const {routes} = navigation.getState();
    const signInIndex = routes.findIndex(({name}) => name === 'SignIn');
    // The user can close SignIn while the request is in flight.
    if (signInIndex !== -1) {
      const request = store.get(signInRequestAtom);
      navigation.pop(routes.length - signInIndex);
      request?.onSignedIn?.();
    }
  };
}
