import {fireEvent, screen} from '@testing-library/react-native';

import {selectedLanguageAtom} from '@/atoms/preferences';
import {createAppStore} from '@/atoms/services';
import {highContrastColors} from '@/theme/tokens';
import {listAnnouncements} from '@test/announcements';
import {enterText, selectOption} from '@test/controls';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';

async function openProfile(services = createOnboardedServices()) {
  await renderApp(services);
  await pressButton('Profile');
  return services;
}

it('announces that a change is saved', async () => {
  await openProfile();

  await pressButton('Increase: Chair width');

  expect(listAnnouncements()).toContain('Saved');
});

it('does not block the next screen with its invalid text', async () => {
  const services = createOnboardedServices();
  services.storage.removeItem('profile');
  await openProfile(services);
  await enterText('Chair width in centimetres', '7');
  await pressButton(/^Sign in/);
  await pressButton('Create an account');

  await fireEvent.press(screen.getByRole('switch', {name: /^Keep my profile/}));
  await pressButton('Confirm');

  expect(screen.getByRole('switch', {name: /^Keep my profile/})).toBeChecked();
});

it('doubles the font size at 200%', async () => {
  await openProfile();

  await pressButton('Text size, Default');
  await selectOption('200%');

  expect(screen.getByText('Chair width')).toHaveStyle({fontSize: 32});
});

it('keeps high contrast after a restart', async () => {
  const services = await openProfile();
  await fireEvent.press(screen.getByRole('switch', {name: 'High contrast'}));

  await screen.unmount();
  await openProfile(services);

  expect(screen.getByText('Without a ramp')).toHaveStyle({
    color: highContrastColors.textSecondary,
  });
});

describe('language', () => {
  function createServices(deviceLanguageTags: string[]) {
    return {...createOnboardedServices(), deviceLanguageTags};
  }

  function findButton(name: string | RegExp) {
    return screen.findByRole('button', {name});
  }

  async function selectLanguage(
    tabName: string,
    rowName: RegExp,
    name: RegExp,
  ) {
    await pressButton(tabName);
    await pressButton(rowName);
    await selectOption(name);
  }

  it('starts in the first device language that the app supports', async () => {
    await renderApp(createServices(['tr-TR', 'nl-BE', 'fr-BE']));

    expect(await findButton('Profiel')).toBeOnTheScreen();
  });

  it('relabels the mounted map when a language is selected', async () => {
    await renderApp();
    await findButton('Maison Orla, Accessible for you');

    await selectLanguage('Profile', /^Language/, /^Deutsch/);
    await pressButton('Karte');

    expect(
      await findButton('Maison Orla, Für dich zugänglich'),
    ).toBeOnTheScreen();
  });

  it('keeps the selected language after a restart', async () => {
    const services = await renderApp();
    await selectLanguage('Profile', /^Language/, /^Français/);

    await screen.unmount();
    await renderApp(services);

    expect(await findButton('Favoris')).toBeOnTheScreen();
  });

  it('returns to the device language', async () => {
    const services = createServices(['nl-BE']);
    createAppStore(services).set(selectedLanguageAtom, 'de');
    await renderApp(services);

    await selectLanguage('Profil', /^Sprache/, /^Wie mein Handy, Nederlands/);

    expect(await findButton(/^Taal.*Nederlands/)).toBeOnTheScreen();
  });
});
