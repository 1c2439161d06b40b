import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Account} from '@/api/generated';
import {FakeApiError} from '@test/fakeApi/handler';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createPlace} from '@test/fixtures/places';
import {openPlaceDetail} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

function flushRequests() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function openContributorPlaceAs(account: Account) {
  const services = await storeSession(createOnboardedServices(), account);
  const place = createPlace();
  services.fakeApi.database.authorIds.set(
    place.id,
    fixtureAccounts.contributor.id,
  );
  await openPlaceDetail(place, services);
  await flushRequests();
  return services;
}

it.each([
  ['contributor', 2],
  ['moderator', 2],
  ['otherContributor', 0],
] as const)(
  'shows %s %i of the edit and delete actions',
  async (accountKey, expectedCount) => {
    await openContributorPlaceAs(fixtureAccounts[accountKey]);

    expect(screen.queryAllByText(/^(Edit|Delete) place$/)).toHaveLength(
      expectedCount,
    );
  },
);

it('deletes the place after a confirmation', async () => {
  const {fakeApi} = await openContributorPlaceAs(fixtureAccounts.contributor);

  await pressButton('Delete place');
  await pressButton('Delete');

  await waitFor(() => expect(fakeApi.database.places).toEqual([]));
});

it('hides both actions after a 403', async () => {
  const {fakeApi} = await openContributorPlaceAs(fixtureAccounts.contributor);
  fakeApi.interceptRequest = ({method}) => {
    if (method === 'DELETE') {
      throw new FakeApiError(403, 'not_owner');
    }
  };
  await pressButton('Delete place');
  await pressButton('Delete');
  await flushRequests();

  await fireEvent.press(
    await screen.findByLabelText('Maison Orla, Unknown', {
      includeHiddenElements: true,
    }),
  );
  await pressButton('Details');
  await flushRequests();

  expect(screen.getByText('Report issue')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^(Edit|Delete) place$/)).toEqual([]);
});
