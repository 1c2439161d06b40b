import {useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {updateUserLocationAtom} from '@/atoms/userLocation';
import type {LatLng} from '@/domain/geometry';
import {useRequestPosition} from '@/hooks/useRequestPosition';

/**
 * Updates the user's location on mount and on each return to the foreground.
 * Returns the locate button's action, which explains a failure in a toast.
 */
export function useLocateUser(
  onLocated: (position: LatLng) => void,
): () => Promise<void> {
  const requestPosition = useRequestPosition();
  const updateUserLocation = useSetAtom(updateUserLocationAtom);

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
    const position = await requestPosition();
    if (position) {
      onLocated(position);
    }
  };
}
