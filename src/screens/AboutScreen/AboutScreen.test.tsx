import {screen, userEvent} from '@testing-library/react-native';

import {pressButton} from '@test/pressButton';
import {renderApp} from '@test/renderApp';

async function openAbout() {
  const services = await renderApp();
  await pressButton('Profile');
  await pressButton('About Rolvia');
  return services;
}

function pressAttribution() {
  return userEvent.press(
    screen.getByRole('link', {name: /© OpenStreetMap contributors/}),
  );
}

it("links the attribution to OpenStreetMap's copyright page", async () => {
  const {links} = await openAbout();

  await pressAttribution();

  expect(links.openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});

it('shows a toast when no app opens the link', async () => {
  const {links} = await openAbout();
  links.openUrl.mockRejectedValue(new Error('no handler for https'));

  await pressAttribution();

  expect(
    await screen.findByText('No app on this phone can open that link.'),
  ).toBeOnTheScreen();
});

it("leads to the text of the font's licence", async () => {
  await openAbout();

  await pressButton(/Open-source licences/);
  await pressButton('Pretendard, OFL-1.1');

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
