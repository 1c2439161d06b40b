import {Circle, G, Path, Rect} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

import {Mirrored} from './Mirrored';

export function WheelchairFigure({widthCm}: {widthCm: number}) {
  const colors = useThemeColors();
  const edgeX = widthCm / 2;
  const seatX = edgeX - 12;
  const casterX = seatX - 5;
  const shoulderX = 9 + widthCm / 7;

  return (
    <G>
      <Circle cy={-116.5} r={11.5} fill={colors.primary} />
      <Rect
        x={-shoulderX}
        y={-101}
        width={shoulderX * 2}
        height={44}
        rx={11}
        fill={colors.primary}
      />
      <Mirrored>
        <Path
          d={`M0 -29H${edgeX - 4}M${casterX} -46V-10`}
          stroke={colors.illustrationMetal}
          strokeWidth={3.5}
        />
        <Path
          d={`M0 -97H${shoulderX - 8}q7 0 10 7L${edgeX - 4.5} -63`}
          stroke={colors.primary}
          strokeWidth={8}
        />
        <Rect
          x={edgeX - 8}
          y={-58}
          width={8}
          height={58}
          rx={4}
          fill={colors.text}
        />
        <Rect
          x={casterX - 3}
          y={-13}
          width={6}
          height={13}
          rx={3}
          fill={colors.text}
        />
      </Mirrored>
      <Rect
        x={-seatX}
        y={-75}
        width={seatX * 2}
        height={32}
        rx={7}
        fill={colors.illustrationDark}
      />
    </G>
  );
}
