import {Circle, G, Path, Rect} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

import {Mirrored} from './Mirrored';

export function WalkerFigure({widthCm}: {widthCm: number}) {
  const colors = useThemeColors();
  const wheelX = widthCm / 2 - 3.5;
  const gripX = Math.min(wheelX - 2, 36);

  return (
    <G>
      <Circle cy={-138.5} r={11.5} fill={colors.primary} />
      <Mirrored>
        <Path
          d="M8 -72V-10"
          stroke={colors.illustrationDark}
          strokeWidth={13}
        />
        <Rect
          x={1.5}
          y={-7}
          width={15}
          height={7}
          rx={3.5}
          fill={colors.text}
        />
      </Mirrored>
      <Rect
        x={-15}
        y={-123}
        width={30}
        height={55}
        rx={7}
        fill={colors.primary}
      />
      <Mirrored>
        <Path
          d={`M0 -119H9q8 0 10 8L${gripX} -80`}
          stroke={colors.primary}
          strokeWidth={8}
        />
        <Path
          d={`M${gripX} -76V-52L${wheelX} -14M0 -54H${gripX}`}
          stroke={colors.illustrationMetal}
          strokeWidth={3.5}
        />
        <Rect
          x={gripX - 5}
          y={-79}
          width={10}
          height={6}
          rx={3}
          fill={colors.text}
        />
        <Rect
          x={wheelX - 3.5}
          y={-20}
          width={7}
          height={20}
          rx={3.5}
          fill={colors.text}
        />
      </Mirrored>
      <Rect
        x={6 - gripX}
        y={-57}
        width={gripX * 2 - 12}
        height={19}
        rx={5}
        fill={colors.illustrationLight}
      />
    </G>
  );
}
