import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';

import {renderComponent} from '@test/renderComponent';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

function SheetWithTrigger() {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <BottomSheet
        isVisible={isVisible}
        title="Sort"
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

async function openSheet() {
  await renderComponent(<SheetWithTrigger />);
  await userEvent.press(screen.getByRole('button', {name: 'Open'}));
}

function getLastFocusedView() {
  return jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock
    .lastCall?.[0];
}

it('moves focus to its title', async () => {
  await openSheet();

  await waitFor(() =>
    expect(getLastFocusedView()).toHaveProperty('props.children', 'Sort'),
  );
});

it('returns focus to the trigger when it closes', async () => {
  await openSheet();

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  await waitFor(() =>
    expect(getLastFocusedView()).toHaveProperty(
      'props.accessibilityLabel',
      'Open',
    ),
  );
});

it("closes on Android's back button", async () => {
  await openSheet();

  await fireEvent(screen.getByText('Sort'), 'requestClose');

  expect(screen.queryByText('Sort')).toBeNull();
});

it('dismisses the keyboard, which would cover it', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
