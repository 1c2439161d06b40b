import type * as api from '@/api/generated';
import {EMPTY_MEASUREMENT} from '@/offline/queue/applyMeasurement';

import {defineHandler, type FakeDatabase, type Handler} from './handler';
import {getInitialSyncState} from './osmHandlers';
import {
  RecordTable,
  refreshMeasurements,
  refreshPhotos,
  refreshReports,
} from './records';
import {authenticateRequest} from './tokenHandlers';
import {createPlace} from '../fixtures/places';

function getCurrentTime(): string {
  return new Date().toISOString();
}

function createPlaceWriteHandlers(database: FakeDatabase): Handler[] {
  const table = new RecordTable(database, () => database.places);
  return [
    defineHandler<api.CreatePlaceData, api.PlaceDetail>(
      'POST',
      '/places',
      ({body, accessToken}) =>
        table.insertRow(
          createPlace({
            address: null,
            city: null,
            postalCode: null,
            createdAt: getCurrentTime(),
            ...body,
          }),
          accessToken,
        ),
    ),
    defineHandler<api.UpdatePlaceData, api.PlaceDetail>(
      'PATCH',
      '/places/{id}',
      request => table.updateRow(request, request.body),
    ),
    defineHandler<api.DeletePlaceData, void>(
      'DELETE',
      '/places/{id}',
      request => table.deleteRow(request),
    ),
    defineHandler<api.GetPlacePermissionsData, api.PlacePermissions>(
      'GET',
      '/places/{id}/permissions',
      ({path, accessToken}) => {
        const account = authenticateRequest(database, accessToken);
        const isOwnRecord = (id: string) =>
          database.authorIds.get(id) === account.id;
        const canEdit = account.role === 'moderator' || isOwnRecord(path.id);
        const photos = database.photos.filter(
          ({placeId}) => placeId === path.id,
        );
        return {
          canEdit,
          canDelete: canEdit,
          ownPhotoIds: photos.map(({id}) => id).filter(isOwnRecord),
        };
      },
    ),
  ];
}

function createMeasurementHandlers(database: FakeDatabase): Handler[] {
  const table = new RecordTable(
    database,
    () => database.measurements,
    refreshMeasurements,
  );
  return [
    defineHandler<api.CreateMeasurementData, api.MeasurementRead>(
      'POST',
      '/measurements',
      ({body: {pushToOsm, ...body}, accessToken}) =>
        table.insertRow(
          {
            ...EMPTY_MEASUREMENT,
            ...body,
            measuredAt: body.measuredAt ?? getCurrentTime(),
            source: 'contributor',
            status: 'active',
            syncedToOsm: false,
            osmSyncState: getInitialSyncState(database, accessToken, pushToOsm),
            osmSyncReason: null,
            createdAt: getCurrentTime(),
          },
          accessToken,
        ),
    ),
    defineHandler<api.UpdateMeasurementData, api.MeasurementRead>(
      'PATCH',
      '/measurements/{id}',
      request => table.updateRow(request, request.body),
    ),
    defineHandler<api.DeleteMeasurementData, void>(
      'DELETE',
      '/measurements/{id}',
      request => table.deleteRow(request),
    ),
  ];
}

function createPhotoHandlers(database: FakeDatabase): Handler[] {
  const table = new RecordTable(database, () => database.photos, refreshPhotos);
  return [
    defineHandler<api.CreatePhotoData, api.PhotoRead>(
      'POST',
      '/photos',
      ({body: {id, placeId, tag}, accessToken}) =>
        table.insertRow(
          {
            id,
            placeId,
            tag,
            objectKey: `photos/${id}.jpg`,
            width: 1600,
            height: 1200,
            status: 'active',
            createdAt: getCurrentTime(),
          },
          accessToken,
        ),
    ),
    defineHandler<api.UpdatePhotoData, api.PhotoRead>(
      'PATCH',
      '/photos/{id}',
      request => table.updateRow(request, request.body),
    ),
    defineHandler<api.DeletePhotoData, void>(
      'DELETE',
      '/photos/{id}',
      request => table.deleteRow(request),
    ),
  ];
}

function createReportHandlers(database: FakeDatabase): Handler[] {
  const table = new RecordTable(
    database,
    () => database.reports,
    refreshReports,
  );
  return [
    defineHandler<api.CreateReportData, api.ReportRead>(
      'POST',
      '/reports',
      ({body, accessToken}) =>
        table.insertRow(
          {
            photoId: null,
            note: null,
            ...body,
            status: 'open',
            createdAt: getCurrentTime(),
          },
          accessToken,
        ),
    ),
    defineHandler<api.UpdateReportData, api.ReportRead>(
      'PATCH',
      '/reports/{id}',
      request => table.updateRow(request, request.body),
    ),
    defineHandler<api.DeleteReportData, void>(
      'DELETE',
      '/reports/{id}',
      request => table.deleteRow(request),
    ),
  ];
}

const checkReachability: Handler = ({url}) =>
  url.pathname === '/reachability' ? {status: 204, body: undefined} : null;

export function createWriteHandlers(database: FakeDatabase): Handler[] {
  return [
    checkReachability,
    ...createPlaceWriteHandlers(database),
    ...createMeasurementHandlers(database),
    ...createPhotoHandlers(database),
    ...createReportHandlers(database),
  ];
}
