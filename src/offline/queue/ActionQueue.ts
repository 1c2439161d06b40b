import {match} from 'ts-pattern';
import {v4 as createUuid} from 'uuid';

import {readStoredValue, writeStoredValue} from '@/services/storedValue';
import type {Services, Unsubscribe} from '@/services/types';

import {
  dependsOnAction,
  propagateFailures,
  refersToRecord,
} from './dependencies';
import {
  type ActionInput,
  type ActionOfType,
  type DeliveryState,
  getPhotoFileName,
  isOperation,
  type PendingAction,
  pendingActionSchema,
} from './pendingAction';

const FORMAT = {version: 1, schema: pendingActionSchema};
const READY_TO_SEND = {
  status: 'pending',
  attempts: 0,
  lastError: null,
} as const;

function createDeletion(
  creation: ActionOfType<Extract<PendingAction['type'], `${string}.create`>>,
): ActionInput {
  const {place} = creation;
  return match(creation)
    .returnType<ActionInput>()
    .with({type: 'place.create'}, ({payload}) => ({
      type: 'place.delete',
      payload,
      place,
    }))
    .with({type: 'measurement.create'}, ({payload}) => ({
      type: 'measurement.delete',
      payload,
      place,
    }))
    .with({type: 'photo.create'}, ({payload}) => ({
      type: 'photo.delete',
      payload,
      place,
    }))
    .with({type: 'report.create'}, ({payload}) => ({
      type: 'report.delete',
      payload,
      place,
    }))
    .exhaustive();
}

/** A pin that was moved by hand is no longer a device fix. */
function getMoveChanges({payload}: ActionInput) {
  return 'lat' in payload || 'lng' in payload
    ? {isPositionSurveyed: false}
    : {};
}

/**
 * The unsent actions of one account. Each has its own storage key, so a
 * damaged one does not affect the others.
 */
export class ActionQueue {
  private readonly keyPrefix: string;
  private readonly listeners = new Set<() => void>();
  /** In sequence order, which a Map keeps when a value is replaced. */
  private readonly storedActions: Map<string, PendingAction>;
  private snapshot: readonly PendingAction[];

  constructor(
    private readonly services: Pick<Services, 'storage' | 'files'>,
    accountId: string,
  ) {
    this.keyPrefix = `queue/${accountId}/`;
    const actions = services.storage
      .listKeys()
      .filter(key => key.startsWith(this.keyPrefix))
      .flatMap(key => readStoredValue(services.storage, {key, ...FORMAT}) ?? [])
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    this.storedActions = new Map(actions.map(action => [action.id, action]));
    this.snapshot = propagateFailures(actions);
  }

  listActions(): readonly PendingAction[] {
    return this.snapshot;
  }

  addListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Throws when input is invalid or storage is full; nothing is queued then. */
  enqueueAction(input: ActionInput): void {
    if (isOperation(input, 'create')) {
      this.enqueueCreation(input);
    } else if (isOperation(input, 'update')) {
      this.enqueueUpdate(input);
    } else {
      this.enqueueDeletion(input);
    }
    this.notifyListeners();
  }

  /** Queues a failed action again, with the failed actions that it depends on. */
  retryAction(actionId: string): void {
    this.resetFailures(actionId);
    this.notifyListeners();
  }

  /** Discarding a create also discards the actions that refer to its record. */
  discardAction(actionId: string): void {
    const action = this.storedActions.get(actionId);
    if (action && isOperation(action, 'create')) {
      this.enqueueAction(createDeletion(action));
    } else {
      this.removeAction(actionId);
    }
  }

  removeAction(actionId: string): void {
    this.deleteStoredAction(actionId);
    this.notifyListeners();
  }

  removeAllActions(): void {
    this.snapshot.forEach(({id}) => this.deleteStoredAction(id));
    this.notifyListeners();
  }

  /** Does nothing when the action was discarded while its request was in flight. */
  updateDeliveryState(actionId: string, changes: Partial<DeliveryState>): void {
    const action = this.storedActions.get(actionId);
    if (action) {
      this.storeAction({...action, ...changes});
      this.notifyListeners();
    }
  }

  private enqueueCreation(input: ActionInput): void {
    if (!this.snapshot.some(({payload}) => payload.id === input.payload.id)) {
      this.appendAction(input);
    }
  }

  private enqueueUpdate(input: ActionInput): void {
    const previous = this.snapshot
      .filter(({payload}) => payload.id === input.payload.id)
      .pop();
    const canMerge =
      previous && !previous.mayBeApplied && !isOperation(previous, 'delete');
    const action = canMerge
      ? this.storeAction(
          pendingActionSchema.parse({
            ...previous,
            payload: {
              ...previous.payload,
              ...input.payload,
              ...getMoveChanges(input),
            },
          }),
        )
      : this.appendAction(input);
    this.resetFailures(action.id);
  }

  private enqueueDeletion(input: ActionInput): void {
    const recordId = input.payload.id;
    // The server may only hide a deleted place, so its records keep their own deletions.
    const obsoleteActions = this.snapshot.filter(action =>
      isOperation(action, 'delete')
        ? action.payload.id === recordId
        : refersToRecord(action, recordId),
    );
    const isUnknownToServer = obsoleteActions.some(
      action =>
        isOperation(action, 'create') &&
        action.payload.id === recordId &&
        !action.mayBeApplied,
    );
    if (!isUnknownToServer) {
      this.appendAction(input);
    }
    obsoleteActions.forEach(({id}) => this.deleteStoredAction(id));
  }

  private resetFailures(actionId: string): void {
    const action = this.storedActions.get(actionId);
    for (const other of this.storedActions.values()) {
      if (
        action &&
        other.status === 'failed' &&
        (other === action || dependsOnAction(action, other))
      ) {
        this.storeAction({...other, ...READY_TO_SEND});
      }
    }
  }

  private appendAction(input: ActionInput): PendingAction {
    return this.storeAction(
      pendingActionSchema.parse({
        ...input,
        ...READY_TO_SEND,
        id: createUuid(),
        sequenceNumber: (this.snapshot.at(-1)?.sequenceNumber ?? 0) + 1,
        createdAt: new Date().toISOString(),
        mayBeApplied: false,
      }),
    );
  }

  private storeAction(action: PendingAction): PendingAction {
    const key = this.keyPrefix + action.id;
    writeStoredValue(this.services.storage, {key, ...FORMAT}, action);
    this.storedActions.set(action.id, action);
    return action;
  }

  private deleteStoredAction(actionId: string): void {
    const action = this.storedActions.get(actionId);
    this.services.storage.removeItem(this.keyPrefix + actionId);
    this.storedActions.delete(actionId);
    if (action?.type === 'photo.create') {
      this.services.files.deleteFile(getPhotoFileName(action.payload.id));
    }
  }

  private notifyListeners(): void {
    this.snapshot = propagateFailures([...this.storedActions.values()]);
    this.listeners.forEach(listener => listener());
  }
}
