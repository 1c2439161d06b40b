import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from './pressButton';

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

export async function toggleCheckbox(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', {name}));
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
