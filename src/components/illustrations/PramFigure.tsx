import {Circle, G, Path, Rect} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

import {Mirrored} from './Mirrored';

const MIN_TWIN_WIDTH_CM = 76;

export function PramFigure({widthCm}: {widthCm: number}) {
  const colors = useThemeColors();
  const edgeX = widthCm / 2;
  const hoodX = edgeX - 6;
  const liningX = hoodX - 6;
  const frameX = edgeX - 12;
  const seatOffsets =
    widthCm < MIN_TWIN_WIDTH_CM ? [0] : [-liningX * 0.46, liningX * 0.46];

  return (
    <G>
      <Mirrored>
        <Path
          d={`M0 -105H${frameX - 7}q7 0 7 7V-44L${frameX - 5} -14M0 -14H${edgeX - 4}`}
          stroke={colors.illustrationMetal}
          strokeWidth={3.5}
        />
        <Path
          d={`M0 -105H${frameX - 10}`}
          stroke={colors.text}
          strokeWidth={6}
        />
        <Rect
          x={edgeX - 8}
          y={-28}
          width={8}
          height={28}
          rx={4}
          fill={colors.text}
        />
      </Mirrored>
      <Rect
        x={-hoodX}
        y={-95}
        width={hoodX * 2}
        height={60}
        rx={22}
        fill={colors.primary}
      />
      <Rect
        x={-liningX}
        y={-86}
        width={liningX * 2}
        height={46}
        rx={16}
        fill={colors.illustrationGround}
      />
      {seatOffsets.map((x, index) => (
        <G key={index} fill={colors.primary}>
          <Circle cx={x} cy={-72} r={7.5} />
          <Rect x={x - 10} y={-63} width={20} height={18} rx={7} />
        </G>
      ))}
      <Path
        d={`M${-hoodX} -56H${hoodX}v10q0 16-16 16H${16 - hoodX}q-16 0-16-16Z`}
        fill={colors.illustrationDark}
      />
      <Path
        d={`M${-hoodX} -55H${hoodX}`}
        stroke={colors.illustrationLight}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}
