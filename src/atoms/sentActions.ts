import {atom} from 'jotai';

import type {PendingAction} from '@/offline/queue/pendingAction';

import {accountIdAtom} from './session';

const MAX_SENT_ACTION_COUNT = 200;

type SentAction = {
  action: PendingAction;
  accountId: string | null;
  sentAtMs: number;
};

const allSentActionsAtom = atom<SentAction[]>([]);

/** The account's recently sent actions, which a list shows until its next fetch includes them. */
export const sentActionsAtom = atom(
  get =>
    get(allSentActionsAtom).filter(
      ({accountId}) => accountId === get(accountIdAtom),
    ),
  (get, set, action: PendingAction) => {
    const sentAction = {
      action,
      accountId: get(accountIdAtom),
      sentAtMs: Date.now(),
    };
    set(allSentActionsAtom, previous =>
      [...previous, sentAction].slice(-MAX_SENT_ACTION_COUNT),
    );
  },
);
