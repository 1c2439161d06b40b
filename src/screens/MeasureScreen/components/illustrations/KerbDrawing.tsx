import {Path, Rect} from 'react-native-svg';

import {DimensionArrow} from '@/components/measure/DimensionArrow';
import {TapeMeasure} from '@/components/measure/TapeMeasure';
import {useThemeColors} from '@/theme/useThemeColors';

import {DrawingLabel} from './DrawingLabel';

/** A high and a low step on the way to a bench, with the tape at the high one. */
export function KerbDrawing() {
  const colors = useThemeColors();
  return (
    <>
      <Path d="M250 142V80M298 142V80" strokeWidth={5} />
      <Rect
        x={240}
        y={76}
        width={68}
        height={22}
        rx={4}
        fill={colors.illustrationLight}
      />
      <Rect
        x={238}
        y={110}
        width={72}
        height={10}
        rx={4}
        fill={colors.illustrationLight}
      />
      <Path d="M184 204v-48h46v-12h408v60Z" fill={colors.illustrationMetal} />
      <DrawingLabel textKey="highestStep" x={88} y={185} />
      <DimensionArrow isVertical x={142} y={204} length={48} />
      <TapeMeasure isVertical x={174} y={204} length={48} />
    </>
  );
}
