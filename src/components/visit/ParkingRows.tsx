import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {PARKING_RADIUS_M, selectVisitBay} from '@/domain/parkingRanking';
import {useNearbyBays} from '@/hooks/useNearbyBays';
import {useOpenMeasure} from '@/hooks/useOpenMeasure';
import {formatDistance} from '@/i18n/format';
import {joinParts} from '@/i18n/placeText';
import {
  formatBayFeatures,
  formatBayName,
  formatBayReason,
  formatDistanceAway,
  formatPlaceWarnings,
} from '@/i18n/visitText';

import {RouteRow} from './RouteRow';
import {useOpenRoute} from './useOpenRoute';
import {usePushPlaceDetail} from './usePushPlaceDetail';
import {VisitRow} from './VisitRow';

/** The suggested bay, and the route from it to place. */
export function ParkingRows({place}: {place: PlaceSummary}) {
  const {t, i18n} = useTranslation('visit');
  const navigation = useNavigation();
  const profile = useAtomValue(profileAtom);
  const pushPlaceDetail = usePushPlaceDetail();
  const openMeasure = useOpenMeasure();
  const openRoute = useOpenRoute();
  const {items, isLoading, error} = useNearbyBays(place);
  const bay = selectVisitBay(items);
  const rowProps = {icon: CATEGORY_ICONS.parking, title: t('parking.rowTitle')};

  if (isLoading) {
    return (
      <>
        <VisitRow {...rowProps} status="loading" />
        <RouteRow title={t('route.fromBay')} route="loading" />
      </>
    );
  }
  if (!bay) {
    const distance = formatDistance(PARKING_RADIUS_M, t);
    const reason = items.length > 0 ? 'onlyDisputed' : 'none';
    return (
      <VisitRow
        {...rowProps}
        status="unknown"
        lines={[error ? t('unchecked') : t(`parking.${reason}`, {distance})]}
        onPress={() => navigation.navigate('ParkingList', {placeId: place.id})}
      />
    );
  }
  return (
    <>
      <VisitRow
        {...rowProps}
        status={bay.fit.status}
        lines={[
          joinParts([
            formatBayName(bay.place, i18n),
            formatDistanceAway(
              bay.route?.distanceM ?? bay.straightDistanceM,
              i18n,
            ),
          ]),
          formatBayReason(bay, profile, i18n),
          joinParts(formatBayFeatures(bay.place, i18n)),
          ...formatPlaceWarnings(bay.place, i18n),
        ]}
        onPress={() => pushPlaceDetail(bay.place)}
        onMeasure={() => openMeasure(bay.place)}
      />
      <RouteRow
        title={t('route.fromBay')}
        route={bay.route}
        onPress={() => openRoute(bay.place, place)}
      />
    </>
  );
}
