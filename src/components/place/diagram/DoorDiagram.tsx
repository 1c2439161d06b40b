import {useTranslation} from 'react-i18next';
import {G, Path, Rect} from 'react-native-svg';

import {
  FIGURE_HEIGHTS_CM,
  MobilityFigure,
} from '@/components/illustrations/MobilityFigure';
import {calculateRequiredWidthCm, DOOR_CLEARANCE_CM} from '@/domain/fit';
import type {Profile} from '@/domain/profile';
import {formatCentimetres} from '@/i18n/measurementText';
import {useThemeColors} from '@/theme/useThemeColors';

import {BOTTOM_LABEL_Y, CANVAS_WIDTH, CENTER_X, FLOOR_Y, TOP_Y} from './canvas';
import {DiagramLabel} from './DiagramLabel';

const FRAME_WIDTH = 6;
const MAX_SPAN = CANVAS_WIDTH - 4 * FRAME_WIDTH;
const HEADROOM_CM = 14;
const POST_HEIGHT_CM = 70;
/** An unmeasured door is drawn dashed, this much wider than the required width. */
const UNMEASURED_MARGIN_CM = 16;

type Props = {
  doorWidthCm: number | null;
  /** When false, the width is a passage, drawn between two posts. */
  hasFrame: boolean;
  profile: Profile;
  color: string;
};

/** The door and the user from the front, both widths at one scale. */
export function DoorDiagram({doorWidthCm, hasFrame, profile, color}: Props) {
  const {t, i18n} = useTranslation('fit');
  const colors = useThemeColors();
  const {chairWidthCm, mobilityType} = profile;
  const requiredWidthCm = calculateRequiredWidthCm(profile);
  const drawnWidthCm = doorWidthCm ?? requiredWidthCm + UNMEASURED_MARGIN_CM;
  const minHeightCm = FIGURE_HEIGHTS_CM[mobilityType] + HEADROOM_CM;
  const maxHeight = FLOOR_Y - TOP_Y - FRAME_WIDTH;
  const scale = Math.min(
    MAX_SPAN / Math.max(drawnWidthCm, requiredWidthCm),
    maxHeight / minHeightCm,
  );
  const width = drawnWidthCm * scale;
  const height = Math.max(minHeightCm * scale, maxHeight * 0.7);
  const requiredWidth = requiredWidthCm * scale;
  const frameWidth = doorWidthCm === null ? 2 : FRAME_WIDTH;
  const postHeight = POST_HEIGHT_CM * scale;

  return (
    <>
      <DiagramLabel
        text={
          formatCentimetres(doorWidthCm, i18n) ?? t('diagram.unknownLength')
        }
        color={color}
        y={FLOOR_Y - height - frameWidth - 6}
      />
      <G transform={`translate(${CENTER_X} ${FLOOR_Y})`}>
        {hasFrame ? (
          <>
            <Rect
              testID="doorOpening"
              x={-width / 2}
              y={-height}
              width={width}
              height={height}
              fill={colors.background}
            />
            <Path
              d={`M${-(width + frameWidth) / 2} 0V${-height - frameWidth / 2}h${width + frameWidth}V0`}
              stroke={color}
              strokeWidth={frameWidth}
              strokeLinecap="butt"
              strokeDasharray={doorWidthCm === null ? [6, 5] : undefined}
            />
          </>
        ) : (
          [-width / 2 - FRAME_WIDTH, width / 2].map(x => (
            <Rect
              key={x}
              testID="passagePost"
              x={x}
              y={-postHeight}
              width={FRAME_WIDTH}
              height={postHeight + 2}
              rx={FRAME_WIDTH / 2}
              {...(doorWidthCm === null
                ? {stroke: color, strokeWidth: 1.5, strokeDasharray: [3, 4]}
                : {fill: color})}
            />
          ))
        )}
        <Path
          d={`M${2 - CENTER_X} 1H${CENTER_X - 2}`}
          stroke={color}
          strokeWidth={2.5}
        />
        <G transform={`scale(${scale})`}>
          <MobilityFigure mobilityType={mobilityType} widthCm={chairWidthCm} />
        </G>
        <Path
          d={`M${-requiredWidth / 2} 6v6m0 -3h${requiredWidth}m0 -3v6`}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      </G>
      <DiagramLabel
        text={t('diagram.widthWithClearance', {
          chairWidthCm,
          clearanceCm: DOOR_CLEARANCE_CM,
        })}
        color={colors.primary}
        y={BOTTOM_LABEL_Y}
      />
    </>
  );
}
