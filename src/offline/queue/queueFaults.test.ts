import {AxiosError} from 'axios';
import * as fc from 'fast-check';
import {match} from 'ts-pattern';

import {createFakeServices, type FakeServices} from '@test/fakeServices';
import {
  createMeasurementInput,
  createPhotoInput,
  createPlaceInput,
  createRenameInput,
  createReportInput,
} from '@test/fixtures/actions';
import {launchQueue} from '@test/launchQueue';
import {storeSession} from '@test/storeSession';

import {type ActionInput, isOperation} from './pendingAction';

const SEQUENCE_COUNT = Number(process.env.QUEUE_SEQUENCE_COUNT ?? 300);
const TEST_TIMEOUT_MS = 400 * SEQUENCE_COUNT;
const DRAIN_DURATION_MS = 100_000;

const FAULTS = [
  'none',
  'unreachable',
  'timeout',
  'lostResponse',
  401,
  429,
  503,
] as const;
const EVENTS = [
  'addPlace',
  'renamePlace',
  'measure',
  'addPhoto',
  'report',
  'discardLast',
  'goOffline',
  'goOnline',
  'restart',
  'signIn',
  'wait',
] as const;

type Fault = (typeof FAULTS)[number];
type Event = (typeof EVENTS)[number];

// Runs of one fault, because an action only fails after 5 consecutive attempts.
const faultsArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...FAULTS), fc.integer({min: 1, max: 6})))
  .map(runs =>
    runs.flatMap(([fault, count]) => Array<Fault>(count).fill(fault)),
  );
const eventsArbitrary = fc.array(fc.constantFrom(...EVENTS), {
  maxLength: 25,
  size: 'max',
});

/** Applies one fault to each request, and returns the ids of the records created, in order. */
function injectFaults({fakeApi}: FakeServices, faults: Fault[]): string[] {
  const createdIds: string[] = [];
  const handleRequest = fakeApi.handleRequest.bind(fakeApi);
  fakeApi.handleRequest = async request => {
    const fault = faults.shift() ?? 'none';
    if (typeof fault === 'number') {
      return {status: fault, body: {}, headers: {'retry-after': '30'}};
    }
    const response =
      fault === 'none' || fault === 'lostResponse'
        ? await handleRequest(request)
        : null;
    createdIds.push(
      ...[...fakeApi.database.authorIds.keys()].slice(createdIds.length),
    );
    // The response is in flight until the next `wait` event.
    await new Promise(resolve => setTimeout(resolve, 100));
    if (fault === 'none' && response) {
      return response;
    }
    throw new AxiosError(
      fault,
      fault === 'unreachable'
        ? AxiosError.ERR_NETWORK
        : AxiosError.ECONNABORTED,
    );
  };
  return createdIds;
}

async function runSequence(events: Event[], faults: Fault[]) {
  const services = await storeSession(createFakeServices());
  const remainingFaults = [...faults];
  const createdIds = injectFaults(services, remainingFaults);
  let app = launchQueue(services);
  let expectedIds: string[] = [];
  const expectedNames: Record<string, string> = {};

  function enqueueAction(input: ActionInput) {
    if (isOperation(input, 'create')) {
      expectedIds.push(input.payload.id);
    }
    if ('name' in input.payload) {
      expectedNames[input.payload.id] = String(input.payload.name);
    }
    app.queue.enqueueAction(input);
    return input.place;
  }
  function restartApp() {
    app.stopSender();
    app = launchQueue(services);
  }
  function discardLastAction() {
    const action = app.queue.listActions().at(-1);
    if (
      action &&
      isOperation(action, 'create') &&
      action.type !== 'place.create'
    ) {
      expectedIds = expectedIds.filter(id => id !== action.payload.id);
      app.queue.discardAction(action.id);
    }
  }
  async function signIn() {
    await storeSession(services);
    restartApp();
  }
  async function drainQueue() {
    services.network.setConnectivity('online');
    while (app.queue.listActions().some(({status}) => status === 'pending')) {
      await signIn();
      await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
    }
  }

  services.fakeApi.database.places = [];
  let place = enqueueAction(createPlaceInput());
  for (const [index, event] of events.entries()) {
    await match(event)
      .returnType<unknown>()
      .with('addPlace', () => (place = enqueueAction(createPlaceInput())))
      .with('renamePlace', () =>
        enqueueAction(createRenameInput(place, `Name ${index}`)),
      )
      .with('measure', () => enqueueAction(createMeasurementInput(place)))
      .with('addPhoto', () => enqueueAction(createPhotoInput(services, place)))
      .with('report', () => enqueueAction(createReportInput(place)))
      .with('discardLast', discardLastAction)
      .with('goOffline', () => services.network.setConnectivity('offline'))
      .with('goOnline', () => services.network.setConnectivity('online'))
      .with('restart', restartApp)
      .with('signIn', signIn)
      .with('wait', () => jest.advanceTimersByTimeAsync(20_000))
      .exhaustive();
  }
  await drainQueue();

  const failedIds = app.queue.listActions().map(({payload}) => payload.id);
  expect([...createdIds, ...failedIds]).toEqual(
    expect.arrayContaining(expectedIds),
  );

  // Retrying on a healthy server must complete exactly what the user entered.
  remainingFaults.length = 0;
  app.queue.listActions().forEach(({id}) => app.queue.retryAction(id));
  await drainQueue();
  app.stopSender();

  const {places, measurements, photos, reports} = services.fakeApi.database;
  const storedIds = [...places, ...measurements, ...photos, ...reports].map(
    ({id}) => id,
  );
  expect(storedIds.sort()).toEqual([...expectedIds].sort());
  expect(Object.fromEntries(places.map(({id, name}) => [id, name]))).toEqual(
    expectedNames,
  );

  // Photos and failed actions are the ones that can be overtaken.
  const orderedIds = expectedIds.filter(
    id => !failedIds.includes(id) && !photos.some(photo => photo.id === id),
  );
  expect(createdIds.filter(id => orderedIds.includes(id))).toEqual(orderedIds);
}

it(
  'applies each action exactly once and in order, or lists it as failed',
  async () => {
    await fc.assert(
      fc.asyncProperty(eventsArbitrary, faultsArbitrary, runSequence),
      {seed: 1, numRuns: SEQUENCE_COUNT},
    );
  },
  TEST_TIMEOUT_MS,
);
