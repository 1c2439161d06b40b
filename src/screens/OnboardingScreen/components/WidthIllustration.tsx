import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {Mirrored} from '@/components/illustrations/Mirrored';
import {MobilityFigure} from '@/components/illustrations/MobilityFigure';
import type {MobilityType} from '@/domain/profile';
import {useThemeColors} from '@/theme/useThemeColors';

type Props = {mobilityType: MobilityType; widthCm: number};

export function WidthIllustration({mobilityType, widthCm}: Props) {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const arrowPath = `M0 12H${widthCm / 2}m-5-4.5l5 4.5l-5 4.5`;

  return (
    <Card aria-hidden tone="primary" padding="none" className="grow py-2.5">
      <View className="min-h-36 grow">
        <Svg
          width="100%"
          height="100%"
          viewBox="-90 -162 180 182"
          style={StyleSheet.absoluteFill}>
          <Circle cy={-77} r={82} fill={colors.background} />
          <MobilityFigure mobilityType={mobilityType} widthCm={widthCm} />
          <Mirrored>
            <Path d={arrowPath} stroke={colors.primary} strokeWidth={2} />
          </Mirrored>
        </Svg>
      </View>
      <AppText
        size="secondary"
        weight="bold"
        color="primary"
        className="text-center">
        {t('units.centimetres', {value: widthCm})}
      </AppText>
    </Card>
  );
}
