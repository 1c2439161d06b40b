import {useTranslation} from 'react-i18next';
import {Path, Rect} from 'react-native-svg';

import type {Profile} from '@/domain/profile';
import {useThemeColors} from '@/theme/useThemeColors';

import {CANVAS_WIDTH, TOP_Y} from './canvas';
import {DiagramLabel} from './DiagramLabel';
import {SideWheel, WHEELS} from './SideWheel';

const MAX_WHEEL_DIAMETER = 72;
const FLOOR_Y = 122;
const EDGE_X = 2;
const STEP_LABEL_X = CANVAS_WIDTH - 23;

type Props = {stepHeightCm: number; profile: Profile; color: string};

/** A wheel against the step from the side, at one scale, with the user's limit dashed. */
export function StepDiagram({stepHeightCm, profile, color}: Props) {
  const {t} = useTranslation(['fit', 'common']);
  const colors = useThemeColors();
  const {mobilityType, maxStepCm} = profile;
  const {diameterCm} = WHEELS[mobilityType];
  const scale = Math.min(
    MAX_WHEEL_DIAMETER / diameterCm,
    (FLOOR_Y - TOP_Y) / stepHeightCm,
  );
  const radius = (diameterCm * scale) / 2;
  const stepHeight = stepHeightCm * scale;
  // The tyre touches the step's corner, or its face when the step is above the axle.
  const contactOffset = Math.sqrt(
    radius ** 2 - Math.max(radius - stepHeight, 0) ** 2,
  );
  const wheelX = EDGE_X + radius;
  const stepX = wheelX + contactOffset;
  const endX = CANVAS_WIDTH - EDGE_X;
  const limitY = FLOOR_Y - maxStepCm * scale;

  return (
    <>
      <SideWheel
        mobilityType={mobilityType}
        centerX={wheelX}
        centerY={FLOOR_Y - radius}
        radius={radius}
      />
      <Rect
        testID="stepRise"
        x={stepX}
        y={FLOOR_Y - stepHeight}
        width={endX - stepX}
        height={stepHeight}
        fill={color}
      />
      <Path
        d={`M${EDGE_X} ${FLOOR_Y + 1}H${endX}`}
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="butt"
      />
      <Path
        d={`M${EDGE_X} ${limitY}H${stepX}`}
        stroke={colors.primary}
        strokeWidth={1.25}
        strokeDasharray={[3, 4]}
      />
      <Path
        d={`M${stepX + 2} ${limitY}H${endX}`}
        stroke={colors.textInverse}
        strokeWidth={1.25}
        strokeDasharray={[3, 4]}
      />
      <DiagramLabel
        text={t('common:units.centimetres', {value: stepHeightCm})}
        color={color}
        x={STEP_LABEL_X}
        y={FLOOR_Y - stepHeight - 6}
      />
      <DiagramLabel
        text={t('diagram.stepLimit', {maxStepCm})}
        color={colors.primary}
        y={FLOOR_Y + 19}
      />
    </>
  );
}
