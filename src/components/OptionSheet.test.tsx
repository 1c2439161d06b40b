import {screen, userEvent} from '@testing-library/react-native';

import {renderComponent} from '@test/renderComponent';

import {OptionSheet} from './OptionSheet';

async function renderSheet(value?: string) {
  const handlers = {onSelect: jest.fn(), onClose: jest.fn()};
  const options = [
    {value: 'distance', label: 'Nearest'},
    {value: 'fit', label: 'Best fit'},
  ];
  await renderComponent(
    <OptionSheet
      isVisible
      title="Sort"
      options={options}
      value={value}
      {...handlers}
    />,
  );
  return handlers;
}

it('checks the radio of value', async () => {
  await renderSheet('fit');

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Best fit',
  );
});

it('closes and reports the pressed action', async () => {
  const {onSelect, onClose} = await renderSheet();

  await userEvent.press(screen.getByRole('button', {name: 'Nearest'}));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSelect).toHaveBeenCalledWith('distance');
});
