import {atom} from 'jotai';

import {DEFAULT_PROFILE, type Profile, profileSchema} from '@/domain/profile';

import {createPersistedAtom} from './createPersistedAtom';

/** Only the values that the user entered. */
const enteredProfileAtom = createPersistedAtom(
  {key: 'profile', version: 1, schema: profileSchema.partial()},
  {},
);

export const profileAtom = atom(
  (get): Profile => ({...DEFAULT_PROFILE, ...get(enteredProfileAtom)}),
  (get, set, changes: Partial<Profile>) =>
    set(enteredProfileAtom, {...get(enteredProfileAtom), ...changes}),
);

/** True until the user has set a width or a step limit. */
export const isDefaultProfileAtom = atom(get => {
  const {chairWidthCm, maxStepCm} = get(enteredProfileAtom);
  return chairWidthCm === undefined && maxStepCm === undefined;
});
