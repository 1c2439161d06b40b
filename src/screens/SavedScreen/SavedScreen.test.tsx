import {screen} from '@testing-library/react-native';

import {savedPlacesAtom, savePlaceAtom} from '@/atoms/savedPlaces';
import {createAppStore} from '@/atoms/services';
import {fixturePlaces} from '@test/fixtures/places';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';

const ROW_NAME = /Maison Orla.*Door 78 cm/;

function createServicesWithSavedPlace() {
  const services = createOnboardedServices();
  createAppStore(services).set(savePlaceAtom, fixturePlaces.accessible);
  return services;
}

it('explains the empty list', async () => {
  await renderApp();

  await pressButton('Saved');

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

it('lists a place saved from its sheet after an offline restart', async () => {
  const services = await renderApp();
  await pressButton(/^Maison Orla/);
  await pressButton('Save Maison Orla');

  await screen.unmount();
  services.network.setConnectivity('offline');
  await renderApp(services);
  await pressButton('Saved');

  expect(await screen.findByRole('button', {name: ROW_NAME})).toBeOnTheScreen();
});

it.each([
  ['closed', 'Permanently closed'],
  ['hidden', 'No longer on the map'],
] as const)('says that a place is %s', async (status, expectedText) => {
  const services = createServicesWithSavedPlace();
  services.fakeApi.database.places = [{...fixturePlaces.accessible, status}];
  await renderApp(services);

  await pressButton('Saved');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('undoes a removal', async () => {
  await renderApp(createServicesWithSavedPlace());
  await pressButton(/^Maison Orla/);
  await pressButton('Remove Maison Orla from Saved');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', {name: 'Remove Maison Orla from Saved'}),
  ).toBeOnTheScreen();
});

it('keeps a bookmark whose summary or neighbour is damaged', () => {
  const services = createOnboardedServices();
  const value = [42, {...fixturePlaces.accessible, summary: {}}];
  services.storage.setItem('savedPlaces', JSON.stringify({version: 1, value}));

  expect(createAppStore(services).get(savedPlacesAtom)).toMatchObject([
    {name: 'Maison Orla', summary: null},
  ]);
});
