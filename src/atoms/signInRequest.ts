import {atom} from 'jotai';

/** Selects the line on the sign-in screen that says why it opened. */
export type SignInReason =
  | 'account'
  | 'addPhotos'
  | 'addPlace'
  | 'contributions'
  | 'measure'
  | 'osmLink'
  | 'report';

type SignInRequest = {reason: SignInReason; onSignedIn?: () => void};

/** The request that opened the sign-in screen; null while that screen is closed. */
export const signInRequestAtom = atom<SignInRequest | null>(null);
