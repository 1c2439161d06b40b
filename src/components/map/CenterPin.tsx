import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

/** A pin whose crosshair is at the centre of its parent. */
export function CenterPin() {
  const colors = useThemeColors();
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center"
      style={styles.container}>
      <Svg width={48} height={120} viewBox="-24 -60 48 120">
        <Circle
          r={9}
          fill={colors.background}
          fillOpacity={0.7}
          stroke={colors.text}
          strokeWidth={1.5}
        />
        <Path
          d="M-14 0H14M0 -26V14"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle
          cy={-40}
          r={16}
          fill={colors.primary}
          stroke={colors.background}
          strokeWidth={3}
        />
        <Circle cy={-40} r={5} fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({container: {pointerEvents: 'none'}});
