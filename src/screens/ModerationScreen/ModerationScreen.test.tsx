import {fireEvent, screen} from '@testing-library/react-native';

import {
  createMeasurement,
  createPhoto,
  createReport,
  suspendUser,
} from '@/api/generated';
import {createAppStore} from '@/atoms/services';
import {authenticatedClientAtom} from '@/atoms/session';
import {FakeApiError} from '@test/fakeApi/handler';
import type {FakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {
  createMeasurementInput,
  createPhotoInput,
  createReportInput,
} from '@test/fixtures/actions';
import {fixturePlaces} from '@test/fixtures/places';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const place = fixturePlaces.accessible;

async function createReportedServices() {
  const services = await storeSession(createOnboardedServices());
  const client = createAppStore(services).get(authenticatedClientAtom);
  const placeId = place.id;
  const photo = createPhotoInput(services, place).payload;
  await createMeasurement({
    client,
    body: {...createMeasurementInput(place).payload, placeId},
  });
  await createPhoto({client, body: {...photo, placeId, file: new Blob([])}});
  await createReport({
    client,
    body: {...createReportInput(place).payload, placeId},
  });
  await createReport({
    client,
    body: {
      ...createReportInput(place).payload,
      placeId,
      reason: 'inappropriate_photo',
      photoId: photo.id,
    },
  });
  return services;
}

async function openQueue(services: FakeServices) {
  await renderApp(await storeSession(services, fixtureAccounts.moderator));
  await pressButton(/^Contribute/);
  await pressButton(/^Moderation queue/);
  return services.fakeApi;
}

async function openReportedPlace() {
  const fakeApi = await openQueue(await createReportedServices());
  await pressButton(/^2 open reports, Maison Orla/);
  return fakeApi;
}

it('groups the open reports of one place in one row', async () => {
  await openQueue(await createReportedServices());

  expect(
    await screen.findByText('Closed · Inappropriate photo'),
  ).toBeOnTheScreen();
});

it('loads the queue on Retry after an error', async () => {
  const services = createOnboardedServices();
  services.fakeApi.interceptRequest = ({url}) => {
    if (url.pathname === '/moderation/reports') {
      throw new FakeApiError(503, 'database_unavailable');
    }
  };
  await openQueue(services);
  await screen.findByText('This didn’t load');
  services.fakeApi.interceptRequest = null;

  await pressButton(/^Retry/);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it.each([
  [/^Resolve, Closed/, 'reports', 'resolved'],
  [/^Reject, Closed/, 'reports', 'rejected'],
  [/^Hide photo/, 'photos', 'hidden'],
  [/^Remove, Door: 78 cm/, 'measurements', 'removed'],
  [/^Mark as closed/, 'places', 'closed'],
] as const)(
  '%s sets the status in %s to %s',
  async (name, tableName, expectedStatus) => {
    const {database} = await openReportedPlace();

    await pressButton(name);

    await screen.findByRole('heading', {name: 'History'});
    expect(database[tableName][0]?.status).toBe(expectedStatus);
  },
);

it.each([
  [/^Hide place$/, /^Hide place$/, /^Unhide place/],
  [/^Suspend, /, /^Suspend$/, /^Reinstate/],
])(
  'offers to undo %s once it is confirmed',
  async (name, confirmName, undoName) => {
    await openReportedPlace();

    await pressButton(name);
    await fireEvent.press(
      screen.getAllByRole('button', {name: confirmName}).at(-1)!,
    );

    expect(
      await screen.findByRole('button', {name: undoName}),
    ).toBeOnTheScreen();
  },
);

it('reinstates a suspended account from the history', async () => {
  const services = await storeSession(
    createOnboardedServices(),
    fixtureAccounts.moderator,
  );
  const client = createAppStore(services).get(authenticatedClientAtom);
  await suspendUser({client, path: {id: fixtureAccounts.contributor.id}});
  await openQueue(services);
  await fireEvent.press(await screen.findByRole('radio', {name: 'History'}));

  await pressButton(/^Reinstate, Contributor/);

  expect(await screen.findByText('Account reinstated')).toBeOnTheScreen();
});

it('shows a toast when an action fails', async () => {
  const fakeApi = await openReportedPlace();
  fakeApi.interceptRequest = ({method}) => {
    if (method === 'POST') {
      throw new FakeApiError(503, 'database_unavailable');
    }
  };

  await pressButton(/^Mark as closed/);

  expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
});
