import {atom} from 'jotai';
import {z} from 'zod';

import type {OsmLinkRead} from '@/api/generated';
import {zOsmLinkRead} from '@/api/generated/zod.gen';

import {createPersistedAtom} from './createPersistedAtom';
import {queryClientAtom} from './queryClient';
import {ACCOUNT_QUERY_KEY, accountIdAtom} from './session';

export const OSM_LINK_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'osmLink'];

const storedLinkAtom = createPersistedAtom(
  {
    key: 'osmLink',
    version: 1,
    schema: z
      .object({
        accountId: z.string(),
        link: zOsmLinkRead,
        isPushEnabled: z.boolean(),
      })
      .nullable(),
  },
  null,
);

const ownStoredLinkAtom = atom(get => {
  const stored = get(storedLinkAtom);
  return stored?.accountId === get(accountIdAtom) ? stored : null;
});

/** The signed-in account's last known link, stored so that Measure has it offline. */
export const osmLinkAtom = atom(
  get => get(ownStoredLinkAtom)?.link ?? null,
  (get, set, link: OsmLinkRead) => {
    const accountId = get(accountIdAtom);
    const previous = get(ownStoredLinkAtom);
    // The choice to publish applies to one OSM name.
    const isPushEnabled =
      previous?.link.displayName === link.displayName && previous.isPushEnabled;
    if (accountId !== null) {
      set(storedLinkAtom, {accountId, link, isPushEnabled});
    }
  },
);

/** The `pushToOsm` of a new measurement: false until the user of a working link enables it. */
export const isOsmPushEnabledAtom = atom(
  get => {
    const stored = get(ownStoredLinkAtom);
    return stored?.link.state === 'linked' && stored.isPushEnabled;
  },
  (get, set, isPushEnabled: boolean) => {
    const stored = get(ownStoredLinkAtom);
    set(storedLinkAtom, stored && {...stored, isPushEnabled});
  },
);

/** Deletes a stored link whose account is no longer signed in. */
export const deleteStaleOsmLinkAtom = atom(null, (get, set) => {
  if (get(storedLinkAtom) && !get(ownStoredLinkAtom)) {
    set(storedLinkAtom, null);
  }
});

/** Also aborts a request in flight, whose response could predate a change. */
export const refetchOsmLinkAtom = atom(null, get =>
  get(queryClientAtom).resetQueries({queryKey: OSM_LINK_QUERY_KEY}),
);
