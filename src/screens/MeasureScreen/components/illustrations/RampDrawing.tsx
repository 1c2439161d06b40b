import {Circle, G, Path} from 'react-native-svg';

import {SideWheel} from '@/components/place/diagram/SideWheel';
import {useThemeColors} from '@/theme/useThemeColors';

import {DrawingLabel} from './DrawingLabel';

export function RampDrawing() {
  const colors = useThemeColors();
  return (
    <>
      <Path d="M262 204v-44h376v44Z" fill={colors.illustrationMetal} />
      <Path d="M46 204l216-44v44Z" fill={colors.accent} />
      <Path d="M226 204v-22h36" strokeWidth={1.5} strokeDasharray="3 5" />
      <G transform="translate(150 181.5) rotate(-11.5)">
        <Path d="M-26 -84h9l5 40h48l8 32h16M42 -20v12" strokeWidth={4} />
        <Path d="M0 -54h38l12 34h8" strokeWidth={14} />
        <Path d="M0 -58l6-34" stroke={colors.primary} strokeWidth={22} />
        <Circle cx={13} cy={-120} r={13} fill={colors.primary} stroke="none" />
        <G stroke="none">
          <SideWheel
            mobilityType="wheelchair"
            centerX={0}
            centerY={-30}
            radius={30}
          />
        </G>
        <Path
          d="M5 -92l-11 20 14 20"
          stroke={colors.illustrationLight}
          strokeWidth={9}
        />
        <Circle
          cx={42}
          cy={-7}
          r={5}
          fill={colors.background}
          strokeWidth={4}
        />
      </G>
      <DrawingLabel textKey="wholeRise" x={160} y={223} />
    </>
  );
}
