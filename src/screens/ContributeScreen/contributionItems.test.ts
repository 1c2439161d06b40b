import type {ContributionList} from '@/api/generated';
import {createPendingActions} from '@test/createPendingActions';
import {
  createMeasurementInput,
  createRenameInput,
  createReportInput,
} from '@test/fixtures/actions';
import {createPlace} from '@test/fixtures/places';

import {mergeContributions} from './contributionItems';

const place = createPlace({createdAt: '2099-01-01T00:00:00Z'});
const contributions: ContributionList['items'] = [
  {
    id: place.id,
    kind: 'place',
    status: 'active',
    createdAt: place.createdAt,
    place,
    record: place,
  },
];

it('merges a queued update with its server row', () => {
  const queuedActions = createPendingActions(createRenameInput(place, 'Orla'));

  expect(mergeContributions(contributions, [], queuedActions)).toMatchObject([
    {place: {name: 'Orla'}, serverStatus: 'active', queuedActions},
  ]);
});

it('sorts by delivery state before date', () => {
  const [pendingAction, failedAction] = createPendingActions(
    createMeasurementInput(place),
    createReportInput(place),
  );

  const items = mergeContributions(
    contributions,
    [],
    [
      pendingAction!,
      {...failedAction!, status: 'failed', createdAt: '2020-01-01T00:00:00Z'},
    ],
  );

  expect(items.map(({kind}) => kind)).toEqual([
    'report',
    'measurement',
    'place',
  ]);
});

it('omits the server row of a record whose delete was sent', () => {
  const sentActions = createPendingActions({
    type: 'place.delete',
    payload: place,
    place,
  });

  expect(mergeContributions(contributions, sentActions, [])).toEqual([]);
});
