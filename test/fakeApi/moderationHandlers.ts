import {v4 as createUuid} from 'uuid';

import type * as api from '@/api/generated';

import {
  defineHandler,
  FakeApiError,
  type FakeDatabase,
  type Handler,
} from './handler';
import {
  refreshMeasurements,
  refreshPhotos,
  type RefreshPlace,
  refreshReports,
} from './records';
import {authenticateRequest} from './tokenHandlers';

type ActionData =
  | api.ResolveReportData
  | api.RejectReportData
  | api.HidePlaceData
  | api.UnhidePlaceData
  | api.ClosePlaceData
  | api.ReopenPlaceData
  | api.HidePhotoData
  | api.UnhidePhotoData
  | api.RemoveMeasurementData
  | api.RestoreMeasurementData;
type TableName = 'places' | 'reports' | 'photos' | 'measurements';
type Row = {id: string; placeId?: string; status: api.ContributionStatus};

const STATUS_CHANGES: [
  ActionData['url'],
  api.ModerationActionKind,
  TableName,
  api.ContributionStatus,
][] = [
  ['/moderation/reports/{id}/resolve', 'resolve_report', 'reports', 'resolved'],
  ['/moderation/reports/{id}/reject', 'reject_report', 'reports', 'rejected'],
  ['/moderation/places/{id}/hide', 'hide_place', 'places', 'hidden'],
  ['/moderation/places/{id}/unhide', 'unhide_place', 'places', 'active'],
  ['/moderation/places/{id}/close', 'close_place', 'places', 'closed'],
  ['/moderation/places/{id}/reopen', 'reopen_place', 'places', 'active'],
  ['/moderation/photos/{id}/hide', 'hide_photo', 'photos', 'hidden'],
  ['/moderation/photos/{id}/unhide', 'unhide_photo', 'photos', 'active'],
  [
    '/moderation/measurements/{id}/remove',
    'remove_measurement',
    'measurements',
    'removed',
  ],
  [
    '/moderation/measurements/{id}/restore',
    'restore_measurement',
    'measurements',
    'active',
  ],
];

const REFRESH_BY_TABLE: Partial<Record<TableName, RefreshPlace>> = {
  reports: refreshReports,
  photos: refreshPhotos,
  measurements: refreshMeasurements,
};

function getRow<Item extends {id: string}>(rows: Item[], id: string): Item {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new FakeApiError(404, 'not_found');
  }
  return row;
}

export function createModerationHandlers(database: FakeDatabase): Handler[] {
  const actions: api.ModerationActionRead[] = [];
  const suspendedIds = new Set<string>();

  function listEvidence<Item extends {id: string; placeId: string}>(
    rows: Item[],
    placeId: string,
  ) {
    return rows
      .filter(row => row.placeId === placeId)
      .map(row => {
        const id = database.authorIds.get(row.id) ?? row.id;
        const author: api.Author = {
          id,
          role: 'contributor',
          isSuspended: suspendedIds.has(id),
        };
        return {...row, author};
      });
  }

  function recordAction(
    action: Pick<
      api.ModerationActionRead,
      'kind' | 'targetId' | 'place' | 'canUndo'
    >,
  ) {
    actions.unshift({
      ...action,
      id: createUuid(),
      actorId: null,
      previousValues: {},
      createdAt: new Date().toISOString(),
    });
  }

  const requireModerator: Handler = ({url, accessToken}) => {
    if (
      url.pathname.startsWith('/moderation/') &&
      authenticateRequest(database, accessToken).role !== 'moderator'
    ) {
      throw new FakeApiError(403, 'moderator_required');
    }
    return null;
  };

  return [
    requireModerator,
    defineHandler<api.ListOpenReportsData, api.OpenReportList>(
      'GET',
      '/moderation/reports',
      () => ({
        items: database.reports
          .filter(({status}) => status === 'open')
          .map(report => ({
            ...report,
            place: getRow(database.places, report.placeId),
          })),
        nextCursor: null,
      }),
    ),
    defineHandler<api.ListModerationActionsData, api.ModerationActionList>(
      'GET',
      '/moderation/actions',
      () => ({items: actions, nextCursor: null}),
    ),
    defineHandler<api.GetPlaceEvidenceData, api.PlaceEvidence>(
      'GET',
      '/moderation/places/{id}',
      ({path}) => ({
        place: getRow(database.places, path.id),
        creator: null,
        reports: listEvidence(database.reports, path.id),
        photos: listEvidence(database.photos, path.id),
        measurements: listEvidence(database.measurements, path.id),
        actions: {
          items: actions.filter(({place}) => place?.id === path.id),
          nextCursor: null,
        },
      }),
    ),
    ...STATUS_CHANGES.map(([url, kind, tableName, status]) =>
      defineHandler<ActionData, void>('POST', url, ({path}) => {
        const row = getRow<Row>(database[tableName], path.id);
        const place = getRow(database.places, row.placeId ?? row.id);
        row.status = status;
        REFRESH_BY_TABLE[tableName]?.(database, place);
        recordAction({
          kind,
          targetId: row.id,
          place,
          canUndo: status === 'hidden',
        });
      }),
    ),
    defineHandler<api.SuspendUserData, void>(
      'POST',
      '/moderation/users/{id}/suspend',
      ({path}) => {
        suspendedIds.add(path.id);
        recordAction({
          kind: 'suspend_user',
          targetId: path.id,
          place: null,
          canUndo: true,
        });
      },
    ),
    defineHandler<api.ReinstateUserData, void>(
      'POST',
      '/moderation/users/{id}/reinstate',
      ({path}) => {
        suspendedIds.delete(path.id);
      },
    ),
  ];
}
