import {screen, userEvent} from '@testing-library/react-native';

import {createOnboardedServices, renderApp} from '@test/renderApp';

const renderError = new Error('MapView failed to render');

async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation();
  const MapView = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  const services = await renderApp({...createOnboardedServices(), MapView});
  await screen.findByRole('heading', {name: 'Something went wrong'});
  return {services, MapView};
}

it('reports a render error to crashReporter', async () => {
  const {services} = await renderCrashedApp();

  expect(services.crashReporter.recordError.mock.calls).toEqual([
    [renderError],
  ]);
});

it('remounts the navigator from the crash screen', async () => {
  const {MapView} = await renderCrashedApp();
  MapView.mockImplementation(() => null);

  await userEvent.press(screen.getByRole('button', {name: 'Back to the map'}));

  expect(
    await screen.findByRole('button', {name: 'Map', selected: true}),
  ).toBeOnTheScreen();
});
