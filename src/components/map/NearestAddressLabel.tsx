import {useTranslation} from 'react-i18next';

import type {LatLng} from '@/domain/geometry';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useNearestAddress} from '@/hooks/useNearestAddress';
import {formatSearchResultName} from '@/i18n/searchText';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppText} from '../AppText';

export function NearestAddressLabel({position}: {position: LatLng}) {
  const {t, i18n} = useTranslation('placeForm');
  const isLargeText = useIsLargeText();
  const address = useNearestAddress(position);
  const label =
    address && t('pin.near', {address: formatSearchResultName(address, i18n)});
  useAnnouncement(label);

  // One line, so that the map above keeps its size while the pin moves.
  return (
    <AppText
      weight="semibold"
      numberOfLines={isLargeText ? undefined : 1}
      ellipsizeMode="middle">
      {label ?? t('pin.noAddress')}
    </AppText>
  );
}
