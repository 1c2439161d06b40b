import {type AxiosAdapter, CanceledError} from 'axios';

import {createApiClient, REQUEST_TIMEOUT_MS} from '@/api/apiClient';
import {createPendingActions} from '@test/createPendingActions';
import {createFakeServices} from '@test/fakeServices';
import {createPhotoInput} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';

import {InterruptedUploadError, sendAction} from './sendAction';

/** Starts an upload that gets no response. */
async function startUpload() {
  const services = createFakeServices();
  const upload = {emitProgress: () => {}, onError: jest.fn()};
  const adapter: AxiosAdapter = config => {
    if (config.method !== 'post') {
      return services.api.adapter(config);
    }
    upload.emitProgress = () =>
      config.onUploadProgress?.({loaded: 1, bytes: 1, lengthComputable: false});
    return new Promise((_resolve, reject) =>
      config.signal?.addEventListener?.('abort', () =>
        reject(new CanceledError()),
      ),
    );
  };
  const [action] = createPendingActions(
    createPhotoInput(services, fixturePlaces.unknown),
  );
  sendAction(action!, {
    client: createApiClient({...services.api, adapter}),
    files: services.files,
    onUploadProgress: () => {},
  }).catch(upload.onError);
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

it('aborts an upload after REQUEST_TIMEOUT_MS without progress', async () => {
  const {onError} = await startUpload();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.any(InterruptedUploadError));
});

it('restarts the timeout of an upload on progress', async () => {
  const {emitProgress, onError} = await startUpload();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);

  emitProgress();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);

  expect(onError).not.toHaveBeenCalled();
});
