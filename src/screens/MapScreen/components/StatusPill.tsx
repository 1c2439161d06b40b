import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {formatDateTime} from '@/i18n/format';
import {useShadowStyle} from '@/theme/useShadowStyle';
import {useThemeColors} from '@/theme/useThemeColors';

import type {MapPlaces} from '../useMapPlaces';

export function StatusPill({mapPlaces}: {mapPlaces: MapPlaces}) {
  const {t} = useTranslation('map');
  const colors = useThemeColors();
  const shadowStyle = useShadowStyle('floating');
  const {isLoading, isRefreshing, isTruncated, fetchedAt} = mapPlaces;
  const isBusy = isLoading || isRefreshing;

  if (!isBusy && !isTruncated) {
    return null;
  }
  return (
    <View
      accessible
      className="pointer-events-none mx-4 flex-row items-center gap-2 self-center rounded-full border-2 border-outline bg-background px-3 py-1"
      style={shadowStyle}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={ZoomIn} size={16} color="textSecondary" />
      )}
      <AppText
        size="caption"
        weight="medium"
        color="textSecondary"
        className="shrink">
        {isRefreshing && fetchedAt !== null
          ? t('refreshing', {time: formatDateTime(fetchedAt, t)})
          : t(isLoading ? 'loading' : 'truncated')}
      </AppText>
    </View>
  );
}
