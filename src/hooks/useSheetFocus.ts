import {useStore} from 'jotai';
import {type RefObject, useEffect} from 'react';
import type {HostInstance} from 'react-native';

import {lastPressedRefAtom} from '@/atoms/focus';

import {focusAfterTransition, useInitialFocus} from './useInitialFocus';

/** Focuses the returned ref on mount, and the control that opened the sheet on unmount. */
export function useSheetFocus(): RefObject<HostInstance | null> {
  const store = useStore();

  useEffect(() => {
    const triggerRef = store.get(lastPressedRefAtom);
    return () => {
      // A sheet that replaces this one inherits its trigger.
      store.set(lastPressedRefAtom, triggerRef);
      if (triggerRef.current) {
        focusAfterTransition(triggerRef);
      }
    };
  }, [store]);

  return useInitialFocus();
}
