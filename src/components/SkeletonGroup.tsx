import {type PropsWithChildren, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

type Props = PropsWithChildren<{label?: string; className?: string}>;

/** Pulses its Skeleton shapes, and is one "Loading" element for screen readers. */
export function SkeletonGroup({label, className, children}: Props) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View
        accessible
        aria-busy
        role="progressbar"
        aria-label={label ?? t('loading')}
        className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
