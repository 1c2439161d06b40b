import {useTranslation} from 'react-i18next';

import type {LocationFix} from '@/services/types';

import {useServices} from './useServices';
import {useShowToast} from './useShowToast';
import {useUserLocation} from './useUserLocation';

/** Returns a function that gets a new fix, or explains the failure in a toast and returns null. */
export function useRequestPosition(): () => Promise<LocationFix | null> {
  const {t} = useTranslation('map');
  const {permissions} = useServices();
  const {requestLocation} = useUserLocation();
  const showToast = useShowToast();

  return async () => {
    const {permission, position} = await requestLocation();
    if (permission === 'blocked') {
      showToast({
        kind: 'error',
        title: t('location.blocked'),
        action: {
          label: t('location.openSettings'),
          onPress: () => permissions.openSettings(),
        },
      });
    } else if (permission === 'granted' && !position) {
      showToast({
        kind: 'error',
        title: t('location.unavailable'),
        message: t('location.unavailableHelp'),
      });
    }
    return position;
  };
}
