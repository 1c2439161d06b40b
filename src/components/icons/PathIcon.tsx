import Svg, {Path} from 'react-native-svg';

import type {GlyphProps} from '../Icon';

type Props = GlyphProps & {paths: string[]};

/** Draws paths in Lucide's style. */
export function PathIcon({paths, size = 24, color, strokeWidth = 2}: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={paths.join('')}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
