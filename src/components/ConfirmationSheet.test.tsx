import {screen, userEvent} from '@testing-library/react-native';

import {renderComponent} from '@test/renderComponent';

import {ConfirmationSheet} from './ConfirmationSheet';

it.each([
  ['Delete', 'onConfirm'],
  ['Cancel', 'onClose'],
])('maps a press on %s to %s alone', async (name, expectedHandler) => {
  const calledHandlers: string[] = [];
  await renderComponent(
    <ConfirmationSheet
      isVisible
      title="Delete this photo?"
      message="This is permanent."
      confirmLabel="Delete"
      onConfirm={() => calledHandlers.push('onConfirm')}
      onClose={() => calledHandlers.push('onClose')}
    />,
  );

  await userEvent.press(screen.getByRole('button', {name}));

  expect(calledHandlers).toEqual([expectedHandler]);
});
