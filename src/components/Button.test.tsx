import {screen, userEvent} from '@testing-library/react-native';

import {renderComponent} from '@test/renderComponent';

import {Button} from './Button';

it.each([{isLoading: true}, {isDisabled: true}])(
  'ignores a press with %j',
  async props => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(onPress).not.toHaveBeenCalled();
  },
);

it.each([
  ['text', 44],
  ['primary', 56],
] as const)(
  'gives the %s variant a minimum size of 44 x %i',
  async (variant, minHeight) => {
    await renderComponent(
      <Button label="OK" variant={variant} onPress={jest.fn()} />,
    );

    expect(screen.getByRole('button')).toHaveStyle({minHeight, minWidth: 44});
  },
);
