import {Circle, G, Path} from 'react-native-svg';

import type {MobilityType} from '@/domain/profile';
import {useThemeColors} from '@/theme/useThemeColors';

/** Typical wheels: a wheelchair's rear wheel, a rollator's and a pram's. */
export const WHEELS: Record<
  MobilityType,
  {diameterCm: number; spokeCount: number; hasStrut: boolean}
> = {
  wheelchair: {diameterCm: 60, spokeCount: 12, hasStrut: false},
  reduced: {diameterCm: 20, spokeCount: 3, hasStrut: true},
  pram: {diameterCm: 26, spokeCount: 5, hasStrut: true},
};

type Props = {
  mobilityType: MobilityType;
  centerX: number;
  centerY: number;
  radius: number;
};

export function SideWheel({mobilityType, centerX, centerY, radius}: Props) {
  const colors = useThemeColors();
  const {spokeCount, hasStrut} = WHEELS[mobilityType];
  // The group's unit is a hundredth of the radius.
  return (
    <G transform={`translate(${centerX} ${centerY}) scale(${radius / 100})`}>
      <Circle
        r={92}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={16}
      />
      {Array.from({length: spokeCount}, (_value, index) => (
        <Path
          key={index}
          d="M0 0V80"
          transform={`rotate(${(360 * index) / spokeCount})`}
          stroke={colors.illustrationMetal}
          strokeWidth={hasStrut ? 11 : 3.5}
        />
      ))}
      {hasStrut ? (
        <Path d="M0 0L-50 -170H-88" stroke={colors.primary} strokeWidth={20} />
      ) : (
        <Circle r={69} stroke={colors.primary} strokeWidth={9} />
      )}
      <Circle r={17} fill={colors.primary} />
    </G>
  );
}
