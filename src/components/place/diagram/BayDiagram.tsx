import {useTranslation} from 'react-i18next';
import {G, Path, Rect} from 'react-native-svg';

import {hasParkingProfile} from '@/domain/fit';
import type {Profile} from '@/domain/profile';
import {formatCentimetres} from '@/i18n/measurementText';
import {useThemeColors} from '@/theme/useThemeColors';

import {BOTTOM_LABEL_Y, CANVAS_WIDTH, TOP_Y} from './canvas';
import {DiagramLabel} from './DiagramLabel';

const CAR_WIDTH_CM = 200;
const CAR_LENGTH_CM = 460;
const LABEL_SPACE = 20;
const BOTTOM_Y = BOTTOM_LABEL_Y - 17;
/** An unmeasured side is drawn dashed, this much larger than the required space. */
const UNMEASURED_MARGIN_CM = 70;

/** A car from above in centimetre units, CAR_WIDTH_CM wide including its mirrors. */
function Car() {
  const colors = useThemeColors();
  return (
    <>
      <Path d="M8 160H192" stroke={colors.illustrationDark} strokeWidth={16} />
      <Rect
        x={14}
        y={14}
        width={172}
        height={432}
        rx={56}
        fill={colors.illustrationDark}
      />
      <Path
        d="M34 138q66 -34 132 0l-14 62q-52 -16 -104 0zM50 344q50 12 100 0l10 48q-60 22 -120 0z"
        fill={colors.illustrationLight}
      />
    </>
  );
}

type Props = {
  bayWidthCm: number | null;
  bayLengthCm: number | null;
  profile: Profile;
  color: string;
};

/** The bay, and the user's vehicle with its transfer space, from above at one scale. */
export function BayDiagram({bayWidthCm, bayLengthCm, profile, color}: Props) {
  const {t, i18n} = useTranslation('fit');
  const colors = useThemeColors();
  const spaceWidthCm = profile.parkWidthCm ?? CAR_WIDTH_CM;
  const spaceLengthCm = profile.parkLengthCm ?? CAR_LENGTH_CM;
  const drawnWidthCm = bayWidthCm ?? spaceWidthCm + UNMEASURED_MARGIN_CM;
  const drawnLengthCm = bayLengthCm ?? spaceLengthCm + UNMEASURED_MARGIN_CM;
  const outerWidthCm = Math.max(drawnWidthCm, spaceWidthCm);
  const outerLengthCm = Math.max(drawnLengthCm, spaceLengthCm);
  const scale = Math.min(
    (CANVAS_WIDTH - LABEL_SPACE - 4) / outerWidthCm,
    (BOTTOM_Y - TOP_Y) / outerLengthCm,
  );
  const carScale = Math.min(
    1,
    spaceWidthCm / CAR_WIDTH_CM,
    spaceLengthCm / CAR_LENGTH_CM,
  );
  const centerX = (CANVAS_WIDTH - LABEL_SPACE) / 2;
  const centerY = (TOP_Y + BOTTOM_Y) / 2;
  const bayBounds = {
    x: -drawnWidthCm / 2,
    y: -drawnLengthCm / 2,
    width: drawnWidthCm,
    height: drawnLengthCm,
  };
  const isMeasured = bayWidthCm !== null && bayLengthCm !== null;
  const formatLength = (lengthCm: number | null) =>
    formatCentimetres(lengthCm, i18n) ?? t('diagram.unknownLength');

  return (
    <>
      <G transform={`translate(${centerX} ${centerY}) scale(${scale})`}>
        <Rect testID="bayArea" {...bayBounds} fill={colors.background} />
        <G transform={`translate(${-spaceWidthCm / 2} ${-spaceLengthCm / 2})`}>
          {hasParkingProfile(profile) && (
            <Rect
              width={spaceWidthCm}
              height={spaceLengthCm}
              rx={12}
              fill={colors.illustrationGround}
              stroke={colors.primary}
              strokeWidth={1 / scale}
            />
          )}
          <G transform={`scale(${carScale})`}>
            <Car />
          </G>
        </G>
        <Rect
          {...bayBounds}
          stroke={color}
          strokeWidth={2.25 / scale}
          strokeLinecap="butt"
          strokeDasharray={isMeasured ? undefined : [6 / scale, 5 / scale]}
        />
      </G>
      <DiagramLabel
        text={formatLength(bayWidthCm)}
        color={color}
        x={centerX}
        y={centerY - (outerLengthCm * scale) / 2 - 7}
      />
      <DiagramLabel
        text={formatLength(bayLengthCm)}
        color={color}
        x={centerX + (outerWidthCm * scale) / 2 + 7}
        y={centerY}
        rotationDeg={90}
      />
      {hasParkingProfile(profile) && (
        <DiagramLabel
          text={t('diagram.parkingSpace', profile)}
          color={colors.primary}
          x={centerX}
          y={BOTTOM_LABEL_Y}
        />
      )}
    </>
  );
}
