import {G, Path, Rect} from 'react-native-svg';

import {MobilityFigure} from '@/components/illustrations/MobilityFigure';
import {useThemeColors} from '@/theme/useThemeColors';

import {DrawingLabel} from './DrawingLabel';
import {ToiletBowl} from './ToiletBowl';

const RAILS_PATH = 'M66 84v52h14M156 112h6a8 8 0 0 1 8 8v16a8 8 0 0 1-8 8h-6';

export function ToiletDrawing() {
  const colors = useThemeColors();
  return (
    <>
      <ToiletBowl centerX={117} />
      <Path d={RAILS_PATH} strokeWidth={10} />
      <Path d={RAILS_PATH} stroke={colors.accent} strokeWidth={6} />
      <DrawingLabel textKey="grabRails" x={117} y={58} />
      <Path
        d="M102 68L78 90M132 68l24 34"
        stroke={colors.primary}
        strokeWidth={1.5}
      />
      <Rect
        x={190}
        y={70}
        width={106}
        height={134}
        rx={12}
        fill={colors.background}
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray="5 7"
      />
      <G stroke="none" transform="translate(243 202) scale(0.92)">
        <MobilityFigure mobilityType="wheelchair" widthCm={70} />
      </G>
      <DrawingLabel textKey="freeSpace" x={243} y={58} />
    </>
  );
}
