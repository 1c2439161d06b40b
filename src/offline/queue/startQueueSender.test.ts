import {AxiosError} from 'axios';

import {FakeApiError} from '@test/fakeApi/handler';
import {createFakeServices, type FakeServices} from '@test/fakeServices';
import {
  createMeasurementInput,
  createPhotoInput,
  createPlaceInput,
  createRenameInput,
  createReportInput,
} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';
import {launchQueue} from '@test/launchQueue';
import {storeSession} from '@test/storeSession';

const HOUR_MS = 3_600_000;
const place = fixturePlaces.unknown;

let services: FakeServices;
let app: ReturnType<typeof launchQueue>;

beforeEach(async () => {
  services = await storeSession(createFakeServices());
  app = launchQueue(services);
});

afterEach(() => app.stopSender());

function listRequestPaths() {
  return services.fakeApi.requests.map(({url}) => url.pathname);
}

it('sends the actions in order on reconnect', async () => {
  services.network.setConnectivity('offline');
  const input = createPlaceInput();
  app.queue.enqueueAction(input);
  app.queue.enqueueAction(createPhotoInput(services, input.place));
  app.queue.enqueueAction(createMeasurementInput(input.place));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  services.network.setConnectivity('online');
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestPaths()).toEqual([
    '/places',
    '/reachability',
    '/photos',
    '/measurements',
  ]);
});

it('deletes the file of an uploaded photo', async () => {
  app.queue.enqueueAction(createPhotoInput(services, place));
  await jest.advanceTimersByTimeAsync(0);

  expect(await services.files.listFileNames()).toEqual([]);
});

it.each([
  ['401', new FakeApiError(401, 'invalid_token')],
  ['413', new FakeApiError(413, 'body_too_large')],
  ['503', new FakeApiError(503, 'storage_unavailable')],
  ['no response', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
])('keeps the file of a photo whose upload gets %s', async (_name, error) => {
  services.fakeApi.failRequests('POST', '/photos', error);

  app.queue.enqueueAction(createPhotoInput(services, place));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(await services.files.listFileNames()).toHaveLength(1);
});

it('sends an action once storage is no longer full', async () => {
  services.network.setConnectivity('offline');
  app.queue.enqueueAction(createReportInput(place));
  jest.spyOn(services.storage, 'setItem').mockImplementationOnce(() => {
    throw new Error('storage is full');
  });

  services.network.setConnectivity('online');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.fakeApi.database.reports).toHaveLength(1);
});

it('does not count an unreachable server as an attempt', async () => {
  services.fakeApi.failRequests(
    'POST',
    '/reports',
    new AxiosError('Network Error', AxiosError.ERR_NETWORK),
  );

  app.queue.enqueueAction(createReportInput(place));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(app.queue.listActions()).toMatchObject([
    {status: 'pending', attempts: 0},
  ]);
});

it.each([
  ['503', new FakeApiError(503, 'database_unavailable'), 5],
  ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED), 5],
  ['422', new FakeApiError(422, 'validation_error'), 1],
])('fails an action after %s', async (_name, error, expectedRequestCount) => {
  services.fakeApi.failRequests('POST', '/reports', error);

  app.queue.enqueueAction(createReportInput(place));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listRequestPaths()).toHaveLength(expectedRequestCount);
  expect(app.onActionFailed.mock.calls).toEqual([app.queue.listActions()]);
});

it('blocks later actions during a backoff', async () => {
  services.fakeApi.failRequests(
    'POST',
    '/reports',
    new FakeApiError(503, 'database_unavailable'),
  );

  app.queue.enqueueAction(createReportInput(place));
  app.queue.enqueueAction(createMeasurementInput(place));
  await jest.advanceTimersByTimeAsync(7999);

  expect(listRequestPaths()).toEqual(['/reports', '/reports']);
});

it('waits for Retry-After on 429', async () => {
  services.fakeApi.failRequests(
    'POST',
    '/reports',
    new FakeApiError(429, 'rate_limited', {'retry-after': '600'}),
  );

  app.queue.enqueueAction(createReportInput(place));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listRequestPaths()).toHaveLength(7);
});

it('keeps an action pending on 401', async () => {
  services.fakeApi.failRequests(
    'POST',
    '/reports',
    new FakeApiError(401, 'invalid_token'),
  );

  app.queue.enqueueAction(createReportInput(place));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(app.queue.listActions()).toMatchObject([
    {status: 'pending', attempts: 0},
  ]);
});

it.each([
  [
    'an interrupted upload',
    new AxiosError('Network Error', AxiosError.ERR_NETWORK),
    'failed',
  ],
  [
    'a photo in backoff',
    new FakeApiError(503, 'storage_unavailable'),
    'pending',
  ],
])(
  'sends the action behind %s at once',
  async (_name, error, expectedStatus) => {
    services.fakeApi.failRequests('POST', '/photos', error);

    app.queue.enqueueAction(createPhotoInput(services, place));
    app.queue.enqueueAction(createMeasurementInput(place));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.queue.listActions()).toMatchObject([
      {type: 'photo.create', status: expectedStatus},
    ]);
  },
);

it('blocks the report of a photo that is in backoff', async () => {
  services.fakeApi.failRequests(
    'POST',
    '/photos',
    new FakeApiError(503, 'storage_unavailable'),
  );
  const photo = createPhotoInput(services, place);
  const report = createReportInput(place);

  app.queue.enqueueAction(photo);
  app.queue.enqueueAction({
    ...report,
    payload: {...report.payload, photoId: photo.payload.id},
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestPaths()).toEqual(['/reachability', '/photos']);
});

it('fails a photo whose file is missing', async () => {
  const input = createPhotoInput(services, place);
  services.files.sourceByFileName.clear();

  app.queue.enqueueAction(input);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.queue.listActions()).toMatchObject([
    {status: 'failed', lastError: {code: 'photo_file_missing'}},
  ]);
});

// A phone reports "unknown" at launch, and "online" before it has probed the connection.
it('uploads a photo without Retry once an unreachable server answers', async () => {
  services.fakeApi.interceptRequest = () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  };
  app.queue.enqueueAction(createPhotoInput(services, place));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  services.fakeApi.interceptRequest = null;
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.fakeApi.database.photos).toHaveLength(1);
});

it('sends an edit that was made while its create was in flight', async () => {
  services.fakeApi.interceptRequest = () =>
    new Promise(resolve => setTimeout(resolve, 100));
  const input = createPlaceInput();
  app.queue.enqueueAction(input);
  await jest.advanceTimersByTimeAsync(50);

  app.queue.enqueueAction(createRenameInput(input.place, 'Orla'));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.fakeApi.database.places).toContainEqual(
    expect.objectContaining({id: input.place.id, name: 'Orla'}),
  );
});
