import {useAtomValue} from 'jotai';
import {View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {match} from 'ts-pattern';

import {profileAtom} from '@/atoms/profile';
import {getCategory} from '@/domain/categories';
import {calculatePlaceFit, type FitInput} from '@/domain/fit';
import {useThemeColors} from '@/theme/useThemeColors';

import {BayDiagram} from './BayDiagram';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from './canvas';
import {DoorDiagram} from './DoorDiagram';
import {StepDiagram} from './StepDiagram';

type Props = {place: FitInput; zoom?: number};

/** Draws the value that decides the fit. Hidden from screen readers: the reason has the same numbers. */
export function FitDiagram({place, zoom = 1}: Props) {
  const profile = useAtomValue(profileAtom);
  const {status, reason} = calculatePlaceFit(place, profile);
  const sharedProps = {profile, color: useThemeColors()[status]};
  const {doorWidthCm, bayWidthCm, bayLengthCm} = place.currentMeasurement;
  const {hasEntrance, isParking} = getCategory(place.categoryId);

  const drawing = isParking ? (
    <BayDiagram
      bayWidthCm={bayWidthCm}
      bayLengthCm={bayLengthCm}
      {...sharedProps}
    />
  ) : (
    match(reason)
      .with({kind: 'toiletNotAdapted'}, () => null)
      .with({kind: 'toiletDoorTooNarrow'}, ({toiletDoorCm}) => (
        <DoorDiagram hasFrame doorWidthCm={toiletDoorCm} {...sharedProps} />
      ))
      .with({kind: 'stepTooHigh'}, ({stepHeightCm}) => (
        <StepDiagram stepHeightCm={stepHeightCm} {...sharedProps} />
      ))
      .otherwise(() => (
        <DoorDiagram
          hasFrame={hasEntrance}
          doorWidthCm={doorWidthCm}
          {...sharedProps}
        />
      ))
  );
  if (!drawing) {
    return null;
  }
  return (
    <View aria-hidden className="self-center">
      <Svg
        width={CANVAS_WIDTH * zoom}
        height={CANVAS_HEIGHT * zoom}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {drawing}
        </G>
      </Svg>
    </View>
  );
}
