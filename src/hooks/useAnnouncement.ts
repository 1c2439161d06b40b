import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Announces message when it appears or changes, unless the caller is on an
 * unfocused screen. Live regions are Android-only.
 */
export function useAnnouncement(message: string | null | undefined): void {
  // undefined outside the navigator, where toasts render.
  const navigation = useContext(NavigationContext);
  const isScreenFocused = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message && isScreenFocused()) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
