import type {NetworkService, Unsubscribe} from '@/services/types';

import type {ActionQueue} from './ActionQueue';
import {dependsOnAction} from './dependencies';
import type {PendingAction} from './pendingAction';
import {applyRetryPolicy} from './retryPolicy';
import {sendAction, type SendContext} from './sendAction';

const STORAGE_RETRY_DELAY_MS = 10_000;

type QueueSenderOptions = SendContext & {
  queue: ActionQueue;
  network: NetworkService;
  /** Called just before the action leaves the queue. */
  onActionSent: (action: PendingAction) => void;
  onActionFailed: (action: PendingAction) => void;
};

/** Sends the actions of queue in order, one at a time, until the result is called. */
export function startQueueSender(options: QueueSenderOptions): Unsubscribe {
  const {queue, network, onActionSent, onActionFailed} = options;
  const delayTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isSending = false;
  let isStopped = false;

  const isOffline = () => network.getConnectivity() === 'offline';
  const isQueued = (action: PendingAction) =>
    queue.listActions().some(({id}) => id === action.id);

  function findNextAction(): PendingAction | undefined {
    // A delayed photo blocks only the actions that depend on it.
    const delayedPhotos = queue
      .listActions()
      .filter(({id, type}) => type === 'photo.create' && delayTimers.has(id));
    const action = queue
      .listActions()
      .find(
        candidate =>
          candidate.status === 'pending' &&
          !delayedPhotos.some(
            photo => photo === candidate || dependsOnAction(candidate, photo),
          ),
      );
    return action && !delayTimers.has(action.id) ? action : undefined;
  }

  function delayAction(actionId: string, delayMs: number) {
    const timer = setTimeout(() => {
      delayTimers.delete(actionId);
      sendNextAction();
    }, delayMs);
    delayTimers.set(actionId, timer);
  }

  function handleFailure(action: PendingAction, error: unknown) {
    const {delayMs, ...state} = applyRetryPolicy(action, error, isOffline());
    queue.updateDeliveryState(action.id, state);
    if (delayMs > 0) {
      delayAction(action.id, delayMs);
    }
    if (state.status === 'failed') {
      onActionFailed({...action, ...state});
    }
  }

  async function deliverAction(action: PendingAction) {
    // Stored first, because the app can be killed while the request is in flight.
    queue.updateDeliveryState(action.id, {mayBeApplied: true, lastError: null});
    try {
      await sendAction(action, options);
    } catch (error) {
      if (!isStopped && isQueued(action)) {
        handleFailure(action, error);
      }
      return;
    }
    // After a stop, the next sender repeats the request, which is harmless.
    if (!isStopped) {
      onActionSent(action);
      queue.removeAction(action.id);
    }
  }

  async function sendNextAction() {
    const action =
      isSending || isStopped || isOffline() ? undefined : findNextAction();
    if (!action) {
      return;
    }
    isSending = true;
    try {
      await deliverAction(action);
    } catch {
      // updateDeliveryState throws while storage is full.
      delayAction(action.id, STORAGE_RETRY_DELAY_MS);
    }
    isSending = false;
    sendNextAction();
  }

  const removeQueueListener = queue.addListener(sendNextAction);
  const removeNetworkListener = network.addListener(sendNextAction);
  sendNextAction();

  return () => {
    isStopped = true;
    removeQueueListener();
    removeNetworkListener();
    delayTimers.forEach(timer => clearTimeout(timer));
  };
}
