import {useStore} from 'jotai';
import {type RefObject, useEffect, useRef} from 'react';
import {AccessibilityInfo, type HostInstance} from 'react-native';

import {lastPressedRefAtom} from '@/atoms/focus';
import {MOTION_DURATION_MS} from '@/theme/tokens';

// A screen reader ignores a focus event for a view that is not on screen yet.
function focusAfterTransition(ref: RefObject<HostInstance | null>) {
  return setTimeout(() => {
    if (ref.current) {
      AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
    }
  }, MOTION_DURATION_MS);
}

/** Focuses the returned ref on mount, and the control that opened the sheet on unmount. */
export function useSheetFocus(): RefObject<HostInstance | null> {
  const store = useStore();
  const initialFocusRef = useRef<HostInstance>(null);

  useEffect(() => {
    const triggerRef = store.get(lastPressedRefAtom);
    const timer = focusAfterTransition(initialFocusRef);
    return () => {
      clearTimeout(timer);
      // A sheet that replaces this one inherits its trigger.
      store.set(lastPressedRefAtom, triggerRef);
      if (triggerRef.current) {
        focusAfterTransition(triggerRef);
      }
    };
  }, [store]);

  return initialFocusRef;
}
