import {atom} from 'jotai';
import {atomWithObservable} from 'jotai/utils';

import {ActionQueue} from '@/offline/queue/ActionQueue';
import type {ActionInput, PendingAction} from '@/offline/queue/pendingAction';

import {servicesAtom} from './services';
import {accountIdAtom, expiredAccountAtom} from './session';

const NO_ACTIONS: readonly PendingAction[] = [];

const queueAccountIdAtom = atom(
  get => get(accountIdAtom) ?? get(expiredAccountAtom)?.id,
);

/** null for a visitor. */
export const actionQueueAtom = atom(get => {
  const accountId = get(queueAccountIdAtom);
  return accountId ? new ActionQueue(get(servicesAtom), accountId) : null;
});

/** The pending and the failed actions, oldest first. */
export const queuedActionsAtom = atomWithObservable<readonly PendingAction[]>(
  get => {
    const queue = get(actionQueueAtom);
    return {
      subscribe(observer: {next: (actions: readonly PendingAction[]) => void}) {
        const emitActions = () =>
          observer.next(queue?.listActions() ?? NO_ACTIONS);
        emitActions();
        const removeListener = queue?.addListener(emitActions);
        return {unsubscribe: () => removeListener?.()};
      },
    };
  },
  {initialValue: NO_ACTIONS},
);

/** The one write path of every contribution. Throws when nothing was stored. */
export const enqueueActionAtom = atom(null, (get, _set, input: ActionInput) => {
  const queue = get(actionQueueAtom);
  if (queue === null) {
    throw new Error(`action ${input.type} needs an account`);
  }
  queue.enqueueAction(input);
});

/** The latest progress of a photo's upload, from 0 to 1. */
export const uploadProgressAtom = atom<{
  photoId: string;
  fraction: number;
} | null>(null);
