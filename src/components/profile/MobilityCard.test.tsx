import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {profileAtom} from '@/atoms/profile';
import {DEFAULT_PROFILE} from '@/domain/profile';
import {listAnnouncements} from '@test/announcements';
import {pressButton} from '@test/pressButton';
import {renderComponent} from '@test/renderComponent';

import {MobilityCard} from './MobilityCard';

function getInput(label: string) {
  return screen.getByLabelText(`${label} in centimetres`);
}

async function typeValue(label: string, text: string) {
  await fireEvent.changeText(getInput(label), '');
  await userEvent.type(getInput(label), text);
}

it('saves a stepped value', async () => {
  const store = await renderComponent(<MobilityCard />);

  await pressButton('Increase: Chair width');

  expect(store.get(profileAtom).chairWidthCm).toBe(71);
});

it('announces a stepped value', async () => {
  await renderComponent(<MobilityCard />);

  await pressButton('Decrease: Chair width');

  expect(listAnnouncements()).toContain('69 cm');
});

it('disables a stepper button at the bound', async () => {
  await renderComponent(<MobilityCard />);

  await typeValue('Highest step', '0');

  expect(
    screen.getByRole('button', {name: 'Decrease: Highest step'}),
  ).toBeDisabled();
});

it.each([
  ['Chair width', '78,2', {chairWidthCm: 79}],
  ['Chair width', '30', {chairWidthCm: 30}],
  ['Chair width', '120', {chairWidthCm: 120}],
  ['Highest step', '4,9', {maxStepCm: 4}],
  ['Highest step', '20', {maxStepCm: 20}],
])('saves %s %j as %j', async (label, text, expected) => {
  const store = await renderComponent(<MobilityCard />);

  await typeValue(label, text);

  expect(store.get(profileAtom)).toMatchObject(expected);
});

it('shows the rounded value after blur', async () => {
  await renderComponent(<MobilityCard />);

  await typeValue('Chair width', '78,5');

  expect(getInput('Chair width')).toHaveDisplayValue('79');
});

it.each([
  ['Chair width', '29'],
  ['Chair width', '121'],
  ['Highest step', '21'],
  ['Highest step', '150'],
])('does not save %s %j or a prefix of it', async (label, text) => {
  const store = await renderComponent(<MobilityCard />);

  await typeValue(label, text);

  expect(store.get(profileAtom)).toEqual(DEFAULT_PROFILE);
});

it('states the range in the error', async () => {
  await renderComponent(<MobilityCard />);

  await typeValue('Highest step', '150');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a number from 0 to 20 cm. Until then we use 3 cm.',
  );
});

it('shows the error for an incomplete value only after blur', async () => {
  await renderComponent(<MobilityCard />);

  await fireEvent.changeText(getInput('Chair width'), '7');
  expect(screen.queryByRole('alert')).toBeNull();

  await fireEvent(getInput('Chair width'), 'blur');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

it('marks the default values until the user confirms them', async () => {
  await renderComponent(<MobilityCard />);
  expect(screen.getByText(/The map uses 70 cm and 3 cm/)).toBeOnTheScreen();

  await pressButton('They’re right for me');

  expect(screen.queryByText(/The map uses 70 cm and 3 cm/)).toBeNull();
});
