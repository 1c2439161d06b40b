import {atom} from 'jotai';

import type {LocationFix, PermissionStatus} from '@/services/types';

import {servicesAtom} from './services';

export type UserLocation = {
  /** `unknown` until the first request is answered. */
  permission: PermissionStatus | 'unknown';
  /** null without permission, and until the first fix arrives. */
  position: LocationFix | null;
};

export const userLocationAtom = atom<UserLocation>({
  permission: 'unknown',
  position: null,
});

/**
 * Resolves with the result of this attempt, whose position is null when it failed.
 * userLocationAtom then keeps the last fix, unless the permission was revoked.
 */
export const updateUserLocationAtom = atom(
  null,
  async (
    get,
    set,
    {canPrompt}: {canPrompt: boolean},
  ): Promise<UserLocation> => {
    const services = get(servicesAtom);
    const permission = canPrompt
      ? await services.permissions.requestPermission('location')
      : await services.permissions.checkPermission('location');
    if (permission !== 'granted') {
      set(userLocationAtom, {permission, position: null});
      return {permission, position: null};
    }

    set(userLocationAtom, previous => ({...previous, permission}));
    const position = await services.location
      .getCurrentPosition()
      .catch(() => null);
    if (position) {
      set(userLocationAtom, {permission, position});
    }
    return {permission, position};
  },
);
