import {act, screen} from '@testing-library/react-native';

import type {ModerationActionRead} from '@/api/generated';
import {startSessionAtom} from '@/atoms/session';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {renderComponent} from '@test/renderComponent';

import {ModerationActionRow} from './ModerationActionRow';

const {contributor, moderator} = fixtureAccounts;
const DELETION: ModerationActionRead = {
  id: 'action',
  kind: 'delete_place',
  actorId: moderator.id,
  targetId: 'place',
  place: null,
  previousValues: {name: 'Maison Orla', categoryId: 1},
  canUndo: false,
  createdAt: '2027-01-04T12:00:00Z',
};

it('names a deleted place', async () => {
  await renderComponent(<ModerationActionRow action={DELETION} />);

  expect(screen.getByText(/Was “Maison Orla”/)).toBeOnTheScreen();
});

it.each([
  [moderator.id, 'By you'],
  [contributor.id, 'By account 0001'],
  [null, 'Deleted account'],
])('shows actorId %s as "%s"', async (actorId, expected) => {
  const store = await renderComponent(
    <ModerationActionRow action={{...DELETION, actorId}} />,
  );

  await act(() =>
    store.set(startSessionAtom, {
      user: moderator,
      accessToken: 'access',
      refreshToken: 'refresh',
    }),
  );

  expect(screen.getByText(expected, {exact: false})).toBeOnTheScreen();
});
