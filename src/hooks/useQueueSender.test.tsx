import {screen} from '@testing-library/react-native';

import {createContributorServices, readStoredQueue} from '@test/contribute';
import {FakeApiError} from '@test/fakeApi/handler';
import {createPlaceInput} from '@test/fixtures/actions';
import {pressButton} from '@test/pressButton';
import {renderApp} from '@test/renderApp';

it('opens My contributions from the toast of a failed action', async () => {
  const services = await createContributorServices();
  readStoredQueue(services).enqueueAction(createPlaceInput());
  services.fakeApi.failRequests(
    'POST',
    '/places',
    new FakeApiError(403, 'account_suspended'),
  );
  await renderApp(services);

  await pressButton('View');

  expect(
    await screen.findByRole('button', {name: /New place.*Not sent/}),
  ).toBeOnTheScreen();
});
