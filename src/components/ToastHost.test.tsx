import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {showToastAtom, type Toast} from '@/atoms/toast';
import {listAnnouncements} from '@test/announcements';
import {renderComponent} from '@test/renderComponent';

import {ToastHost} from './ToastHost';

async function showToast(toast: Partial<Toast> = {}) {
  const store = await renderComponent(<ToastHost />);
  await act(async () =>
    store.set(showToastAtom, {kind: 'success', title: 'Saved', ...toast}),
  );
}

function advanceTime(durationMs: number) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

it('announces the title and message', async () => {
  await showToast({message: 'It will be sent later'});

  expect(listAnnouncements()).toContain('Saved, It will be sent later');
});

it('removes a toast without an action within 7 s', async () => {
  await showToast();

  await advanceTime(7_000);

  expect(screen.queryByText('Saved')).toBeNull();
});

it('keeps a toast with an action for 15 s', async () => {
  await showToast({action: {label: 'View', onPress: jest.fn()}});

  await advanceTime(15_000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('runs the pressed action', async () => {
  const onPress = jest.fn();
  await showToast({action: {label: 'View', onPress}});

  await fireEvent.press(screen.getByRole('button', {name: 'View'}));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('closes when its action is pressed', async () => {
  await showToast({action: {label: 'View', onPress: jest.fn()}});

  await fireEvent.press(screen.getByRole('button', {name: 'View'}));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('has no timeout for a toast with an action while a screen reader is on', async () => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);
  await showToast({action: {label: 'View', onPress: jest.fn()}});

  await advanceTime(600_000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it("uses the system's recommended timeout", async () => {
  jest
    .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
    .mockResolvedValueOnce(60_000);
  await showToast();

  await advanceTime(59_000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
