import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {MobilityFigure} from '@/components/illustrations/MobilityFigure';

export function AppSection() {
  const {t} = useTranslation('about');
  return (
    <Card tone="primary" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <AppText role="heading" size="display" weight="bold" color="primary">
          {t('appName')}
        </AppText>
        <View aria-hidden>
          <Svg width={120} height={82} viewBox="0 -150 220 150">
            <MobilityFigure mobilityType="pram" widthCm={58} centerX={29} />
            <MobilityFigure
              mobilityType="wheelchair"
              widthCm={70}
              centerX={109}
            />
            <MobilityFigure mobilityType="reduced" widthCm={60} centerX={190} />
          </Svg>
        </View>
      </View>
      <AppText size="secondary">{t('tagline')}</AppText>
    </Card>
  );
}
