import {screen} from '@testing-library/react-native';

import {createFakeServices} from '@test/fakeServices';
import {renderApp} from '@test/renderApp';

it('opens the tabs on an offline first launch', async () => {
  const services = createFakeServices();
  services.network.setConnectivity('offline');

  await renderApp(services);

  expect(await screen.findByText('Profile')).toBeOnTheScreen();
});
