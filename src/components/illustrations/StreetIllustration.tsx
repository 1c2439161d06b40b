import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import type {ColorName} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useThemeColors';

import {Icon, type IconComponent} from '../Icon';

const AWNING_STRIPE_OFFSETS = [40, 56, 72, 88, 104, 120, 136];

type Props = {icon: IconComponent; signColor: ColorName};

/** A shop front beside a street sign that shows icon. */
export function StreetIllustration({icon, signColor}: Props) {
  const colors = useThemeColors();
  const outline = {stroke: colors.illustrationDark, strokeWidth: 3};
  return (
    <View aria-hidden>
      <Svg width={232} height={168}>
        <Path d="M42 158A96 96 0 1 1 190 158Z" fill={colors.primaryTint} />
        <Circle cx={30} cy={143} r={15} fill={colors.illustrationLight} />
        <Circle cx={44} cy={134} r={20} fill={colors.illustrationLight} />
        <Rect
          x={46}
          y={50}
          width={100}
          height={108}
          rx={4}
          fill={colors.background}
          {...outline}
        />
        <Rect
          x={58}
          y={102}
          width={34}
          height={32}
          rx={3}
          fill={colors.illustrationGround}
          {...outline}
        />
        <Rect
          x={103}
          y={102}
          width={32}
          height={56}
          rx={3}
          fill={colors.illustrationLight}
          {...outline}
        />
        <Circle cx={128} cy={132} r={2.5} fill={colors.illustrationDark} />
        {AWNING_STRIPE_OFFSETS.map((x, index) => (
          <Path
            key={x}
            d={`M${x} 66h16v16a8 8 0 0 1-16 0Z`}
            fill={index % 2 === 0 ? colors.primary : colors.illustrationGround}
          />
        ))}
        <Path
          d="M40 66h112M186 92v66M8 158h216"
          strokeLinecap="round"
          {...outline}
        />
        <Circle cx={186} cy={68} r={27} fill={colors[signColor]} {...outline} />
      </Svg>
      <View className="absolute left-[172px] top-[54px]">
        <Icon icon={icon} size={28} />
      </View>
    </View>
  );
}
