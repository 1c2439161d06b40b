import {useNavigation} from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {useMeasureNearbyText} from '@/components/visit/useMeasureNearbyText';
import {useOpenAddPlace} from '@/hooks/useOpenAddPlace';
import {useIsLargeText} from '@/theme/useIsLargeText';

export function InvitationCard() {
  const {t} = useTranslation(['contributions', 'placeForm', 'visit']);
  const navigation = useNavigation();
  const nearbyText = useMeasureNearbyText();
  const openAddPlace = useOpenAddPlace();
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-3.5 overflow-hidden rounded-card bg-surfaceInverse p-[18px]">
      {!isLargeText && (
        <View className="absolute -right-2 top-2">
          <Icon icon={Ruler} size={104} color="accent" strokeWidth={1.1} />
        </View>
      )}
      <View className={isLargeText ? 'gap-1' : 'gap-1 pr-24'}>
        <AppText size="heading" weight="bold" color="textInverse">
          {nearbyText?.title ?? t('invitation.title')}
        </AppText>
        <AppText size="secondary" color="textInverseSecondary">
          {nearbyText?.message ?? t('invitation.message')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="accent"
          size="small"
          label={t('visit:measureNearby.title')}
          onPress={() => navigation.navigate('MeasureNearby')}
        />
        <Button
          variant="inverse"
          size="small"
          label={t('placeForm:addTitle')}
          onPress={openAddPlace}
        />
      </View>
    </View>
  );
}
