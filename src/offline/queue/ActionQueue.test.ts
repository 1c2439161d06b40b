import {createFakeServices} from '@test/fakeServices';
import {
  createMeasurementInput,
  createPhotoInput,
  createPlaceInput,
  createRenameInput,
  createReportInput,
} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';

import {ActionQueue} from './ActionQueue';

function createQueueWithNewPlace() {
  const services = createFakeServices();
  const queue = new ActionQueue(services, 'account');
  const input = createPlaceInput();
  queue.enqueueAction({
    ...input,
    payload: {...input.payload, isPositionSurveyed: true},
  });
  return {
    services,
    queue,
    place: input.place,
    actionId: queue.listActions()[0]!.id,
  };
}

function listTypes(queue: ActionQueue) {
  return queue.listActions().map(({type}) => type);
}

function listStatuses(queue: ActionQueue) {
  return queue.listActions().map(({status}) => status);
}

it('restores the actions in order, whatever the order of the storage keys', () => {
  const {services, queue, place} = createQueueWithNewPlace();
  queue.enqueueAction(createMeasurementInput(place));
  const keys = services.storage.listKeys().reverse();
  services.storage.listKeys = () => keys;

  expect(new ActionQueue(services, 'account').listActions()).toEqual(
    queue.listActions(),
  );
});

it('restores the order of an action that was appended after removals', () => {
  const {services, queue, place} = createQueueWithNewPlace();
  queue.enqueueAction(createPhotoInput(services, place));
  const sentActions = queue.listActions();
  queue.enqueueAction(createMeasurementInput(place));
  sentActions.forEach(({id}) => queue.removeAction(id));

  queue.enqueueAction(createReportInput(place));

  expect(listTypes(new ActionQueue(services, 'account'))).toEqual([
    'measurement.create',
    'report.create',
  ]);
});

it('restores the delivery state of an action', () => {
  const {services, queue, actionId} = createQueueWithNewPlace();
  const state = {status: 'failed', mayBeApplied: true} as const;

  queue.updateDeliveryState(actionId, state);

  expect(new ActionQueue(services, 'account').listActions()).toMatchObject([
    state,
  ]);
});

it('restores no action of another account', () => {
  const {services} = createQueueWithNewPlace();

  expect(listTypes(new ActionQueue(services, 'other'))).toEqual([]);
});

it('restores the other actions when one is damaged', () => {
  const {services, queue} = createQueueWithNewPlace();
  queue.enqueueAction(createReportInput(fixturePlaces.unknown));
  services.storage.setItem(
    services.storage.listKeys()[0]!,
    '{"version":1,"val',
  );

  expect(listTypes(new ActionQueue(services, 'account'))).toEqual([
    'report.create',
  ]);
});

it('throws for a value outside its range', () => {
  const {queue, place} = createQueueWithNewPlace();

  expect(() =>
    queue.enqueueAction(createMeasurementInput(place, {doorWidthCm: 20})),
  ).toThrow('doorWidthCm');
});

it('merges an update into a create that was never attempted', () => {
  const {queue, place} = createQueueWithNewPlace();

  queue.enqueueAction(createRenameInput(place, 'Orla'));

  expect(queue.listActions()).toMatchObject([
    {type: 'place.create', payload: {name: 'Orla', categoryId: 2}},
  ]);
});

it('clears isPositionSurveyed when a merged update moves the place', () => {
  const {queue, place} = createQueueWithNewPlace();

  queue.enqueueAction({
    type: 'place.update',
    payload: {id: place.id, lat: 50, lng: 4},
    place,
  });

  expect(queue.listActions()).toMatchObject([
    {payload: {isPositionSurveyed: false}},
  ]);
});

it('appends an update to a create that may be applied', () => {
  const {queue, place, actionId} = createQueueWithNewPlace();
  queue.updateDeliveryState(actionId, {mayBeApplied: true});

  queue.enqueueAction(createRenameInput(place, 'Orla'));

  expect(listTypes(queue)).toEqual(['place.create', 'place.update']);
});

it('discards a create that was never attempted together with its dependents', () => {
  const {queue, place, actionId} = createQueueWithNewPlace();
  queue.enqueueAction(createMeasurementInput(place));
  queue.enqueueAction(createReportInput(fixturePlaces.unknown));

  queue.discardAction(actionId);

  expect(listTypes(queue)).toEqual(['report.create']);
});

it('replaces a discarded create that may be applied with a delete', () => {
  const {queue, actionId} = createQueueWithNewPlace();
  queue.updateDeliveryState(actionId, {mayBeApplied: true});

  queue.discardAction(actionId);

  expect(listTypes(queue)).toEqual(['place.delete']);
});

it('deletes the file of a discarded photo', async () => {
  const {services, queue, place, actionId} = createQueueWithNewPlace();
  queue.enqueueAction(createPhotoInput(services, place));

  queue.discardAction(actionId);

  expect(await services.files.listFileNames()).toEqual([]);
});

it('lists only the dependents of a failed action as failed', () => {
  const {queue, place, actionId} = createQueueWithNewPlace();
  queue.enqueueAction(createMeasurementInput(place));
  queue.enqueueAction(createReportInput(fixturePlaces.unknown));

  queue.updateDeliveryState(actionId, {status: 'failed'});

  expect(listStatuses(queue)).toEqual(['failed', 'failed', 'pending']);
});

it('retries the failed dependency of a retried action', () => {
  const {queue, place, actionId} = createQueueWithNewPlace();
  queue.enqueueAction(createMeasurementInput(place));
  queue.updateDeliveryState(actionId, {status: 'failed'});

  queue.retryAction(queue.listActions()[1]!.id);

  expect(listStatuses(queue)).toEqual(['pending', 'pending']);
});

it('keeps the deletion of a photo when its place is deleted too', () => {
  const services = createFakeServices();
  const queue = new ActionQueue(services, 'account');
  const place = fixturePlaces.unknown;
  const {payload} = createPhotoInput(services, place);
  queue.enqueueAction({type: 'photo.delete', payload, place});

  queue.enqueueAction({type: 'place.delete', payload: place, place});

  expect(listTypes(queue)).toEqual(['photo.delete', 'place.delete']);
});

it('ignores a repeated create of one record', () => {
  const {queue, place} = createQueueWithNewPlace();
  const input = createReportInput(place);
  queue.enqueueAction(input);

  queue.enqueueAction(input);

  expect(listTypes(queue)).toEqual(['place.create', 'report.create']);
});
