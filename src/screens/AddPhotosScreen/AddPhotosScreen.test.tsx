import {act, screen} from '@testing-library/react-native';

import {selectOption} from '@test/controls';
import {FakeApiError} from '@test/fakeApi/handler';
import {createPlace} from '@test/fixtures/places';
import {openPlaceDetail} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const place = createPlace();

async function openAddPhotos(libraryCount = 1) {
  const services = await storeSession(createOnboardedServices());
  services.photoPicker.libraryUris = Array.from(
    {length: libraryCount},
    (_value, index) => `file:///cache/${index}.jpg`,
  );
  await openPlaceDetail(structuredClone(place), services);
  await pressButton('Add photos');
  return services;
}

it('uploads a camera photo with the chosen tag', async () => {
  const {fakeApi} = await openAddPhotos();
  await pressButton('Take photo');
  await selectOption('Toilet');

  await pressButton('Upload 1 photo');

  await screen.findByText('1 of 1 photo uploaded');
  expect(fakeApi.database.photos).toMatchObject([{tag: 'toilet'}]);
});

it('accepts at most 10 photos over several selections', async () => {
  await openAddPhotos(7);
  await pressButton('Choose photos');
  await screen.findByText('7 of 10 photos');

  await pressButton('Choose photos');

  await screen.findByText('Upload 10 photos');
  expect(screen.queryByText('Choose photos')).not.toBeOnTheScreen();
});

it('removes a chosen photo', async () => {
  await openAddPhotos(2);
  await pressButton('Choose photos');

  await pressButton('Remove photo 1');

  expect(screen.getByText('Upload 1 photo')).toBeOnTheScreen();
});

it('offers the library when the camera is denied', async () => {
  const {permissions, photoPicker} = await openAddPhotos();
  permissions.answers.camera = 'blocked';

  await pressButton('Take photo');

  await screen.findByText(/from your library instead/);
  expect(photoPicker.takePhoto).not.toHaveBeenCalled();
});

it('keeps the readable photos when one cannot be decoded', async () => {
  const {imageResizer} = await openAddPhotos(3);
  imageResizer.resizeImage.mockRejectedValueOnce(new Error('decoding failed'));

  await pressButton('Choose photos');

  await screen.findByText('Not every photo could be added');
  expect(await screen.findByText('Upload 2 photos')).toBeOnTheScreen();
});

it('names the cause when a file cannot be copied', async () => {
  const {files} = await openAddPhotos();
  jest.spyOn(files, 'copyFile').mockRejectedValue(new Error('no space left'));

  await pressButton('Choose photos');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

it('deletes the file of a photo that the draft cannot store', async () => {
  const {files, storage} = await openAddPhotos();
  const setItem = storage.setItem.bind(storage);
  jest.spyOn(storage, 'setItem').mockImplementation((key, text) => {
    if (key === 'draftPhotos') {
      throw new Error('storage is full');
    }
    setItem(key, text);
  });

  await pressButton('Choose photos');

  await screen.findByText(/Free up some space/);
  expect(files.sourceByFileName.size).toBe(0);
});

it('uploads a photo that was chosen and tagged before a restart', async () => {
  const services = await openAddPhotos();
  await pressButton('Take photo');
  await selectOption('Toilet');
  await screen.unmount();
  await openPlaceDetail(structuredClone(place), services);
  await pressButton('Add photos');

  await pressButton('Upload 1 photo');

  await screen.findByText('1 of 1 photo uploaded');
  expect(services.fakeApi.database.photos).toMatchObject([{tag: 'toilet'}]);
});

it('deletes the files of the chosen photos on Discard', async () => {
  const {files} = await openAddPhotos();
  await pressButton('Choose photos');
  await screen.findByText('Upload 1 photo');
  await pressButton('Close');

  await pressButton('Discard');

  expect(files.sourceByFileName.size).toBe(0);
});

it('disables Upload while a chosen photo is being compressed', async () => {
  const {imageResizer} = await openAddPhotos(2);
  imageResizer.blockResizing('file:///cache/1.jpg');

  await pressButton('Choose photos');

  expect(
    await screen.findByRole('button', {name: 'Upload 1 photo'}),
  ).toBeDisabled();
});

it('deletes the file of a photo that is compressed after Discard', async () => {
  const {files, imageResizer} = await openAddPhotos();
  const unblockResizing = imageResizer.blockResizing('file:///cache/0.jpg');
  await pressButton('Choose photos');
  await pressButton('Close');
  await pressButton('Discard');

  await act(async () => unblockResizing());

  expect(files.sourceByFileName.size).toBe(0);
});

it('uploads a failed photo on Retry', async () => {
  const {fakeApi} = await openAddPhotos();
  await pressButton('Choose photos');
  fakeApi.interceptRequest = () => {
    throw new FakeApiError(413, 'body_too_large');
  };
  await pressButton('Upload 1 photo');
  await screen.findByText('Upload failed');
  fakeApi.interceptRequest = null;

  await pressButton('Retry photo 1');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

it('shows a photo queued offline in the gallery, from its file', async () => {
  const {network} = await openAddPhotos();
  await act(() => network.setConnectivity('offline'));
  await pressButton('Choose photos');
  await pressButton('Upload 1 photo');
  await screen.findByText('Waiting for a connection');

  await pressButton('Done');

  await screen.findByLabelText('Entrance, photo 1 of 1');
  const image = screen
    .getAllByTestId('cached-image', {includeHiddenElements: true})
    .at(-1);
  expect(image?.props.source.uri).toMatch('file:///files/upload-');
});
