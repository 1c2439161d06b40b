import {Circle, G, Path, Rect} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

const TICK_SPACING = 8;

export type SpanProps = {
  x: number;
  y: number;
  length: number;
  /** The span runs from (x, y) to the right, or upwards when true. */
  isVertical?: boolean;
};

export function getSpanTransform({x, y, isVertical}: SpanProps): string {
  return `translate(${x} ${y}) rotate(${isVertical ? -90 : 0})`;
}

/** The tape covers the span, and its case lies beyond the end. */
export function TapeMeasure(span: SpanProps) {
  const colors = useThemeColors();
  const {length} = span;
  const tickPath = Array.from(
    {length: Math.floor(length / TICK_SPACING)},
    (_value, index) =>
      `M${(index + 1) * TICK_SPACING} -7v${index % 2 === 0 ? 4 : 7}`,
  ).join('');
  return (
    <G transform={getSpanTransform(span)} strokeWidth={1.5}>
      <Rect y={-7} width={length} height={14} fill={colors.accent} />
      <Path d={tickPath} />
      <G stroke="none">
        <Rect
          x={length - 1}
          y={-20}
          width={35}
          height={34}
          rx={10}
          fill={colors.primary}
        />
        <Circle cx={length + 16.5} cy={-3} r={7} fill={colors.background} />
      </G>
    </G>
  );
}
