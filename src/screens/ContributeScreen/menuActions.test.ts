import type {ContributionStatus} from '@/api/generated';
import type {PendingAction} from '@/offline/queue/pendingAction';
import {createPendingActions} from '@test/createPendingActions';
import {createMeasurementInput} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';

import {listMenuActions} from './menuActions';

const input = createMeasurementInput(fixturePlaces.unknown);

function listMeasurementActions(
  serverStatus: ContributionStatus | null,
  queuedActions: readonly PendingAction[] = [],
) {
  return listMenuActions(
    {
      id: input.payload.id,
      kind: 'measurement',
      place: input.place,
      record: input.payload,
      createdAt: input.payload.measuredAt,
      serverStatus,
      isCreatedLocally: serverStatus === null,
      queuedActions: [...queuedActions],
    },
    'not_linked',
  );
}

it.each([
  ['active', ['view', 'edit', 'delete']],
  ['removed', ['view', 'delete']],
  ['hidden', ['delete']],
] as const)(
  'offers for status %s the actions %j',
  (status, expectedActions) => {
    expect(listMeasurementActions(status)).toEqual(expectedActions);
  },
);

it('offers discard instead of delete for an unsent record', () => {
  expect(listMeasurementActions(null, createPendingActions(input))).toEqual([
    'view',
    'edit',
    'discard',
  ]);
});

it('offers only discard while a delete is queued', () => {
  const actions = createPendingActions({...input, type: 'measurement.delete'});

  expect(listMeasurementActions('active', actions)).toEqual(['discard']);
});
