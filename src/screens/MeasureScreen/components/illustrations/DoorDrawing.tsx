import {Circle, Path, Rect} from 'react-native-svg';

import {DimensionArrow} from '@/components/measure/DimensionArrow';
import {TapeMeasure} from '@/components/measure/TapeMeasure';
import {useThemeColors} from '@/theme/useThemeColors';

import {DrawingLabel} from './DrawingLabel';
import {ToiletBowl} from './ToiletBowl';

/** The tape starts at the open leaf, not at the frame behind it. */
export function DoorDrawing({hasToilet = false}: {hasToilet?: boolean}) {
  const colors = useThemeColors();
  const tapeY = hasToilet ? 102 : 148;
  return (
    <>
      <Rect
        x={102}
        y={21}
        width={146}
        height={182}
        rx={3}
        fill={colors.illustrationDark}
      />
      <Rect
        x={111}
        y={30}
        width={128}
        height={175}
        fill={colors.background}
        stroke="none"
      />
      {hasToilet && <ToiletBowl centerX={187} />}
      <Path d="M111 30l21 12v178l-21-16Z" fill={colors.illustrationLight} />
      <Circle cx={125} cy={128} r={2} fill={colors.illustrationDark} />
      <DrawingLabel textKey="clearOpening" x={186} y={tapeY - 41} />
      <DimensionArrow x={133} y={tapeY - 27} length={106} />
      <TapeMeasure x={133} y={tapeY} length={106} />
    </>
  );
}
