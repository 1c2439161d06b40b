import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/**
 * While the screen is focused and onBack is defined, Android's back button calls only onBack.
 * Of several callers, the one that was enabled last has priority.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
