import Geolocation from 'react-native-geolocation-service';

import {nativeLocation} from './nativeLocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

beforeEach(() => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 50.85, longitude: 4.35, accuracy: 8}}),
  );
});

it('returns the coordinates and their accuracy', async () => {
  expect(await nativeLocation.getCurrentPosition()).toEqual({
    lat: 50.85,
    lng: 4.35,
    accuracyM: 8,
  });
});

it('limits the timeout and the age of the position', async () => {
  await nativeLocation.getCurrentPosition();

  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 15_000,
    maximumAge: 10_000,
  });
});

it('rejects with the error code', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 3}),
  );

  await expect(nativeLocation.getCurrentPosition()).rejects.toThrow('code 3');
});
