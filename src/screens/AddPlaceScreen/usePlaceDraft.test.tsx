import {screen, waitFor} from '@testing-library/react-native';

import {createContributorServices, openContributeTab} from '@test/contribute';
import {enterText, selectOption} from '@test/controls';
import {moveMap} from '@test/FakeMapView';
import type {FakeServices} from '@test/fakeServices';
import {pressButton} from '@test/pressButton';

const POSITION = {lat: 50.85, lng: 4.36};

async function fillFormWithPhoto() {
  const services = await openContributeTab(await createContributorServices());
  await pressButton('Add a place');
  await moveMap({center: POSITION});
  await pressButton('Use this spot');
  await pressButton('Take photo');
  await selectOption('Interior');
  await pressButton(/^Category/);
  await selectOption('Restaurant');
  await enterText('Name', 'Chez Test');
  return services;
}

async function reopenFormAfterRestart(services: FakeServices) {
  await screen.unmount();
  await openContributeTab(services);
  await pressButton('Add a place');
}

it('sends the pin, the fields and the photo that were entered before a restart', async () => {
  const services = await fillFormWithPhoto();
  const {database} = services.fakeApi;
  await reopenFormAfterRestart(services);
  await screen.findByRole('button', {name: 'Save and measure', busy: false});

  await pressButton('Save and measure');

  await waitFor(() =>
    expect(database.photos).toMatchObject([{tag: 'interior'}]),
  );
  expect(database.places).toMatchObject([{name: 'Chez Test', ...POSITION}]);
});

it('restores the pin when the app is killed while the camera is open', async () => {
  const services = await openContributeTab(await createContributorServices());
  services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Add a place');
  await pressButton('Use this spot');
  await pressButton('Take photo');

  await reopenFormAfterRestart(services);

  expect(await screen.findByText('Pin on the map')).toBeOnTheScreen();
});

it('starts at the pin after a save', async () => {
  const services = await fillFormWithPhoto();
  await pressButton('Save and measure');
  await screen.findByText('How wide is the door?');

  await reopenFormAfterRestart(services);

  expect(await screen.findByText('Use this spot')).toBeOnTheScreen();
});

it('deletes the draft and its photo file on Discard', async () => {
  const services = await fillFormWithPhoto();
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Add a place');

  expect(await screen.findByText('Use this spot')).toBeOnTheScreen();
  expect(services.files.sourceByFileName.size).toBe(0);
});
