import {useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {updateUserLocationAtom} from '@/atoms/userLocation';
import type {LatLng} from '@/domain/geometry';
import {useServices} from '@/hooks/useServices';
import {useShowToast} from '@/hooks/useShowToast';
import {useUserLocation} from '@/hooks/useUserLocation';

/**
 * Updates the user's location on mount and on each return to the foreground.
 * Returns the locate button's action, which explains a failure in a toast.
 */
export function useLocateUser(
  onLocated: (position: LatLng) => void,
): () => Promise<void> {
  const {t} = useTranslation('map');
  const {permissions} = useServices();
  const {requestLocation} = useUserLocation();
  const updateUserLocation = useSetAtom(updateUserLocationAtom);
  const showToast = useShowToast();

  useEffect(() => {
    updateUserLocation({canPrompt: true});
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        updateUserLocation({canPrompt: false});
      }
    });
    return () => subscription.remove();
  }, [updateUserLocation]);

  return async () => {
    const {permission, position} = await requestLocation();
    if (position) {
      onLocated(position);
    } else if (permission === 'granted') {
      showToast({
        kind: 'error',
        title: t('location.unavailable'),
        message: t('location.unavailableHelp'),
      });
    } else if (permission === 'blocked') {
      showToast({
        kind: 'error',
        title: t('location.blocked'),
        action: {
          label: t('location.openSettings'),
          onPress: () => permissions.openSettings(),
        },
      });
    }
  };
}
