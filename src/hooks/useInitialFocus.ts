import {type RefObject, useEffect, useRef} from 'react';
import {AccessibilityInfo, type HostInstance} from 'react-native';

import {MOTION_DURATION_MS} from '@/theme/tokens';

// A screen reader ignores a focus event for a view that is not on screen yet.
export function focusAfterTransition(ref: RefObject<HostInstance | null>) {
  return setTimeout(() => {
    if (ref.current) {
      AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
    }
  }, MOTION_DURATION_MS);
}

/** Moves screen reader focus to the returned ref on mount. */
export function useInitialFocus(): RefObject<HostInstance | null> {
  const ref = useRef<HostInstance>(null);

  useEffect(() => {
    const timer = focusAfterTransition(ref);
    return () => clearTimeout(timer);
  }, []);

  return ref;
}
