import {atom} from 'jotai';
import {z} from 'zod';

import {completeOsmLink} from '@/api/generated';
import {parseRequestFailure, type RequestFailure} from '@/api/requestFailure';
import type {OsmRedirect} from '@/domain/osmLink';

import {createPersistedAtom} from './createPersistedAtom';
import {osmLinkAtom, refetchOsmLinkAtom} from './osmLink';
import {authenticatedClientAtom} from './session';

const MAX_CONSUMED_STATE_COUNT = 20;

type LinkAttempt =
  | {status: 'idle' | 'pending' | 'denied'}
  | {status: 'failed'; failure: RequestFailure};

export const osmLinkAttemptAtom = atom<LinkAttempt>({status: 'idle'});

// Persisted, because a remount or a reload receives the launch URL again.
const consumedStatesAtom = createPersistedAtom(
  {key: 'osmConsumedStates', version: 1, schema: z.array(z.string())},
  [],
);

/** Returns true only the first time that it receives an OAuth state. */
export const consumeOsmStateAtom = atom(null, (get, set, state: string) => {
  const states = get(consumedStatesAtom);
  if (states.includes(state)) {
    return false;
  }
  set(consumedStatesAtom, [...states, state].slice(-MAX_CONSUMED_STATE_COUNT));
  return true;
});

/** Reports its progress and outcome in osmLinkAttemptAtom. */
export const completeOsmLinkAtom = atom(
  null,
  async (get, set, {code, state, isDenied}: OsmRedirect) => {
    if (code === null) {
      const failure = {code: 'osm_unavailable', status: null};
      set(
        osmLinkAttemptAtom,
        isDenied ? {status: 'denied'} : {status: 'failed', failure},
      );
      return;
    }
    set(osmLinkAttemptAtom, {status: 'pending'});
    try {
      const client = get(authenticatedClientAtom);
      const {data} = await completeOsmLink({client, body: {code, state}});
      set(osmLinkAtom, data);
      set(osmLinkAttemptAtom, {status: 'idle'});
    } catch (error) {
      const failure = parseRequestFailure(error);
      set(osmLinkAttemptAtom, {status: 'failed', failure});
    }
    // After a timeout, the link may exist nevertheless.
    await set(refetchOsmLinkAtom);
  },
);
