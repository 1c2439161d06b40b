import {act, fireEvent, screen} from '@testing-library/react-native';

import {profileAtom} from '@/atoms/profile';
import {createAppStore} from '@/atoms/services';
import type {FakeServices} from '@test/fakeServices';
import {pressButton} from '@test/pressButton';
import {renderApp} from '@test/renderApp';
import {planRoute, searchDestination} from '@test/routePlanner';

let services: FakeServices;

beforeEach(async () => {
  services = await planRoute();
  await screen.findByText('No warnings');
  await screen.unmount();
  services.network.setConnectivity('offline');
});

async function restartAndOpenPlanner() {
  await renderApp(services);
  await pressButton('Plan a route');
}

it('shows the last route and its turns offline after a restart', async () => {
  await restartAndOpenPlanner();

  await pressButton('Show each turn');

  expect(screen.getByText(/You’re offline. Saved today/)).toBeOnTheScreen();
  expect(screen.getByLabelText('From Your earlier location')).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Press Lane')).toBeOnTheScreen();
});

it('is unknown after a change of the profile, until it is fetched again', async () => {
  createAppStore(services).set(profileAtom, {maxStepCm: 0});

  await restartAndOpenPlanner();

  expect(await screen.findByText('Not checked for you')).toBeOnTheScreen();
  expect(screen.getByText(/Your profile has changed/)).toBeOnTheScreen();
  await act(() => services.network.setConnectivity('online'));
  expect(await screen.findByText('No warnings')).toBeOnTheScreen();
});

it('offers the last route, but does not show it for another request', async () => {
  await restartAndOpenPlanner();

  await fireEvent.press(screen.getByRole('radio', {name: 'Bike'}));

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  await pressButton(/^Last route: Print Museum/);
  expect(await screen.findByText('No warnings')).toBeOnTheScreen();
});

it('ignores a stored route that is invalid', async () => {
  services.storage.setItem('lastRoute', '{"version":1,"value":{"route":{}}}');

  await restartAndOpenPlanner();

  expect(await screen.findByText('Where are you going?')).toBeOnTheScreen();
});

it('shows a new route when storage is full', async () => {
  services.network.setConnectivity('online');
  await restartAndOpenPlanner();
  jest.spyOn(services.storage, 'setItem').mockImplementation(() => {
    throw new Error('storage is full');
  });

  await searchDestination('Maison Orla');

  expect(await screen.findByText('No warnings')).toBeOnTheScreen();
});
