import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** While the screen is focused and onBack is defined, Android's back button calls only onBack. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !onBack) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
