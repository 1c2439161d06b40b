import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';

import {accountAtom} from '@/atoms/session';
import {type SignInReason, signInRequestAtom} from '@/atoms/signInRequest';

/**
 * Returns a function that calls onSignedIn at once when a user is signed in,
 * and otherwise after a sign-in, sign-up or password reset. Cancelling drops it.
 *
 * onSignedIn is a closure of the signed-out render: it can navigate, set state
 * and write atoms, but an account or client that it captured is stale.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const store = useStore();
  return (reason: SignInReason, onSignedIn?: () => void): void => {
    if (store.get(accountAtom)) {
      onSignedIn?.();
      return;
    }
    store.set(signInRequestAtom, {reason, onSignedIn});
    navigation.navigate('SignIn');
  };
}
