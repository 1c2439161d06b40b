import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {StaticPlaceMap} from '@/components/place/StaticPlaceMap';
import {SectionHeading} from '@/components/SectionHeading';
import {useUserLocation} from '@/hooks/useUserLocation';
import {formatDistance} from '@/i18n/format';
import {formatFullAddress} from '@/i18n/placeText';

type Props = {place: PlaceSummary; detail: PlaceDetail | undefined};

export function LocationSection({place, detail}: Props) {
  const {t, i18n} = useTranslation('place');
  const navigation = useNavigation();
  const distanceM = useUserLocation().getDistanceM(place);
  const address = detail && formatFullAddress(detail, i18n, '\n');

  function showOnMap() {
    const focus = {
      lat: place.lat,
      lng: place.lng,
      zoomLevel: 'street',
      // A closed place has no marker to select, so the map shows a pin.
      placeId: detail?.status === 'closed' ? undefined : place.id,
    } as const;
    navigation.navigate('Tabs', {screen: 'Map', params: {focus}}, {pop: true});
  }

  return (
    <View>
      <SectionHeading
        title={t('location.title')}
        action={{label: t('action.showOnMap'), onPress: showOnMap}}
      />
      <StaticPlaceMap place={place} />
      <View className="mt-2">
        {address ? (
          <AppText selectable weight="medium">
            {address}
          </AppText>
        ) : null}
        {distanceM !== undefined && (
          <AppText size="caption" color="textSecondary">
            {t('location.distance', {
              distance: formatDistance(distanceM, t),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
}
