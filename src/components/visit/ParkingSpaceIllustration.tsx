import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {DimensionArrow} from '@/components/measure/DimensionArrow';
import {useThemeColors} from '@/theme/useThemeColors';

/** From above, facing left: 150 long, and from y = -6 to 68 with its mirrors. */
function Vehicle() {
  const colors = useThemeColors();
  return (
    <>
      <Path d="M38 -4v70" strokeWidth={5} />
      <Rect width={150} height={62} rx={16} fill={colors.background} />
      <Path
        d="M30 8q-9 23 0 46l17-5V13ZM134 12l8-2v42l-8-2Z"
        fill={colors.illustrationDark}
      />
      <Path d="M54 7h72M54 55h72" strokeWidth={2} />
    </>
  );
}

/** From above, facing left: 40 wide, centred on its seat. */
function Wheelchair({x, y}: {x: number; y: number}) {
  const colors = useThemeColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={-14}
        y={-14}
        width={28}
        height={28}
        rx={4}
        fill={colors.illustrationLight}
      />
      <Path d="M-10 -18h26M-10 18h26" strokeWidth={5} />
      <Path d="M0 -6h-22M0 6h-22" strokeWidth={8} />
      <Path d="M6 -9v18" stroke={colors.primary} strokeWidth={12} />
      <Circle
        cx={3}
        r={7}
        fill={colors.primary}
        stroke={colors.background}
        strokeWidth={1.5}
      />
    </G>
  );
}

/** Hidden from screen readers: the text beside it says the same. */
export function ParkingSpaceIllustration({
  transfer,
}: {
  transfer: 'side' | 'rear';
}) {
  const colors = useThemeColors();
  const guideLine = {
    stroke: colors.primary,
    strokeWidth: 1.5,
    strokeDasharray: '4 6',
  };
  return (
    <View
      aria-hidden
      className="rounded-card border-2 border-outline bg-primaryTint">
      <Svg width="100%" height={140} viewBox="0 0 320 140">
        <G
          fill="none"
          stroke={colors.illustrationDark}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round">
          {transfer === 'side' ? (
            <G transform="translate(70 20)">
              <Rect
                x={44}
                y={64}
                width={106}
                height={43}
                rx={6}
                fill={colors.accent}
                stroke="none"
              />
              <Vehicle />
              <Path d="M46 62l20 38" strokeWidth={5} />
              <Wheelchair x={106} y={86} />
              <Path d="M46 -7h144M150 107h40" {...guideLine} />
              <DimensionArrow isVertical x={178} y={107} length={114} />
            </G>
          ) : (
            <G transform="translate(22 26)">
              <Rect
                x={148}
                y={10}
                width={58}
                height={42}
                fill={colors.accent}
              />
              <Path d="M164 18v26M178 18v26M192 18v26" strokeWidth={1.5} />
              <Vehicle />
              <Circle
                cx={242}
                cy={31}
                r={34}
                fill={colors.background}
                {...guideLine}
              />
              <Wheelchair x={245} y={31} />
              <Path d="M0 58v42M276 40v60" {...guideLine} />
              <DimensionArrow x={0} y={90} length={276} />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}
