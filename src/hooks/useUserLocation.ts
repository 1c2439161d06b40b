import {useAtomValue, useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {
  updateUserLocationAtom,
  type UserLocation,
  userLocationAtom,
} from '@/atoms/userLocation';
import {calculateDistanceM, type LatLng} from '@/domain/geometry';

type UserLocationResult = UserLocation & {
  isDenied: boolean;
  /** Shows the permission prompt if the system allows it, then gets a new fix. */
  requestLocation: () => Promise<UserLocation>;
  /** Returns undefined while the user's position is unknown. */
  getDistanceM: (point: LatLng) => number | undefined;
};

export function useUserLocation(): UserLocationResult {
  const {permission, position} = useAtomValue(userLocationAtom);
  const updateUserLocation = useSetAtom(updateUserLocationAtom);
  return {
    permission,
    position,
    isDenied: permission === 'requestable' || permission === 'blocked',
    requestLocation: useCallback(
      () => updateUserLocation({canPrompt: true}),
      [updateUserLocation],
    ),
    getDistanceM: useCallback(
      point => (position ? calculateDistanceM(position, point) : undefined),
      [position],
    ),
  };
}
