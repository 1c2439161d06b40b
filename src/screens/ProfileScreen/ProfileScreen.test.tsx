import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {hasSeenOnboardingAtom} from '@/atoms/preferences';
import {profileAtom} from '@/atoms/profile';
import {createAppStore} from '@/atoms/services';
import {highContrastColors} from '@/theme/tokens';
import {listAnnouncements} from '@test/announcements';
import {createFakeServices, type FakeServices} from '@test/fakeServices';
import {createOnboardedServices, renderApp} from '@test/renderApp';

const PARKING_PROFILE = {parkWidthCm: 330, parkLengthCm: 550};

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

async function openProfile(services = createOnboardedServices()) {
  await renderApp(services);
  await pressButton('Profile');
  return services;
}

function getInput(label: string) {
  return screen.getByLabelText(`${label} in centimetres`);
}

async function typeValue(label: string, text: string) {
  await fireEvent.changeText(getInput(label), '');
  await userEvent.type(getInput(label), text);
}

function readSavedProfile(services: FakeServices) {
  return createAppStore(services).get(profileAtom);
}

it('saves a stepped value and says so', async () => {
  const services = await openProfile();

  await pressButton('Increase: Chair width');

  expect(readSavedProfile(services).chairWidthCm).toBe(71);
  expect(listAnnouncements()).toEqual(
    expect.arrayContaining(['71 cm', 'Saved']),
  );
});

it('disables a stepper button at the bound', async () => {
  await openProfile(createOnboardedServices({maxStepCm: 0}));

  expect(
    screen.getByRole('button', {name: 'Decrease: Highest step'}),
  ).toBeDisabled();
});

it('rounds a typed width up and a typed step limit down', async () => {
  const services = await openProfile();

  await typeValue('Chair width', '78,5');
  await typeValue('Highest step', '4,9');

  expect(readSavedProfile(services)).toMatchObject({
    chairWidthCm: 79,
    maxStepCm: 4,
  });
  expect(getInput('Chair width')).toHaveDisplayValue('79');
});

it('does not keep the valid prefix of an out-of-range value', async () => {
  const services = await openProfile();

  await typeValue('Highest step', '150');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a number from 0 to 20 cm. Until then we use 3 cm.',
  );
  expect(readSavedProfile(services).maxStepCm).toBe(3);
});

it('shows the error for an incomplete value only after blur', async () => {
  await openProfile();

  await fireEvent.changeText(getInput('Chair width'), '7');
  expect(screen.queryByRole('alert')).toBeNull();

  await fireEvent(getInput('Chair width'), 'blur');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

it('marks the default values until the user confirms them', async () => {
  const services = createFakeServices();
  createAppStore(services).set(hasSeenOnboardingAtom, true);
  await openProfile(services);
  expect(screen.getByText(/The map uses 70 cm and 3 cm/)).toBeOnTheScreen();

  await pressButton('They’re right for me');

  expect(screen.queryByText(/The map uses 70 cm and 3 cm/)).toBeNull();
});

it('saves an added parking profile', async () => {
  const services = await openProfile();

  await pressButton(/Add a parking space/);
  await typeValue('Space length', '500');

  expect(readSavedProfile(services)).toMatchObject({
    parkWidthCm: 350,
    parkLengthCm: 500,
  });
});

it('removes the parking profile', async () => {
  const services = await openProfile(createOnboardedServices(PARKING_PROFILE));

  await pressButton('Remove parking space');

  expect(readSavedProfile(services)).toMatchObject({
    parkWidthCm: null,
    parkLengthCm: null,
  });
});

it('restores a removed parking profile on Undo', async () => {
  const services = await openProfile(createOnboardedServices(PARKING_PROFILE));

  await pressButton('Remove parking space');
  await pressButton('Undo');

  expect(readSavedProfile(services)).toMatchObject(PARKING_PROFILE);
});

it('doubles the font size at 200%', async () => {
  await openProfile();

  await pressButton('Text size, Default');
  await userEvent.press(screen.getByRole('radio', {name: '200%'}));

  expect(screen.getByText('Chair width')).toHaveStyle({fontSize: 32});
});

it('keeps high contrast after a restart', async () => {
  const services = await openProfile();
  await userEvent.press(screen.getByRole('switch', {name: 'High contrast'}));

  await screen.unmount();
  await openProfile(services);

  expect(screen.getByText('Without a ramp')).toHaveStyle({
    color: highContrastColors.textSecondary,
  });
});
