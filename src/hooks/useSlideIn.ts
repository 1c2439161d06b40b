import {useEffect} from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

const INITIAL_OFFSET = 240;

/** Slides a sheet up on mount. withTiming skips the motion under "reduce motion". */
export function useSlideIn() {
  const translateY = useSharedValue(INITIAL_OFFSET);

  useEffect(() => {
    translateY.set(withTiming(0, {duration: MOTION_DURATION_MS}));
  }, [translateY]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: translateY.get()}],
  }));
  return {translateY, slideStyle};
}
