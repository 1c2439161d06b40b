import {fireEvent, screen} from '@testing-library/react-native';

import {getMapState} from '@test/FakeMapView';
import {pressButton} from '@test/pressButton';
import {renderApp} from '@test/renderApp';

async function openFilter() {
  const services = await renderApp();
  await pressButton(/^All categories/);
  return services;
}

function countCheckedCategories() {
  return screen.queryAllByRole('checkbox', {checked: true}).length;
}

it('starts with all 24 categories checked', async () => {
  await openFilter();

  expect(countCheckedCategories()).toBe(24);
});

it('unchecks a pressed category', async () => {
  await openFilter();

  await fireEvent.press(screen.getByRole('checkbox', {name: 'Toilet'}));

  expect(screen.getByRole('checkbox', {name: 'Toilet'})).not.toBeChecked();
  expect(screen.getByText('23 of 24 selected')).toBeOnTheScreen();
});

it('asks for a category after Clear', async () => {
  await openFilter();

  await pressButton('Clear');

  expect(countCheckedCategories()).toBe(0);
  expect(screen.getByText(/Choose at least one/)).toBeOnTheScreen();
});

it('checks every category with Select all', async () => {
  await openFilter();
  await pressButton('Clear');

  await pressButton('Select all');

  expect(countCheckedCategories()).toBe(24);
});

it('filters the markers after a restart', async () => {
  const services = await openFilter();
  await pressButton('Clear');
  await fireEvent.press(screen.getByRole('checkbox', {name: 'Toilet'}));

  await screen.unmount();
  await renderApp(services);

  await screen.findByRole('button', {name: 'Toilet, Unknown'});
  expect(getMapState().markers).toHaveLength(1);
});
