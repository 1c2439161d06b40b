import {fireEvent, screen} from '@testing-library/react-native';

import {fixturePlaces} from '@test/fixtures/places';
import {openPlaceDetail} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';

it('returns to the place, whose fit uses the entered width', async () => {
  const services = createOnboardedServices();
  services.storage.removeItem('profile');
  await openPlaceDetail(fixturePlaces.accessible, services);
  await pressButton(/^Set your own/);

  await fireEvent.changeText(
    await screen.findByLabelText('Chair width in centimetres'),
    '110',
  );
  await pressButton('Done');

  expect(await screen.findByText('Your whole visit')).toBeVisible();
  expect(screen.getByText(/^Too narrow at/)).toBeVisible();
});
