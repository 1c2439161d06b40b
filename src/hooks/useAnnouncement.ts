import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces message when it appears or changes. Live regions are Android-only. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
