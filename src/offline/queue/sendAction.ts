import {match} from 'ts-pattern';

import {type ApiClient, REQUEST_TIMEOUT_MS} from '@/api/apiClient';
import * as api from '@/api/generated';
import {parseRequestFailure} from '@/api/requestFailure';
import type {FileStore} from '@/services/media';

import {
  type ActionOfType,
  getPhotoFileName,
  type PendingAction,
} from './pendingAction';

export type SendContext = {
  client: ApiClient;
  files: FileStore;
  onUploadProgress: (photoId: string, fraction: number) => void;
};

export class MissingPhotoFileError extends Error {}

/** The server was reachable when the upload started, and no response arrived. */
export class InterruptedUploadError extends Error {}

async function uploadPhoto(
  {payload, place}: ActionOfType<'photo.create'>,
  {client, files, onUploadProgress}: SendContext,
): Promise<void> {
  const fileName = getPhotoFileName(payload.id);
  const file = await files.getFormDataPart(fileName, 'image/jpeg');
  if (file === null) {
    throw new MissingPhotoFileError(`file ${fileName} does not exist`);
  }
  // Without a connection this rejects first, so that the photo waits instead of failing.
  await api.checkReachability({client});

  const body = {id: payload.id, placeId: place.id, tag: payload.tag, file};
  // The generated serializer would write React Native's file object as JSON.
  const formData = new FormData();
  Object.entries(body).forEach(([name, value]) => formData.append(name, value));

  // axios's timeout covers the whole upload, which a slow connection cannot
  // finish in time. This one restarts whenever bytes are sent.
  const abortController = new AbortController();
  const startTimeout = () =>
    setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  let timeout = startTimeout();
  onUploadProgress(payload.id, 0);
  try {
    await api.createPhoto({
      client,
      body,
      bodySerializer: () => formData,
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress: ({progress = 0}) => {
        clearTimeout(timeout);
        timeout = startTimeout();
        onUploadProgress(payload.id, progress);
      },
    });
  } catch (error) {
    throw parseRequestFailure(error).status === null
      ? new InterruptedUploadError(`upload of ${fileName} got no response`)
      : error;
  } finally {
    clearTimeout(timeout);
  }
}

export function sendAction(
  action: PendingAction,
  context: SendContext,
): Promise<unknown> {
  const {client} = context;
  const placeId = action.place.id;
  const record = {client, path: {id: action.payload.id}};
  return match(action)
    .returnType<Promise<unknown>>()
    .with({type: 'place.create'}, ({payload}) =>
      api.createPlace({client, body: payload}),
    )
    .with({type: 'place.update'}, ({payload}) =>
      api.updatePlace({...record, body: payload}),
    )
    .with({type: 'place.delete'}, () => api.deletePlace(record))
    .with({type: 'measurement.create'}, ({payload}) =>
      api.createMeasurement({client, body: {...payload, placeId}}),
    )
    .with({type: 'measurement.update'}, ({payload}) =>
      api.updateMeasurement({...record, body: payload}),
    )
    .with({type: 'measurement.delete'}, () => api.deleteMeasurement(record))
    .with({type: 'photo.create'}, photo => uploadPhoto(photo, context))
    .with({type: 'photo.update'}, ({payload}) =>
      api.updatePhoto({...record, body: payload}),
    )
    .with({type: 'photo.delete'}, () => api.deletePhoto(record))
    .with({type: 'report.create'}, ({payload}) =>
      api.createReport({client, body: {...payload, placeId}}),
    )
    .with({type: 'report.update'}, ({payload}) =>
      api.updateReport({...record, body: payload}),
    )
    .with({type: 'report.delete'}, () => api.deleteReport(record))
    .exhaustive();
}
