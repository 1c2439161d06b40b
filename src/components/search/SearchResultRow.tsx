import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {PlaceRow} from '@/components/place/PlaceRow';
import type {SearchMatch} from '@/domain/placeSearch';
import {useUserLocation} from '@/hooks/useUserLocation';
import {formatDistance} from '@/i18n/format';
import {formatStreetAddress, joinParts} from '@/i18n/placeText';
import {formatSearchResultName} from '@/i18n/searchText';

type Props = {result: SearchMatch; onPress: () => void};

export function SearchResultRow({result, onPress}: Props) {
  const {t, i18n} = useTranslation('search');
  const distanceM = useUserLocation().getDistanceM(result);

  if (result.place) {
    return (
      <PlaceRow
        place={result.place}
        address={
          'address' in result.place
            ? formatStreetAddress(result.place, i18n)
            : null
        }
        distanceM={distanceM}
        onPress={onPress}
      />
    );
  }

  const isPostalCode = result.type === 'postal_code';
  const city = result.localizedCities[i18n.language] ?? result.city;
  const description = isPostalCode
    ? t('resultType.postal_code')
    : joinParts([result.postalCode, city], ' ') || t('resultType.address');
  return (
    <ListRow
      hasDivider
      leading={
        <IconTile tone="primary" icon={isPostalCode ? MapIcon : MapPin} />
      }
      title={formatSearchResultName(result, i18n)}
      subtitle={joinParts([
        description,
        distanceM === undefined ? null : formatDistance(distanceM, t),
      ])}
      onPress={onPress}
    />
  );
}
