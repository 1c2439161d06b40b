import type {
  ContributionKind,
  ContributionList,
  ContributionStatus,
  MeasurementCreate,
  MeasurementRead,
  MeasurementUpdate,
  OsmLinkState,
  PhotoUpdate,
  PlaceUpdate,
  ReportCreate,
} from '@/api/generated';
import type {OsmSync} from '@/domain/osmLink';
import {isOperation, type PendingAction} from '@/offline/queue/pendingAction';

type ServerContribution = ContributionList['items'][number];

/** pushToOsm comes from the queue, and the OSM state from the server. */
type MeasurementRecord = MeasurementUpdate &
  Pick<MeasurementCreate, 'pushToOsm'> &
  Partial<Pick<MeasurementRead, 'osmSyncState' | 'osmSyncReason'>> & {
    measuredAt: string;
  };

/** record is partial when only an update or delete of it is known, as happens offline. */
export type ContributionItem = {
  id: string;
  place: PendingAction['place'];
  createdAt: string;
  /** null when no loaded page holds the record. */
  serverStatus: ContributionStatus | null;
  isCreatedLocally: boolean;
  queuedActions: PendingAction[];
} & (
  | {kind: 'place'; record: PlaceUpdate}
  | {kind: 'measurement'; record: MeasurementRecord}
  | {kind: 'photo'; record: Partial<PhotoUpdate>}
  | {kind: 'report'; record: Partial<ReportCreate>}
);

function convertContribution(
  contribution: ServerContribution,
): ContributionItem {
  return {
    ...contribution,
    serverStatus: contribution.status,
    isCreatedLocally: false,
    queuedActions: [],
  };
}

function applyAction(
  item: ContributionItem | undefined,
  action: PendingAction,
): ContributionItem {
  // The prefix of action.type is the kind whose record has the fields of the payload.
  return {
    id: action.payload.id,
    kind: action.type.split('.')[0] as ContributionKind,
    place: action.place,
    createdAt: action.createdAt,
    serverStatus: null,
    isCreatedLocally: isOperation(action, 'create'),
    queuedActions: [],
    ...item,
    record: {...item?.record, ...action.payload},
  } as ContributionItem;
}

function applyPlaceChanges(
  item: ContributionItem,
  placeItem: ContributionItem | undefined,
): ContributionItem {
  if (placeItem?.kind !== 'place') {
    return item;
  }
  const {name = item.place.name, categoryId = item.place.categoryId} =
    placeItem.record;
  const localizedNames =
    name === item.place.name ? item.place.localizedNames : {};
  return {
    ...item,
    place: {id: item.place.id, name, categoryId, localizedNames},
  };
}

export function findFailedAction(
  item: ContributionItem,
): PendingAction | undefined {
  return item.queuedActions.find(({status}) => status === 'failed');
}

function getSortRank(item: ContributionItem): number {
  if (findFailedAction(item)) {
    return 0;
  }
  return item.queuedActions.length > 0 ? 1 : 2;
}

/**
 * Returns one item a record: failed first, then queued, then the rest, each newest first.
 * sentActions are those that left the queue after contributions were requested.
 */
export function mergeContributions(
  contributions: readonly ServerContribution[],
  sentActions: readonly PendingAction[],
  queuedActions: readonly PendingAction[],
): ContributionItem[] {
  const itemsById = new Map(
    contributions.map(contribution => [
      contribution.id,
      convertContribution(contribution),
    ]),
  );
  const deletedIds = new Set<string>();
  for (const action of sentActions) {
    const {id} = action.payload;
    if (isOperation(action, 'delete')) {
      deletedIds.add(id);
    } else if (isOperation(action, 'create') || itemsById.has(id)) {
      itemsById.set(id, applyAction(itemsById.get(id), action));
    }
  }
  for (const action of queuedActions) {
    const item = applyAction(itemsById.get(action.payload.id), action);
    itemsById.set(item.id, {
      ...item,
      queuedActions: [...item.queuedActions, action],
    });
  }
  return [...itemsById.values()]
    .filter(({id, place}) => !deletedIds.has(id) && !deletedIds.has(place.id))
    .map(item => applyPlaceChanges(item, itemsById.get(item.place.id)))
    .sort(
      (first, second) =>
        getSortRank(first) - getSortRank(second) ||
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
}

export function isUnsentRecord({queuedActions}: ContributionItem): boolean {
  return queuedActions.some(action => isOperation(action, 'create'));
}

/** Returns null unless item is a published measurement that OSM does not have. */
export function findOsmSync(
  item: ContributionItem,
  linkState: OsmLinkState = 'unavailable',
): OsmSync | null {
  if (
    item.kind !== 'measurement' ||
    item.serverStatus !== 'active' ||
    item.queuedActions.length > 0
  ) {
    return null;
  }
  const {osmSyncState: state, osmSyncReason: reason = null} = item.record;
  const isIrrelevant = state === 'not_requested' && linkState === 'unavailable';
  return !state || state === 'synced' || isIrrelevant ? null : {state, reason};
}
