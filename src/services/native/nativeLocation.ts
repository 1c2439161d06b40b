import Geolocation from 'react-native-geolocation-service';

import type {LocationService} from '../types';

// The library defaults both to infinity.
const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10_000;

export const nativeLocation: LocationService = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords: {latitude, longitude, accuracy}}) =>
          resolve({lat: latitude, lng: longitude, accuracyM: accuracy}),
        ({code}) =>
          reject(new Error(`getCurrentPosition failed with code ${code}`)),
        {
          enableHighAccuracy: true,
          // On Android, declining Google's accuracy dialog would otherwise fail the request.
          forceRequestLocation: true,
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
        },
      );
    }),
};
