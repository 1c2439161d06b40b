import {act, screen, waitFor} from '@testing-library/react-native';

import type {ActionInput} from '@/offline/queue/pendingAction';
import {
  createContributorServices,
  openContributeTab,
  readStoredQueue,
} from '@test/contribute';
import {enterText, selectOption} from '@test/controls';
import {FAKE_PAGE_SIZE} from '@test/fakeApi/contributionHandlers';
import {FakeApiError} from '@test/fakeApi/handler';
import type {FakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {
  createMeasurementInput,
  createPhotoInput,
  createPlaceInput,
  createReportInput,
} from '@test/fixtures/actions';
import {createPlace} from '@test/fixtures/places';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const ownPlace = createPlace();
let services: FakeServices;

beforeEach(async () => {
  services = await createContributorServices(ownPlace);
});

async function openTabWithActions(...inputs: ActionInput[]) {
  const queue = readStoredQueue(services);
  inputs.forEach(input => queue.enqueueAction(input));
  await openContributeTab(services);
}

function findRow(name: RegExp) {
  return screen.findByRole('button', {name});
}

async function openTabWithFailedPlace() {
  const input = createPlaceInput();
  services.fakeApi.failRequests(
    'POST',
    '/places',
    new FakeApiError(403, 'account_suspended'),
  );
  await openTabWithActions(input, createMeasurementInput(input.place));
  await findRow(/New place.*Not sent/);
  services.fakeApi.interceptRequest = null;
}

it('offers a visitor the sign-in', async () => {
  await openContributeTab(createOnboardedServices());

  await pressButton('Sign in');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

it.each([
  ['moderator', 1],
  ['contributor', 0],
] as const)(
  'shows a %s %i entries to the moderation queue',
  async (role, expectedCount) => {
    await openContributeTab(
      await storeSession(createOnboardedServices(), fixtureAccounts[role]),
    );

    await screen.findByText('What you add or measure will appear here.');
    expect(screen.queryAllByText('Moderation queue')).toHaveLength(
      expectedCount,
    );
  },
);

it('filters by kind, with a count on each chip', async () => {
  await openTabWithActions(
    createMeasurementInput(ownPlace),
    createReportInput(ownPlace),
  );
  await findRow(/With a moderator/);

  await selectOption('Measurements 1');

  expect(
    await findRow(/Door 78 cm, step 2 cm · today, Published/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('With a moderator')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  const places = Array.from({length: FAKE_PAGE_SIZE + 1}, (_value, index) =>
    createPlace({name: `Place ${index}`}),
  );

  await openContributeTab(await createContributorServices(...places));

  expect(await screen.findByText(`Place ${FAKE_PAGE_SIZE}`)).toBeOnTheScreen();
});

it('loads the list on Retry', async () => {
  services.fakeApi.failRequests(
    'GET',
    '/contributions',
    new FakeApiError(500, 'internal_error'),
  );
  await openTabWithActions();
  await screen.findByText('This didn’t load');
  services.fakeApi.interceptRequest = null;

  await pressButton('Retry');

  expect(await findRow(/^Maison Orla, New place/)).toBeOnTheScreen();
});

it('keeps a sent row while the list cannot be fetched', async () => {
  services.network.setConnectivity('offline');
  services.fakeApi.failRequests(
    'GET',
    '/contributions',
    new FakeApiError(500, 'internal_error'),
  );
  await openTabWithActions(createPlaceInput());
  await findRow(/^Café Lumen.*Waiting for a connection/);

  await act(async () => services.network.setConnectivity('online'));

  expect(await findRow(/^Café Lumen.*Published/)).toBeOnTheScreen();
});

it('gives the reason for a failed item and for its dependent', async () => {
  await openTabWithFailedPlace();

  expect(screen.getByText(/suspended this account/)).toBeOnTheScreen();
  expect(screen.getByText(/has to be sent first/)).toBeOnTheScreen();
});

it('sends a failed place and its measurement on Retry', async () => {
  await openTabWithFailedPlace();

  await pressButton(/^Retry: Café Lumen, New place/);

  await waitFor(() =>
    expect(services.fakeApi.database.measurements).toHaveLength(1),
  );
});

it('discards a failed place with its measurement after a confirmation', async () => {
  await openTabWithFailedPlace();

  await pressButton(/^Discard: Café Lumen, New place/);
  await pressButton('Discard');

  expect(readStoredQueue(services).listActions()).toEqual([]);
});

it('sends a failed place again once it is edited', async () => {
  await openTabWithFailedPlace();
  await pressButton(/New place.*Not sent/);
  await pressButton('Edit');

  await enterText('Name', 'Lumen');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(services.fakeApi.database.places.at(-1)?.name).toBe('Lumen'),
  );
});

it('keeps the queue visible when the session expires', async () => {
  services.fakeApi.database.accountsByAccessToken.clear();
  services.fakeApi.database.accountsByRefreshToken.clear();

  await openTabWithActions(createPlaceInput());

  expect(
    await findRow(/^Café Lumen.*Waiting for you to sign in/),
  ).toBeOnTheScreen();
});

it('ignores the filter once the session has expired', async () => {
  services.network.setConnectivity('offline');
  await openTabWithActions(createPlaceInput());
  await selectOption('Photos');
  services.fakeApi.database.accountsByAccessToken.clear();
  services.fakeApi.database.accountsByRefreshToken.clear();

  await act(async () => services.network.setConnectivity('online'));

  expect(await findRow(/^Café Lumen/)).toBeOnTheScreen();
});

it('deletes a published measurement after a confirmation', async () => {
  await openTabWithActions(createMeasurementInput(ownPlace));
  await pressButton(/Door 78 cm.*Published/);

  await pressButton('Delete');
  await screen.findByText('Delete this measurement?');
  await pressButton('Delete');

  await waitFor(() =>
    expect(services.fakeApi.database.measurements).toEqual([]),
  );
});

it("changes a photo's tag", async () => {
  await openTabWithActions(createPhotoInput(services, ownPlace));
  await pressButton(/Entrance photo.*Published/);

  await pressButton('Change what it shows');
  await selectOption('Toilet');

  await waitFor(() =>
    expect(services.fakeApi.database.photos).toMatchObject([{tag: 'toilet'}]),
  );
});

it('opens a measurement in Measure with its values', async () => {
  await openTabWithActions(createMeasurementInput(ownPlace));
  await pressButton(/Door 78 cm.*Published/);

  await pressButton('Edit');

  expect(await findRow(/^Door width, 78 cm/)).toBeOnTheScreen();
});
