import {isOperation, type PendingAction} from './pendingAction';

/** Returns whether action refers to the record recordId: its own, its place or its photo. */
export function refersToRecord(
  action: PendingAction,
  recordId: string,
): boolean {
  return (
    action.payload.id === recordId ||
    action.place.id === recordId ||
    (action.type === 'report.create' && action.payload.photoId === recordId)
  );
}

/** Returns whether action must not be sent until other has been. */
export function dependsOnAction(
  action: PendingAction,
  other: PendingAction,
): boolean {
  if (other.sequenceNumber >= action.sequenceNumber) {
    return false;
  }
  return isOperation(other, 'create')
    ? refersToRecord(action, other.payload.id)
    : action.payload.id === other.payload.id;
}

/** Returns actions with the status `failed` on each one that depends on a failed one. */
export function propagateFailures(
  actions: readonly PendingAction[],
): PendingAction[] {
  const failedActions = actions.filter(({status}) => status === 'failed');
  return actions.map(action =>
    failedActions.some(failed => dependsOnAction(action, failed))
      ? {
          ...action,
          status: 'failed',
          lastError: {code: 'dependency_failed', status: null},
        }
      : action,
  );
}
