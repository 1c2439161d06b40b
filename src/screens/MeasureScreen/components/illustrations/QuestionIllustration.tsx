import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G} from 'react-native-svg';

import {useThemeColors} from '@/theme/useThemeColors';

import {BayDrawing} from './BayDrawing';
import {DoorDrawing} from './DoorDrawing';
import {KerbDrawing} from './KerbDrawing';
import {PassageDrawing} from './PassageDrawing';
import {RampDrawing} from './RampDrawing';
import {StepDrawing} from './StepDrawing';
import {ToiletDrawing} from './ToiletDrawing';
import type {QuestionVariant} from '../../questionText';

/** Each has the ground at y = 204, its subject between x = 40 and 310, and inherits a dark outline. */
const DRAWINGS: Record<QuestionVariant, ReactElement> = {
  door: <DoorDrawing />,
  passage: <PassageDrawing />,
  obstacle: <PassageDrawing isObstacle />,
  step: <StepDrawing />,
  highestStep: <KerbDrawing />,
  ramp: <RampDrawing />,
  toilet: <ToiletDrawing />,
  toiletDoor: <DoorDrawing hasToilet />,
  bayWidth: <BayDrawing dimension="width" />,
  bayLength: <BayDrawing dimension="length" />,
};

type Props = {variant: QuestionVariant; isCompact: boolean};

/** Hidden from screen readers: the question's instruction says the same. */
export function QuestionIllustration({variant, isCompact}: Props) {
  const colors = useThemeColors();
  const isTopView = variant === 'bayWidth' || variant === 'bayLength';
  return (
    <View
      aria-hidden
      testID="questionIllustration"
      className={clsx(
        'overflow-hidden rounded-card bg-primaryTint',
        isCompact ? 'h-[104px]' : 'h-[232px]',
      )}>
      {!isTopView && (
        <View className="absolute inset-x-0 bottom-0 h-[12%] bg-illustrationGround" />
      )}
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="40 0 270 232">
          <G
            fill="none"
            stroke={colors.illustrationDark}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round">
            {DRAWINGS[variant]}
          </G>
        </Svg>
      </View>
      <View className="absolute inset-0 rounded-card border-2 border-outline" />
    </View>
  );
}
