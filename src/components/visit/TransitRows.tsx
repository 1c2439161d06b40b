import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {getCategoryId} from '@/domain/categories';
import {calculatePlaceFit} from '@/domain/fit';
import {summarizeRoute} from '@/domain/route';
import {useOpenMeasure} from '@/hooks/useOpenMeasure';
import {FALLBACK_RADIUS_M, useRankedPlaces} from '@/hooks/useRankedPlaces';
import {useRouteQuery} from '@/hooks/useRouteQuery';
import {formatFitReason} from '@/i18n/fitText';
import {formatDistance} from '@/i18n/format';
import {
  formatPlaceName,
  formatPlaceSubtitle,
  joinParts,
} from '@/i18n/placeText';
import {formatDistanceAway} from '@/i18n/visitText';

import {RouteRow} from './RouteRow';
import {useOpenRoute} from './useOpenRoute';
import {usePushPlaceDetail} from './usePushPlaceDetail';
import {VisitRow} from './VisitRow';

const STOP_RADIUS_M = 400;

export const STOP_CATEGORY_IDS = [
  getCategoryId('transit_stop'),
  getCategoryId('station'),
];

/** The nearest stop, and the route from it to place. */
export function TransitRows({place}: {place: PlaceSummary}) {
  const {t, i18n} = useTranslation(['visit', 'fit']);
  const profile = useAtomValue(profileAtom);
  const pushPlaceDetail = usePushPlaceDetail();
  const openMeasure = useOpenMeasure();
  const openRoute = useOpenRoute();
  const {items, isLoading, error} = useRankedPlaces(place, {
    radiusM: STOP_RADIUS_M,
    categoryIds: STOP_CATEGORY_IDS,
    rankPlaces: stops => stops.filter(stop => !stop.place.isDisputed),
  });
  const nearest = isLoading ? undefined : items[0];
  const routeQuery = useRouteQuery(
    nearest ? {origin: nearest.place, destination: place, mode: 'walk'} : null,
  );
  const rowProps = {icon: CATEGORY_ICONS.transit_stop, title: t('stop.title')};

  if (isLoading) {
    return (
      <>
        <VisitRow {...rowProps} status="loading" />
        <RouteRow title={t('route.fromStop')} route="loading" />
      </>
    );
  }
  if (!nearest) {
    const distance = formatDistance(FALLBACK_RADIUS_M, t);
    return (
      <VisitRow
        {...rowProps}
        status="unknown"
        lines={[error ? t('unchecked') : t('stop.none', {distance})]}
      />
    );
  }

  const stop = nearest.place;
  const {status, reason} = calculatePlaceFit(stop, profile);
  const route = routeQuery.data ? summarizeRoute(routeQuery.data) : null;
  return (
    <>
      <VisitRow
        {...rowProps}
        status={status}
        lines={[
          joinParts([
            formatPlaceName(stop, i18n),
            formatPlaceSubtitle(stop, i18n),
            routeQuery.isError
              ? formatDistanceAway(nearest.distanceM, i18n)
              : null,
          ]),
          reason.kind === 'entranceUnmeasured' && stop.osmWheelchairTag
            ? t(`fit:osmWheelchairTagOnly.${stop.osmWheelchairTag}`)
            : formatFitReason(reason, stop, profile, i18n),
        ]}
        onPress={() => pushPlaceDetail(stop)}
        onMeasure={() => openMeasure(stop)}
      />
      <RouteRow
        title={t('route.fromStop')}
        route={routeQuery.isPending ? 'loading' : route}
        onPress={() => openRoute(stop, place)}
      />
    </>
  );
}
