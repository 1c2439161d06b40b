import {atom} from 'jotai';
import {z} from 'zod';

import {
  getUserProfile,
  mergeProfileChanges,
  type UserProfile,
} from '@/api/generated';
import {type Profile, profileSchema} from '@/domain/profile';

import {createPersistedAtom} from './createPersistedAtom';
import {i18nAtom} from './i18n';
import {isDefaultProfileAtom, profileAtom} from './profile';
import {
  accountAtom,
  authenticatedClientAtom,
  lastAccountIdAtom,
} from './session';
import {showToastAtom} from './toast';

const fieldSchema = profileSchema.keyof();
const changeTimesSchema = z.partialRecord(fieldSchema, z.iso.datetime());

type ChangeTimes = z.infer<typeof changeTimesSchema>;

/** The time of each profile change that the server has not received. */
const changeTimesAtom = createPersistedAtom(
  {key: 'profileChangeTimes', version: 1, schema: changeTimesSchema},
  {},
);

/** The profile as last recorded or restored. A difference from it is the user's change. */
const recordedProfileAtom = atom<Profile | null>(null);

function listChangedFields(first: Profile, second: Profile) {
  return fieldSchema.options.filter(field => first[field] !== second[field]);
}

/** Changes made before an account's first sign-in on this device do not replace its profile. */
export const selectSyncAccountAtom = atom(
  null,
  (get, set, accountId: string) => {
    if (get(lastAccountIdAtom) !== accountId) {
      set(changeTimesAtom, {});
      set(lastAccountIdAtom, accountId);
    }
  },
);

/** Call it at launch and after each write of profileAtom. Returns whether a value changed. */
export const recordProfileChangesAtom = atom(null, (get, set): boolean => {
  const profile = get(profileAtom);
  const fields = listChangedFields(
    get(recordedProfileAtom) ?? profile,
    profile,
  );
  set(recordedProfileAtom, profile);
  for (const field of fields) {
    const changedAt = new Date().toISOString();
    set(changeTimesAtom, {...get(changeTimesAtom), [field]: changedAt});
  }
  return fields.length > 0;
});

/** Keeps the changes that were made while the request was in flight. */
const removeSentChangesAtom = atom(null, (get, set, sentTimes: ChangeTimes) => {
  const changeTimes = {...get(changeTimesAtom)};
  for (const field of fieldSchema.options) {
    if (changeTimes[field] === sentTimes[field]) {
      delete changeTimes[field];
    }
  }
  set(changeTimesAtom, changeTimes);
});

/** Takes the values of syncedProfile that have no unsent change, and tells the user. */
const restoreProfileAtom = atom(null, (get, set, syncedProfile: Profile) => {
  const previousProfile = get(profileAtom);
  const entries = listChangedFields(previousProfile, syncedProfile)
    .filter(field => !(field in get(changeTimesAtom)))
    .map(field => [field, syncedProfile[field]]);
  if (entries.length === 0) {
    return;
  }
  const profile: Profile = {...previousProfile, ...Object.fromEntries(entries)};
  // Undoing to a default profile would sync DEFAULT_PROFILE as the user's own values.
  const canUndo = !get(isDefaultProfileAtom);
  set(recordedProfileAtom, profile);
  set(profileAtom, profile);

  const {t} = get(i18nAtom);
  set(showToastAtom, {
    kind: 'info',
    title: t('account:profileSync.restored'),
    message: t('account:profileSync.restoredValues', profile),
    action: canUndo
      ? {
          label: t('account:profileSync.undo'),
          onPress: () => set(profileAtom, previousProfile),
        }
      : undefined,
  });
});

/** Refreshes the role and, when the account has profile sync enabled, exchanges changes. */
export const syncAccountAtom = atom(
  null,
  async (get, set, signal: AbortSignal): Promise<UserProfile> => {
    const options = {client: get(authenticatedClientAtom), signal};
    let {data: user} = await getUserProfile(options);
    set(accountAtom, {id: user.id, email: user.email, role: user.role});

    const changedAt = get(changeTimesAtom);
    if (user.isProfileSynced && Object.keys(changedAt).length > 0) {
      const body = {profile: get(profileAtom), changedAt};
      user = (await mergeProfileChanges({...options, body})).data;
    }
    set(removeSentChangesAtom, changedAt);
    if (user.isProfileSynced) {
      set(restoreProfileAtom, profileSchema.parse(user));
    }
    return user;
  },
);
