import {screen} from '@testing-library/react-native';

import {createFakeServices} from '@test/fakeServices';
import releaseData from '@test/releases/data/1.0.0.json';
import {renderApp} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

it('opens the tabs on an offline first launch', async () => {
  const services = createFakeServices();
  services.network.setConnectivity('offline');

  await renderApp(services);

  expect(await screen.findByText('Profile')).toBeOnTheScreen();
});

it.each(['{"version":1,"val', '{"version":1,"value":[{"id":7}]}'])(
  'opens the tabs when every key except the session holds %s',
  async storedText => {
    const services = createFakeServices();
    services.network.setConnectivity('offline');
    for (const key of Object.keys(releaseData.storage)) {
      services.storage.setItem(key, storedText);
    }

    // The queue is read only with a session.
    await renderApp(await storeSession(services));

    expect(await screen.findByText('Profile')).toBeOnTheScreen();
  },
);
