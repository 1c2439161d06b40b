import {screen} from '@testing-library/react-native';

import {
  createContributorServices,
  pressControl,
  readStoredQueue,
} from '@test/contribute';
import {FakeApiError} from '@test/fakeApi/handler';
import {createPlaceInput} from '@test/fixtures/actions';
import {renderApp} from '@test/renderApp';

it('opens My contributions from the toast of a failed action', async () => {
  const services = await createContributorServices();
  readStoredQueue(services).enqueueAction(createPlaceInput());
  services.fakeApi.interceptRequest = ({method, url}) => {
    if (method === 'POST' && url.pathname === '/places') {
      throw new FakeApiError(403, 'account_suspended');
    }
  };
  await renderApp(services);

  await pressControl('button', 'View');

  expect(
    await screen.findByRole('button', {name: /New place.*Not sent/}),
  ).toBeOnTheScreen();
});
