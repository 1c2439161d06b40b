import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {selectVisitToilet} from '@/domain/toiletRanking';
import {useNearbyToilets} from '@/hooks/useNearbyToilets';
import {useOpeningStatus} from '@/hooks/useOpeningStatus';
import {formatPlaceName, joinParts} from '@/i18n/placeText';
import {formatDistanceAway, formatToiletFeatures} from '@/i18n/visitText';

import {usePushPlaceDetail} from './usePushPlaceDetail';
import {VisitRow} from './VisitRow';

/** The alternative for a place that has no toilet that fits. */
export function NearbyToiletRow({place}: {place: PlaceSummary}) {
  const {t, i18n} = useTranslation('visit');
  const navigation = useNavigation();
  const pushPlaceDetail = usePushPlaceDetail();
  const {items, isLoading, error} = useNearbyToilets(place, place.id);
  const toilet = selectVisitToilet(items);
  const openingStatus = useOpeningStatus(toilet?.place.openingHours ?? null);
  const rowProps = {icon: MapPin, title: t('toilets.nearby'), isLast: true};

  if (isLoading) {
    return <VisitRow {...rowProps} status="loading" />;
  }
  if (!toilet) {
    return (
      <VisitRow
        {...rowProps}
        status="unknown"
        lines={[t(error ? 'unchecked' : 'toilets.noneOpen')]}
        onPress={() => navigation.navigate('ToiletList', {placeId: place.id})}
      />
    );
  }
  const {kind} = toilet;
  return (
    <VisitRow
      {...rowProps}
      title={t(kind === 'listed' ? 'toilets.nearby' : 'toilets.nearestFitting')}
      status={kind === 'fits' ? 'accessible' : 'unknown'}
      lines={[
        joinParts([
          formatPlaceName(toilet.place, i18n),
          formatDistanceAway(toilet.distanceM, i18n),
        ]),
        joinParts([
          kind === 'fits' ? null : t(`toilets.kind.${kind}`),
          openingStatus?.text ?? t('toilets.hoursUnknown'),
          ...formatToiletFeatures(toilet.place, i18n),
        ]),
      ]}
      onPress={() => pushPlaceDetail(toilet.place)}
    />
  );
}
