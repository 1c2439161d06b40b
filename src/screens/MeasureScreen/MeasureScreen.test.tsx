import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {getCategoryId} from '@/domain/categories';
import {enterText, pressButtons, selectOption} from '@test/controls';
import {createCurrentMeasurement, createPlace} from '@test/fixtures/places';
import {openMeasure, saveMeasurement} from '@test/measure';
import {openPlaceSheet} from '@test/openPlace';
import {createOnboardedServices} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const DOOR_ERROR = 'Enter a width between 40 and 300 cm.';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T11:00:00Z')}));

function createMeasuredPlace() {
  return createPlace({
    currentMeasurement: createCurrentMeasurement({
      doorWidthCm: 90,
      stepHeightCm: 14,
    }),
  });
}

it('saves a door and a step in 6 taps from the Place sheet', async () => {
  await openPlaceSheet(
    createPlace(),
    await storeSession(createOnboardedServices()),
  );

  await pressButtons('Measure it');
  expect(await screen.findByLabelText('Door width')).toHaveProp(
    'autoFocus',
    true,
  );
  await enterText('Door width', '78');
  await pressButtons('Next');
  await enterText('Step height', '2');
  await pressButtons('Next', 'Skip', 'Skip', 'Save measurement');

  expect(await screen.findByText('Published for everyone')).toBeOnTheScreen();
  expect(screen.getByText('Accessible for you')).toBeOnTheScreen();
  expect(screen.getByText('Door 78 cm, your chair 70 cm')).toBeOnTheScreen();
});

it('sends every answer', async () => {
  const services = await openMeasure();

  await enterText('Door width', '78,5');
  await pressButtons('Next');
  await enterText('Step height', '5.2');
  await pressButtons('Next');
  await selectOption('Portable, on request');
  await pressButtons('Next');
  await selectOption('Yes');
  await pressButtons('Next');
  await enterText('Toilet door width', ' 85 cm');
  await pressButtons('Next');
  await enterText('Entrance note', ' Side door ');

  expect(await saveMeasurement(services)).toMatchObject({
    doorWidthCm: 78,
    stepHeightCm: 6,
    hasRamp: false,
    hasPortableRamp: true,
    toiletAccessible: true,
    toiletDoorCm: 85,
    entranceNote: 'Side door',
  });
});

it.each([
  ['bench', 'How wide is the way in?'],
  ['obstacle', 'How much room is left?'],
  ['parking', 'How wide is the bay?'],
] as const)('words the first question for category %s', async (key, name) => {
  await openMeasure(createPlace({categoryId: getCategoryId(key)}));

  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
});

it('shrinks the illustration when the keypad opens', async () => {
  await openMeasure();
  const getIllustration = () =>
    screen.getByTestId('questionIllustration', {includeHiddenElements: true});

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(getIllustration()).toHaveStyle({height: 104});

  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(getIllustration()).toHaveStyle({height: 232});
});

describe('validation', () => {
  it('shows the range and disables Next for a door of 20 cm', async () => {
    await openMeasure();

    await enterText('Door width', '20');

    expect(await screen.findByText(DOOR_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  });

  it('shows no error directly after the first digit', async () => {
    await openMeasure();

    await enterText('Door width', '7');

    expect(screen.queryByText(DOOR_ERROR)).not.toBeOnTheScreen();
  });

  it('disables saving for a note alone', async () => {
    await openMeasure();

    await pressButtons('Skip', 'Skip', 'Skip', 'Skip');
    await enterText('Entrance note', 'Side door');

    expect(screen.getByText(/^A note alone can’t be saved/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Save measurement'}),
    ).toBeDisabled();
  });
});

describe('known values', () => {
  it('sends a value that is confirmed at its question', async () => {
    const services = await openMeasure(createMeasuredPlace());

    await enterText('Door width', '88');
    await pressButtons('Next', /^Still correct.*14 cm$/, 'Skip', 'Skip');

    expect(await saveMeasurement(services)).toMatchObject({
      doorWidthCm: 88,
      stepHeightCm: 14,
    });
  });

  it('warns about a skipped value and does not send it', async () => {
    const services = await openMeasure(createMeasuredPlace());

    await enterText('Door width', '88');
    await pressButtons('Next', 'Skip', 'Skip', 'Skip');

    expect(
      screen.getByText('Saving removes this from the map'),
    ).toBeOnTheScreen();
    expect(await saveMeasurement(services)).toMatchObject({stepHeightCm: null});
  });

  it('sends a skipped value that is confirmed in the review', async () => {
    const services = await openMeasure(createMeasuredPlace());

    await enterText('Door width', '88');
    await pressButtons(
      'Next',
      'Skip',
      'Skip',
      'Skip',
      'Still correct, Step height, 14 cm',
    );

    expect(await saveMeasurement(services)).toMatchObject({stepHeightCm: 14});
  });
});

it('returns to the review after a correction', async () => {
  await openMeasure();
  await pressButtons('Skip', 'Skip', 'Skip', 'Skip', 'Door width, Skipped');

  await enterText('Door width', '78');
  await pressButtons('Next');

  expect(
    screen.getByRole('button', {name: 'Door width, 78 cm'}),
  ).toBeOnTheScreen();
});

it('updates the same record in edit mode', async () => {
  const services = await openMeasure();
  await enterText('Door width', '78');
  await pressButtons('Next');
  await enterText('Step height', '2');
  await pressButtons('Next', 'Skip', 'Skip');
  const original = {...(await saveMeasurement(services))};

  await pressButtons('Change answers', 'Step height, 2 cm');
  await enterText('Step height', '6');
  await pressButtons('Next', 'Skip', 'Save changes');

  await screen.findByText('Published for everyone');
  expect(screen.getByText('Not accessible')).toBeOnTheScreen();
  expect(services.fakeApi.database.measurements).toEqual([
    {...original, stepHeightCm: 6},
  ]);
});

it('shows the new fit offline', async () => {
  const services = await openMeasure();
  await act(() => services.network.setConnectivity('offline'));

  await enterText('Door width', '60');
  await pressButtons('Next', 'Skip', 'Skip', 'Skip', 'Save measurement');

  expect(screen.getByText('Not accessible')).toBeOnTheScreen();
  expect(screen.getByText(/until you’re back online$/)).toBeOnTheScreen();
});

it('keeps the answers when storage is full', async () => {
  const services = await openMeasure();
  jest.spyOn(services.storage, 'setItem').mockImplementation(() => {
    throw new Error('storage is full');
  });

  await enterText('Door width', '78');
  await pressButtons('Next', 'Skip', 'Skip', 'Skip', 'Save measurement');

  expect(screen.getByText(/^This couldn’t be saved/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Door width, 78 cm'}),
  ).toBeOnTheScreen();
});
