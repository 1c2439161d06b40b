import Ruler from 'lucide-react-native/icons/ruler';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BottomSheet} from '@/components/BottomSheet';
import {Button} from '@/components/Button';

import {ParkingSpaceIllustration} from './ParkingSpaceIllustration';

const TRANSFERS = ['side', 'rear'] as const;

/** A button that opens the guide to measuring the parking profile. */
export function ParkingGuide() {
  const {t} = useTranslation('visit');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button
        variant="tint"
        size="small"
        icon={Ruler}
        label={t('parkingGuide.open')}
        onPress={() => setIsVisible(true)}
      />
      <BottomSheet
        isVisible={isVisible}
        title={t('parkingGuide.open')}
        onClose={() => setIsVisible(false)}>
        <View className="gap-5">
          {TRANSFERS.map(transfer => (
            <View key={transfer} className="gap-2">
              <AppText role="heading" weight="bold">
                {t(`parkingGuide.${transfer}.title`)}
              </AppText>
              <ParkingSpaceIllustration transfer={transfer} />
              <AppText size="secondary" color="textSecondary">
                {t(`parkingGuide.${transfer}.body`)}
              </AppText>
            </View>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
