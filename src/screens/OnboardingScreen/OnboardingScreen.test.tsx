import {fireEvent, screen} from '@testing-library/react-native';

import {isDefaultProfileAtom, profileAtom} from '@/atoms/profile';
import {createAppStore} from '@/atoms/services';
import {createFakeServices} from '@test/fakeServices';
import {pressButton} from '@test/pressButton';
import {renderApp} from '@test/renderApp';

function findMapTab() {
  return screen.findByRole('button', {name: 'Map', selected: true});
}

it('opens the map with the entered profile', async () => {
  const services = await renderApp(createFakeServices());

  await fireEvent.press(screen.getByRole('radio', {name: 'Pram'}));
  await fireEvent.changeText(
    screen.getByLabelText('Pram width in centimetres'),
    '58',
  );
  await pressButton('Increase: Highest step');
  await pressButton('Show my map');

  expect(await findMapTab()).toBeOnTheScreen();
  expect(createAppStore(services).get(profileAtom)).toMatchObject({
    mobilityType: 'pram',
    chairWidthCm: 58,
    maxStepCm: 4,
  });
});

it.each([
  ['Show my map', false],
  ['Skip', true],
])(
  'after %s with unchanged values, isDefaultProfile is %s',
  async (buttonName, expected) => {
    const services = await renderApp(createFakeServices());

    await pressButton(buttonName);

    expect(createAppStore(services).get(isDefaultProfileAtom)).toBe(expected);
  },
);

it('stays open while the width is out of range', async () => {
  await renderApp(createFakeServices());

  await fireEvent.changeText(
    screen.getByLabelText('Chair width in centimetres'),
    '700',
  );
  await pressButton('Show my map');

  expect(screen.getByRole('alert')).toHaveTextContent(/from 30 to 120 cm/);
});

it('does not open again after Skip and a restart', async () => {
  const services = await renderApp(createFakeServices());
  await pressButton('Skip');

  await screen.unmount();
  await renderApp(services);

  expect(await findMapTab()).toBeOnTheScreen();
});
