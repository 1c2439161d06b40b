import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';
import {BRUSSELS_CENTER} from '@/domain/geometry';
import {
  createContributorServices,
  listRequestBodies,
  openContributeTab,
  readStoredQueue,
} from '@test/contribute';
import {enterText, selectOption, toggleCheckbox} from '@test/controls';
import {fixtureAddress} from '@test/fakeApi/searchHandlers';
import {moveMap} from '@test/FakeMapView';
import type {FakeServices} from '@test/fakeServices';
import {createPlaceAt} from '@test/fixtures/visit';
import {pressButton} from '@test/pressButton';

async function openPicker(...places: PlaceDetail[]) {
  const services = await openContributeTab(
    await createContributorServices(...places),
  );
  await pressButton('Add a place');
  return services;
}

async function fillForm(category = 'Restaurant', name = ' Chez Test ') {
  await pressButton('Use this spot');
  await pressButton(/^Category/);
  await selectOption(category);
  await enterText(/^Name/, name);
}

function submitForm() {
  return pressButton('Save and measure');
}

async function waitForCreatedPlace(services: FakeServices) {
  await waitFor(() =>
    expect(listRequestBodies(services, 'POST', '/places')).toHaveLength(1),
  );
  return listRequestBodies(services, 'POST', '/places')[0];
}

it('sends the place with the prefilled address and opens Measure', async () => {
  const services = await openPicker();
  await fillForm();
  await screen.findByDisplayValue(fixtureAddress.label);

  await submitForm();

  expect(await waitForCreatedPlace(services)).toMatchObject({
    lat: expect.closeTo(BRUSSELS_CENTER.lat, 6),
    lng: expect.closeTo(BRUSSELS_CENTER.lng, 6),
    name: 'Chez Test',
    categoryId: 1,
    address: fixtureAddress.label,
    postalCode: '1050',
    openingHours: null,
    isPositionSurveyed: false,
  });
  expect(await screen.findByText('How wide is the door?')).toBeOnTheScreen();
});

it.each([
  [10, false, true],
  [5, true, false],
])(
  'with a fix of %i m and isMoved %s, sends isPositionSurveyed %s',
  async (accuracyM, isMoved, expected) => {
    const services = await openPicker();
    services.location.getCurrentPosition.mockResolvedValue({
      lat: 50.85,
      lng: 4.36,
      accuracyM,
    });
    await pressButton('I am here');
    await screen.findByRole('button', {name: 'I am here', busy: false});
    if (isMoved) {
      await moveMap({center: {lat: 50.85002, lng: 4.36}});
    }

    await fillForm();
    await submitForm();

    expect(await waitForCreatedPlace(services)).toMatchObject({
      lng: 4.36,
      isPositionSurveyed: expected,
    });
  },
);

it('puts the pin on a searched address', async () => {
  const services = await openPicker();
  await pressButton('Find an address');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'Tilleul');
  await pressButton(/Rue du Tilleul 5/);

  await fillForm();
  await submitForm();

  expect(await waitForCreatedPlace(services)).toMatchObject({
    lat: fixtureAddress.lat,
    lng: fixtureAddress.lng,
  });
});

it('keeps an address that was typed before the prefill arrives', async () => {
  const {fakeApi} = await openPicker();
  let releaseResponses = () => {};
  const release = new Promise<void>(resolve => (releaseResponses = resolve));
  fakeApi.interceptRequest = () => release;
  await moveMap({center: {lat: 50.85, lng: 4.36}});
  await fillForm();
  await enterText('Street and number', 'Rue Haute 1');

  await act(async () => releaseResponses());

  await screen.findByDisplayValue('Ixelles');
  expect(screen.getByLabelText('Street and number')).toHaveDisplayValue(
    'Rue Haute 1',
  );
});

it('shows every error of an empty form at once', async () => {
  await openPicker();
  await pressButton('Use this spot');
  await selectOption('Set hours');

  await submitForm();

  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter the name/)).toBeOnTheScreen();
  expect(screen.getAllByText(/Enter a time such as/)).toHaveLength(2);
});

it('queues an unnamed place with hasEntrance false offline', async () => {
  const services = await openPicker();
  await act(async () => services.network.setConnectivity('offline'));
  await moveMap({center: {lat: 50.9, lng: 4.4}});
  await fillForm('Bench', '');

  await submitForm();

  await screen.findByText('It will be sent when you’re back online');
  expect(readStoredQueue(services).listActions()).toMatchObject([
    {type: 'place.create', payload: {name: '', categoryId: 11, address: null}},
  ]);
});

it('sends opening hours and types as OSM values', async () => {
  const services = await openPicker();
  await fillForm();
  await pressButton(/^Type of place/);
  await selectOption(/^Fast food/i);
  await pressButton(/^Type of food/);
  await toggleCheckbox('Belgian');
  await toggleCheckbox('Greek');
  await pressButton('Done');
  await selectOption('Set hours');
  await toggleCheckbox('Saturday');
  await enterText('Opens', '930');
  await enterText('Closes', '18');

  await submitForm();

  expect(await waitForCreatedPlace(services)).toMatchObject({
    openingHours: 'Mo-Sa 09:30-18:00',
    functionType: 'fast_food',
    foodType: 'belgian;greek',
  });
});

it('offers as duplicates only the places of the category within 15 m', async () => {
  await openPicker(
    createPlaceAt('Second', 'restaurant', 14),
    createPlaceAt('First', 'restaurant', 3),
    createPlaceAt('Too far', 'restaurant', 16),
    createPlaceAt('Other category', 'bar', 3),
  );
  await fillForm();

  await submitForm();

  const buttons = await screen.findAllByRole('button', {
    name: /^Yes, same place/,
  });
  expect(buttons.map(({props}) => props.accessibilityLabel)).toEqual([
    'Yes, same place: First',
    'Yes, same place: Second',
  ]);
});

it('sends the photos to the confirmed duplicate and creates no place', async () => {
  const existingPlace = createPlaceAt('Maison Orla', 'restaurant', 5);
  const services = await openPicker(existingPlace);
  await fillForm();
  await pressButton('Choose photos');
  await screen.findByText('1 of 10 photos');

  await submitForm();
  await pressButton(/^Yes, same place/);

  await waitFor(() =>
    expect(services.fakeApi.database.photos).toMatchObject([
      {placeId: existingPlace.id},
    ]),
  );
  expect(listRequestBodies(services, 'POST', '/places')).toEqual([]);
});

it('creates the place when the duplicate is declined', async () => {
  const services = await openPicker(
    createPlaceAt('Maison Orla', 'restaurant', 5),
  );
  await fillForm();

  await submitForm();
  await pressButton('No, add a new place');

  expect(await waitForCreatedPlace(services)).toMatchObject({
    name: 'Chez Test',
  });
});

it('creates one place when a photo is queued only at the second submit', async () => {
  const services = await openPicker();
  await fillForm();
  await pressButton('Choose photos');
  await screen.findByText('1 of 10 photos');
  const setItem = services.storage.setItem.bind(services.storage);
  const setItemSpy = jest
    .spyOn(services.storage, 'setItem')
    .mockImplementation((key, text) => {
      if (text.includes('photo.create')) {
        throw new Error('ENOSPC');
      }
      setItem(key, text);
    });
  await submitForm();
  await screen.findByText(/couldn’t be saved on your phone/);
  setItemSpy.mockRestore();

  await submitForm();

  await waitFor(() => expect(services.fakeApi.database.photos).toHaveLength(1));
  expect(listRequestBodies(services, 'POST', '/places')).toHaveLength(1);
});

it('disables saving while a chosen photo is being compressed', async () => {
  const {imageResizer, photoPicker} = await openPicker();
  imageResizer.blockResizing(photoPicker.libraryUris[0]!);
  await fillForm();
  const button = await screen.findByRole('button', {
    name: 'Save and measure',
    busy: false,
  });

  await pressButton('Choose photos');

  expect(button).toBeDisabled();
});

it('keeps the form when the user declines to leave', async () => {
  await openPicker();
  await fillForm('Restaurant', 'Chez Test');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chez Test');
});

it('leaves when the user discards the form', async () => {
  await openPicker();
  await fillForm();

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('My contributions')).toBeOnTheScreen();
});
