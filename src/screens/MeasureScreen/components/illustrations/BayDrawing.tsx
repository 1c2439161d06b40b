import {G, Path, Rect} from 'react-native-svg';

import {DimensionArrow} from '@/components/measure/DimensionArrow';
import {TapeMeasure} from '@/components/measure/TapeMeasure';
import {useThemeColors} from '@/theme/useThemeColors';

import {DrawingLabel} from './DrawingLabel';

const BAY_WIDTH = 124;
const BAY_LENGTH = 168;
const HATCH_PATH = [28, 56, 84, 112, 140, 168]
  .map(y => `M82 ${y}l42-28`)
  .join('');

/** From above: a parked car, and the hatched transfer space beside it. */
function Bay({transform}: {transform: string}) {
  const colors = useThemeColors();
  return (
    <G transform={transform}>
      <Rect
        width={BAY_WIDTH}
        height={BAY_LENGTH}
        fill={colors.illustrationLight}
        stroke="none"
      />
      <Path
        d={`M82 0v${BAY_LENGTH}${HATCH_PATH}`}
        stroke={colors.background}
        strokeWidth={3}
      />
      <Rect width={BAY_WIDTH} height={BAY_LENGTH} strokeWidth={4} />
      <Path d="M10 50h62" strokeWidth={5} />
      <Rect
        x={15}
        y={12}
        width={52}
        height={118}
        rx={17}
        fill={colors.background}
      />
      <Path
        d="M22 47q19-9 38 0l-4 15H26ZM26 102h30l3 12q-18 6-36 0Z"
        fill={colors.illustrationDark}
      />
      <Path d="M21 66v32M61 66v32" strokeWidth={2} />
    </G>
  );
}

export function BayDrawing({dimension}: {dimension: 'width' | 'length'}) {
  return dimension === 'width' ? (
    <>
      <Bay transform="translate(113 50)" />
      <DrawingLabel textKey="width" x={175} y={23} />
      <DimensionArrow x={109} y={35} length={BAY_WIDTH + 8} />
      <TapeMeasure x={113} y={198} length={BAY_WIDTH} />
    </>
  ) : (
    <>
      <Bay transform="translate(259 76) rotate(90)" />
      <DrawingLabel textKey="length" x={175} y={45} />
      <DimensionArrow x={87} y={59} length={BAY_LENGTH + 8} />
      <TapeMeasure x={91} y={179} length={BAY_LENGTH} />
    </>
  );
}
