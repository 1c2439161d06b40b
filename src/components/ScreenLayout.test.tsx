import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {renderComponent} from '@test/renderComponent';

import {Button} from './Button';
import {ScreenLayout} from './ScreenLayout';

function fireLayout(element: Parameters<typeof fireEvent>[0], height: number) {
  return fireEvent(element, 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 320, height}},
  });
}

function getButton() {
  return screen.getByRole('button', {name: 'Save'});
}

function isButtonInScrollView() {
  const [scrollView] = screen.container.queryAll(
    ({type}) => type === 'RCTScrollView',
  );
  return scrollView?.queryAll(node => node === getButton()).length === 1;
}

async function renderLayout(bodyHeight: number) {
  await renderComponent(
    <ScreenLayout actions={<Button label="Save" onPress={jest.fn()} />} />,
  );
  await fireLayout(screen.getByTestId('actionBar'), 80);
  await fireLayout(screen.getByTestId('screenBody'), bodyHeight);
}

beforeEach(() => jest.clearAllMocks());

it('fixes the actions below a tall viewport', async () => {
  await renderLayout(500);

  expect(isButtonInScrollView()).toBe(false);
});

it('scrolls the actions when the keyboard leaves too little height', async () => {
  await renderLayout(120);

  expect(isButtonInScrollView()).toBe(true);
  expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
});

it('reveals scrolling actions when an error makes them taller', async () => {
  await renderLayout(120);

  await fireLayout(screen.getByTestId('actionBar'), 140);

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});
