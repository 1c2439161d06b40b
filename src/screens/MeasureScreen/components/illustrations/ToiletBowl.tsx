import {G, Path, Rect} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

/** Seen from the front, standing on the ground. */
export function ToiletBowl({centerX}: {centerX: number}) {
  const colors = useThemeColors();
  return (
    <G transform={`translate(${centerX} 0)`} fill={colors.background}>
      <Rect x={-20} y={124} width={40} height={40} rx={6} />
      <Path d="M-4 134h8" />
      <Path d="M-23 168q1 16 12 21l-2 15h26l-2-15q11-5 12-21Z" />
      <Rect
        x={-27}
        y={160}
        width={54}
        height={9}
        rx={4.5}
        fill={colors.illustrationLight}
      />
    </G>
  );
}
