import {profileAtom} from '@/atoms/profile';
import {enterText} from '@test/controls';
import {pressButton} from '@test/pressButton';
import {renderComponent} from '@test/renderComponent';

import {ToastHost} from '../ToastHost';
import {ParkingCard} from './ParkingCard';

const PARKING_PROFILE = {parkWidthCm: 350, parkLengthCm: 500};

async function addParkingProfile() {
  const store = await renderComponent(
    <>
      <ParkingCard />
      <ToastHost />
    </>,
  );
  await pressButton(/Add a parking space/);
  await enterText('Space length in centimetres', '500');
  return store;
}

it('saves an added parking profile', async () => {
  const store = await addParkingProfile();

  expect(store.get(profileAtom)).toMatchObject(PARKING_PROFILE);
});

it('removes the parking profile', async () => {
  const store = await addParkingProfile();

  await pressButton('Remove parking space');

  expect(store.get(profileAtom)).toMatchObject({
    parkWidthCm: null,
    parkLengthCm: null,
  });
});

it('restores a removed parking profile on Undo', async () => {
  const store = await addParkingProfile();

  await pressButton('Remove parking space');
  await pressButton('Undo');

  expect(store.get(profileAtom)).toMatchObject(PARKING_PROFILE);
});
