import {fireEvent, screen} from '@testing-library/react-native';

import {selectedLanguageAtom} from '@/atoms/preferences';
import {createAppStore} from '@/atoms/services';
import {createOnboardedServices, renderApp} from '@test/renderApp';

function createServices(deviceLanguageTags: string[]) {
  return {...createOnboardedServices(), deviceLanguageTags};
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

async function selectOption(tabName: string, rowName: RegExp, name: RegExp) {
  await fireEvent.press(await findButton(tabName));
  await fireEvent.press(await findButton(rowName));
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

it('starts in the first device language that the app supports', async () => {
  await renderApp(createServices(['tr-TR', 'nl-BE', 'fr-BE']));

  expect(await findButton('Profiel')).toBeOnTheScreen();
});

it('relabels the mounted map when a language is selected', async () => {
  await renderApp();
  await findButton('Maison Orla, Accessible for you');

  await selectOption('Profile', /^Language/, /^Deutsch/);
  await fireEvent.press(await findButton('Karte'));

  expect(
    await findButton('Maison Orla, Für dich zugänglich'),
  ).toBeOnTheScreen();
});

it('keeps the selected language after a restart', async () => {
  const services = await renderApp();
  await selectOption('Profile', /^Language/, /^Français/);

  await screen.unmount();
  await renderApp(services);

  expect(await findButton('Favoris')).toBeOnTheScreen();
});

it('returns to the device language', async () => {
  const services = createServices(['nl-BE']);
  createAppStore(services).set(selectedLanguageAtom, 'de');
  await renderApp(services);

  await selectOption('Profil', /^Sprache/, /^Wie mein Handy, Nederlands/);

  expect(await findButton(/^Taal.*Nederlands/)).toBeOnTheScreen();
});
