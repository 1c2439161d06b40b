import Svg, {Circle, Path, Rect} from 'react-native-svg';

import type {FitReason, FitStatus} from '@/domain/fit';
import type {ThemeColors} from '@/theme/tokens';

const GLYPH_PATHS: Record<FitStatus, string> = {
  accessible: 'M7.2 12.4l3.3 3.3 6.4-6.8',
  unknown: 'M9.8 9.8a2.25 2.25 0 1 1 3.4 1.95c-.8.45-1.2.8-1.2 1.5M12 16.3v.01',
  notAccessible: 'M8.2 8.2l7.6 7.6M15.8 8.2l-7.6 7.6',
};
const WARNING_GLYPH_PATH = 'M12 7.6v5.2M12 16.3v.01';

type Props = {
  status: FitStatus;
  /** A passable obstacle gets an exclamation mark instead of the question mark. */
  reason?: FitReason;
  size: number;
  colors: ThemeColors;
};

/** The marker script renders this in Node, so it has no hooks or react-native imports. */
export function FitShape({status, reason, size, colors}: Props) {
  const isUnknown = status === 'unknown';
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {status === 'accessible' && (
        <Circle cx={12} cy={12} r={11} fill={colors.accessible} />
      )}
      {isUnknown && (
        <Rect
          x={3.2}
          y={3.2}
          width={17.6}
          height={17.6}
          rx={3.4}
          transform="rotate(45 12 12)"
          fill={colors.unknownFill}
          stroke={colors.unknown}
          strokeWidth={1.3}
        />
      )}
      {status === 'notAccessible' && (
        <Rect
          x={1.8}
          y={1.8}
          width={20.4}
          height={20.4}
          rx={4.5}
          fill={colors.notAccessible}
        />
      )}
      <Path
        d={
          reason?.kind === 'obstaclePassable'
            ? WARNING_GLYPH_PATH
            : GLYPH_PATHS[status]
        }
        fill="none"
        stroke={isUnknown ? colors.text : colors.textInverse}
        strokeWidth={isUnknown ? 2 : 2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
