import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {renderComponent} from '@test/renderComponent';

import {AppText} from './AppText';
import {DraggableSheet} from './DraggableSheet';

// A gesture reaches its callback through queueMicrotask, which fake timers replace.
jest.useRealTimers();

function renderSheet(
  props: {onClose?: () => void; onDragUp?: () => void} = {},
) {
  return renderComponent(
    <DraggableSheet name="route" header={<AppText>11 min</AppText>} {...props}>
      <AppText>Cobbles</AppText>
    </DraggableSheet>,
  );
}

async function dragHandle(translationY: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheetHandle'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.END, translationY, velocityY: 0},
    ]),
  );
}

it.each([
  [200, 1],
  [30, 0],
])(
  'after a drag of %i pt calls onClose %i times',
  async (translationY, expectedCount) => {
    const onClose = jest.fn();
    await renderSheet({onClose});

    await dragHandle(translationY);

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  },
);

it('calls onDragUp after a drag up', async () => {
  const onDragUp = jest.fn();
  await renderSheet({onDragUp});

  await dragHandle(-200);

  expect(onDragUp).toHaveBeenCalledTimes(1);
});

it('calls onClose on a press of the handle', async () => {
  const onClose = jest.fn();
  await renderSheet({onClose});

  await userEvent.press(screen.getByRole('button', {name: 'Close route'}));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("calls onClose on Android's back button", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderSheet({onClose});

  for (const [, listener] of addListenerSpy.mock.calls) {
    listener({type: 'hardwareBackPress', timeStamp: 0});
  }

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('collapses to its header without onClose', async () => {
  await renderSheet();

  await userEvent.press(screen.getByRole('button', {name: 'Collapse route'}));

  expect(screen.getByText('11 min')).toBeOnTheScreen();
  expect(screen.queryByText('Cobbles')).toBeNull();
});
