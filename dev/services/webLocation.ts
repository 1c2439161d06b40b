import type {LocationService} from '@/services/types';

const POSITION_TIMEOUT_MS = 10_000;

export const webLocation: LocationService = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
          }),
        ({code}) =>
          reject(new Error(`getCurrentPosition failed with code ${code}`)),
        {timeout: POSITION_TIMEOUT_MS},
      );
    }),
};
