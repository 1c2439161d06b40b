import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useServices} from '@/hooks/useServices';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {MapViewProps} from '@/services/mapView';

type Props = Omit<MapViewProps, 'label' | 'userPosition' | 'fallback'>;

/** The MapView service with the user's position. Show a MapAttribution over it. */
export function AppMapView(props: Props) {
  const {t} = useTranslation('map');
  const {MapView} = useServices();
  const {position} = useUserLocation();
  return (
    <MapView
      label={t('label')}
      userPosition={position}
      fallback={
        <View className="flex-1 justify-center bg-surface px-10">
          <AppText color="textSecondary" className="text-center">
            {t('unavailable')}
          </AppText>
        </View>
      }
      {...props}
    />
  );
}
