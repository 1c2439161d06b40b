import type {ContributionStatus, OsmLinkState} from '@/api/generated';
import {isPushRequested} from '@/domain/osmLink';
import {isOperation} from '@/offline/queue/pendingAction';

import {
  type ContributionItem,
  findFailedAction,
  findOsmSync,
  isUnsentRecord,
} from './contributionItems';

export type MenuAction =
  'view' | 'edit' | 'retag' | 'pushToOsm' | 'discard' | 'delete';

/** The server refuses changes to a record with one of these statuses. */
const READ_ONLY_STATUSES: (ContributionStatus | null)[] = [
  'hidden',
  'removed',
  'resolved',
  'rejected',
];

export function listMenuActions(
  item: ContributionItem,
  linkState: OsmLinkState | undefined,
): MenuAction[] {
  const {kind, queuedActions, serverStatus} = item;
  if (queuedActions.some(action => isOperation(action, 'delete'))) {
    return ['discard'];
  }
  const failedAction = findFailedAction(item);
  const isBlocked = failedAction?.lastError?.code === 'dependency_failed';
  const isIncomplete = item.kind === 'report' && !item.record.reason;
  const isEditable =
    !isBlocked && !isIncomplete && !READ_ONLY_STATUSES.includes(serverStatus);
  const osmSync = findOsmSync(item, linkState);
  const availability: Record<MenuAction, boolean> = {
    view:
      !isBlocked &&
      serverStatus !== 'hidden' &&
      failedAction?.type !== 'place.create',
    edit: isEditable && kind !== 'photo',
    retag: isEditable && kind === 'photo',
    pushToOsm:
      linkState === 'linked' &&
      osmSync !== null &&
      !isPushRequested(osmSync.state),
    discard: queuedActions.length > 0,
    delete: !isUnsentRecord(item),
  };
  return (Object.keys(availability) as MenuAction[]).filter(
    action => availability[action],
  );
}
