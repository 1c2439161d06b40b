import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {listAnnouncements} from '@test/announcements';
import {renderApp} from '@test/renderApp';

const MARKER = {name: 'Maison Orla, Accessible for you'};

beforeEach(() => jest.clearAllMocks());

it('announces how many places are on the map', async () => {
  await renderApp();

  await waitFor(() =>
    expect(listAnnouncements()).toContain('6 places in view'),
  );
});

it('hides the markers behind the place sheet', async () => {
  await renderApp();

  await fireEvent.press(await screen.findByRole('button', MARKER));

  expect(screen.getByRole('heading', {name: 'Maison Orla'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', MARKER)).toBeNull();
});

it('moves focus to the heading of the list', async () => {
  await renderApp();
  await screen.findByRole('button', MARKER);

  await fireEvent.press(screen.getByRole('button', {name: /^List/}));

  await waitFor(() =>
    expect(
      jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[0],
    ).toHaveProperty('props.children', '6 places in view'),
  );
});
