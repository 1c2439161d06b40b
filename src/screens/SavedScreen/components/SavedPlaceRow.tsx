import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import type {SavedPlace} from '@/atoms/savedPlaces';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {PlaceRow} from '@/components/place/PlaceRow';
import {SavePlaceButton} from '@/components/SavePlaceButton';
import {useOpenPlaceDetail} from '@/hooks/useOpenPlaceDetail';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import {useUserLocation} from '@/hooks/useUserLocation';
import {formatPlaceName, formatStreetAddress} from '@/i18n/placeText';

export function SavedPlaceRow({savedPlace}: {savedPlace: SavedPlace}) {
  const {t, i18n} = useTranslation('saved');
  const {detail, isNotFound} = usePlaceQuery(savedPlace.id);
  const {getDistanceM} = useUserLocation();
  const openPlaceDetail = useOpenPlaceDetail();
  const place = detail ?? savedPlace.summary;
  const status = isNotFound ? 'hidden' : (detail?.status ?? 'active');

  if (place && status === 'active') {
    return (
      <PlaceRow
        place={place}
        address={detail && formatStreetAddress(detail, i18n)}
        distanceM={getDistanceM(place)}
        onPress={openPlaceDetail}
      />
    );
  }
  return (
    <ListRow
      hasDivider
      leading={<IconTile tone="warning" icon={MapPinOff} />}
      title={formatPlaceName(savedPlace, i18n)}
      subtitle={t(status === 'active' ? 'notLoaded' : status)}
      trailing={<SavePlaceButton place={savedPlace} />}
    />
  );
}
