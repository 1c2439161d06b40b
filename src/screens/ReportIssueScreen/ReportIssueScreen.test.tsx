import {act, fireEvent, screen} from '@testing-library/react-native';

import {DRAFT_KEY_PREFIX} from '@/atoms/drafts';
import {
  createContributorServices,
  openContributeTab,
  readStoredQueue,
} from '@test/contribute';
import {enterText, selectOption} from '@test/controls';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createReportInput} from '@test/fixtures/actions';
import {createPlaceWithPhotos} from '@test/fixtures/photos';
import {createPlace} from '@test/fixtures/places';
import {openPlaceDetail} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const NOTE_LABEL = 'Note (optional)';

async function openReportForm() {
  const services = await storeSession(createOnboardedServices());
  await openPlaceDetail(
    createPlaceWithPhotos(
      services,
      ['entrance', 'toilet'],
      fixtureAccounts.otherContributor.id,
    ),
    services,
  );
  await pressButton('Report issue');
  return services;
}

it('sends the reason and the trimmed note', async () => {
  const {fakeApi} = await openReportForm();
  await selectOption(/^Wrong measurement/);
  await enterText(NOTE_LABEL, ' Two steps ');

  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(fakeApi.database.reports).toMatchObject([
    {reason: 'wrong_measurement', note: 'Two steps', photoId: null},
  ]);
});

it('restores the reason and the note after a restart', async () => {
  const services = await openReportForm();
  await selectOption(/^Wrong measurement/);
  await enterText(NOTE_LABEL, 'Two steps');

  await screen.unmount();
  await openPlaceDetail(services.fakeApi.database.places[0]!, services);
  await pressButton('Report issue');

  expect(await screen.findByDisplayValue('Two steps')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /^Wrong measurement/})).toBeChecked();
});

it('deletes the draft of a sent report', async () => {
  const {storage} = await openReportForm();
  await selectOption(/^Closed/);

  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(storage.listKeys()).not.toContainEqual(
    expect.stringContaining(DRAFT_KEY_PREFIX),
  );
});

it('requires a reason', async () => {
  await openReportForm();

  await pressButton('Send report');

  expect(await screen.findByText('Choose what’s wrong.')).toBeOnTheScreen();
});

it('names the limit for a note of 501 characters', async () => {
  await openReportForm();

  await enterText(NOTE_LABEL, 'a'.repeat(501));

  expect(
    await screen.findByText('Shorten the note to 500 characters. It has 501.'),
  ).toBeOnTheScreen();
});

it('sends inappropriate_photo only with a chosen photo', async () => {
  const {fakeApi} = await openReportForm();
  await selectOption(/^Inappropriate photo/);
  await pressButton('Send report');
  await screen.findByText('Choose the photo.');

  await selectOption(/^Toilet/);
  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(fakeApi.database.reports).toMatchObject([
    {photoId: fakeApi.database.photos[1]?.id},
  ]);
});

it('sends a report that was saved offline after reconnecting', async () => {
  const {network} = await openReportForm();
  await act(() => network.setConnectivity('offline'));
  await selectOption(/^Closed/);
  await pressButton('Send report');
  await screen.findByText('Report saved');

  await act(() => network.setConnectivity('online'));

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
});

it('asks a visitor to sign in', async () => {
  await openPlaceDetail(createPlace());

  await pressButton('Report issue');

  expect(
    await screen.findByText('Sign in to tell us what’s wrong.'),
  ).toBeOnTheScreen();
});

it('creates one report when Send is pressed twice before the next render', async () => {
  const {fakeApi} = await openReportForm();
  await selectOption(/^Closed/);
  const button = screen.getByRole('button', {name: 'Send report'});

  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });

  await screen.findByText('Report sent');
  expect(fakeApi.database.reports).toHaveLength(1);
});

it('changes the reason of a sent report and keeps its note', async () => {
  const place = createPlace();
  const services = await createContributorServices(place);
  const input = createReportInput(place);
  readStoredQueue(services).enqueueAction({
    ...input,
    payload: {...input.payload, note: 'Boarded up'},
  });
  await openContributeTab(services);
  await pressButton(/, Report/);
  await pressButton('Edit');
  await selectOption(/^Wrong location/);

  await pressButton('Save changes');

  await screen.findByText('Report sent');
  expect(services.fakeApi.database.reports).toMatchObject([
    {id: input.payload.id, reason: 'wrong_location', note: 'Boarded up'},
  ]);
});
