import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {SectionHeading} from '@/components/SectionHeading';
import {formatFullAddress} from '@/i18n/placeText';

type Props = {place: PlaceSummary; detail: PlaceDetail | undefined};

export function LocationSection({place, detail}: Props) {
  const {t, i18n} = useTranslation('place');
  const navigation = useNavigation();
  const address = detail && formatFullAddress(detail, i18n);

  function showOnMap() {
    const focus = {
      lat: place.lat,
      lng: place.lng,
      zoomLevel: 'street',
      placeId: place.id,
    } as const;
    navigation.navigate('Tabs', {screen: 'Map', params: {focus}}, {pop: true});
  }

  return (
    <View>
      <SectionHeading
        title={t('location.title')}
        action={{label: t('action.showOnMap'), onPress: showOnMap}}
      />
      {address ? <AppText selectable>{address}</AppText> : null}
    </View>
  );
}
