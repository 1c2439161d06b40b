import {Path} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

import {getSpanTransform, type SpanProps} from './TapeMeasure';

const END_GAP = 4;

export function DimensionArrow(span: SpanProps) {
  const colors = useThemeColors();
  const endX = span.length - END_GAP;
  return (
    <Path
      transform={getSpanTransform(span)}
      d={`M${END_GAP} 0H${endX}M${END_GAP + 6} -5l-6 5 6 5M${endX - 6} -5l6 5-6 5`}
      stroke={colors.primary}
    />
  );
}
