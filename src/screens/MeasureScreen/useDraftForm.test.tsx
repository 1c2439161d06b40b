import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {createAppStore} from '@/atoms/services';
import {endSessionAtom, expiredAccountAtom} from '@/atoms/session';
import {readStoredQueue} from '@test/contribute';
import {enterText, pressButtons} from '@test/controls';
import {FIXTURE_PASSWORD} from '@test/fakeApi/accountHandlers';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {createCurrentMeasurement, createPlace} from '@test/fixtures/places';
import {openMeasure, saveMeasurement} from '@test/measure';
import {openPlaceSheet} from '@test/openPlace';

const START_TIME = '2027-01-08T11:00:00Z';
const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({now: new Date(START_TIME)}));

/** Ends on the second question, with a door of 78 cm. */
async function openHalfFilledForm() {
  const services = await openMeasure();
  await enterText('Door width', '78');
  await pressButtons('Next');
  return services;
}

/** Returns a function that calls the listeners as Android does: newest first, until one returns true. */
function mockHardwareBack() {
  let listeners: (() => boolean | null | undefined)[] = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      const listener = () => handler({type: 'hardwareBackPress', timeStamp: 0});
      listeners.unshift(listener);
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    });
  return () => act(() => listeners.some(listener => listener()));
}

it('restores the step and the answers after a restart and a sign-in', async () => {
  const services = await openHalfFilledForm();
  await enterText('Step height', '2,5');
  await screen.unmount();
  await createAppStore(services).set(endSessionAtom);

  await openMeasure(createPlace(), services);
  await enterText('E-mail address', fixtureAccounts.contributor.email);
  await enterText('Password', FIXTURE_PASSWORD);
  await pressButtons('Sign in');

  expect(await screen.findByLabelText('Step height')).toHaveDisplayValue('2,5');
  await pressButtons('Previous step');
  expect(screen.getByLabelText('Door width')).toHaveDisplayValue('78');
});

it('dates a restored draft at its first answer', async () => {
  const services = await openHalfFilledForm();
  await screen.unmount();
  jest.setSystemTime(Date.parse(START_TIME) + 7 * DAY_MS);

  await openMeasure(createPlace(), services);
  await pressButtons('Skip', 'Skip', 'Skip');
  await enterText('Entrance note', 'Side door');

  expect((await saveMeasurement(services))?.measuredAt).toMatch(/^2027-01-08/);
});

it('clears the answers of a group that someone measured after the draft', async () => {
  const services = await openHalfFilledForm();
  await screen.unmount();
  jest.setSystemTime(Date.parse(START_TIME) + 7 * DAY_MS);
  const currentMeasurement = createCurrentMeasurement({
    doorWidthCm: 60,
    entrance: {source: 'contributor', measuredAt: '2027-01-10T11:00:00Z'},
  });

  await openPlaceSheet({...createPlace(), currentMeasurement}, services);
  await pressButtons('Measure');

  expect(await screen.findByLabelText('Door width')).toHaveDisplayValue('');
  expect(screen.getByText(/^Someone has measured/)).toBeOnTheScreen();
});

it('starts empty after a save', async () => {
  const services = await openHalfFilledForm();
  await pressButtons('Skip', 'Skip', 'Skip');
  await saveMeasurement(services);

  await pressButtons('Done', 'Measure it');

  expect(await screen.findByLabelText('Door width')).toHaveDisplayValue('');
});

it('queues the answers for their author after the session has expired', async () => {
  const services = await openHalfFilledForm();
  services.fakeApi.database.accountsByAccessToken.clear();
  services.fakeApi.database.accountsByRefreshToken.clear();
  // A reconnection sends an authenticated request.
  await act(async () => services.network.setConnectivity('offline'));
  await act(async () => services.network.setConnectivity('online'));
  await waitFor(() =>
    expect(createAppStore(services).get(expiredAccountAtom)).not.toBeNull(),
  );

  await pressButtons('Skip', 'Skip', 'Skip', 'Save measurement');

  expect(readStoredQueue(services).listActions()).toMatchObject([
    {type: 'measurement.create', payload: {doorWidthCm: 78}},
  ]);
});

describe('leaving', () => {
  it('closes an empty form without asking', async () => {
    await openMeasure();

    await pressButtons('Close');

    expect(
      await screen.findByRole('button', {name: 'Measure it'}),
    ).toBeOnTheScreen();
  });

  it('deletes the draft on "Discard"', async () => {
    await openHalfFilledForm();

    await pressButtons('Close', 'Discard', 'Measure it');

    expect(await screen.findByLabelText('Door width')).toHaveDisplayValue('');
  });

  it('keeps the draft on "Finish later"', async () => {
    await openHalfFilledForm();

    await pressButtons('Close', 'Finish later', 'Measure it', 'Previous step');

    expect(screen.getByLabelText('Door width')).toHaveDisplayValue('78');
  });

  it('goes one step back on Android’s back button, and then asks', async () => {
    const pressHardwareBack = mockHardwareBack();
    await openHalfFilledForm();

    await pressHardwareBack();
    expect(screen.getByLabelText('Door width')).toHaveDisplayValue('78');

    await pressHardwareBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
