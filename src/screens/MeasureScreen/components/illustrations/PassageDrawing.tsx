import {Circle, G, Path, Rect} from 'react-native-svg';

import {DimensionArrow} from '@/components/measure/DimensionArrow';
import {TapeMeasure} from '@/components/measure/TapeMeasure';
import {useThemeColors} from '@/theme/useThemeColors';

import {DrawingLabel} from './DrawingLabel';

function Barrier({x}: {x: number}) {
  const colors = useThemeColors();
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d="M3 202V94M67 202V94" strokeWidth={6} />
      <Circle cx={35} cy={84} r={9} fill={colors.unknownFill} />
      <Rect y={94} width={70} height={30} fill={colors.background} />
      <Path
        d="M4 124l14-30h14l-14 30ZM36 124l14-30h14l-14 30Z"
        fill={colors.unknownFill}
      />
    </G>
  );
}

function TreeAndBollard() {
  const colors = useThemeColors();
  return (
    <>
      <Circle cx={88} cy={78} r={36} fill={colors.illustrationLight} />
      <Path d="M88 150V80M88 102l13-13" strokeWidth={4} />
      <Rect
        x={54}
        y={148}
        width={67}
        height={56}
        rx={4}
        fill={colors.background}
      />
      <Path
        d="M229 204V108a12 12 0 0 1 24 0v96Z"
        fill={colors.illustrationDark}
      />
      <Rect x={229} y={114} width={24} height={11} fill={colors.background} />
    </>
  );
}

export function PassageDrawing({isObstacle = false}: {isObstacle?: boolean}) {
  return (
    <>
      {isObstacle ? (
        <>
          <Barrier x={52} />
          <Barrier x={228} />
        </>
      ) : (
        <TreeAndBollard />
      )}
      <DrawingLabel textKey="narrowestGap" x={175} y={142} />
      <DimensionArrow x={122} y={156} length={106} />
      <TapeMeasure x={122} y={180} length={106} />
    </>
  );
}
