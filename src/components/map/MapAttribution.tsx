import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useIsLargeText} from '@/theme/useIsLargeText';

/** Aligned right, since Google and Apple draw their logo at the bottom left. */
export function MapAttribution() {
  const {t} = useTranslation('map');
  const isLargeText = useIsLargeText();
  return (
    <View className="self-end rounded-badge bg-background px-1.5">
      <AppText size="footnote" color="textSecondary">
        {t(isLargeText ? 'shortAttribution' : 'attribution')}
      </AppText>
    </View>
  );
}
