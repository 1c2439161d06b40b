import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {EmptyState} from '@/components/EmptyState';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {NearbyListLayout} from '@/components/visit/NearbyListLayout';
import {useNearbyOrigin} from '@/hooks/useNearbyOrigin';
import {useNearbyToilets} from '@/hooks/useNearbyToilets';
import {useOpenAddPlace} from '@/hooks/useOpenAddPlace';
import {FALLBACK_RADIUS_M} from '@/hooks/useRankedPlaces';
import {formatDistance} from '@/i18n/format';
import {formatPlaceName} from '@/i18n/placeText';

import {ToiletRow} from './ToiletRow';

/** Lists the toilets around place, or without one around the user or the map's centre. */
export function ToiletList({place}: {place?: PlaceSummary}) {
  const {t, i18n} = useTranslation('visit');
  const origin = useNearbyOrigin();
  const center = place ?? origin.center;
  const list = useNearbyToilets(center, place?.id);
  const addPlace = useOpenAddPlace(center);
  const count = list.items.length;
  return (
    <NearbyListLayout
      title={t('toilets.title')}
      origin={place ? undefined : origin}
      list={list}
      countText={
        place?.name
          ? t('toilets.countNear', {count, name: formatPlaceName(place, i18n)})
          : t('toilets.count', {count})
      }
      orderText={t('toilets.order')}
      renderRow={toilet => <ToiletRow toilet={toilet} />}
      emptyState={
        <EmptyState
          icon={CATEGORY_ICONS.toilet}
          title={t('toilets.emptyTitle')}
          message={t('toilets.emptyMessage', {
            distance: formatDistance(FALLBACK_RADIUS_M, t),
          })}
          action={{label: t('toilets.add'), onPress: addPlace}}
        />
      }
    />
  );
}
