import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {type SharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MOTION_DURATION_MS} from '@/theme/tokens';

const ACTIVATION_DISTANCE = 10;
const THRESHOLD_DISTANCE = 80;
// A fling counts as the distance that it would cover in this time.
const PROJECTION_TIME_S = 0.1;

type Options = {
  translateY: SharedValue<number>;
  isEnabled: boolean;
  onDragDown: () => void;
  onDragUp: () => void;
  testID?: string;
};

export function useSheetPanGesture({
  translateY,
  isEnabled,
  onDragDown,
  onDragUp,
  testID,
}: Options): PanGesture {
  return usePanGesture({
    testID,
    enabled: isEnabled,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      translateY.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      translateY.set(withTiming(0, {duration: MOTION_DURATION_MS}));
      const distance = event.translationY + event.velocityY * PROJECTION_TIME_S;
      if (!event.canceled && Math.abs(distance) > THRESHOLD_DISTANCE) {
        scheduleOnRN(distance > 0 ? onDragDown : onDragUp);
      }
    },
  });
}
