import {Circle, Path, Rect} from 'react-native-svg';

import {DimensionArrow} from '@/components/measure/DimensionArrow';
import {TapeMeasure} from '@/components/measure/TapeMeasure';
import {useThemeColors} from '@/theme/useThemeColors';

import {DrawingLabel} from './DrawingLabel';

/** Two steps from the side, with the tape from the pavement to the level of the floor. */
export function StepDrawing() {
  const colors = useThemeColors();
  return (
    <>
      <Rect
        x={238}
        y={-4}
        width={400}
        height={140}
        fill={colors.illustrationGround}
      />
      <Rect
        x={254}
        y={24}
        width={54}
        height={112}
        rx={2}
        fill={colors.illustrationLight}
      />
      <Circle cx={264} cy={86} r={2} fill={colors.illustrationDark} />
      <Path d="M170 204v-34h40v-34h428v68Z" fill={colors.illustrationMetal} />
      <Path
        d="M112 136h96"
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray="4 6"
      />
      <DrawingLabel textKey="totalRise" x={80} y={175} />
      <DimensionArrow isVertical x={124} y={204} length={68} />
      <TapeMeasure isVertical x={160} y={204} length={68} />
    </>
  );
}
